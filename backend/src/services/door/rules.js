// The door's rules: what each operation does to a ticket, and which check-in counts.
import { memoize, minBy, partition, pickBy, union } from 'es-toolkit'
import { OPERATIONS, REFUSALS } from '../../../../shared/src/doorOperations.js'
import { takesOperation } from '../../../../shared/src/eventStatus.js'
import { LIMITS } from '../../../../shared/src/limits.js'
import { can } from '../../../../shared/src/permissions.js'
import { contactSchemaFor } from '../../../../shared/src/schemas/door.js'
import { CONTACT_FIELDS, describeIssues } from '../../../../shared/src/schemas/fields.js'
import { listIn, listText } from '../../db/listColumn.js'
import { typeTally } from '../events/tally.js'
import { personKeyOf, TOO_MANY_TICKETS } from './ticketWriter.js'

// Keeps a ticket small, however often it is scanned.
const LONGEST_LIST = 20
const CODE_TAKEN = 'This code names another ticket'
const PASSED_ON = 'This ticket has passed to another person since'

/** The outcome of an operation that is turned down. */
export function refused(reason, details) {
  return { result: 'refused', reason, message: REFUSALS[reason], ...details }
}

const partialSchema = memoize((schema) => schema.partial())
const refusedField = (field, message) => refused('invalid', { message, fields: { [field]: message } })

/** The check-in that counts among these, given in order of arrival. Of two at the same time, it is the first. */
export const earliest = (checkIns) => minBy(checkIns, (entry) => entry.at)

const presence = (entry) => ({
  checkedInAt: entry?.at ?? null,
  checkedInBy: entry?.byUserId ?? null,
  checkInMethod: entry?.method ?? null,
})

const idsOf = (entries) => entries.map((entry) => entry.id)
const latest = (ids) => listText(ids.slice(-LONGEST_LIST))

function admit(ledger, operation, actor, ticket, method) {
  const logged = { action: 'check_in', result: 'checked_in', method }
  // Its undo came first, as it may when phones send their operations again to a restored server.
  if (listIn(ticket.undoneIdList).includes(operation.id)) {
    ledger.update(ticket)
    return ledger.record(operation, actor, ticket, { ...logged, undoneBy: operation.id })
  }
  const counts = ticket.checkedInAt === null || operation.at < ticket.checkedInAt
  const outcome = ledger.record(operation, actor, ticket, counts ? logged : { ...logged, result: 'duplicate' })
  const checkInIdList = latest([...listIn(ticket.checkInIdList), operation.id])
  ledger.update(ticket, counts ? { ...presence(outcome.entry), checkInIdList } : { checkInIdList })
  return outcome
}

function checkIn(ledger, operation, actor, ticket) {
  if (ticket.status === 'cancelled') return { result: 'cancelled', ticket }
  // Rejoining a meeting is not a second arrival, so it leaves no entry.
  if (operation.method === 'link' && ticket.checkedInAt !== null) return { result: 'duplicate', ticket }
  // A walk-in who turned out to hold this ticket already wears a badge with their temporary code.
  const { tempCode } = operation
  if (tempCode && ledger.find(tempCode) !== ticket) {
    if (ledger.find(tempCode)) return refusedField('tempCode', CODE_TAKEN)
    if (listIn(ticket.extraCodeList).length >= LONGEST_LIST) {
      return refusedField('tempCode', `A ticket takes at most ${LONGEST_LIST} more codes`)
    }
    ledger.addCode(ticket, tempCode)
  }
  return admit(ledger, operation, actor, ticket, operation.method)
}

function undo(ledger, operation, actor, ticket) {
  const couldSee = (entry) =>
    entry.revision <= (operation.seenRevision ?? Infinity) || entry.deviceId === actor.deviceId
  const undoneIds = operation.checkInIds ?? idsOf(ledger.checkInsOf(ticket).filter(couldSee))
  const [undone, standing] = partition(ledger.checkInsOf(ticket), (entry) => undoneIds.includes(entry.id))
  ledger.markUndone(undone, operation.id)
  ledger.update(ticket, {
    ...presence(earliest(standing)),
    checkInIdList: latest(idsOf(standing)),
    undoneIdList: latest(union(listIn(ticket.undoneIdList), undoneIds)),
  })
  return ledger.record(operation, actor, ticket, { result: 'undone' })
}

function refusalOfEmail(ledger, { email, allowDuplicateEmail }) {
  const holder = email && !allowDuplicateEmail && ledger.holderOf(email)
  return holder && refused('email_exists', { ticket: holder })
}

// A door that was offline may speak of whoever held the ticket then.
const isOfFormerHolder = (operation, ticket) => operation.at < ticket.passedOnAt

function edit(ledger, operation, actor, ticket) {
  if (isOfFormerHolder(operation, ticket)) return refused('invalid', { message: PASSED_ON })
  const fields = pickBy(operation, (value, field) => value !== undefined && CONTACT_FIELDS.includes(field))
  const { error } = partialSchema(contactSchemaFor(ticket)).safeParse(fields)
  if (error) return refused('invalid', describeIssues(error))
  const refusal = fields.email !== ticket.email && refusalOfEmail(ledger, operation)
  if (refusal) return refusal
  // Until the shop has sent this person, a late sale finds them by their corrected name and e-mail.
  if (ticket.shopCopy === null) fields.personKey = personKeyOf({ ...ticket, ...fields })
  ledger.update(ticket, fields)
  return ledger.record(operation, actor, ticket, { result: 'recorded' })
}

function print(ledger, operation, actor, ticket) {
  const printed =
    operation.printResult === 'ok' && operation.at > ticket.printedAt && !isOfFormerHolder(operation, ticket)
  ledger.update(ticket, printed ? { printedAt: operation.at } : {})
  return ledger.record(operation, actor, ticket, { result: 'recorded' })
}

function walkIn(ledger, operation, actor) {
  const made = ledger.find(operation.tempCode)
  if (made?.tempCode === operation.tempCode) return { result: 'checked_in', ticket: made }
  if (made) return refusedField('tempCode', CODE_TAKEN)
  const type = ledger.types.find(({ id }) => id === operation.ticketTypeId)
  if (!type) return refusedField('ticketTypeId', 'This ticket type is no longer in the event')
  const refusal = refusalOfEmail(ledger, operation)
  if (refusal) return refusal
  const { tally } = ledger.event
  if (typeTally(tally, type.id).valid >= type.capacity) return refused('ticket_type_full')
  if (tally.tickets >= LIMITS.ticketsPerEvent) return refused('too_many_tickets', { message: TOO_MANY_TICKETS })
  const ticket = ledger.addWalkIn({ ...operation, pricePaidMinor: type.priceMinor, soldAt: operation.at })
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
  const ticket = ledger.ticketOf(operation)
  return ticket ? ON_A_TICKET[operation.type](ledger, operation, actor, ticket) : { result: 'not_found' }
}
