// Finds the ticket that each sale was sent as before: by its id, its barcode, its order, then its name and address.
import { groupBy, memoize, sortBy } from 'es-toolkit'
import { asOwnCode } from '../../../../shared/src/codes.js'
import { CONTACT_FIELDS, ORDER_FIELDS } from '../../../../shared/src/schemas/fields.js'
import { fold, fullName, searchWords } from '../../../../shared/src/text.js'
import { eachInTurns } from '../../utils/pacing.js'
import { personKeyOf } from '../door/ticketWriter.js'
import { isCancelled, isValid, rowIdOf } from './sale.js'

/** The columns that `asCandidate` needs. */
// prettier-ignore
export const MATCHED_COLUMNS = [
  'id', 'position', 'code', 'tempCode', 'altCode', 'externalId', 'personKey', 'shopCopy', 'imported', 'status',
  'ticketTypeId', 'pricePaidMinor', 'soldAt', 'checkedInAt', ...CONTACT_FIELDS, ...ORDER_FIELDS,
]
const BLANK = Object.fromEntries([...MATCHED_COLUMNS, 'sent', 'sale'].map((name) => [name, null]))

// Where a sale and a ticket both have one of these, and it did not match them, they are two tickets.
const ID = 1
const BARCODE = 2
const ORDER = 4
const marksOf = (item) => (item.externalId ? ID : 0) | (item.altCode ? BARCODE : 0) | (item.orderId ? ORDER : 0)

const wasCancelled = (ticket) => isCancelled(ticket.sent ?? ticket)

/** A person's name, however it is spaced, cased or accented. */
export const nameKeyOf = (person) => person.firstName && searchWords(fullName(person)).join(' ')

/** A ticket's row for matching, with what its shop last `sent`. A walk-in has none. */
export function asCandidate(row) {
  // A row as the driver gives it takes five times the memory.
  const ticket = { ...BLANK }
  for (const column of MATCHED_COLUMNS) ticket[column] = row[column]
  ticket.sent = JSON.parse(row.shopCopy)
  ticket.shopCopy = null
  return ticket
}

function match(sale, ticket) {
  sale.ticket = ticket
  ticket.sale = sale
}

// One person's sales and tickets pair off in order, except that a refund takes no ticket that a valid row needs.
function pairInOrder(sales, tickets) {
  const open = (test) => sales.filter((sale) => !sale.ticket && test(sale))
  const free = (test) => tickets.filter((ticket) => !ticket.sale && test(ticket))
  const pair = (some, others) => some.slice(0, others.length).forEach((sale, nth) => match(sale, others[nth]))
  pair(open(isCancelled), free(wasCancelled))
  const needing = open(isValid)
  const valid = free((ticket) => !wasCancelled(ticket))
  const unused = valid.filter((ticket) => ticket.checkedInAt === null)
  pair(open(isCancelled), unused.slice(0, Math.max(0, valid.length - needing.length)))
  // Where a ticket is left over, it is an unused one.
  const left = free((ticket) => !wasCancelled(ticket))
  pair(needing, left.length > needing.length ? sortBy(left, [(ticket) => Number(ticket.checkedInAt === null)]) : left)
  pair(open(Boolean), free(Boolean))
}

function pairGroup({ sales, tickets }, apart) {
  if (sales.length === 1 && tickets.length === 1) {
    const [sale] = sales
    const [ticket] = tickets
    if (!ticket.sale && !(marksOf(sale) & marksOf(ticket) & apart)) match(sale, ticket)
    return
  }
  for (const [marks, alike] of Object.entries(groupBy(tickets, (ticket) => marksOf(ticket) & apart))) {
    const fitting = sales.filter((sale) => !(marksOf(sale) & marks))
    const byType = groupBy(fitting, (sale) => sale.type.id)
    for (const [id, own] of Object.entries(groupBy(alike, (ticket) => ticket.ticketTypeId))) {
      pairInOrder(byType[id] ?? [], own)
    }
    pairInOrder(fitting, alike)
  }
}

// Each way to match gives a sale's key, a ticket's keys, and the marks that keep the two `apart`.
function waysToMatch(fromList) {
  const nameOf = memoize(nameKeyOf)
  const keyOf = memoize((person) => person.firstName && personKeyOf(person))
  const alike = (key, apart, test = () => true) => ({
    ofSale: (sale) => key(sale, sale),
    ofTicket: (ticket) => [ticket.sent && test(ticket) && key(ticket.sent, ticket)],
    apart,
  })
  // A spreadsheet drops the zeros before an order's number.
  const orderOf = (_person, { orderId }) => orderId?.replace(/^[#0]+(?=.)/, '')
  const inOrder = (key) => (person, sold) => sold.orderId && key(person) && `${orderOf(person, sold)}\n${key(person)}`
  const addressOf = ({ email }) => email
  // A stored name may hold the address too, as in `Ana López (ana@example.com)`.
  const withAddress = (person) => fold(fullName(person) + (person.email ?? '')).replace(/[^\p{L}\p{N}]/gu, '')
  const isUnnamed = ({ firstName, email }) => firstName === email
  const where = (test, key) => (person) => test(person) && key(person)
  const strictly = ID | BARCODE | ORDER
  // One order's ticket under a new barcode. A refund of another barcode is no news about it.
  const reissued = {
    ...alike(inOrder(nameOf), ID, isValid),
    ofSale: (sale) => isValid(sale) && inOrder(nameOf)(sale, sale),
  }
  const keysOf = (ticket) => (ticket.sent ? [ticket.personKey, keyOf(ticket.sent)] : [])
  const person = (apart) => ({ ofSale: keyOf, ofTicket: keysOf, apart })
  const codesOf = (ticket) => [ticket.altCode, rowIdOf(ticket)]
  return {
    codes: [
      { ofSale: (sale) => sale.externalId, ofTicket: (ticket) => [ticket.externalId, fromList && ticket.sent?.listId] },
      {
        ofSale: (sale) => fromList && sale.altCode && asOwnCode(sale.altCode),
        ofTicket: (ticket) => [ticket.code, ticket.tempCode],
      },
      { ofSale: (sale) => sale.altCode, ofTicket: (ticket) => [(fromList || !ticket.externalId) && ticket.altCode] },
      // A shop may give a ticket a new id, but not another person's barcode.
      {
        ofSale: (sale) => sale.altCode && `${keyOf(sale)} ${sale.altCode}`,
        ofTicket: (ticket) => [!fromList && ticket.altCode && `${ticket.personKey} ${ticket.altCode}`],
      },
      {
        ofSale: (sale) => sale.formerCode && `${keyOf(sale)} ${sale.formerCode}`,
        ofTicket: (ticket) => keysOf(ticket).flatMap((key) => codesOf(ticket).map((code) => code && `${key} ${code}`)),
      },
    ],
    people: [
      alike(inOrder(keyOf), ID | BARCODE),
      alike(inOrder(nameOf), ID | BARCODE),
      ...(fromList ? [reissued] : []),
      alike(inOrder(addressOf), ID | BARCODE),
      person(strictly),
      // A late buyer may have been let in as a walk-in.
      { ofSale: where(isValid, keyOf), ofTicket: (ticket) => [!ticket.sent && isValid(ticket) && ticket.personKey] },
    ],
    // One of the two has only half of the name and address.
    halves: [
      alike(nameOf, strictly, ({ sent }) => !sent.email),
      { ...alike(nameOf, strictly), ofSale: where(({ email }) => !email, nameOf) },
      alike(withAddress, strictly, ({ sent }) => !sent.email && fullName(sent).includes('@')),
      alike(addressOf, strictly, ({ sent }) => isUnnamed(sent)),
      { ...alike(addressOf, strictly), ofSale: where(isUnnamed, addressOf) },
    ],
    lookalikes: [person(0), alike(nameOf, 0, isValid), alike(addressOf, 0, isValid), alike(orderOf, 0, isValid)],
  }
}

async function groupsFor({ ofSale, ofTicket }, sales, tickets) {
  const groups = new Map()
  if (tickets.length === 0 || sales.every((sale) => sale.ticket || !ofSale(sale))) return []
  await eachInTurns(tickets, (ticket) => {
    if (ticket.sale) return
    for (const key of new Set(ofTicket(ticket))) {
      if (groups.has(key)) groups.get(key).tickets.push(ticket)
      else if (key) groups.set(key, { sales: [], tickets: [ticket] })
    }
  })
  if (groups.size > 0) await eachInTurns(sales, (sale) => sale.ticket || groups.get(ofSale(sale))?.sales.push(sale))
  return [...groups.values()].filter((group) => group.sales.length > 0)
}

async function pairBy(ways, sales, tickets) {
  for (const way of ways) {
    await eachInTurns(await groupsFor(way, sales, tickets), (group) => pairGroup(group, way.apart ?? 0))
  }
}

/**
 * Sets each sale's `ticket` and that ticket's `sale`. `tickets` come from `asCandidate`, oldest first. A list gives
 * `list`, whose `samePeople` is the user's word that a name, an address or an order is enough.
 */
export async function matchSales(sales, tickets, list) {
  const { codes, people, halves, lookalikes } = waysToMatch(Boolean(list))
  await pairBy([...codes, ...people, ...(list ? halves : []), ...(list?.samePeople ? lookalikes : [])], sales, tickets)
}

/** The new, valid sales that share a name, an address or an order with a valid ticket that no sale has, each with one such. */
export async function findLookalikes(sales, tickets) {
  const found = new Map()
  const [valid, held] = [sales, tickets].map((items) => items.filter(isValid))
  for (const way of waysToMatch(true).lookalikes) {
    for (const group of await groupsFor(way, valid, held)) {
      for (const sale of group.sales) if (!found.has(sale)) found.set(sale, group.tickets[0])
    }
  }
  return found
}
