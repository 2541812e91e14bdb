// The currencies to pick from, and a first guess at the organizer's.
import { CURRENCIES } from '@organizer/shared/money.js'
import { zoneFacts } from './timeZones.js'

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: code, detail: name }))

// A currency's code starts with its country's. In these countries the first such code is not the one in the shops.
// prettier-ignore
const EXCEPTIONS = {
  BG: 'EUR', CH: 'CHF', CL: 'CLP', CU: 'CUP', GG: 'GBP', IM: 'GBP', JE: 'GBP', LI: 'CHF', SV: 'USD', UY: 'UYU', VE: 'VES',
}

/** The likely currency of someone in this time zone. */
export function likelyCurrency(timeZone) {
  const { countryCode, continentCode } = zoneFacts(timeZone) ?? {}
  const own = EXCEPTIONS[countryCode] ?? CURRENCIES.find(({ code }) => code.slice(0, 2) === countryCode)?.code
  return own ?? (continentCode === 'EU' ? 'EUR' : 'USD')
}
