// What a group of door operations reads and writes, loaded and saved in a fixed number of statements.
import { asOwnCode, createCodeIndex, isTempCode } from '../../../../shared/src/codes.js'
import { insertAll, selectIn } from '../../db/bulk.js'
import { listIn } from '../../db/listColumn.js'
import { loadTicketTypes } from '../events/events.js'
import { createPhoneCounter } from './doorPhones.js'
import { furtherCodes, ticketsScannedAs, ticketsWith } from './tickets.js'
import { createTicketWriter } from './ticketWriter.js'
import { walkInKeys } from './walkInKeys.js'

function append(map, key, value) {
  if (map.has(key)) map.get(key).push(value)
  else map.set(key, [value])
}

/** Loads all that `operations` can touch, inside `changeEvent`. */
export async function openLedger({ signingKey }, change, operations) {
  const { trx, event } = change
  const ofType = (type) => operations.filter((operation) => operation.type === type)
  const writer = createTicketWriter(change)
  const phones = createPhoneCounter(change)
  const tickets = new Map()
  const codes = createCodeIndex()
  const retired = new Map()
  const byEmail = new Map()
  const checkIns = new Map()
  const newEntries = []
  const undoneEntries = []

  function track(ticket) {
    if (tickets.has(ticket.id)) return
    tickets.set(ticket.id, ticket)
    codes.add(ticket, ticket)
    for (const tempCode of listIn(ticket.extraCodeList)) codes.add({ tempCode }, ticket)
    append(byEmail, ticket.email, ticket)
  }

  // A door that was offline may have used a code before it was replaced.
  function ticketOf({ code, at }) {
    const ticket = codes.find(code)
    if (ticket) return ticket
    const former = retired.get(asOwnCode(code))
    return at < former?.retiredAt ? tickets.get(former.ticket.id) : undefined
  }

  const earlier = await selectIn(
    () => trx('operations').select('id', 'ticketId', 'result', 'method', 'byUserId').where({ eventId: event.id }),
    'id',
    operations.map((operation) => operation.id),
  )
  const applied = new Map(earlier.map((entry) => [entry.id, entry]))

  const texts = operations.flatMap((operation) => [operation.code, operation.tempCode].filter(Boolean))
  const emails = operations.flatMap((operation) => (operation.allowDuplicateEmail ? [] : (operation.email ?? [])))
  for (const ticket of await ticketsScannedAs(trx, event.id, texts)) track(ticket)
  for (const ticket of await ticketsWith(trx, event.id, 'email', emails)) track(ticket)
  const unknown = texts
    .filter((text) => !codes.find(text) && !isTempCode(text))
    .flatMap((text) => asOwnCode(text) ?? [])
  for (const former of await furtherCodes(trx, event.id, unknown)) {
    retired.set(former.code, former)
    track(former.ticket)
  }
  const unseen = earlier.map((entry) => entry.ticketId).filter((id) => !tickets.has(id))
  for (const ticket of await selectIn(() => trx('tickets'), 'id', unseen)) track(ticket)

  // An undo may name its ticket by a temporary code that a check-in before it is about to add.
  const undoable = [...ofType('undo'), ...ofType('check_in').filter((checkIn) => checkIn.tempCode)]
  const standing = await selectIn(
    () => trx('operations').where({ action: 'check_in', undoneBy: null }).orderBy('sequence'),
    'ticketId',
    undoable.flatMap((operation) => ticketOf(operation)?.id ?? []),
  )
  for (const entry of standing) append(checkIns, entry.ticketId, entry)

  return {
    event,
    now: change.now,
    types: ofType('walk_in').length > 0 ? await loadTicketTypes(trx, event.id) : [],
    find: codes.find,
    ticketOf,
    holderOf: (email) => byEmail.get(email)?.find((ticket) => ticket.status === 'valid' && ticket.email === email),

    /** The log entry and ticket of an operation that was applied before. */
    recall(id) {
      const entry = applied.get(id)
      return entry && { entry, ticket: tickets.get(entry.ticketId) }
    },

    /** The check-ins that were not undone, in order of arrival. Complete only for a ticket with an undo here. */
    checkInsOf: (ticket) => (checkIns.get(ticket.id) ?? []).filter((entry) => !entry.undoneBy),

    addWalkIn(fields) {
      const ticket = writer.add({ ...fields, ...walkInKeys(signingKey, event.id, fields.tempCode), source: 'walk_in' })
      track(ticket)
      return ticket
    },

    addCode(ticket, tempCode) {
      writer.addCode(ticket, tempCode)
      codes.add({ tempCode }, ticket)
    },

    update(ticket, fields) {
      writer.update(ticket, fields)
      if (fields?.email) append(byEmail, fields.email, ticket)
    },

    record(operation, actor, ticket, { action = operation.type, result, method = null, undoneBy = null }) {
      const entry = {
        id: operation.id,
        eventId: event.id,
        ticketId: ticket.id,
        action,
        result,
        at: operation.at,
        revision: change.revision,
        byUserId: actor.userId,
        deviceId: actor.deviceId,
        method,
        printResult: operation.printResult ?? null,
        undoneBy,
      }
      newEntries.push(entry)
      applied.set(entry.id, entry)
      const admits = action === 'check_in' && !undoneBy
      phones.heardFrom(actor, admits ? 1 : 0)
      if (admits) append(checkIns, ticket.id, entry)
      return { result, ticket, entry }
    },

    markUndone(entries, undoId) {
      for (const entry of entries) {
        entry.undoneBy = undoId
        phones.undo(entry.deviceId)
      }
      const stored = entries.flatMap((entry) => entry.sequence ?? [])
      if (stored.length > 0) undoneEntries.push({ stored, undoId })
    },

    async save() {
      await writer.save()
      await insertAll(trx, 'operations', newEntries)
      await phones.save()
      for (const { stored, undoId } of undoneEntries) {
        await trx('operations').whereIn('sequence', stored).update({ undoneBy: undoId })
      }
    },
  }
}
