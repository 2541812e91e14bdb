// Reads a list's rows into entries, and accounts for each row that does not become one.
import { pick } from 'es-toolkit'
import { LIMITS } from '../../../../shared/src/limits.js'
import { fullName } from '../../../../shared/src/text.js'
import { invalid } from '../../utils/apiError.js'
import { eachInTurns, groupInTurns } from '../../utils/pacing.js'
import { tooManyTickets } from '../door/ticketWriter.js'
import { isCancelled, isValid } from '../sales/sale.js'
import { keyword, readCell } from './cells.js'
import { eachRow } from './csv.js'
import { createFieldReader } from './fields.js'
import { createRowSorter } from './layout.js'
import { quoted } from './questions.js'

const COUNT = '(?: (?:\\d+|of|guests?|attendees?|people|participants?|tickets?|rows?|records?|sold|paid|count))'
const FOOTER = new RegExp(
  `^(?:(?:grand |sub ?)?(?:totals?|summe|gesamt|totaal|totale)${COUNT}*|(?:sum|count|page|\\d+)${COUNT}+|` +
    '(?:report )?(?:exported|generated|printed|downloaded|created|last updated) (?:.*\\d|(?:on|at|by|from|with) ).*|end of (?:report|list)|[\\d ]*)$',
)
const PERSON = ['firstName', 'lastName', 'email', 'buyerName', 'buyerEmail']
const NOBODY = 'This line has no name, e-mail or barcode'
const CODES = { altCode: 'barcode', externalId: 'ticket id' }
// A spreadsheet keeps 15 digits of a number, and writes the rest as zeros or as an exponent.
const EXPONENT = /^(?:\d(?:[.,]\d+)?e\+\d+|\d[.,]\d+e\d+)$/i
const ZEROED = /^[1-9]\d{10}(?!0000)\d{4}0+$/

/** Throws 409 for a count of rows or tickets that is well past an event's limit, before they fill the memory. */
export function assertMayFit(count) {
  if (count > LIMITS.ticketsPerEvent * 1.2) throw tooManyTickets()
}

// One code may end in zeros by chance. A column is rounded when its long numbers all do.
function checkRounding(entries, field, note) {
  const coded = entries.filter((entry) => entry[field])
  const long = coded.filter((entry) => /^\d{16,}$/.test(entry[field]))
  const zeros = long.map((entry) => entry[field].slice(15)).join('')
  const zeroed = /^0{5,}$/.test(zeros) ? long.filter((entry) => ZEROED.test(entry[field])) : []
  const rounded = [...coded.filter((entry) => EXPONENT.test(entry[field])), ...zeroed]
  const lost = (entry) =>
    `spreadsheet has rounded the ${CODES[field]} to ${quoted(entry[field])}, so its digits are lost.`
  if (rounded.length * 2 > coded.length) {
    throw invalid(
      `Line ${rounded[0].line}: a ${lost(rounded[0])} Download the list from the shop again and import it ` +
        'without saving it in a spreadsheet, or leave this column out.',
    )
  }
  for (const entry of rounded) {
    note(entry.line, `A ${lost(entry)} It is left out.`)
    entry[field] = undefined
  }
}

// Some shops name the buyer on one row of an order alone. A row with no name at all goes by its address or barcode.
function nameByOthers(entry, named) {
  const isTheirs = named && !entry.isRefund && (!entry.email || entry.email === named.email)
  if (isTheirs) return Object.assign(entry, pick(named, PERSON))
  entry.firstName = (entry.email ?? entry.altCode ?? entry.badAddress)?.slice(0, LIMITS.nameLength)
  entry.unnamed = true
}

// After a corrected choice of columns, the code that a ticket was imported under stands in another cell of its row.
async function createFormerCodeFinder({ columns, tickets }) {
  const known = new Set()
  await eachInTurns(tickets, ({ altCode, externalId }) => known.add(altCode).add(externalId))
  const holders = columns.filter(({ field }) => !field || /Id$|^barcode$/.test(field))
  return (cells) => holders.map(({ index }) => cells[index]?.trim()).find((cell) => cell && known.has(cell))
}

// A ticket that is listed twice is taken once, and a refund on either line counts. Two people cannot share a code.
function createRepeatCheck({ columns, note, skip }) {
  const seen = { externalId: new Map(), altCode: new Map() }
  const people = new Map()
  // A webinar's attendance report has a row for each time that someone joined.
  const isAttendance = columns.some(({ header }) => keyword(header) === 'join time')
  const differ = (a, b) => a && b && a !== b
  const isSame = (entry, other) =>
    !differ(entry.altCode, other.altCode) &&
    (entry.unnamed || other.unnamed || keyword(fullName(entry)) === keyword(fullName(other)))

  function repeats(entry, earlier) {
    const differs = isCancelled(entry) !== isCancelled(earlier)
    const outcome = differs ? ' with another status, and counts as cancelled' : ''
    skip(entry.line, `This ticket is already on line ${earlier.line}${outcome}`)
    if (differs) earlier.status = 'cancelled'
    return true
  }

  return (entry) => {
    for (const field in CODES) {
      const earlier = seen[field].get(entry[field])
      if (!earlier) continue
      if (isSame(entry, earlier)) return repeats(entry, earlier)
      // A refunded ticket's barcode may have been sold again.
      const isResold = field === 'altCode' && isCancelled(earlier) && isValid(entry)
      const [keeper, loser] = isResold ? [entry, earlier] : [earlier, entry]
      const code = `${CODES[field]} ${quoted(entry[field])}`
      note(loser.line, `The ${code} is on line ${keeper.line} too, and is left out here`)
      loser[field] = undefined
    }
    for (const field in seen) if (entry[field]) seen[field].set(entry[field], entry)
    if (entry.altCode || entry.externalId || isCancelled(entry)) return false
    const person = `${fullName(entry)}\n${entry.email}`
    const earlier = people.get(person)
    if (earlier && isAttendance) return repeats(entry, earlier)
    if (!earlier) people.set(person, entry)
    else note(entry.line, `Line ${earlier.line} has the same name and e-mail. Each is a ticket.`)
    return false
  }
}

/** Gives the entries, each with its status. Every other row goes to the list's `passedOver` or `skip`. */
export async function readEntries(bytes, layout, list) {
  const { columns, statuses, note, skip, passedOver, doubtful } = list
  if (!columns.some(({ field }) => /Name$|mail$|^barcode$|^ticketId$/.test(field))) {
    throw invalid('No column of names was found. Choose the column that holds them, or head it “Name”.')
  }
  const sort = createRowSorter(layout)
  const readFields = createFieldReader(columns, note)
  const formerCodeIn = await createFormerCodeFinder(list)
  const entries = []
  let rows = 0
  let lastLine = 0
  await eachRow(bytes, layout, (row) => {
    assertMayFit(++rows)
    const { line, cells } = row
    lastLine = line
    const { kind, text, problem } = sort(row) ?? {}
    if (kind) return passedOver.push({ line, kind, text })
    const spills = cells.slice(columns.length).some((cell) => /\S/.test(cell))
    if (problem || spills) for (const cell of cells) doubtful.add(readCell(cell).toLowerCase())
    if (problem) return skip(line, problem)
    if (spills) note(line, 'This line has more cells than the headings, so its values may be in the wrong columns')
    const entry = readFields(row)
    const isBare = !entry.altCode && !entry.externalId && !entry.email && !entry.badAddress
    if (isBare && !entry.firstName && !entry.orderId) return skip(line, NOBODY)
    if (isBare && entry.firstName && FOOTER.test(keyword(fullName(entry)))) {
      return skip(line, `${quoted(fullName(entry))} is not a person`)
    }
    entry.formerCode = formerCodeIn(cells)
    statuses.read(entry, cells, note)
    entries.push(entry)
  })
  if (lastLine === layout.line) throw invalid('The list has headings, but nobody below them')
  for (const field in CODES) checkRounding(entries, field, note)
  await statuses.decide(entries)
  const orders = await groupInTurns(entries, (entry) => entry.firstName && entry.orderId)
  const isRepeat = createRepeatCheck(list)
  const distinct = []
  await eachInTurns(entries, (entry) => {
    if (!entry.firstName) nameByOthers(entry, orders.get(entry.orderId)?.[0])
    // With no name, a ticket id still finds a known ticket, and the order's number finds what was refunded.
    if (!entry.firstName && !entry.externalId) entry.isRefund = entry.orderId && isCancelled(entry)
    if (!entry.firstName && !entry.externalId && !entry.isRefund) skip(entry.line, NOBODY)
    else if (entry.isRefund || !isRepeat(entry)) distinct.push(entry)
  })
  return distinct
}
