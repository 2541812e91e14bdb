// Draws its route's screen, once the script that holds it has come.
import BlankSlate from '../components/BlankSlate.jsx'
import Page from '../components/Page.jsx'
import Shimmer from '../components/Shimmer.jsx'
import { useStore } from '../hooks/useStore.js'
import BackToEvents from './BackToEvents.jsx'
import { innerScript } from './innerScript'

function StillToDownload() {
  return (
    <BlankSlate
      icon="download-cloud"
      tone="amber"
      title="Part of the app is still to download"
      text="It opens by itself when the network is back."
    >
      <BackToEvents />
    </BlankSlate>
  )
}

export default function InnerScreen(props) {
  const { screens, failed } = useStore(innerScript)
  if (!screens) return <Page>{failed ? <StillToDownload /> : <Shimmer />}</Page>
  const { GestureRoot, [props.route.name]: Screen } = screens
  return (
    <GestureRoot>
      <Screen {...props} />
    </GestureRoot>
  )
}
