// Tells a hand scanner's burst of keys from a person's typing or pasting in the search box.
import { median } from 'es-toolkit'
import { asOwnCode, OWN_CODE_LENGTH } from '@organizer/shared/codes.js'

// A scanner never pauses this long, not even before its Enter, and it types faster than any person.
const PAUSE_MS = 250
const KEY_MS = 60
// No barcode is shorter. A busy phone reports several keys as one change, but a paste is a single one.
const SHORTEST_CODE = 5
const FEWEST_CHANGES = 3

/** Follows the box's text through `typed(text, now)`, and gives `codeIn(text, now, roster)` when Enter is pressed. */
export function createHandScanner() {
  let last = { text: '', at: -Infinity }
  // What a person left in the box before the burst, and the time that each change of the burst took for a key.
  let before = ''
  let keyTimes = []

  return {
    typed(text, at) {
      const added = text.startsWith(last.text) ? text.length - last.text.length : 0
      if (added > 0 && last.text && at - last.at <= PAUSE_MS) keyTimes.push((at - last.at) / added)
      else [before, keyTimes] = [added > 0 ? last.text : '', []]
      last = { text, at }
    },

    /** The code that was scanned, known to the `roster` or not, or undefined when the text is a search. */
    codeIn(text, at, roster) {
      const burst = text.slice(before.length).trim()
      const isFast = keyTimes.length + 1 >= FEWEST_CHANGES && median(keyTimes) <= KEY_MS && at - last.at <= PAUSE_MS
      if (!isFast || burst.length < SHORTEST_CODE) return undefined
      const known = [burst, asOwnCode(burst.slice(-OWN_CODE_LENGTH))].find((code) => code && roster.find(code))
      return known ?? (roster.search(burst).length === 0 ? burst : undefined)
    },
  }
}
