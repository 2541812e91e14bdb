// Country names in English. They are bundled, since Hermes has no Intl.DisplayNames.
import english from 'i18n-iso-countries/langs/en.json'
import { fold } from '@organizer/shared/text.js'

/** The picker's options, which are also found by their other names. */
export const COUNTRY_OPTIONS = Object.entries(english.countries)
  .map(([value, names]) => {
    const [label, ...others] = [names].flat()
    return { value, label, keywords: [value, ...others].join(' ') }
  })
  .sort((a, b) => (fold(a.label) < fold(b.label) ? -1 : 1))

/** The name of the country with this code. */
export const countryName = (code) => COUNTRY_OPTIONS.find((option) => option.value === code)?.label
