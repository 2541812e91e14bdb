// Records sales, from the shop's call and from imported lists alike. Sending one again doubles nobody.
import { isEmptyObject, uniqBy } from 'es-toolkit'
import { createCodeIndex } from '../../../../shared/src/codes.js'
import { selectIn } from '../../db/bulk.js'
import { conflict, invalidField } from '../../utils/apiError.js'
import { eachInTurns } from '../../utils/pacing.js'
import { assertQuota } from '../account/quotas.js'
import { ticketsScannedAs, ticketsWith } from '../door/tickets.js'
import { createTicketWriter, personKeyOf } from '../door/ticketWriter.js'
import { assertOpen, changeEvent, loadEvent, loadTicketTypes } from '../events/events.js'
import { asCandidate, matchSales } from './matcher.js'
import { newSaleFields, saleChanges } from './saleChanges.js'

export const BARCODE_TAKEN = 'This barcode belongs to another ticket'

const oldestFirst = (tickets) => tickets.sort((a, b) => a.position - b.position)

/**
 * Matches `sales`, each with its `type`, to the `tickets` that were read after `event`. A list's sales have a `line`,
 * and it gives `list` as `matchSales` takes it. The slow work happens here, outside any transaction.
 */
export async function openSending(settings, event, sales, tickets, list) {
  const codes = createCodeIndex()
  const seen = { revision: event.revision, ids: new Set() }
  await eachInTurns(tickets, (ticket) => seen.ids.add(ticket.id) && codes.add(ticket, ticket.id))
  // A shop's call may speak of one ticket twice.
  const distinct = list ? sales : uniqBy(sales, (sale) => sale.externalId)
  await matchSales(distinct, tickets, list)

  // Another import, the shop or a door may have made tickets since.
  async function catchUp({ trx }) {
    const changed = await trx('tickets').where({ eventId: event.id }).where('revision', '>', seen.revision)
    for (const row of changed) codes.add(row, row.id)
    const made = oldestFirst(changed.filter((row) => !seen.ids.has(row.id))).map(asCandidate)
    for (const row of made) seen.ids.add(row.id)
    const waiting = made.length > 0 ? distinct.filter((sale) => !sale.ticket && !sale.recorded) : []
    await matchSales(waiting, made, list && {})
  }

  const hasTakenBarcode = ({ altCode, ticket }) =>
    Boolean(altCode) && ![undefined, ticket?.id].includes(codes.find(altCode))

  function write(writer, sale, row, types) {
    if (!row) return { row: writer.add(newSaleFields(sale)), outcome: 'added' }
    const heldType = types.find(({ id }) => id === row.ticketTypeId)
    const { shown, kept, passesOn } = saleChanges(asCandidate(row), sale, heldType)
    if (passesOn) kept.personKey = personKeyOf(sale)
    codes.remove(row, row.id)
    if (!isEmptyObject({ ...shown, ...kept })) writer.update(row, { ...shown, ...kept })
    if (passesOn) writer.passOn(row)
    return { row, outcome: isEmptyObject(shown) ? 'unchanged' : 'updated' }
  }

  return {
    hasTakenBarcode,

    /**
     * Records some of the sales inside `changeEvent`, and gives each one's `{ row, outcome }`. `onTakenBarcode(sale)`
     * throws, or takes the barcode off the sale.
     */
    async record(change, types, part, onTakenBarcode) {
      assertOpen(change.event, change.now)
      await catchUp(change)
      const ids = part.flatMap((sale) => sale.ticket?.id ?? [])
      const rows = new Map((await selectIn(() => change.trx('tickets'), 'id', ids)).map((row) => [row.id, row]))
      const sentAs = new Map()
      const writer = createTicketWriter(change)
      const written = part.map((sale) => {
        if (!list) sale.ticket ??= sentAs.get(sale.externalId)
        if (hasTakenBarcode(sale)) onTakenBarcode(sale)
        const { row, outcome } = write(writer, sale, rows.get(sale.ticket?.id), types)
        rows.set(row.id, row)
        sentAs.set(sale.externalId, row)
        codes.add(row, row.id)
        seen.ids.add(row.id)
        sale.recorded = true
        return { row, outcome }
      })
      const adding = written.filter(({ outcome }) => outcome === 'added').length
      await assertQuota({ db: change.trx, settings }, event, 'tickets', adding)
      await writer.save()
      seen.revision = change.event.revision
      return written
    },
  }
}

async function loadCandidates(db, eventId, sales) {
  const valuesOf = (some, field) => some.flatMap((sale) => sale[field] ?? [])
  const byId = await ticketsWith(db, eventId, 'externalId', valuesOf(sales, 'externalId'))
  const known = new Set(valuesOf(byId, 'externalId'))
  const others = sales.filter((sale) => !known.has(sale.externalId))
  const ordered = others.filter((sale) => sale.orderId)
  const found = [
    ...byId,
    ...(await ticketsScannedAs(db, eventId, valuesOf(sales, 'altCode'))),
    ...(await ticketsWith(db, eventId, 'personKey', others.map(personKeyOf))),
    ...(await ticketsWith(db, eventId, 'email', valuesOf(ordered, 'email'))),
  ]
  return oldestFirst(uniqBy(found, (row) => row.id)).map(asCandidate)
}

function assignTypes(sales, types) {
  sales.forEach((sale, index) => {
    sale.type = types.find(({ id }) => id === sale.ticketTypeId)
    if (!sale.type) throw invalidField(`registrations.${index}.ticketTypeId`, 'This ticket type is not in the event')
  })
}

/** Records all of a shop's registrations or none, and gives their tickets' rows. `byKey` says that a sales key sent them. */
export async function registerSales(parts, eventId, sales, { byKey }) {
  const { db, settings } = parts
  const event = await loadEvent(db, eventId)
  assignTypes(sales, await loadTicketTypes(db, eventId))
  const sending = await openSending(settings, event, sales, await loadCandidates(db, eventId, sales))
  return changeEvent(parts, eventId, async (change) => {
    const { trx } = change
    const types = await loadTicketTypes(trx, eventId)
    assignTypes(sales, types)
    const written = await sending.record(change, types, sales, (sale) => {
      throw conflict('code_in_use', BARCODE_TAKEN, { [`registrations.${sales.indexOf(sale)}.altCode`]: BARCODE_TAKEN })
    })
    // Not through `touch`, since a sale that changes nothing is no news to phones.
    if (byKey && sales.length > 0) await trx('events').where({ id: eventId }).update({ lastSaleAt: change.now })
    return written.map(({ row }) => row)
  })
}
