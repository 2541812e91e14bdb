// Applies a list's refunds to the sales that they are about. All that was paid cancels, and a part comes off the price.
import { partition, sumBy } from 'es-toolkit'
import { eachInTurns, groupInTurns } from '../../utils/pacing.js'
import { nameKeyOf } from '../sales/matcher.js'
import { isValid, rowIdOf } from '../sales/sale.js'
import { salesOf, share } from './orders.js'
import { quoted } from './questions.js'
import { saysPartly } from './statusWords.js'

// Fees come back with a refund. Past this many times its row's price, it is about more of the order.
const WITH_FEES = 1.5
// An order or a name with more tickets than this tells nothing, and each refund would search them all.
const MOST_ALIKE = 2000
const ifFew = (sales) => (sales?.length > MOST_ALIKE ? undefined : sales)
// What tells which sales a refund line is about, the surest first.
const KEYS = [
  rowIdOf,
  (sale) => sale.altCode,
  (sale) => sale.orderId && `${sale.orderId}\n${nameKeyOf(sale)}`,
  (sale) => sale.orderId,
  (sale) => sale.email && `${sale.email}\n${nameKeyOf(sale)}`,
  nameKeyOf,
  (sale) => (sale.unnamed || !sale.isRefund) && sale.email,
]

const paidFor = (sales) => sumBy(sales, (sale) => sale.pricePaidMinor ?? sale.type.priceMinor)

// The event's tickets as they were sold. Refunded ones come first, so that the same list again changes nothing.
async function earlierSales({ tickets, types }) {
  const typesById = new Map(types.map((type) => [type.id, type]))
  const refunded = []
  const unused = []
  const used = []
  await eachInTurns(tickets, (ticket) => {
    const { sent, externalId, altCode, orderId, firstName, lastName, email } = ticket
    if (!sent) return
    const type = typesById.get(ticket.ticketTypeId)
    const paid = sent.pricePaidMinor ?? ticket.pricePaidMinor
    const sale = { externalId, altCode, orderId, firstName, lastName, email, ticket, type, paid, pricePaidMinor: paid }
    if (!isValid(ticket)) refunded.push(sale)
    else if (ticket.checkedInAt === null) unused.push(sale)
    else used.push(sale)
  })
  return refunded.concat(unused, used)
}

// Gives the valid sales that a refund line may be about, from this list before earlier ones, or undefined.
async function createFinder(sales, refunds) {
  const indexes = []
  for (const keyOf of KEYS) {
    const wanted = await groupInTurns(refunds, keyOf)
    indexes.push(await groupInTurns(wanted.size > 0 ? sales : [], (sale) => wanted.has(keyOf(sale)) && keyOf(sale)))
  }
  return (refund) => {
    // Within one list, a refund may have a number of its own.
    const isAbout = (sale) =>
      ['altCode', 'email', sale.ticket && 'orderId'].every((it) => !refund[it] || !sale[it] || refund[it] === sale[it])
    const found = indexes
      .map((index, nth) => ifFew(index.get(KEYS[nth](refund)))?.filter(isAbout))
      .find((it) => it?.length)
    return found?.filter((sale) => isValid(sale) && Boolean(sale.ticket) === Boolean(found[0].ticket))
  }
}

/**
 * Applies refunded amounts, and `refunds` on lines of their own. Gives further sales: one for each earlier ticket that
 * a refund changes, with that `ticket`, and a cancelled one for each refund of a sale that is not known.
 */
export async function applyRefunds(sales, refunds, minorOf, list) {
  const earlier = refunds.length > 0 ? await earlierSales(list) : []
  const find = await createFinder(sales.concat(earlier), refunds)
  const rows = await groupInTurns(sales, (sale) => sale.refundAmount && sale.line)
  const orderOf = ({ orderId, ticket }) => orderId && `${orderId}\n${Boolean(ticket)}`
  const orders = await groupInTurns(sales.concat(earlier), orderOf)

  function takeBack({ line, words }, amount, minor, own) {
    const order = ifFew(orders.get(orderOf(own[0])))?.filter(isValid) ?? own
    const isBeyond = paidFor(order) > paidFor(own) && (minor >= paidFor(order) || minor > paidFor(own) * WITH_FEES)
    const covered = isBeyond ? order : own
    for (const sale of covered) sale.line ??= line
    const isPart = minor < paidFor(covered) || (minor && words.some(({ word }) => saysPartly(word)))
    if (!isPart) return covered.forEach((sale) => (sale.status = 'cancelled'))
    share(Math.max(0, paidFor(covered) - minor), covered)
    list.note(line, `The refund of ${quoted(amount.text)} is partial. It cancels nobody, and comes off the price.`)
  }

  await eachInTurns(rows.values(), (row) => {
    const minor = minorOf(row[0].refundAmount, row[0])
    if (minor && isValid(row[0])) takeBack(row[0], row[0].refundAmount, minor, row)
  })
  const unknown = []
  await eachInTurns(refunds, (refund) => {
    const { quantity, amount } = refund
    const minor = refund.minor || undefined
    const found = find(refund)
    const each = minor && Math.round(minor / quantity)
    if (!found && refund.firstName)
      list.note(refund.line, 'No sale was found for this refund, so it is a cancelled ticket')
    if (!found) return unknown.push(...salesOf(Object.assign(refund, { pricePaidMinor: each })))
    if (found.length === 0) return
    // The tickets that cost just this much go first. A refund that could be either of two people's is shared by all.
    const [exact, rest] = partition(found, (sale) => paidFor([sale]) === each)
    const people = new Set((exact.length > 0 ? exact : rest).map(nameKeyOf)).size
    const isOfAll = minor ? people > quantity : !refund.firstName
    const valid = [...exact, ...rest]
    const count = Math.max(quantity, Math.floor(minor / paidFor([valid[0]])) || 0)
    takeBack(refund, amount, minor, isOfAll ? valid : valid.slice(0, count))
  })
  const asChange = ({ line, ticket, type, status, paid, pricePaidMinor: left }) =>
    status ? { line, ticket, type, status } : { line, ticket, type, pricePaidMinor: paid, left }
  return earlier
    .filter(({ line }) => line)
    .map(asChange)
    .concat(unknown)
}
