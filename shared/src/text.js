// Names and search text.

// Letters that Unicode does not split into a base letter and an accent.
// prettier-ignore
const PLAIN_LETTERS = {
  ß: 'ss', ł: 'l', ø: 'o', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe', ı: 'i', ħ: 'h', ŧ: 't', ŋ: 'n', ə: 'e', ς: 'σ',
}
// Latin, Greek and Cyrillic accents; Hebrew and Arabic vowel marks; invisible characters; apostrophes.
const ACCENTS = '\u0300-\u036f\u0591-\u05c7\u064b-\u065f'
const SILENT = "\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff'`\u2018\u2019\u02bb\u02bc\u2032"
const DASHES = '\u2010\u2011\u2012\u2013\u2014\u2015\u2212'
const REPLACEMENTS = { ...PLAIN_LETTERS, ...Object.fromEntries(Array.from(DASHES, (dash) => [dash, '-'])) }
// One pattern, since a phone folds its whole roster at each start and every pass over it takes time.
const FOLDED = new RegExp(`[${ACCENTS}${SILENT}${Object.keys(REPLACEMENTS).join('')}]`, 'g')
// An acute accent that was typed as an apostrophe. Normalizing would make it a space.
const LONE_ACUTE = '\u00b4'
const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' }
const UMLAUT = /[äöüøå]/gi

const replacementOf = (character) => REPLACEMENTS[character] ?? ''

/** Text without letter case, accents or apostrophes, so that `obrien` equals `O’Brien`. */
export function fold(text) {
  return text.replaceAll(LONE_ACUTE, '').normalize('NFKD').toLowerCase().replace(FOLDED, replacementOf)
}

/** Text as it is typed on a keyboard without umlauts: `Mueller` for `Müller`. */
export function spellOut(text) {
  return text.normalize().replace(UMLAUT, (letter) => SPELLED_OUT[letter.toLowerCase()])
}

/** The folded words of a query. */
export function searchWords(query) {
  return fold(query)
    .split(/[\s,]+/)
    .filter(Boolean)
}

/** Whether folded text holds every word, in any order. */
export function hasWords(folded, words) {
  for (let i = 0; i < words.length; i++) if (!folded.includes(words[i])) return false
  return true
}

/** A person's name on one line. Some people have only a first name. */
export function fullName({ firstName, lastName }) {
  return lastName ? `${firstName} ${lastName}` : firstName
}

/** A count as `1,200`, whatever the reader's locale, since the words around it are English. */
export const formatCount = (count) => count.toLocaleString('en')

/** A count with its noun, such as `1 ticket` or `1,200 tickets`. */
export function counted(count, one, many = `${one}s`) {
  return `${formatCount(count)} ${count === 1 ? one : many}`
}
