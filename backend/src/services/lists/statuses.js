// Whether a row's status cells make a valid ticket. A word that is not known is never taken for a yes.
import { eachInTurns } from '../../utils/pacing.js'
import { isRounded, keyword, orBlank } from './cells.js'
import { looksLikeDate } from './dates.js'
import { quoted } from './questions.js'

const set = (text) => new Set(text.split(',').map((word) => word.trim()))

const YES = set('yes, y, true, 1, x, ja, wahr, oui, vrai, si, sim, waar')
const NO = set('no, n, false, 0, nein, falsch, non, faux, nao, nee, onwaar')
const VALID = set(`valid, ok, active, attending, going, coming, approved, accepted, confirmed, registered, booked, paid,
  p, complete, completed, processing, success, successful, succeeded, issued, sold, purchased, free, comp, comped,
  complimentary, fully paid, paid in full, payment received, no payment required, checked in, not checked in,
  checked out, attended, no show, present, used, unused, scanned, assigned, unassigned, guest attending, gultig,
  bezahlt, bestatigt, angemeldet, zugesagt, abgeschlossen, nimmt teil, eingecheckt, valide, paye, payee, confirme,
  confirmee, inscrit, termine, terminee, valido, valida, pagado, pagada, confirmado, confirmada, aprobado, completado,
  inscrito, pago, aprovado, concluido, geldig, betaald, bevestigd, aangemeld, afgerond, pagato, confermato, completato,
  approvato, iscritto`)
const NOT_VALID = set(`c, e, not attending, not going, not coming, not paid, not approved, not confirmed, not valid,
  unpaid, unconfirmed, invalid, inactive, void, voided, declined, denied, rejected, revoked, deleted, removed, expired,
  failed, abandoned, incomplete, withdrawn, transferred, chargeback, charged back, disputed, blocked, invited, maybe,
  tentative, no response, regrets, reserved, draft, on hold, overdue, payment pending, payment failed, fully refunded,
  order cancelled, order canceled, order refunded, ticket cancelled, ticket refunded, wait list, waiting list,
  abgesagt, abgelehnt, abgelaufen, erstattet, offen, unbezahlt, ausstehend, warteliste, nimmt nicht teil, refuse,
  impaye, en attente, liste dattente, expire, rechazado, pendiente, lista de espera, recusado, pendente, geannuleerd,
  terugbetaald, afgemeld, afgewezen, verlopen, wachtlijst, onbetaald, in afwachting, rifiutato, in attesa, scaduto`)
const NOT_VALID_START =
  /^(?:cancel+(?:ed|ad[oa])|refunded|refund$|cancel$|waitlist|pending|awaiting|storniert|annul+(?:e|ato)|anulad|rembourse|reembolsad|rimborsat|sorry)/
// It says that something of the order was refunded, and not whether this ticket was.
const PARTLY = /^(?:partial(?:ly)? refund|teilweise erstattet)/
const CALLED_OFF = /^\s*(?:(?:fully|order|ticket|booking|registration) )?(?:refunded|cancell?ed|declined)\s*$/i
const REFUND_MADE = set('full, full refund, processed, complete, completed, succeeded')
const NOT_REFUNDED = set('none, not refunded, no refund, not cancelled, not void')

const wordOf = (text) => (/^[✓✔✅☑]/u.test(text) ? 'yes' : keyword(text).replace(/^wc /, '') || text)

// A bare number may be an amount as well as a spreadsheet's date.
const isDate = (text) => !/^\d+(?:[.,]\d+)?$/.test(text) && looksLikeDate(text)

function verdictOfStatus(text) {
  const word = wordOf(text)
  if (YES.has(word) || VALID.has(word)) return 'valid'
  if (PARTLY.test(word)) return 'partly'
  if (NO.has(word) || NOT_VALID.has(word) || NOT_VALID_START.test(word)) return 'cancelled'
  // A form's answers, such as "Yes, I'll be there".
  const [, answer] = /^(yes|no)\s*[,!.–-]/i.exec(text) ?? []
  return answer ? verdictOfStatus(answer) : 'unknown'
}

function verdictOfRefund(text) {
  const word = wordOf(text)
  if (REFUND_MADE.has(word)) return 'cancelled'
  if (NO.has(word) || VALID.has(word) || NOT_REFUNDED.has(word) || /^\D*0[0.,]*\D*$/.test(text)) return null
  if (YES.has(word) || NOT_VALID.has(word) || NOT_VALID_START.test(word)) return 'cancelled'
  if (!/\d/.test(text)) return PARTLY.test(word) ? 'partly' : 'unknown'
  return isDate(text) ? 'cancelled' : 'amount'
}

/** Whether a cell, under any heading, says that its ticket is refunded, cancelled or declined. */
export const saysCalledOff = (cell = '') => cell.length > 7 && cell.length < 30 && CALLED_OFF.test(cell)

/** Whether the text tells of a refund or of none. */
export const isRefundWord = (text) => verdictOfRefund(text) !== 'unknown'

/** Whether the text says yes or no. */
export const isYesOrNo = (text) => YES.has(wordOf(text)) || NO.has(wordOf(text))

/** Whether the text is a status that we know. */
export const isStatusWord = (text) => verdictOfStatus(text) !== 'unknown'

// Some shops write an order's status on one of its rows alone.
async function spreadOverOrders(rows, { slot }, orderColumn, namesValid) {
  const orderOf = ({ cells }) => (isRounded(cells[orderColumn.slot]) ? '' : orBlank(cells[orderColumn.slot]))
  const byOrder = new Map()
  await eachInTurns(rows, (row) => {
    const [order, text] = [orderOf(row), row.cells[slot]]
    if (order && text) byOrder.set(order, (byOrder.get(order) ?? text) === text ? text : '')
  })
  const blanks = rows.filter(({ cells }) => !cells[slot])
  // A column that marks only the exceptions marks single tickets.
  if (!namesValid && blanks.some((row) => !byOrder.has(orderOf(row)))) return
  await eachInTurns(blanks, (row) => (row.cells[slot] = byOrder.get(orderOf(row)) ?? ''))
}

/**
 * A function from one of the `rows` to `{ status, refundText, note }` or `{ problem }`. No status column gives no
 * status, nor does a blank where other rows are called valid. `refundText` is an amount, which may be a part.
 */
export async function createStatusReader({ status = [], confirmed = [], refunded = [], orderId }, rows) {
  const columns = [...status, ...confirmed, ...refunded]
  if (columns.length === 0) return () => ({})
  let unspoken = 'valid'
  for (const column of status) {
    const namesValid = rows.some(({ cells }) => cells[column.slot] && verdictOfStatus(cells[column.slot]) === 'valid')
    if (namesValid) unspoken = undefined
    if (orderId && rows.some(({ cells }) => !cells[column.slot])) {
      await spreadOverOrders(rows, column, orderId[0], namesValid)
    }
  }

  function verdictOf({ field, slot, index, sample, byWordAlone }, { cells, width }) {
    const text = cells[slot]
    if (byWordAlone) return saysCalledOff(text) ? 'cancelled' : null
    if (field === 'refunded') return orBlank(text) ? verdictOfRefund(text) : null
    if (field === 'confirmed' && isDate(text)) return 'valid'
    if (text && (field === 'confirmed' || !/^-+$/.test(text))) return verdictOfStatus(text)
    // Where others have a tick, a blank is no yes. Nor is a line that was cut off well before its status.
    return (field === 'confirmed' && sample) || (width > 1 && index > width) ? 'blank' : null
  }

  return (row) => {
    const verdicts = columns.map((column) => verdictOf(column, row))
    const cellOf = ({ slot, header }) =>
      `${row.cells[slot] ? quoted(row.cells[slot]) : 'An empty cell'} under ${quoted(header)}`
    const calledOff = columns[verdicts.indexOf('cancelled')]
    if (calledOff)
      return { status: 'cancelled', note: calledOff.byWordAlone && `${cellOf(calledOff)} cancels this ticket` }
    const isValid = verdicts.includes('valid')
    const doubts = isValid ? ['unknown'] : ['unknown', 'partly', 'blank']
    const column = columns[verdicts.findIndex((verdict) => doubts.includes(verdict))]
    if (column) {
      const words = column.field === 'status' ? 'valid or cancelled' : 'yes or no'
      return { problem: `${cellOf(column)} does not say whether the ticket is valid. Write ${words}.` }
    }
    // The amount of an order that is partly refunded may be for another of its tickets.
    const amount = verdicts.includes('partly') ? undefined : columns[verdicts.indexOf('amount')]
    return { status: isValid ? 'valid' : unspoken, refundText: amount && row.cells[amount.slot] }
  }
}
