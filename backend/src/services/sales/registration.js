// Records sales, from the shop's call and from imported lists alike. Sending one again doubles nobody.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { chunk, pickBy } from 'es-toolkit'
import { fullName } from '../../../../shared/src/text.js'
import { invalidField } from '../../utils/apiError.js'
import { eachInTurns } from '../../utils/pacing.js'
import { assertOpen, loadEvent } from '../events/events.js'
import { ticketsScannedAs, ticketsWith } from '../door/tickets.js'
import { createTicketWriter, personKeyOf } from '../door/ticketWriter.js'
import { createSaleMatcher } from './matcher.js'
import { isSomeoneElse, newSaleFields, saleChanges } from './saleChanges.js'

export const BARCODE_TAKEN = 'This barcode belongs to another ticket'
const HELD_BACK = 'An export changes no status, and nothing that was edited in the app. Change those in the app.'
const SALES_PER_LOOKUP = 500

async function loadCandidates(db, eventId, sales) {
  const found = new Map()
  const asked = new Set()
  const keep = (tickets) => tickets.forEach((ticket) => found.set(ticket.id, ticket))
  for (const part of chunk(sales, SALES_PER_LOOKUP)) {
    const byId = await ticketsWith(
      db,
      eventId,
      'externalId',
      part.flatMap((sale) => sale.externalId ?? []),
    )
    keep(byId)
    const [ids, barcodes] = [new Set(byId.map((t) => t.externalId)), new Set(byId.map((t) => t.altCode))]
    const newBarcodes = part.flatMap((sale) => sale.altCode ?? []).filter((barcode) => !barcodes.has(barcode))
    keep(await ticketsScannedAs(db, eventId, newBarcodes))
    const people = part
      .filter((sale) => !ids.has(sale.externalId))
      .map(personKeyOf)
      .filter((key) => !asked.has(key))
    keep(await ticketsWith(db, eventId, 'personKey', people))
    for (const key of people) asked.add(key)
    await nextTurn()
  }
  return [...found.values()].sort((a, b) => a.position - b.position)
}

/**
 * Prepares to record `sales`, which are valid registrations whose `externalId` and `ticketTypeId` may be absent.
 * A refund may also lack a name. The slow look-ups happen here, outside any transaction, unless the caller has
 * `loaded` the `event` and then all its `tickets`, oldest first. Those rows change as sales are applied.
 */
export async function prepareSales({ db }, eventId, sales, loaded) {
  const matcher = createSaleMatcher()
  await eachInTurns(sales, matcher.expect)
  const before = loaded?.event ?? (await loadEvent(db, eventId))
  const rehearsal = { event: structuredClone(before), now: 0, revision: 0 }
  let seenRevision = before.revision
  if (before.tally.tickets > 0) {
    await eachInTurns(loaded?.tickets ?? (await loadCandidates(db, eventId, sales)), matcher.learn)
  }

  function applySale(writer, sale, type, typeById) {
    const { ticket: known, barcodeTaken } = matcher.match(sale)
    if (barcodeTaken) return { outcome: 'barcode_taken' }
    if (!known && !sale.firstName) return { outcome: 'not_found' }
    // Two shops may number their tickets alike.
    const replaces =
      sale.imported && sale.externalId && known?.externalId === sale.externalId && isSomeoneElse(known, sale)
    if (replaces && known.checkedInAt !== null) return { outcome: 'someone_else' }
    let note = replaces && `This line replaces ${fullName(known)}, whose ticket has the same id`
    const ticket = known ?? writer.add(newSaleFields(sale, type))
    let outcome = 'added'
    if (known) {
      const { shown, kept, heldBack } = saleChanges(ticket, sale, type, typeById.get(ticket.ticketTypeId))
      if (heldBack) note = HELD_BACK
      const fields = pickBy({ ...shown, ...kept }, (value, field) => value !== ticket[field])
      matcher.forgetCodes(ticket)
      if (Object.keys(fields).length > 0) writer.update(ticket, fields)
      outcome = Object.keys(shown).length > 0 ? 'updated' : 'unchanged'
    }
    matcher.claimed.add(ticket.id)
    // A list never comes back to a ticket, and whole rows of a long one would fill the memory.
    const { id, code, altCode, tempCode, externalId, personKey } = ticket
    matcher.learn(sale.imported ? { id, code, altCode, tempCode, externalId, personKey } : ticket)
    return { outcome, ticket, note }
  }

  function applySales(writer, types, part) {
    const typeById = new Map(types.map((type) => [type.id, type]))
    return part.map((sale, index) => {
      const type = sale.ticketTypeId ? typeById.get(sale.ticketTypeId) : types[0]
      if (!type) throw invalidField(`registrations.${index}.ticketTypeId`, 'This ticket type is not in the event')
      return applySale(writer, sale, type, typeById)
    })
  }

  return {
    /** The ids of the tickets that sales have been matched to or have made. */
    claimed: matcher.claimed,

    /**
     * Records some of the sales inside `changeEvent`, and gives `{ outcome, ticket, note }` for each: `added`,
     * `updated`, `unchanged`, `barcode_taken`, `not_found` for a nameless refund of no known ticket, or
     * `someone_else` for a list's row under the id of another person who is checked in.
     */
    async record(change, types, part) {
      assertOpen(change.event, change.now)
      const changedMeanwhile = await change.trx('tickets').where({ eventId }).where('revision', '>', seenRevision)
      changedMeanwhile.sort((a, b) => a.position - b.position).forEach(matcher.learn)
      const writer = createTicketWriter(change)
      const outcomes = applySales(writer, types, part)
      await writer.save()
      seenRevision = change.event.revision
      return outcomes
    },

    /** Gives what `record` would, and saves nothing. Prepare again before recording. */
    rehearse: (types, part) => applySales(createTicketWriter(rehearsal), types, part),
  }
}
