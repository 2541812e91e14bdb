// Country names in English. They are bundled, since Hermes has no Intl.DisplayNames.
import english from 'i18n-iso-countries/langs/en.json'
import { COUNTRY_NICKNAMES } from '@organizer/shared/countries.js'
import { fold } from '@organizer/shared/text.js'

// Where the list's first name is not the one that people look for.
// prettier-ignore
const COMMON_NAMES = {
  CN: 'China', GM: 'Gambia', IR: 'Iran', LA: 'Laos', MD: 'Moldova', MK: 'North Macedonia', PS: 'Palestine', RU: 'Russia',
  SY: 'Syria', TW: 'Taiwan', TZ: 'Tanzania', US: 'United States',
}

/** Every name of the country with this code. */
export const countryNames = (code) =>
  [COMMON_NAMES[code] ?? [], english.countries[code] ?? [], COUNTRY_NICKNAMES[code] ?? []].flat()

/** The picker's options, which are also found by their other names. */
export const COUNTRY_OPTIONS = Object.keys(english.countries)
  .map((value) => ({ value, label: countryNames(value)[0], names: countryNames(value) }))
  .sort((a, b) => (fold(a.label) < fold(b.label) ? -1 : 1))

/** The name of the country with this code. */
export const countryName = (code) => COUNTRY_OPTIONS.find((option) => option.value === code)?.label
