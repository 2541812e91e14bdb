// Applies a list's refunds to its sales. All that was paid cancels a ticket, and a part comes off its price.
import { partition, sumBy } from 'es-toolkit'
import { eachInTurns, groupInTurns } from '../../utils/pacing.js'
import { nameKeyOf } from '../sales/matcher.js'
import { salesOf, share } from './orders.js'
import { quoted } from './questions.js'
import { saysPartly } from './statusWords.js'

// Fees come back with a refund. Past this many times its row's price, it is about more of the order.
const WITH_FEES = 1.5
// What tells which of the list's sales a refund line is about, the surest first.
const KEYS = [
  (sale) => sale.externalId?.replace(/#\d+$/, ''),
  (sale) => sale.altCode,
  (sale) => sale.orderId && `${sale.orderId}\n${nameKeyOf(sale)}`,
  (sale) => sale.orderId,
  (sale) => sale.email && `${sale.email}\n${nameKeyOf(sale)}`,
  nameKeyOf,
]

const isValid = ({ status }) => status !== 'cancelled'
const paidFor = (sales) => sumBy(sales, (sale) => sale.pricePaidMinor ?? sale.type.priceMinor)

/** Applies refunded amounts and `refunds` on lines of their own. Gives those about no sale of this list, as sales. */
export async function applyRefunds(sales, refunds, minorOf, { tickets, note }) {
  const rows = await groupInTurns(sales, (sale) => sale.refundAmount && sale.line)
  const orders = await groupInTurns(sales, (sale) => sale.orderId)
  const earlierOrders = await groupInTurns(tickets, ({ orderId }) => !orders.has(orderId) && orderId)
  const indexes = []
  for (const keyOf of refunds.length > 0 ? KEYS : []) indexes.push(await groupInTurns(sales, keyOf))

  function takePart({ line }, amount, minor, covered) {
    share(Math.max(0, paidFor(covered) - minor), covered)
    note(
      line,
      `The refund of ${quoted(amount.text)} is a part of what was paid. It cancels nobody, and comes off the price.`,
    )
  }

  function takeBack(entry, amount, minor, own) {
    const order = orders.get(own[0].orderId)?.filter(isValid) ?? own
    const isBeyond = paidFor(order) > paidFor(own) && (minor >= paidFor(order) || minor > paidFor(own) * WITH_FEES)
    const covered = isBeyond ? order : own
    const isPart = minor < paidFor(covered) || (minor && entry.words.some(({ word }) => saysPartly(word)))
    if (isPart) takePart(entry, amount, minor, covered)
    else for (const sale of covered) sale.status = 'cancelled'
  }

  await eachInTurns(rows.values(), (row) => {
    const minor = minorOf(row[0].refundAmount, row[0])
    if (minor && isValid(row[0])) takeBack(row[0], row[0].refundAmount, minor, row)
  })
  const others = []
  await eachInTurns(refunds, (refund) => {
    const { quantity, amount } = refund
    const minor = refund.minor || undefined
    const isAbout = (sale) => ['altCode', 'email'].every((it) => !refund[it] || !sale[it] || refund[it] === sale[it])
    const found = indexes.map((index, nth) => index.get(KEYS[nth](refund))?.filter(isAbout)).find((it) => it?.length)
    const each = minor && Math.round(minor / quantity)
    if (!found || earlierOrders.has(refund.orderId))
      return others.push(...salesOf(Object.assign(refund, { refundMinor: each, pricePaidMinor: each })))
    // The tickets that cost just this much go first.
    const [exact, rest] = partition(found.filter(isValid), (sale) => paidFor([sale]) === each)
    const valid = [...exact, ...rest]
    const people = new Set((exact.length > 0 ? exact : rest).map(nameKeyOf))
    if (people.size > quantity && minor < paidFor(valid)) takePart(refund, amount, minor, valid)
    else if (valid.length > 0)
      takeBack(refund, amount, minor, minor || refund.firstName ? valid.slice(0, quantity) : valid)
  })
  return others
}
