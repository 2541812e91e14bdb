// Whether a refunded amount is all that was paid, which cancels the ticket, or a part, which does not.
import { sum, sumBy } from 'es-toolkit'
import { moneyText } from '../../../../shared/src/money.js'
import { eachInTurns } from '../../utils/pacing.js'
import { quoted } from './questions.js'

// Fees come back with a refund. Past this many times its row's price, it is the refund of the whole order.
const WITH_FEES = 1.5

/** The size of an amount as it is written, whatever its sign and currency. NaN without digits. */
export function sizeOf(text) {
  const [number] = /\d(?:[\d.,'’ ]*\d)?/.exec(text) ?? []
  if (!number) return NaN
  const [, whole, decimals = '0'] = /^(.*?)(?:[.,](\d{1,2}|\d{4,}))?$/.exec(number)
  return Number(`${whole.replace(/\D/g, '')}.${decimals}`)
}

const ownShare = ({ prices, type, quantity }) => (prices ? sum(prices) : (type?.priceMinor ?? 0) * quantity)

/** Cancels each entry whose `refundText` covers what was paid, and gives the others a `note`. Prices come first. */
export async function settleRefunds(entries) {
  const refunds = entries.filter(({ refundText, type, status }) => refundText && type && status !== 'cancelled')
  if (refunds.length === 0) return
  const orders = new Map(refunds.flatMap(({ orderId }) => (orderId ? [[orderId, { rows: [] }]] : [])))
  await eachInTurns(entries, (entry) => orders.get(entry.orderId)?.rows.push(entry))
  await eachInTurns(orders.values(), (order) => (order.paid = sumBy(order.rows, ownShare)))
  await eachInTurns(refunds, (entry) => {
    if (entry.status === 'cancelled') return
    const written = (minor) => sizeOf(moneyText(minor, entry.type.currency))
    const [refund, paid] = [sizeOf(entry.refundText), written(Math.max(entry.minor ?? 0, ownShare(entry)))]
    const order = paid > 0 && refund > paid * WITH_FEES && orders.get(entry.orderId)
    if (refund >= (order ? written(order.paid) : paid))
      for (const row of order ? order.rows : [entry]) row.status = 'cancelled'
    else entry.note = `The refund of ${quoted(entry.refundText)} is a part of what was paid, and cancels nothing`
  })
}
