// Shows the app only in the browser tab that holds the stored data.
import { reloadAppAsync } from 'expo'
import MainButton from '../components/MainButton.jsx'
import WholePageNote from '../components/WholePageNote.jsx'
import { activeTab } from '../database/activeTab'
import { useStore } from '../hooks/useStore.js'

export default function OneTab({ children }) {
  if (useStore(activeTab).active) return children
  return (
    <WholePageNote
      icon="copy"
      title="The app was opened in another tab"
      text="It works in one tab at a time, so that no ticket gets in twice. Your scans moved there with it."
    >
      <MainButton label="Use it here" onPress={() => reloadAppAsync()} />
    </WholePageNote>
  )
}
