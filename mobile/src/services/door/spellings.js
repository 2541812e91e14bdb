// The words in attendees' names, for finding those that are spelled nearly like a query's.
import { distance } from 'fastest-levenshtein'

const SHORTEST_WORD = 4
// Two slips would turn a shorter word into too many other names.
const TWO_SLIPS_FROM = 5

const swapsOf = (word) =>
  Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2))

/** Keeps, for each word, the rows whose name has it. */
export function createSpellings() {
  const byLength = []

  return {
    add(words, row) {
      for (let i = 0; i < words.length; i++) {
        const rowsOf = (byLength[words[i].length] ??= new Map())
        const rows = rowsOf.get(words[i])
        if (rows) rows.push(row)
        else rowsOf.set(words[i], [row])
      }
    },

    remove(words, row) {
      for (const word of words) {
        const rows = byLength[word.length].get(word)
        rows.splice(rows.indexOf(row), 1)
      }
    },

    /** The rows that have a word near this one, each with its slips. Two letters in the wrong order are one. */
    near(typed) {
      const found = new Map()
      if (typed.length < SHORTEST_WORD) return found
      const allowed = typed.length < TWO_SLIPS_FROM ? 1 : 2
      const first = typed[0]
      const ending = typed.slice(-2)
      function compare(rows, word) {
        // Comparing is slow, and a slip leaves either the first letter or the ending as it is.
        if (word[0] !== first && !word.endsWith(ending)) return
        const slips = distance(typed, word)
        if (slips <= allowed) for (const row of rows) found.set(row, Math.min(slips, found.get(row) ?? slips))
      }
      for (const words of byLength.slice(typed.length - 1, typed.length + 2)) words?.forEach(compare)
      for (const word of swapsOf(typed)) for (const row of byLength[word.length]?.get(word) ?? []) found.set(row, 1)
      return found
    },
  }
}
