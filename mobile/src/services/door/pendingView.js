// How a ticket looks once an operation that is still in this phone's queue is applied to it.
import { difference, pick, union } from 'es-toolkit'
import { CONTACT_FIELDS } from '@organizer/shared/schemas/fields.js'
import { ticketFrom } from '@organizer/shared/ticketFields.js'

const presence = (at, user, method) => ({
  checkedInAt: at,
  checkedInBy: user?.id ?? null,
  checkedInByName: user?.displayName ?? null,
  checkInMethod: method,
})
const ABSENT = presence(null, null, null)

/** The ticket of a walk-in that the server has not made yet. Its temporary code stands in for its id and code. */
export function provisionalTicket(walkIn, user) {
  const { id, at, tempCode } = walkIn
  const arrival = { ...presence(at, user, 'walk_in'), checkInIds: [id] }
  return {
    ...ticketFrom({ ...walkIn, ...arrival, id: tempCode, code: tempCode, source: 'walk_in' }),
    provisional: true,
  }
}

function checkIn(ticket, { id, at, method }, user) {
  if (ticket.status !== 'valid' || ticket.undoneIds.includes(id)) return {}
  const counts = !ticket.checkedInAt || at < ticket.checkedInAt
  return { ...(counts && presence(at, user, method)), checkInIds: union(ticket.checkInIds, [id]) }
}

// An undo that names no check-ins takes all that are shown.
function undo(ticket, { checkInIds: undone = ticket.checkInIds }, _user, listed) {
  const checkInIds = difference(ticket.checkInIds, undone)
  const standing = listed?.checkedInAt ? pick(listed, Object.keys(ABSENT)) : {}
  return { ...(checkInIds.length > 0 ? standing : ABSENT), checkInIds, undoneIds: union(ticket.undoneIds, undone) }
}

/** The fields that each type of operation changes. */
export const CHANGES = {
  check_in: checkIn,
  // Its ticket is here already, so only the reply was lost.
  walk_in: () => ({}),
  undo,
  edit: (_ticket, operation) => pick(operation, CONTACT_FIELDS),
  print: ({ printedAt }, { at, printResult }) => (printResult === 'ok' && !(printedAt > at) ? { printedAt: at } : {}),
}

/** The ticket after an operation by `user`. `listed` is the server's copy, if there is one. */
export function withOperation(ticket, operation, user, listed) {
  return { ...ticket, ...CHANGES[operation.type]?.(ticket, operation, user, listed) }
}
