// Stands in for the scanner once the event has ended.
import BlankSlate from '../../components/BlankSlate.jsx'
import Page from '../../components/Page.jsx'

export default function EndedPage() {
  return (
    <Page>
      <BlankSlate
        icon="lock"
        tone="grey"
        title="This event has ended"
        text="Nobody can be checked in until its Owner reopens it. What this phone has already recorded is still sent."
      />
    </Page>
  )
}
