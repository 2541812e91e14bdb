// Makes a list's entries into sales, one for each ticket, with its type, price and date.
import { partition } from 'es-toolkit'
import { asOwnCode } from '../../../../shared/src/codes.js'
import { furtherCodes } from '../door/tickets.js'
import { isCancelled, isValid } from '../sales/sale.js'
import { readDates } from './dates.js'
import { priceTickets } from './orders.js'
import { createAmountReader } from './prices.js'
import { applyRefunds } from './refunds.js'
import { findTypes, priceTypes } from './types.js'

// A blank in a column of prices may be a free ticket, and so may a guest.
function settleBlankPrices(sales, { options, answer, remembered, note }) {
  const choice = answer('blankPrices', remembered.blankPrices ?? 'type')
  const hasPrices = sales.some(({ minor }) => minor > 0)
  const isBlank = ({ amount, pricePaidMinor }) =>
    pricePaidMinor === undefined && (options.guests || (hasPrices && amount === null))
  const blanks = sales.filter((sale) => isBlank(sale) && isValid(sale))
  for (const sale of blanks) {
    if (choice === 'free') sale.pricePaidMinor = 0
    else if (hasPrices) note(sale.line, `The price is blank, so a new ticket counts at the price of ${sale.type.name}`)
  }
  return { count: blanks.length, choice }
}

// An export from before a ticket got its new code must not bring the old one back as a barcode.
async function withoutRetired(db, entries, { event, skip, doubtful }) {
  const codeOf = ({ altCode }) => altCode && asOwnCode(altCode)
  const rows = await furtherCodes(db, event.id, entries.map(codeOf).filter(Boolean))
  const retired = new Map(rows.filter(({ retiredAt }) => retiredAt !== null).map(({ code, ticket }) => [code, ticket]))
  const [stale, current] = partition(entries, (entry) => retired.has(codeOf(entry)))
  for (const entry of stale) {
    skip(entry.line, 'This ticket has got a new code since this export was made')
    doubtful.add(retired.get(codeOf(entry)).code.toLowerCase())
  }
  return current
}

/** Gives `{ sales, blankPrices }`. */
export async function makeSales(db, all, list) {
  const entries = await withoutRetired(db, all, list)
  const minorOf = await createAmountReader(entries, list)
  await findTypes(entries, minorOf, list)
  await readDates(entries, list)
  for (const entry of entries) {
    entry.refundsAll = entry.quantity === 0 && isCancelled(entry)
    entry.quantity = Math.abs(entry.quantity) || 1
    entry.imported = !list.options.guests
  }
  const [refunds, bought] = partition(entries, (entry) => entry.isRefund)
  const sales = await priceTickets(bought, list)
  await priceTypes(sales, list)
  const blankPrices = settleBlankPrices(sales, list)
  return { sales: sales.concat(await applyRefunds(sales, refunds, minorOf, list)), blankPrices }
}
