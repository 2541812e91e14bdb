// Fits a list's refunds to the tickets that earlier lists made, where the rows alone do not say which they mean.
import { eachInTurns } from '../../utils/pacing.js'
import { personKeyOf } from '../door/ticketWriter.js'

/** The id of a row's ticket after its first, counted from 0. */
export const nthTicketId = (externalId, nth) => `${externalId.slice(0, 190)}#${nth + 1}`

const isBare = ({ externalId, altCode }) => !externalId && !altCode
const isOff = ({ status }) => status === 'cancelled'
const another = (sale, externalId) => ({ ...sale, externalId, altCode: null })

// The nth row is the nth ticket, unless that would change a ticket for which a row of its own status is waiting.
function inTicketOrder(rows, tickets) {
  const kinds = tickets.map((ticket) => Number(isOff(JSON.parse(ticket.shopCopy))))
  const ticketsLeft = [0, 1].map((kind) => kinds.filter((other) => other === kind).length)
  const waiting = [0, 1].map((kind) => rows.filter((row) => Number(isOff(row)) === kind).reverse())
  const nextLine = (kind) => waiting[kind].at(-1)?.line ?? Infinity
  return rows.map((_row, nth) => {
    const own = kinds[nth]
    const isNeeded = own !== undefined && waiting[own].length >= ticketsLeft[own]--
    return waiting[isNeeded ? own : Number(nextLine(1) < nextLine(0))].pop()
  })
}

// The people with a refund that goes by name: their rows that have no id or barcode, and the tickets left for those.
async function refundedPeople(sales, tickets) {
  const people = new Map()
  const emails = new Set()
  await eachInTurns(sales, (sale) => {
    if (!isOff(sale) || !sale.firstName || sale.externalId || (sale.altCode && !sale.refundsAll)) return
    const key = personKeyOf(sale)
    if (!people.has(key)) people.set(key, { rows: [], tickets: [] })
    if (sale.refundsAll) people.get(key).refundOfAll = sale
    emails.add(sale.email ?? null)
  })
  if (people.size === 0) return []
  const [ids, barcodes] = [new Set(), new Set()]
  await eachInTurns(sales, (sale) => {
    if (sale.externalId) ids.add(sale.externalId)
    if (sale.altCode) barcodes.add(sale.altCode)
    if (isBare(sale) && emails.has(sale.email ?? null)) people.get(personKeyOf(sale))?.rows.push(sale)
  })
  await eachInTurns(tickets, (ticket) => {
    const isListed = ids.has(ticket.externalId) || barcodes.has(ticket.altCode) || barcodes.has(ticket.code)
    if (ticket.shopCopy && !isListed) people.get(ticket.personKey)?.tickets.push(ticket)
  })
  return people.values()
}

/** The sales, with one for each ticket of a row whose quantity fell to 0, and each person's in their tickets' order. */
export async function fitToTickets(sales, tickets) {
  if (tickets.length === 0 || !sales.some(isOff)) return sales
  const all = [...sales]
  const emptied = sales.filter((sale) => sale.refundsAll && sale.externalId)
  const ids = new Set(emptied.length > 0 ? tickets.map((ticket) => ticket.externalId) : [])
  for (const sale of emptied) {
    for (let nth = 1; ids.has(nthTicketId(sale.externalId, nth)); nth++) {
      all.push(another(sale, nthTicketId(sale.externalId, nth)))
    }
  }
  const standIns = new Map()
  await eachInTurns(await refundedPeople(sales, tickets), ({ rows, tickets: held, refundOfAll }) => {
    for (let left = refundOfAll ? held.filter(isBare).length - rows.length : 0; left > 0; left--) {
      rows.push(another(refundOfAll, undefined))
      all.push(rows.at(-1))
    }
    if (rows.length > 1) inTicketOrder(rows, held).forEach((sale, nth) => standIns.set(rows[nth], sale))
  })
  return all.map((sale) => standIns.get(sale) ?? sale)
}
