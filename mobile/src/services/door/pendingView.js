// How a ticket looks once an operation that is still in this phone's queue is applied to it.
import { pick } from 'es-toolkit'
import { CONTACT_FIELDS } from '@organizer/shared/schemas/fields.js'

const presence = (at, user, method) => ({
  checkedInAt: at,
  checkedInBy: user?.id ?? null,
  checkedInByName: user?.displayName ?? null,
  checkInMethod: method,
})
const ABSENT = presence(null, null, null)

/** The ticket of a walk-in that the server has not made yet. Its temporary code stands in for its id and code. */
export function provisionalTicket(walkIn, user) {
  const { tempCode, ticketTypeId } = walkIn
  return {
    id: tempCode,
    revision: 0,
    code: tempCode,
    altCode: null,
    tempCode,
    status: 'valid',
    ticketTypeId,
    company: null,
    ...pick(walkIn, CONTACT_FIELDS),
    source: 'walk_in',
    ...presence(walkIn.at, user, 'walk_in'),
    provisional: true,
  }
}

// A check-in that reached the list after the undo was made, and is later than it, is not one that it voids.
const outlasts = (listed, undo) => listed?.revision > undo.seenRevision && listed.checkedInAt > undo.at

/** The ticket after a check-in, undo, edit or print by `user`. `listed` is the server's copy, if there is one. */
export function withOperation(ticket, operation, user, listed) {
  switch (operation.type) {
    case 'check_in':
      if (ticket.status !== 'valid' || (ticket.checkedInAt && ticket.checkedInAt <= operation.at)) return ticket
      return { ...ticket, ...presence(operation.at, user, operation.method) }
    case 'undo':
      return { ...ticket, ...(outlasts(listed, operation) ? pick(listed, Object.keys(ABSENT)) : ABSENT) }
    case 'edit':
      return { ...ticket, ...pick(operation, CONTACT_FIELDS) }
    default:
      return ticket
  }
}
