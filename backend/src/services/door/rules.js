// The door's rules: what each operation does to a ticket, and which check-in counts.
import { groupBy, minBy, pickBy } from 'es-toolkit'
import { OPERATIONS, REFUSALS } from '../../../../shared/src/doorOperations.js'
import { takesOperation } from '../../../../shared/src/eventStatus.js'
import { LIMITS } from '../../../../shared/src/limits.js'
import { can } from '../../../../shared/src/permissions.js'
import { CONTACT_FIELDS } from '../../../../shared/src/schemas/fields.js'
import { typeTally } from '../events/tally.js'
import { personKeyOf, TOO_MANY_TICKETS } from './ticketWriter.js'

/** The outcome of an operation that is turned down. */
export function refused(reason, details) {
  return { result: 'refused', reason, message: REFUSALS[reason], ...details }
}

const refusedField = (field, message) => refused('invalid', { message, fields: { [field]: message } })

// Of check-ins at the same time, the first to arrive counts.
const earliest = (checkIns) => minBy(checkIns, (entry) => entry.at)

const presence = (entry) => ({
  checkedInAt: entry?.at ?? null,
  checkedInBy: entry?.byUserId ?? null,
  checkInMethod: entry?.method ?? null,
})

/** The logged check-ins that lost to an earlier one, among those that stand or that one undo voided. */
export function duplicatesAmong(checkIns) {
  const groups = Object.values(groupBy(checkIns, (entry) => entry.undoneBy ?? 'standing'))
  const counting = new Set(groups.map(earliest))
  return new Set(checkIns.filter((entry) => !counting.has(entry)))
}

function admit(ledger, operation, actor, ticket, method) {
  const counts = ticket.checkedInAt === null || operation.at < ticket.checkedInAt
  const result = counts ? 'checked_in' : 'duplicate'
  const outcome = ledger.record(operation, actor, ticket, { action: 'check_in', result, method })
  // A duplicate raises the revision too: an undo names the revision that its author saw.
  ledger.update(ticket, { ...(counts && presence(outcome.entry)), admissions: ticket.admissions + 1 })
  return outcome
}

function checkIn(ledger, operation, actor, ticket) {
  if (ticket.status === 'cancelled') return { result: 'cancelled', ticket }
  // Rejoining a meeting is not a second arrival, so it leaves no entry.
  if (operation.method === 'link' && ticket.checkedInAt !== null) return { result: 'duplicate', ticket }
  return admit(ledger, operation, actor, ticket, operation.method)
}

function undo(ledger, operation, actor, ticket) {
  const seen = operation.seenRevision ?? Infinity
  const couldSee = (entry) => entry.revision <= seen || entry.deviceId === actor.deviceId
  ledger.markUndone(ledger.checkInsOf(ticket).filter(couldSee), operation.id)
  const standing = ledger.checkInsOf(ticket)
  ledger.update(ticket, { ...presence(earliest(standing)), admissions: standing.length })
  return ledger.record(operation, actor, ticket, { result: 'undone' })
}

function edit(ledger, operation, actor, ticket) {
  const fields = pickBy(operation, (value, field) => value !== undefined && CONTACT_FIELDS.includes(field))
  // Until the shop has sent this person, a late sale finds them by their corrected name and e-mail.
  if (ticket.shopCopy === null) fields.personKey = personKeyOf({ ...ticket, ...fields })
  ledger.update(ticket, fields)
  return ledger.record(operation, actor, ticket, { result: 'recorded' })
}

function print(ledger, operation, actor, ticket) {
  if (operation.printResult === 'ok') ledger.update(ticket, { printedAt: Math.max(ticket.printedAt, operation.at) })
  return ledger.record(operation, actor, ticket, { result: 'recorded' })
}

function walkIn(ledger, operation, actor) {
  const made = ledger.find(operation.tempCode)
  if (made?.tempCode === operation.tempCode) return { result: 'checked_in', ticket: made }
  if (made) return refusedField('tempCode', 'This code names another ticket')
  const type = ledger.types.find(({ id }) => id === operation.ticketTypeId)
  if (!type) return refusedField('ticketTypeId', 'This ticket type is no longer in the event')
  const holder = !operation.allowDuplicateEmail && ledger.holderOf(operation.email)
  if (holder) return refused('email_exists', { ticket: holder })
  const { tally } = ledger.event
  if (typeTally(tally, type.id).valid >= type.capacity) return refused('ticket_type_full')
  if (tally.tickets >= LIMITS.ticketsPerEvent) return refused('too_many_tickets', { message: TOO_MANY_TICKETS })
  const ticket = ledger.add({
    ...operation,
    id: null,
    source: 'walk_in',
    pricePaidMinor: type.priceMinor,
    soldAt: operation.at,
  })
  return admit(ledger, operation, actor, ticket, 'walk_in')
}

const ON_A_TICKET = { check_in: checkIn, undo, edit, print }

/** Applies one valid operation for `actor` (`{ userId, role, deviceId }`), and gives `{ result, ticket, ... }`. */
export function applyOperation(ledger, sent, actor) {
  const before = ledger.recall(sent.id)
  if (before) return { result: before.entry.result, ...before }
  const operation = { ...sent, at: Math.min(sent.at, ledger.now) }
  if (actor.role && !can(actor.role, OPERATIONS[operation.type].needs)) return refused('forbidden')
  if (!takesOperation(ledger.event, operation.at, ledger.now)) return refused('event_ended')
  if (operation.type === 'walk_in') return walkIn(ledger, operation, actor)
  const ticket = ledger.find(operation.code)
  return ticket ? ON_A_TICKET[operation.type](ledger, operation, actor, ticket) : { result: 'not_found' }
}
