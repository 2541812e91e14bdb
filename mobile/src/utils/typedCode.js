// Finds what a hand scanner typed in the search box, where a name may have been left before it.
import { asOwnCode } from '@organizer/shared/codes.js'

const OWN_CODE_LENGTH = 12
// A scanner types far faster than a person, and no barcode is shorter.
const PAUSE_MS = 150
const SHORTEST_SCAN = 5
const BARCODE = /^(?=.*[\d/])[^\s@]{6,}$/

/** Follows the box's text through `typed(text, now)`, and gives `codeIn(text, list)` when Enter is pressed. */
export function createTypedCode() {
  let last = { text: '', at: -Infinity }
  let before = ''

  return {
    typed(text, at) {
      if (at - last.at > PAUSE_MS || !text.startsWith(before)) before = text.startsWith(last.text) ? last.text : ''
      last = { text, at }
    },

    /** The code to check in, known to the `list` or not, or undefined when the text is a search. */
    codeIn(text, list) {
      const whole = text.trim()
      const burst = text.slice(before.length).trim()
      const scanned = burst.length >= SHORTEST_SCAN && burst
      const known = [whole, scanned, asOwnCode(whole.slice(-OWN_CODE_LENGTH))].find((code) => code && list.find(code))
      const unknown = scanned || ((asOwnCode(whole) || BARCODE.test(whole)) && whole)
      return known ?? (unknown && list.search(unknown).length === 0 ? unknown : undefined)
    },
  }
}
