// Draws its route's screen, once the script that holds it has come.
import Callout from '../components/Callout.jsx'
import Page from '../components/Page.jsx'
import Shimmer from '../components/Shimmer.jsx'
import { useStore } from '../hooks/useStore.js'
import { innerScript } from './innerScript'

export default function InnerScreen(props) {
  const { screens, failed } = useStore(innerScript)
  if (!screens) {
    return (
      <Page>
        {failed && <Callout tone="amber" text="Part of the app is still to download. It opens when the network is back." />}
        <Shimmer />
      </Page>
    )
  }
  const { GestureRoot, [props.route.name]: Screen } = screens
  return (
    <GestureRoot>
      <Screen {...props} />
    </GestureRoot>
  )
}
