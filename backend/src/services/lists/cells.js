// A cell's text on its way in from a spreadsheet and out to one.
import { fold } from '../../../../shared/src/text.js'
import { tidy } from '../sales/saleChanges.js'

// A spreadsheet set to semicolons starts a new cell after each one, whatever the quotes.
const FORMULA_START = /(^|;)(?=['"\s]{0,200}[=+\-@＝＋－＠])/g
const DEFUSED_START = /(^|;)'(?=['"\s]{0,200}[=+\-@＝＋－＠])/g
const PLAIN = /^[\w@.,:/+-]+(?: [\w@.,:/+-]+)*$/
const NOTHING = /^(?:[-–—?.]+|#?n\/a|n\.a\.|none|null|nil|unknown|tb[acd]|info requested)$/i
// Longer than any field may be, so that the field's own rule reports it.
const LONGEST_CELL = 2000

/** Text that no spreadsheet runs as a formula. `readCell` gives the text back. */
export const defuse = (text) => text.replace(FORMULA_START, "$1'")

/** A cell as its writer meant it. */
export function readCell(cell) {
  const text = cell.slice(0, LONGEST_CELL)
  if (text === '' || PLAIN.test(text)) return text
  // A space after a closing quote makes the parser keep the quotes.
  return tidy(text.replace(/^"(.*)"\s+$/, '$1')).replace(DEFUSED_START, '$1')
}

/** The text, or an empty one in place of a word for "nothing here". */
export const orBlank = (text) => (NOTHING.test(text) ? '' : text)

/** A heading, status or other keyword without letter case, accents and punctuation. */
export const keyword = (text) =>
  fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()

/** A barcode or id without what a spreadsheet adds to digits: `="007"`, `'007`, `12.0`, `1,234,567,890`. */
export function readCode(text) {
  if (/^\d{1,3}([,. ])\d{3}(?:\1\d{3}){2,}$/.test(text)) return text.replace(/\D/g, '')
  return orBlank(text).replace(/^(?:="(.*)"|'(\d+)|(\d{4,})[.,]0)$/, '$1$2$3')
}
