// What the words of status columns usually mean. These are suggestions, and a word that is not here is asked about.
import { keyword } from './cells.js'

const set = (text) => new Set(text.split(',').map((word) => word.trim()))

const YES = set('yes, y, true, 1, x, ja, wahr, oui, vrai, si, sim, waar')
const NO = set('no, n, false, 0, nein, falsch, non, faux, nao, nee, onwaar')
const VALID = set(`valid, ok, active, attending, going, coming, approved, accepted, confirmed, registered, booked, paid,
  p, complete, completed, processing, success, successful, succeeded, issued, placed, sold, purchased, free, comp, comped,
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
const REFUND_MADE = set('full, full refund, processed, complete, completed, succeeded')
const NOT_REFUNDED = set('none, not refunded, no refund, not cancelled, not void')

// `Paid (card)` is paid, and `Yes, I'll be there` is yes. `Paid (refunded)` is neither.
function wordOf(text) {
  const [, start = text, rest = ''] = /^(.+?) ?(?:\((.*)\)|(?<=^yes|^no)[,!.–-].*)$/i.exec(text) ?? []
  const word = /^[✓✔✅☑]/u.test(text) ? 'yes' : keyword(start).replace(/^wc /, '')
  return rest && statusMeant(rest) === 'cancelled' ? keyword(text) : word
}

const isOff = (word) => NOT_VALID.has(word) || NOT_VALID_START.test(word)

/** Whether the text says that only a part of an order was refunded. */
export const saysPartly = (text) => PARTLY.test(keyword(text))

/** Whether the text says yes or no. */
export const isYesOrNo = (text) => YES.has(wordOf(text)) || NO.has(wordOf(text))

/** `valid`, `cancelled` or undefined, for a word under a heading such as `Status` or `Paid`. */
export function statusMeant(text) {
  const word = wordOf(text)
  if (YES.has(word) || VALID.has(word) || PARTLY.test(word)) return 'valid'
  return NO.has(word) || isOff(word) ? 'cancelled' : undefined
}

/** The same under a heading such as `Refunded`, where yes cancels. */
export function refundMeant(text) {
  const word = wordOf(text)
  if (REFUND_MADE.has(word) || YES.has(word) || isOff(word)) return 'cancelled'
  return NO.has(word) || VALID.has(word) || NOT_REFUNDED.has(word) || PARTLY.test(word) ? 'valid' : undefined
}
