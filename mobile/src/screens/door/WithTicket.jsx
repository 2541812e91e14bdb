// Gives a screen the ticket that its code names, or says that this phone does not have it.
import BlankSlate from '../../components/BlankSlate.jsx'
import Page from '../../components/Page.jsx'
import { useTicket } from '../../hooks/door/useDoor.js'

/** `children` is a function of the ticket. */
export default function WithTicket({ code, children }) {
  const ticket = useTicket(code)
  if (ticket) return children(ticket)
  return (
    <Page>
      <BlankSlate
        icon="user-x"
        title="Not on this phone’s list"
        text="The list may still be downloading, or this walk-in was turned down. The count at the top shows what needs attention."
      />
    </Page>
  )
}
