// Names and countries as lists write them.
import { once } from 'es-toolkit'
import countries from 'i18n-iso-countries'
import { COUNTRY_NICKNAMES } from '../../../../shared/src/countries.js'
import { keyword } from './cells.js'
import { LANGUAGES } from './vocabulary.js'

const SUFFIX = /^(?:[js]r|ii|iii|iv|ph\.? ?d|m\.?d|mba|msc|esq|cpa|inc|ltd|llc)\.?$/i
const PARTICLE = /^(?:van|von|der|den|de|del|della|di|da|do|dos|du|la|le|ten|ter|zu|bin|al|el)$/i
const ADDRESS = /(?:mailto:)?([^\s"<>(),;:@]{1,64}@[^\s"<>(),;:@]+\.[^\s"<>(),;:@]+)/
// Eventbrite writes `Info Requested` while a buyer has not named the attendee.
const UNNAMED = /^(?:[-–—?]+|#?n\/a|info requested)$/i

function splitName(name) {
  const [before, after, ...more] = name.split(',').map((part) => part.trim())
  if (before && after && more.length === 0 && !SUFFIX.test(after)) return { firstName: after, lastName: before }
  const words = name.split(' ')
  let start = words.length - 1
  while (start > 0 && SUFFIX.test(words[start])) start--
  while (start > 1 && PARTICLE.test(words[start - 1])) start--
  if (start === 0) return { firstName: name, lastName: '' }
  return { firstName: words.slice(0, start).join(' '), lastName: words.slice(start).join(' ') }
}

/** `{ firstName, lastName }` from whichever of these cells are filled, or null. */
export function readName(full, first, last) {
  if (UNNAMED.test(first || full) && (!last || UNNAMED.test(last))) return null
  if (first && (last || !full)) return { firstName: first, lastName: last }
  if (full) return splitName(full)
  return last ? { firstName: last, lastName: '' } : null
}

/** A cell that may hold an address beside the name, as `{ name, address, rest }`. */
export function splitContact(text) {
  const match = text.includes('@') && ADDRESS.exec(text)
  if (!match) return { name: text }
  const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)].map((part) =>
    part.replace(/^[\s"'>),;:–-]+|[\s"'<(,;:–-]+$/g, ''),
  )
  return { name: before || after, address: match[1], rest: before && after }
}

const countryKey = (text) => keyword(text.replaceAll('&', ' and ')).replace(/^the /, '').replaceAll(' ', '')

const countryIndex = once(() => {
  const codes = countries.getAlpha2Codes()
  const everyday = new Intl.DisplayNames('en', { type: 'region' })
  const names = [
    ...Object.entries(codes).flatMap(([code, long]) => [code, long, everyday.of(code)].map((name) => [name, code])),
    ...LANGUAGES.flatMap((language) =>
      Object.entries(countries.getNames(language, { select: 'all' })).flatMap(([code, all]) =>
        all.map((name) => [name, code]),
      ),
    ),
    ...Object.entries(COUNTRY_NICKNAMES).flatMap(([code, all]) => all.map((name) => [name, code])),
  ]
  // Reversed, so that codes and English names win over another language's use of the same word.
  return new Map(names.reverse().map(([name, code]) => [countryKey(name), code]))
})

/** The ISO code for a country's name or code, or undefined. */
export const countryCodeOf = (text) => countryIndex().get(countryKey(text))
