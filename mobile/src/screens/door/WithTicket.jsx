// Gives a screen the ticket that its code names, or says that this phone does not have it.
import BlankSlate from '../../components/BlankSlate.jsx'
import Page from '../../components/Page.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import { useDoorState, useTicket } from '../../hooks/door/useDoor.js'

/** `children` is a function of the ticket. */
export default function WithTicket({ code, children }) {
  const { loaded, complete } = useDoorState()
  const ticket = useTicket(code)
  if (ticket) return children(ticket)
  const text = complete
    ? 'The ticket may have a new code, or the walk-in was dismissed. Search for the name on Check-in.'
    : 'The list has not finished downloading.'
  return (
    <Page>
      {loaded ? (
        <BlankSlate icon="user-x" title="Not on this phone’s list" text={text} />
      ) : (
        <Shimmer rows={3} height={120} />
      )}
    </Page>
  )
}
