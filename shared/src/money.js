// Money is an integer of minor units. Digits come from one ISO 4217 table, since engines disagree on some.
import currencyCodes from 'currency-codes'
import { memoize } from 'es-toolkit'
import { LIMITS } from './limits.js'

export const CURRENCIES = currencyCodes.data.map(({ code, currency, digits }) => ({ code, name: currency, digits }))
const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]))

const AMOUNT = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
}

/** Whether this is an ISO 4217 code. */
export function isCurrency(code) {
  return DIGITS.has(code)
}

function readWithMark(text, digits, mark) {
  const [, whole, fraction = ''] = AMOUNT[mark].exec(text) ?? []
  if (whole === undefined || /[1-9]/.test(fraction.slice(digits))) return null
  return Number(whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'))
}

/**
 * Reads an amount as people type it: `12,50`, `1.200,00`, `1 200`. Gives `{ minor }` or `{ error }`.
 * `decimalMark` settles a text such as `1,200` for a caller that knows the writer's habit.
 */
export function parseMoney(typed, currency, decimalMark) {
  const digits = DIGITS.get(currency)
  const text = typed.trim().replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
  const marks = decimalMark ? [decimalMark] : Object.keys(AMOUNT)
  const readings = marks.map((mark) => readWithMark(text, digits, mark)).filter((minor) => minor !== null)
  if (!/\d/.test(text) || readings.length === 0) {
    return { error: `Enter an amount in ${currency}, such as ${moneyText(25 * 10 ** digits, currency)}` }
  }
  // Three digits after a lone mark are decimals where the currency has three, and thousands where it has none.
  if (!decimalMark && digits === 2 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return { error: `This could be thousands or decimals: write ${text.replace(/\D/, '')} or use two decimals` }
  }
  const minor = digits === 0 ? Math.max(...readings) : Math.min(...readings)
  return minor > LIMITS.priceMinor ? { error: 'This amount is too large' } : { minor }
}

/** An amount as plain digits with a decimal point, for a field or a spreadsheet. */
export function moneyText(minor, currency) {
  const digits = DIGITS.get(currency)
  const padded = String(minor).padStart(digits + 1, '0')
  return digits === 0 ? padded : `${padded.slice(0, -digits)}.${padded.slice(-digits)}`
}

const formatterFor = memoize((currency) => {
  const digits = DIGITS.get(currency)
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  })
})

/** An amount for display, in the reader's locale. */
export function formatMoney(minor, currency) {
  return formatterFor(currency).format(Number(moneyText(minor, currency)))
}
