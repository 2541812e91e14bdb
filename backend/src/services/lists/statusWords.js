// What the words of status columns usually mean. These are suggestions, and a word that is not here is asked about.
import { keyword } from './cells.js'

const set = (text) => new Set(text.split(',').map((word) => word.trim()))

const YES = set('yes, y, true, 1, x, ja, wahr, oui, vrai, si, sim, waar')
const NO = set('no, n, false, 0, nein, falsch, non, faux, nao, nee, onwaar')
const VALID = set(`valid, ok, active, attending, going, coming, approved, accepted, confirmed, registered, booked, paid,
  p, complete, completed, processing, success, successful, succeeded, issued, placed, sold, sale, charge, payment, purchase, purchased, free, comp, comped,
  complimentary, fully paid, paid in full, payment received, no payment required, checked in, not checked in,
  checked out, attended, no show, present, used, unused, scanned, assigned, unassigned, guest attending, gultig,
  bezahlt, bestatigt, angemeldet, zugesagt, abgeschlossen, nimmt teil, eingecheckt, valide, paye, payee, confirme,
  confirmee, inscrit, termine, terminee, valido, valida, pagado, pagada, confirmado, confirmada, aprobado, completado,
  inscrito, pago, aprovado, concluido, geldig, betaald, bevestigd, aangemeld, afgerond, pagato, confermato, completato,
  approvato, iscritto`)
const CALLED_OFF = set(`cancelled, canceled, refunded, void, voided, fully refunded, full refund, storniert, erstattet,
  annule, annulee, rembourse, remboursee, cancelado, cancelada, anulado, anulada, reembolsado, reembolsada, geannuleerd,
  terugbetaald, annullato, rimborsato`)
const NOT_VALID =
  set(`c, e, refund, cancel, not attending, not going, not coming, not paid, not approved, not confirmed,
  not valid, unpaid, unconfirmed, invalid, inactive, declined, denied, rejected, revoked, deleted, removed, expired,
  failed, abandoned, incomplete, withdrawn, chargeback, charged back, disputed, blocked, invited, maybe, tentative,
  no response, regrets, sorry, draft, on hold, overdue, pending, pending payment, pending approval, payment pending,
  payment failed, awaiting payment, awaiting approval, waitlist, waitlisted, wait list, waiting list, abgesagt,
  abgelehnt, abgelaufen, offen, unbezahlt, ausstehend, warteliste, nimmt nicht teil, refuse, impaye, en attente,
  liste dattente, expire, rechazado, pendiente, lista de espera, recusado, pendente, afgemeld, afgewezen, verlopen,
  wachtlijst, onbetaald, in afwachting, rifiutato, in attesa, scaduto`)
// It says that something of the order was refunded, and not whether this ticket was.
const PARTLY = /^(?:part(?:ial|ially|ly) refund(?:ed)?|refund(?:ed)? (?:partial(?:ly)?|in part)|teilweise erstattet)$/
const REFUND_MADE = set('full, processed, complete, completed, succeeded')
const NOT_REFUNDED = set('none, not refunded, no refund, not cancelled, not void, valid, active, paid')

// `Paid (card)` is paid, `Yes, I'll be there` is yes, and `Cancelled by host` is cancelled. `Paid (refunded)` is neither.
function wordOf(text) {
  const [, start = text, rest] = /^(.+?) ?(?:\((.*)\)|(?<=^yes|^no|^sorry)[,!.].*| by .*)$/i.exec(text) ?? []
  const word = /^[✓✔✅☑]/u.test(text) ? 'yes' : keyword(start).replace(/^(?:wc|order|ticket) /, '')
  const isQualified = rest && (!VALID.has(word) || statusMeant(rest) === 'cancelled' || /refund/i.test(rest))
  return isQualified ? keyword(text) : word
}

/** Whether the text says that only a part of an order was refunded. */
export const saysPartly = (text) => PARTLY.test(keyword(text))

/** Whether the text says yes or no. */
export const isYesOrNo = (text) => YES.has(wordOf(text)) || NO.has(wordOf(text))

/** `valid`, `cancelled` or undefined, for a word under a heading such as `Status` or `Paid`. */
export function statusMeant(text) {
  const word = wordOf(text)
  if (YES.has(word) || VALID.has(word) || PARTLY.test(word)) return 'valid'
  return NO.has(word) || CALLED_OFF.has(word) || NOT_VALID.has(word) ? 'cancelled' : undefined
}

/** The same under a heading such as `Refunded`, where yes cancels, and `Declined` may be said of the refund. */
export function refundMeant(text) {
  const word = wordOf(text)
  if (YES.has(word) || CALLED_OFF.has(word) || REFUND_MADE.has(word)) return 'cancelled'
  return NO.has(word) || NOT_REFUNDED.has(word) || PARTLY.test(word) ? 'valid' : undefined
}
