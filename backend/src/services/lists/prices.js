// Amounts as lists write them. The whole column shows its decimal mark, and each price must be in its type's currency.
import { memoize } from 'es-toolkit'
import { isCurrency, parseMoney } from '../../../../shared/src/money.js'
import { eachInTurns } from '../../utils/pacing.js'
import { question, quoted } from './questions.js'

const FREE = /^(?:free|comp|complimentary|gratis|gratuit[oe]?|kostenlos|frei)$/i
const AMOUNT = /^([^\d\-−(.,]{0,8}\.?(?<!^\.))? ?([.,]?\d[\d.,'’ ]*(?:e[+-]?\d{1,2})?)(?:(?<=[.,])[-–]+)? ?(\D{0,8})$/i
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/
// What a sign means when it is not the sign of the event's own currency.
// prettier-ignore
const USUAL_CURRENCY = new Map(Object.entries({
  '€': 'EUR', EURO: 'EUR', EUROS: 'EUR', $: 'USD', US$: 'USD', '£': 'GBP', '¥': 'JPY', '₹': 'INR', RS: 'INR', '₩': 'KRW',
  R$: 'BRL', A$: 'AUD', AU$: 'AUD', C$: 'CAD', CA$: 'CAD', NZ$: 'NZD', S$: 'SGD', HK$: 'HKD', MX$: 'MXN', FR: 'CHF',
}))

const signKey = (text) => text.normalize('NFKC').replace(/[. ]/g, '').toUpperCase()

const ownSign = memoize((currency) => {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
  return signKey(format.formatToParts(1).find((part) => part.type === 'currency').value)
})

/** The currency that a code or sign stands for, which is `likely` if it can be. Undefined if it is not known. */
export function currencyOf(sign, likely) {
  if (sign === '' || sign === likely) return likely
  const key = signKey(sign)
  if (isCurrency(key)) return key
  return key === ownSign(likely) ? likely : USUAL_CURRENCY.get(key)
}

/** A price cell as `{ number, sign }`, both text, or null. */
export function splitAmount(cell) {
  if (FREE.test(cell)) return { number: '0', sign: '' }
  const [, before = '', number, after] = (cell.length < 40 && AMOUNT.exec(cell.normalize('NFKC'))) || []
  if (!number) return null
  const digits = /e/i.test(number) ? String(Number(number.replace(',', '.'))) : number.trim()
  return { number: digits, sign: (/^[a-z]{3}$/i.test(after) ? after : before || after).trim() }
}

/** Whether the text has the shape of an amount. */
export function looksLikeAmount(text) {
  const amount = splitAmount(text)
  return amount !== null && currencyOf(amount.sign, 'EUR') !== undefined
}

function markShownBy(number) {
  const [, decimal] = /([.,])(?:\d{1,2}|\d{4,})$/.exec(number) ?? /[.,]\d{3}([.,])\d{3}$/.exec(number) ?? []
  if (!decimal) return undefined
  const isRepeated = number.indexOf(decimal) !== number.lastIndexOf(decimal)
  return isRepeated ? { '.': ',', ',': '.' }[decimal] : decimal
}

function readPrice({ line, priceText, amount, currencyText, type }, mark) {
  if (!amount) return { error: `${quoted(priceText)} is not a price. Write an amount such as 25.00.` }
  if (!/[1-9]/.test(amount.number)) return { minor: 0 }
  const foreign = [currencyText, amount.sign].find((sign) => currencyOf(sign, type.currency) !== type.currency)
  if (foreign) return { error: `The price is in ${quoted(foreign)}, but ${type.name} is sold in ${type.currency}` }
  const isDoubtful = THOUSANDS_OR_DECIMALS.test(amount.number)
  const { minor, error } = parseMoney(amount.number, type.currency, isDoubtful ? mark : undefined)
  if (error && isDoubtful && !mark) {
    const doubt = 'could be thousands or decimals. Choose the decimal mark, or write prices with two decimals.'
    throw question('decimalMark', { line, value: priceText }, doubt)
  }
  return error ? { error: `${quoted(priceText)} is not a price. ${error}.` } : { minor }
}

/** Sets `minor` on each entry that has a `priceText` and a `type`, or else its `problem`. */
export async function readPrices(entries, decimalMark) {
  const shown = new Set()
  await eachInTurns(entries, ({ amount }) => amount && shown.add(markShownBy(amount.number)))
  shown.delete(undefined)
  const mark = decimalMark ?? (shown.size === 1 ? [...shown][0] : undefined)
  await eachInTurns(entries, (entry) => {
    if (!entry.priceText || !entry.type) return
    const { minor, error } = readPrice(entry, mark)
    entry.minor = minor
    // A refund applies whatever became of its price.
    if (error && entry.status !== 'cancelled') entry.problem ??= error
  })
}
