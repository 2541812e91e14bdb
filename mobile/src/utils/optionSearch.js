// Finds options in a long list, the obvious one first.
import { sortBy } from 'es-toolkit'
import { hasWords, searchWords } from '@organizer/shared/text.js'

// `U.K.` is `UK`, `St Lucia` is `Saint Lucia`, and `&` is `and`.
const wordsOf = (text) =>
  searchWords(
    text
      .replaceAll('.', '')
      .replaceAll('&', ' and ')
      .replace(/\bst(?= )/gi, 'saint'),
  )
const plain = (text) => wordsOf(text).join(' ')

/**
 * Gives `search(query)` over options of `{ value, label, detail, names, keywords, major }`. `names` are what people
 * call the option itself, `keywords` also lead to it, and a `major` one goes before others that match as well.
 */
export function optionSearch(options) {
  const rows = options.map((option) => {
    const value = plain(String(option.value))
    const names = [option.label, ...(option.names ?? [])].map(plain)
    const text = [value, ...names, plain([option.detail, option.keywords].join(' '))].join(' ')
    return { option, value, names, text }
  })

  return (query) => {
    const words = wordsOf(query)
    const typed = words.join(' ')
    if (!typed) return options
    const rank = ({ value, names, text }) =>
      [
        value === typed || names.includes(typed),
        names[0].startsWith(typed),
        names.some((name) => name.startsWith(typed)),
        ` ${text} `.includes(` ${typed} `),
        ` ${text}`.includes(` ${typed}`),
        true,
      ].indexOf(true)
    const found = rows.filter((row) => hasWords(row.text, words)).map((row) => ({ ...row, rank: rank(row) }))
    return sortBy(found, ['rank', ({ option }) => (option.major ? 0 : 1)]).map((row) => row.option)
  }
}
