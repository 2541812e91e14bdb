// Reads a list against an event, and gives all that an import of it would send. Nothing is saved here.
import { fullName } from '../../../../shared/src/text.js'
import { DAY } from '../../../../shared/src/times.js'
import { eachInTurns } from '../../utils/pacing.js'
import { nthTicketId } from './earlier.js'
import { readDates } from './dates.js'
import { readEntries } from './entries.js'
import { draftNewTypes, findTypes } from './listedTypes.js'
import { priceTickets } from './orders.js'
import { readPrices } from './prices.js'
import { quoted } from './questions.js'
import { settleRefunds } from './refunds.js'

/** The skipped line of a sale or an entry, with what may tell whose ticket it is about. */
export function skippedLine(source, message) {
  const { line, firstName, externalId, altCode, email, row } = source
  return { line, message, name: firstName && fullName(source), cells: row?.cells ?? [externalId, altCode, email] }
}

// Of a row's several tickets, the first has the barcode. The others are found by name.
function saleOf(entry, nth) {
  const { line, firstName, lastName, email, company, countryCode, status, externalId, typeName } = entry
  const type = entry.type?.id || entry.type?.tickets ? entry.type : undefined
  const price = type && entry.prices?.[nth]
  return {
    line,
    firstName,
    lastName,
    email,
    company,
    countryCode,
    status,
    externalId: externalId && nth > 0 ? nthTicketId(externalId, nth) : externalId,
    altCode: nth === 0 ? entry.altCode : null,
    // A list that names no type leaves a known ticket's as it is.
    type: typeName ? type : undefined,
    typeName: type && typeName,
    ticketTypeId: undefined,
    // A refund's zero is not what was paid, should the ticket be restored.
    pricePaidMinor: status === 'cancelled' ? price || undefined : price,
    soldAt: entry.soldAt || undefined,
    imported: true,
    refundsAll: entry.refundsAll,
  }
}

// Lines that are imported, but not quite as their writer may expect.
function createNoteTaker() {
  const people = new Map()
  return (entry) => {
    const { line, countryText, countryCode, dateText, soldAt, quantity } = entry
    const notes = entry.note ? [entry.note] : []
    if (countryText && !countryCode) notes.push(`The country ${quoted(countryText)} is not known, and is left out`)
    if (dateText && !soldAt) notes.push(`The date ${quoted(dateText)} cannot be read, and is left out`)
    if (quantity > 1) notes.push(`This line is ${quantity} tickets under one name`)
    if (!entry.altCode && !entry.externalId && entry.status !== 'cancelled') {
      const person = `${fullName(entry)}\n${entry.email}`
      if (people.has(person)) notes.push(`Line ${people.get(person)} has the same name and e-mail. Each is a ticket.`)
      else people.set(person, line)
    }
    return notes.map((message) => ({ line, message }))
  }
}

/** Gives `{ sales, newTypes, skipped, notes }` for a table and its `chosen` columns. */
export async function planImport(db, event, table, chosen, options) {
  const entries = await readEntries(table, chosen)
  const distinct = entries.filter((entry) => !entry.isRepeat)
  await findTypes(db, event.id, distinct, options.mayAddTypes)
  await readPrices(distinct, options.decimalMark)
  const scopes = chosen.price?.[0].meanings.find(({ field }) => field === 'price')?.scopes ?? ['row', 'order']
  await priceTickets(distinct, scopes, options)
  await settleRefunds(distinct)
  await readDates(distinct, event.timeZone, options.dateOrder, options.now + DAY)
  const usable = entries.filter((entry) => !entry.problem)
  const newTypes = await draftNewTypes(usable, options.capacities)

  const skipped = table.rows.flatMap(({ line, problem, cells }) => (problem ? { line, message: problem, cells } : []))
  const [sales, notes] = [[], []]
  const notesOn = createNoteTaker()
  await eachInTurns(entries, (entry) => {
    if (entry.problem) return skipped.push(skippedLine(entry, entry.problem))
    for (let nth = 0; nth < entry.quantity; nth++) sales.push(saleOf(entry, nth))
    notes.push(...notesOn(entry))
  })
  return { sales, newTypes, skipped, notes }
}
