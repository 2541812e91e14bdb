// Collects a list's status words, each with a suggestion that the user can change, and decides each row by them.
import { invalid } from '../../utils/apiError.js'
import { eachInTurns } from '../../utils/pacing.js'
import { isCancelled } from '../sales/sale.js'
import { keyword, orBlank, readCell } from './cells.js'
import { looksLikeDate } from './dates.js'
import { looksLikeAmount, splitAmount } from './prices.js'
import { question, quoted } from './questions.js'
import { refundMeant, statusMeant } from './statusWords.js'

const MOST_WORDS = 100
// A list of transactions says this where others name the ticket's type.
const REFUND_AS_TYPE =
  /^(?:(?:partial )?refund(?:ed)?|cancell?(?:ed|ation)|chargeback|(?:ruck)?erstattung|storno|remboursement|reembolso)$/
const CALLED_OFF = /^(?:refunded|cancell?ed)$/i

const keyOf = (text) => keyword(text) || text
const isDate = (text) => /\d/.test(text) && !looksLikeAmount(text) && looksLikeDate(text)
// `Refunded` is said of a ticket, and `Refund` of a line among an order's transactions.
const isRefundLine = ({ words, orderId }) =>
  words.some(({ column, word }) => column.field === 'ticketType' || (orderId && /^refund$/i.test(word)))

/** `given` and `remembered` map a word, or a heading and a word, to `valid` or `cancelled`. */
export function createStatuses(columns, given = {}, remembered = {}) {
  const columnsFor = (...fields) => columns.filter(({ field }) => fields.includes(field))
  const stated = columnsFor('status', 'confirmed', 'refunded')
  const unused = columnsFor(null)
  const choices = new Map(Object.entries(given).map(([key, status]) => [keyOf(key), status]))
  const words = new Map()

  function count(column, word, suggest) {
    const key = `${column.header || column.index + 1}: ${word}`
    const id = `${column.index} ${keyOf(word)}`
    if (!words.has(id)) {
      if (words.size >= MOST_WORDS) {
        throw invalid(`${quoted(column.header)} holds too many different words for a status. Leave this column out.`)
      }
      const chosen = choices.get(keyOf(key)) ?? choices.get(keyOf(word)) ?? remembered[key]
      const status = chosen ?? suggest(word) ?? null
      words.set(id, { key, column, header: column.header, word, count: 0, status, chosen: Boolean(chosen) })
    }
    words.get(id).count++
    return words.get(id)
  }

  function wordIn(column, text, entry) {
    if (column.field !== 'refunded') {
      if (column.field === 'confirmed' && isDate(text)) return count(column, 'a date', () => 'valid')
      // Where others have a tick, a blank is no yes.
      if (/^-*$/.test(text)) return count(column, '', () => (column.field === 'status' ? 'valid' : undefined))
      return count(column, text, statusMeant)
    }
    if (!orBlank(text)) return []
    if (isDate(text)) return count(column, 'a date', () => 'cancelled')
    if (refundMeant(text) || !looksLikeAmount(text)) return count(column, text, refundMeant)
    entry.refundAmount = splitAmount(text)
    return []
  }

  // The one place that decides. Undefined means that the row does not say, which leaves a known ticket as it is.
  function statusOf({ line, words: own }, blankSaysNothing) {
    if (own.some(isCancelled)) return 'cancelled'
    const spoken = own.filter(({ word, chosen, column }) => word || chosen || !blankSaysNothing.has(column))
    const isValid = spoken.some(({ word, status, column }) => word && status && column.field !== 'refunded')
    const doubt = spoken.find(({ word, status }) => !status && (word || !isValid))
    if (!doubt) return spoken.length > 0 ? 'valid' : undefined
    const isCell = doubt.word && stated.includes(doubt.column)
    const subject = `${doubt.word || 'a blank'} under ${quoted(doubt.header)}`
    throw question('statuses', { line, value: doubt.word, subject: isCell ? undefined : subject })
  }

  return {
    words: () => [...words.values()],

    /** Sets the `words` of an entry that names somebody. */
    read(entry, cells, note) {
      entry.words = stated.flatMap((column) => wordIn(column, readCell(cells[column.index] ?? ''), entry))
      const mark = (field, word, status) => entry.words.push(count(columnsFor(field)[0], word, () => status))
      const isRefundType = entry.typeName && REFUND_AS_TYPE.test(keyword(entry.typeName))
      if (isRefundType) mark('ticketType', entry.typeName, 'cancelled')
      const isOff = () => entry.words.some(isCancelled)
      if (entry.amount?.negative && !isOff()) mark('price', 'a negative amount')
      else if (entry.quantity < 0 && !isOff()) mark('quantity', 'a negative quantity')
      if (entry.quantity === 0 && !isOff()) mark('quantity', 'a quantity of 0')
      // Such a line is no ticket of its own: it takes back a sale on another line, or in an earlier list.
      entry.isRefund = (entry.amount?.negative || entry.quantity < 0 || isRefundLine(entry)) && isOff()
      if (isRefundType && entry.isRefund) entry.typeName = undefined
      const stray = !isOff() && unused.find(({ index }) => CALLED_OFF.test(cells[index]))
      if (stray) note(entry.line, `${quoted(cells[stray.index])} cancels nothing, since its column is left out`)
    },

    /** Sets each entry's `status`. Throws a question for a word that nobody has explained. */
    async decide(entries) {
      const said = (column, test) => [...words.values()].some((it) => it.column === column && it.word && test(it))
      // In a column that marks only the exceptions, a blank means valid.
      const speaks = (column) =>
        column.field === 'status' ? said(column, (it) => !isCancelled(it)) : !said(column, Boolean)
      const blankSaysNothing = new Set(stated.filter(speaks))
      const byOrder = new Map()
      await eachInTurns(entries, (entry) => {
        // Some shops write an order's status on its first row alone.
        entry.status = statusOf(entry, blankSaysNothing) ?? byOrder.get(entry.orderId)
        if (entry.orderId && !entry.isRefund && !byOrder.has(entry.orderId)) byOrder.set(entry.orderId, entry.status)
      })
    },
  }
}
