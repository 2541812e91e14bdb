// Finds options in a long list, the obvious one first.
import { sortBy } from 'es-toolkit'
import { fold, hasWords, searchWords } from '@organizer/shared/text.js'

/**
 * Gives `search(query)` over options of `{ value, label, detail, names, keywords, major }`. `names` are what people
 * call the option itself, `keywords` also lead to it, and a `major` one goes before others that match as well.
 */
export function optionSearch(options) {
  const rows = options.map((option) => {
    const names = [String(option.value), option.label, ...(option.names ?? [])].map((name) =>
      searchWords(name).join(' '),
    )
    return { option, names, text: `${names.join(' ')} ${fold([option.detail, option.keywords].join(' '))}` }
  })

  return (query) => {
    const words = searchWords(query)
    const typed = words.join(' ')
    if (!typed) return options
    const rank = ({ names, text }) =>
      [
        names.includes(typed),
        names.some((name) => name.startsWith(typed)),
        ` ${text} `.replaceAll(',', ' ').includes(` ${typed} `),
        true,
      ].indexOf(true)
    const found = rows.filter((row) => hasWords(row.text, words)).map((row) => ({ ...row, rank: rank(row) }))
    return sortBy(found, ['rank', ({ option }) => (option.major ? 0 : 1)]).map((row) => row.option)
  }
}
