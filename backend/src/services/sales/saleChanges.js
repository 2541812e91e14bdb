// What a sale makes of a ticket. The ticket keeps a copy of what the shop last sent, and only differences apply.
import { intersection, pick, pickBy } from 'es-toolkit'
import { asOwnCode } from '../../../../shared/src/codes.js'
import { CONTACT_FIELDS, ORDER_FIELDS } from '../../../../shared/src/schemas/fields.js'
import { nameKeyOf } from './matcher.js'
import { isCancelled } from './sale.js'

const TEXT_FIELDS = [...CONTACT_FIELDS, ...ORDER_FIELDS]
const SALE_FIELDS = ['pricePaidMinor', 'soldAt', 'altCode', 'status']
// What a row of our own export may correct.
const CORRECTABLE = [...CONTACT_FIELDS, 'note', 'ticketTypeId', 'pricePaidMinor']
const REPLACED_KEPT = 5
const MISSING = 'missing'

// A blank text field is a value. Any other blank field was just not sent.
function sentFields(sale) {
  const sent = {}
  for (const field of TEXT_FIELDS) if (sale[field] !== undefined) sent[field] = sale[field]
  for (const field of SALE_FIELDS) if ((sale[field] ?? null) !== null) sent[field] = sale[field]
  // A list's name for the type is kept, so that the type is still found after the Owner renames it.
  if (sale.typeName) sent.typeName = sale.typeName
  if (sale.typeName || sale.ticketTypeId) sent.ticketTypeId = sale.type.id
  return sent
}

/** Text with single plain spaces and composed accents, as a list's cells are read. */
export const tidy = (text) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()

const same = (a, b) => a === (b ?? null) || (typeof a === 'string' && typeof b === 'string' && tidy(a) === tidy(b))

/** The fields of the ticket for a sale that is new. */
export function newSaleFields(sale) {
  const fields = sentFields(sale)
  fields.status ??= 'valid'
  fields.shopCopy = JSON.stringify(fields.status === 'valid' ? fields : { ...fields, neverValid: true })
  fields.ticketTypeId = sale.type.id
  fields.pricePaidMinor ??= sale.type.priceMinor
  return Object.assign(fields, { externalId: sale.externalId, source: 'registration', imported: sale.imported })
}

// What a sale says about a ticket that exists. A list's refund often has blanks or zeros in its other cells.
function saidAbout(sale, heldType) {
  const sent = sentFields(sale)
  if (sale.unnamed) for (const field of ['firstName', 'lastName']) delete sent[field]
  const isInCurrency = (sent.ticketTypeId ? sale.type : heldType).currency === sale.type.currency
  if (!isInCurrency) delete sent.pricePaidMinor
  return sale.line && isCancelled(sale) ? pick(sent, ['status', 'altCode']) : sent
}

// An export holds what was done in the app. Taken for the shop's word, the shop's next list would undo that.
function exportChanges(ticket, row, last) {
  const sent = pick(row, [...CORRECTABLE, 'status'])
  // A row without an address is read as having its buyer's.
  if (ticket.email === null && sent.email === ticket.buyerEmail) delete sent.email
  // The export may be older than an edit. A restored ticket looks untouched, so the status is always the app's.
  const isApps = (field) => field === 'status' || (CONTACT_FIELDS.includes(field) && !same(ticket[field], last[field]))
  // It may be older than the shop's last word too, and the shop could not say that again.
  const isOutdated = (field) => last.replaced?.[field]?.some((value) => same(sent[field], value))
  const isHeld = (field) => isApps(field) || isOutdated(field)
  const differing = pickBy(sent, (value, field) => !same(value, ticket[field]))
  const shown = pickBy(differing, (value, field) => !isHeld(field) && !same(value, last[field]))
  return { shown, kept: {}, heldBack: Object.keys(differing).some(isHeld) }
}

// The shop's call finds a ticket by its own id alone, so a list's other id for it goes into the copy.
function idsFor(ticket, { externalId, line }) {
  if (!externalId || externalId === ticket.externalId) return {}
  if (!ticket.externalId) return { externalId }
  return line ? { listId: externalId } : { externalId, listId: ticket.sent?.listId ?? ticket.externalId }
}

// A buyer's address may stay while the ticket changes hands, so two full names under it must share a word.
function isSomeoneElse(ticket, sent, last) {
  const wordsOf = (person) => nameKeyOf(person)?.split(' ') ?? []
  const isAkin = (other) => !sent.lastName || !other.lastName || intersection(wordsOf(sent), wordsOf(other)).length > 0
  const agrees = (other) =>
    (sent.firstName === other.firstName && same(sent.lastName, other.lastName)) ||
    (sent.email && sent.email === other.email && isAkin(other)) ||
    nameKeyOf(sent) === nameKeyOf(other)
  return Boolean(sent.firstName) && !agrees(last) && !agrees(ticket)
}

/**
 * What a sale changes in its `ticket`, whose type is `heldType`: the fields `shown` to users, and those `kept` for the
 * next sending. `passesOn` says that it names another person. `comesBack` says that a list calls a refunded ticket
 * valid, which applies only to a sale marked `restores`. `heldBack` says that a row of our own export differs where
 * the app's word counts, or the shop's newer one.
 */
export function saleChanges(ticket, sale, heldType) {
  // For a walk-in, the shop's first sending fills blanks and leaves what staff typed.
  const typed = () => pickBy(pick(sale, CONTACT_FIELDS), (_value, field) => ticket[field] !== null)
  const last = ticket.sent ?? { status: 'valid', ...typed() }
  const sent = saidAbout(sale, heldType)
  // Our own export lists a ticket's code where a shop lists its barcode.
  const ownCode = sale.altCode && asOwnCode(sale.altCode)
  if (ownCode && [ticket.code, ticket.tempCode].includes(ownCode)) {
    if (sale.line) return exportChanges(ticket, sent, last)
    delete sent.altCode
  }

  if (last.status === MISSING) sent.status ??= 'valid'
  const wasRefunded = isCancelled(last) && !last.neverValid && isCancelled(ticket)
  const comesBack = Boolean(sale.line) && wasRefunded && sent.status === 'valid'
  if (comesBack && !sale.restores) delete sent.status
  const passesOn = isSomeoneElse(ticket, sent, last)
  if (passesOn) for (const field of [...CONTACT_FIELDS, 'note']) sent[field] ??= null

  const isNews = (value, field) => !same(value, last[field]) || (passesOn && TEXT_FIELDS.includes(field))
  const shown = pickBy(sent, (value, field) => field in ticket && isNews(value, field) && !same(value, ticket[field]))
  if (shown.ticketTypeId && sent.pricePaidMinor === undefined) shown.pricePaidMinor = sale.type.priceMinor
  // What is `left` after a part was refunded. The copy keeps the whole price, so that the part comes off once.
  if (sale.left < ticket.pricePaidMinor) shown.pricePaidMinor = sale.left

  const { externalId, listId } = idsFor(ticket, sale)
  const kept = externalId ? { externalId } : {}
  if (sale.imported && !ticket.imported) kept.imported = 1
  if (listId) sent.listId = listId
  // An export's row that holds a value which the shop has replaced is outdated, and no correction.
  for (const field of intersection(CORRECTABLE, Object.keys(shown))) {
    sent.replaced ??= { ...last.replaced }
    sent.replaced[field] = [ticket[field], ...(sent.replaced[field] ?? [])].slice(0, REPLACED_KEPT)
  }
  if (last.neverValid && sent.status === 'valid') sent.neverValid = false
  if (!ticket.sent || Object.keys(sent).some((field) => sent[field] !== last[field])) {
    kept.shopCopy = JSON.stringify({ ...last, ...sent })
  }
  return { shown, kept, passesOn, comesBack }
}

/** The fields that cancel a ticket because a list no longer has it, until a later one has it again. */
export function missingFields(ticket) {
  return { status: 'cancelled', shopCopy: JSON.stringify({ ...JSON.parse(ticket.shopCopy), status: MISSING }) }
}
