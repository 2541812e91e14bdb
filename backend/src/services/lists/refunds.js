// Applies a list's refunds to its sales. All that was paid cancels a ticket, and a part comes off its price.
import { sumBy } from 'es-toolkit'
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
export async function applyRefunds(sales, refunds, minorOf, note) {
  const rows = await groupInTurns(sales, (sale) => sale.refundAmount && sale.line)
  const orders = await groupInTurns(sales, (sale) => sale.orderId)
  const indexes = []
  for (const keyOf of refunds.length > 0 ? KEYS : []) indexes.push(await groupInTurns(sales, keyOf))

  function takeBack({ line, words }, amount, minor, own) {
    const order = orders.get(own[0].orderId)?.filter(isValid) ?? own
    const isBeyond = paidFor(order) > paidFor(own) && (minor >= paidFor(order) || minor > paidFor(own) * WITH_FEES)
    const covered = isBeyond ? order : own
    const isPart = minor < paidFor(covered) || (minor && words.some(({ word }) => saysPartly(word)))
    if (!isPart) return covered.forEach((sale) => (sale.status = 'cancelled'))
    share(Math.max(0, paidFor(covered) - minor), covered)
    note(line, `The refund of ${quoted(amount.text)} is a part of what was paid. It comes off the price.`)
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
    if (!found) return others.push(...salesOf(Object.assign(refund, { refundMinor: each, pricePaidMinor: each })))
    // The tickets that cost just this much go first.
    const valid = found.filter(isValid).sort((a, b) => (paidFor([b]) === each) - (paidFor([a]) === each))
    if (valid.length > 0) takeBack(refund, amount, minor, valid.slice(0, quantity))
  })
  return others
}
