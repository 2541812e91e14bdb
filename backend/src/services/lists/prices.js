// Amounts as lists write them. The whole column shows its decimal mark.
import { memoize } from 'es-toolkit'
import { isCurrency, parseMoney } from '../../../../shared/src/money.js'
import { eachInTurns } from '../../utils/pacing.js'
import { quoted } from './questions.js'

const FREE = /^(?:free|comp|complimentary|gratis|gratuit[oe]?|kostenlos|frei)$/i
const NEGATIVE = /^(\D{0,8}?)[-−] ?|^\((.*)\)$/
const AMOUNT = /^([^\d\-−(.,#]{0,8}\.?(?<!^\.))? ?([.,]?\d[\d.,'’ ]*(?:e[+-]?\d{1,2})?)(?:(?<=[.,])[-–]+)? ?(\D{0,8})$/i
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

/** The currency that a heading such as `Price (EUR)` or `Price in €` names, as written, or an empty text. */
export function currencyInHeading(heading) {
  const [, sign = ''] = /(\p{Sc}|(?<![a-z])[a-z]{3})[)\]]?$/iu.exec(heading) ?? []
  return sign.length === 1 || isCurrency(sign.toUpperCase()) ? sign : ''
}

/** A cell as `{ text, number, sign, negative }`, or null if it is no amount. `sign` is its currency, as written. */
export function splitAmount(text) {
  if (FREE.test(text)) return { text, number: '0', sign: '', negative: false }
  const size = text.normalize('NFKC').replace(NEGATIVE, '$1$2')
  const [, before = '', number, after] = (text.length < 40 && AMOUNT.exec(size)) || []
  if (!number) return null
  const digits = /e/i.test(number) ? String(Number(number.replace(',', '.'))) : number.trim()
  const sign = (/^[a-z]{3}$/i.test(after) ? after : before || after).trim()
  return { text, number: digits, sign, negative: NEGATIVE.test(text) && /[1-9]/.test(digits) }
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

/** Gives `minorOf(amount, entry, fits)`: its size in the currency of the entry's type, or else undefined and a note. */
export async function createAmountReader(entries, { answer, note }) {
  const shown = new Set()
  await eachInTurns(entries, ({ amount }) => amount && shown.add(markShownBy(amount.number)))
  shown.delete(undefined)
  const likely = shown.size === 1 ? [...shown][0] : undefined
  return (amount, { line, type }, fits = true) => {
    if (!amount) return undefined
    const { number, text: value } = amount
    let { minor } = fits && parseMoney(number, type.currency)
    // Without a mark, `1.200` can be read only in a currency with no decimals or with three.
    if (fits && THOUSANDS_OR_DECIMALS.test(number)) {
      const mark = answer('decimalMark', likely ?? (minor === undefined ? undefined : ''), { line, value })
      minor = parseMoney(number, type.currency, mark).minor
    }
    if (minor === undefined) note(line, `The amount ${quoted(value)} cannot be used, and is left out`)
    return minor
  }
}
