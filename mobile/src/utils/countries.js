// Country names in English. They are bundled, since Hermes has no Intl.DisplayNames.
import english from 'i18n-iso-countries/langs/en.json'
import { fold } from '@organizer/shared/text.js'

// Where the list's first name is not the one that people look for.
// prettier-ignore
const COMMON_NAMES = {
  CN: 'China', GM: 'Gambia', IR: 'Iran', LA: 'Laos', MD: 'Moldova', MK: 'North Macedonia', PS: 'Palestine', RU: 'Russia',
  SY: 'Syria', TW: 'Taiwan', TZ: 'Tanzania', US: 'United States',
}

// What else people call a country, or the part of it that they come from.
// prettier-ignore
const OTHER_NAMES = {
  AE: ['Emirates'], CD: ['DRC'], CV: ['Cabo Verde'], GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Britain'],
  KR: ['Korea'], MK: ['Macedonia'], MM: ['Burma'], NL: ['Holland'], SZ: ['Swaziland'], TL: ['East Timor'], US: ['America'],
  VA: ['Vatican'],
}

/** Every name of the country with this code. */
export const countryNames = (code) =>
  [COMMON_NAMES[code] ?? [], english.countries[code] ?? [], OTHER_NAMES[code] ?? []].flat()

/** The picker's options, which are also found by their other names. */
export const COUNTRY_OPTIONS = Object.keys(english.countries)
  .map((value) => ({ value, label: countryNames(value)[0], names: countryNames(value) }))
  .sort((a, b) => (fold(a.label) < fold(b.label) ? -1 : 1))

/** The name of the country with this code. */
export const countryName = (code) => COUNTRY_OPTIONS.find((option) => option.value === code)?.label
