// How a ticket looks once an operation that is still in this phone's queue is applied to it.
import { pick } from 'es-toolkit'
import { CONTACT_FIELDS } from '@organizer/shared/schemas/fields.js'

const presence = (at, user, method) => ({
  checkedInAt: at,
  checkedInBy: user?.id ?? null,
  checkedInByName: user?.displayName ?? null,
  checkInMethod: method,
})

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

/** The ticket after a check-in, undo, edit or print by `user`. */
export function withOperation(ticket, operation, user) {
  switch (operation.type) {
    case 'check_in':
      if (ticket.status !== 'valid' || (ticket.checkedInAt && ticket.checkedInAt <= operation.at)) return ticket
      return { ...ticket, ...presence(operation.at, user, operation.method) }
    case 'undo':
      return { ...ticket, ...presence(null, null, null) }
    case 'edit':
      return { ...ticket, ...pick(operation, CONTACT_FIELDS) }
    default:
      return ticket
  }
}
