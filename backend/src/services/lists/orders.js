// Turns quantities and amounts, which may be a row's or its whole order's, into one sale for each ticket.
import { partition, pick, sumBy } from 'es-toolkit'
import { LIST_QUESTIONS } from '../../../../shared/src/lists.js'
import { eachInTurns, groupInTurns } from '../../utils/pacing.js'
import { furtherIdOf } from '../sales/sale.js'
import { assertMayFit } from './entries.js'

const amountsIn = (order) => [...new Set(order.flatMap((entry) => entry.minor ?? []))]
const listPrice = (sales) => sumBy(sales, ({ type }) => type.priceMinor)

/** Sets the prices of `sales` so that they add up to `amount`: their types' prices where those do, else even shares. */
export function share(amount, sales) {
  const addsUp = listPrice(sales) === amount
  const each = Math.floor(amount / sales.length)
  sales.forEach((sale, nth) => {
    sale.pricePaidMinor = addsUp ? sale.type.priceMinor : each + (nth < amount % sales.length ? 1 : 0)
  })
}

/** A sale for each of a row's tickets. The first has the barcode. */
export function salesOf(entry) {
  const saleOf = (_, nth) => (nth === 0 ? entry : { ...entry, altCode: null, externalId: furtherIdOf(entry, nth + 1) })
  return Array.from({ length: entry.quantity }, saleOf)
}

// Some shops write an order's quantity on each of its tickets' rows.
function settleQuantities(order, answer) {
  const arePeople = order.some(({ altCode, firstName }) => altCode || firstName !== order[0].firstName)
  const isRepeated = arePeople && order.every(({ quantity }) => quantity === order.length)
  for (const entry of order.filter(({ quantity }) => quantity > 1)) {
    const shown = isRepeated ? 'order' : entry.altCode ? undefined : 'row'
    if (answer('quantityIs', shown, { line: entry.line, value: String(entry.quantity) }) === 'order') entry.quantity = 1
  }
}

// The heading allows one or two `scopes` for an amount. Of two, one is taken unasked only if it gives the usual prices:
// the types' own, or what the list shows for an order of one ticket.
function scopeOf(all, scopes, answer) {
  const [singles, orders] = partition(all, (order) => order.length === 1 && order[0].length === 1)
  const alone = new Map(singles.filter(([[sale]]) => sale.minor > 0).map(([[sale]]) => [sale.type, sale.minor]))
  const isUsual = (sales, minor) => [listPrice(sales), sumBy(sales, ({ type }) => alone.get(type))].includes(minor)
  const coveredBy = (row, order) => ({ ticket: [row[0]], row, order: order.flat() })
  const doubts = orders
    .flatMap((order) => (scopes.includes('order') ? order.slice(0, 1) : order).map((row) => coveredBy(row, order)))
    .filter((covered) => covered.row[0].minor > 0 && covered[scopes[0]].length < covered[scopes.at(-1)].length)
  const differs = doubts.some(({ order }) => scopes.includes('order') && amountsIn(order).length > 1)
  if (doubts.length === 0 || differs) return answer('priceIs', scopes[0])
  const fitting = scopes.filter((scope) => doubts.some((doubt) => isUsual(doubt[scope], doubt.row[0].minor)))
  const [{ line, amount }] = doubts[0].row
  const labels = pick(LIST_QUESTIONS.priceIs.choices, scopes)
  return answer('priceIs', fitting.length === 1 ? fitting[0] : undefined, { line, value: amount.text }, labels)
}

/** Gives a sale for each ticket of the entries, with its `pricePaidMinor` where the list has one. */
export async function priceTickets(entries, { columns, answer, note }) {
  const isPrice = ({ field }) => field === 'price'
  const scopes = columns.find(isPrice)?.meanings.find(isPrice)?.scopes ?? ['row', 'order']
  // An order's total with no order number: one buyer's rows of one moment and amount are one order.
  const byBuyer = ({ buyerEmail, email, dateText, minor }) =>
    scopes[0] === 'order' && (buyerEmail || email) && `${buyerEmail || email} ${dateText} ${minor}`
  const groups = [...(await groupInTurns(entries, (entry) => entry.orderId || byBuyer(entry) || entry)).values()]
  await eachInTurns(groups, (order) => settleQuantities(order, answer))
  assertMayFit(sumBy(entries, ({ quantity }) => quantity))
  const orders = groups.map((order) => order.map(salesOf))
  const scope = scopeOf(orders, scopes, answer)
  await eachInTurns(orders, (order) => {
    const totals = scope === 'order' ? amountsIn(order.flat()) : []
    for (const row of order) {
      const [{ minor, line }] = row
      if (minor !== undefined) share(minor * (scope === 'ticket' ? row.length : 1), row)
      if (row.length > 1) note(line, `This line is ${row.length} tickets under one name`)
    }
    if (totals.length === 1) share(totals[0], order.flat())
  })
  return orders.flat(2).sort((a, b) => a.line - b.line)
}
