// Turns quantities and totals, which may be a row's or its whole order's, into a price for each ticket.
import { sum, sumBy } from 'es-toolkit'
import { eachInTurns } from '../../utils/pacing.js'
import { question } from './questions.js'
import { assertMayFit } from './size.js'

// Fees and discounts move what was paid this far from the list price.
const NEAR = 0.25
const CLEAR_MAJORITY = 4

const ticketsIn = (entries) => sumBy(entries, (entry) => entry.quantity)

async function groupByOrder(entries, keyOf) {
  const orders = new Map()
  await eachInTurns(entries, (entry) => {
    const key = keyOf(entry) || entry
    if (orders.has(key)) orders.get(key).push(entry)
    else orders.set(key, [entry])
  })
  return [...orders.values()]
}

// Some shops write an order's quantity on each of its tickets' rows.
function settleQuantities(order, quantityIs) {
  if (order.every((entry) => entry.quantity === 1)) return
  const perType = new Map()
  for (const { type } of order) perType.set(type, (perType.get(type) ?? 0) + 1)
  const arePeople = order.some((entry) => entry.altCode || entry.firstName !== order[0].firstName)
  const isRepeated = arePeople && order.every((entry) => entry.quantity === order.length)
  for (const entry of order) {
    if (entry.quantity === 1 || quantityIs === 'row') continue
    if (quantityIs === 'order' || isRepeated || entry.quantity === perType.get(entry.type)) entry.quantity = 1
    else if (entry.altCode && !entry.problem) {
      const doubt = 'is the quantity of a row with one barcode. Say whether the row is one ticket or that many.'
      throw question('quantityIs', { line: entry.line, value: String(entry.quantity) }, doubt)
    }
  }
}

// The one amount that an order's rows give, on each row or on its first alone.
function soleAmount(order) {
  const amounts = new Set(order.flatMap((entry) => entry.minor ?? []))
  return amounts.size === 1 ? [...amounts][0] : undefined
}

// Each place where two readings differ, with the amount that either would lead one to expect there.
function casesIn(order, scopes, usual) {
  const ofRow = (entry) => usual(entry) * entry.quantity
  if (scopes.includes('ticket')) {
    return order
      .filter((entry) => entry.quantity > 1 && entry.minor > 0)
      .map((entry) => ({ entry, ticket: usual(entry), row: ofRow(entry) }))
  }
  if (order.length === 1 || !soleAmount(order)) return []
  const entry = order.find(({ minor }) => minor > 0)
  return [{ entry, row: ofRow(entry), order: sumBy(order, ofRow) }]
}

async function scopeOf(orders, scopes, usual) {
  if (scopes.length === 1) return scopes[0]
  const votes = [0, 0]
  let doubtful
  let differsWithinOrder = false
  await eachInTurns(orders, (order) => {
    differsWithinOrder ||= order.length > 1 && new Set(order.flatMap((entry) => entry.minor || [])).size > 1
    for (const { entry, ...expected } of casesIn(order, scopes, usual)) {
      doubtful ??= entry
      scopes.forEach((scope, i) => (votes[i] += Math.abs(entry.minor - expected[scope]) <= expected[scope] * NEAR))
    }
  })
  if (!doubtful || (differsWithinOrder && scopes.includes('order'))) return scopes[0]
  const winner = scopes.find((_scope, i) => votes[i] > votes[1 - i] * CLEAR_MAJORITY)
  if (winner || (scopes[0] === 'ticket' && sum(votes) === 0)) return winner ?? 'ticket'
  const doubt = `could be the price of ${scopes[0] === 'ticket' ? 'one ticket or of all in its row' : 'its row or of the whole order'}. Say which it is.`
  throw question('priceIs', { line: doubtful.line, value: doubtful.priceText }, doubt, scopes)
}

// Shares add up to the amount exactly: by the usual prices where those make it, and else evenly.
function share(amount, entries, usual) {
  const count = ticketsIn(entries)
  const addsUp = sumBy(entries, (entry) => usual(entry) * entry.quantity) === amount
  let left = amount % count
  for (const entry of entries) {
    entry.prices = Array.from({ length: entry.quantity }, () =>
      addsUp ? usual(entry) : Math.floor(amount / count) + (left-- > 0 ? 1 : 0),
    )
  }
}

/**
 * Settles each entry's `quantity`, and gives those with an amount their `prices`, one per ticket. `scopes` are what
 * the price column's heading allows: the price of a `ticket`, a `row` or an `order`.
 */
export async function priceTickets(entries, scopes, { priceIs, quantityIs }) {
  const allowed = priceIs ? [priceIs] : scopes
  // An order's total with no order number: one buyer's rows of one moment and amount are one order.
  const byBuyer = ({ buyer, dateText, priceText }) =>
    allowed[0] === 'order' && buyer && `${buyer} ${dateText} ${priceText}`
  const orders = await groupByOrder(entries, (entry) => entry.orderId || byBuyer(entry))
  const paidAlone = new Map()
  await eachInTurns(orders, (order) => {
    settleQuantities(order, quantityIs)
    const [{ type, minor }] = order
    if (ticketsIn(order) === 1 && minor > 0) paidAlone.set(type, Math.max(minor, paidAlone.get(type) ?? 0))
  })
  assertMayFit(ticketsIn(entries))
  const usual = ({ type }) => paidAlone.get(type) ?? type?.priceMinor ?? NaN
  const scope = await scopeOf(orders, allowed, usual)
  await eachInTurns(orders, (order) => {
    if (scope === 'order' && soleAmount(order) !== undefined) return share(soleAmount(order), order, usual)
    for (const entry of order) {
      if (entry.minor !== undefined) share(entry.minor * (scope === 'ticket' ? entry.quantity : 1), [entry], () => NaN)
    }
  })
}
