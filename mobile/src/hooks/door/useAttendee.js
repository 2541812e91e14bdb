// What Attendee Detail knows of a ticket beyond the roster, and what can be done to it.
import { fullName } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useTicketOnServer } from '../../queries/tickets.js'
import { useAction } from '../useAction.js'
import { useDoorState } from './useDoor.js'

/** Gives the ticket's `server` side, its `entries` in the queue, its `link` if known and alive, and its actions. */
export function useAttendee(ticket) {
  const { door } = useEvent()
  const state = useDoorState()
  const confirm = useConfirm()
  const server = useTicketOnServer(ticket)
  const isAbout = (code) => Boolean(code) && door.find(code)?.id === ticket.id
  const entries = state.entries.filter(({ operation }) => isAbout(operation.code ?? operation.tempCode))
  const walkInLink = ticket.linkReplacedAt
    ? undefined
    : state.history.find((row) => row.link && isAbout(row.code))?.link

  const undo = useAction(async () => {
    const text = `${fullName(ticket)} will count as absent, and the ticket will let one person in again.`
    if (await confirm({ title: 'Undo this check-in?', text, yes: 'Undo check-in' })) await door.undo(ticket)
  })
  const cancel = useAction(async () => {
    const text = `It will no longer let ${fullName(ticket)} in, and leaves the figures. No money is refunded here. You can restore it.`
    if (await confirm({ title: 'Cancel this ticket?', text, yes: 'Cancel ticket', no: 'Keep it', danger: true }))
      await server.cancel()
  })
  const restore = useAction(server.restore)

  // A link that was fetched before it was replaced is dead.
  const { data } = server.details
  const fetchedLink = data?.linkReplacedAt === ticket.linkReplacedAt || data?.revision > ticket.revision
  return { server, entries, link: (fetchedLink && data.link) || walkInLink, undo, cancel, restore }
}
