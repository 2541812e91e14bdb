// What a sale makes of a ticket. The ticket keeps a copy of what the shop last sent, and only differences apply.
import { pickBy } from 'es-toolkit'
import { asOwnCode } from '../../../../shared/src/codes.js'
import { CONTACT_FIELDS } from '../../../../shared/src/schemas/fields.js'
import { fold, fullName } from '../../../../shared/src/text.js'

// A list's `typeName` is only kept, so that its type is still found after the Owner renames it.
const SALE_FIELDS = ['ticketTypeId', 'typeName', 'pricePaidMinor', 'soldAt', 'altCode', 'status']
const MISSING = 'missing'

// A blank contact field is a value. Any other blank field was just not sent.
function sentFields(sale) {
  const sent = {}
  for (const field of CONTACT_FIELDS) if (sale[field] !== undefined) sent[field] = sale[field]
  for (const field of SALE_FIELDS) if ((sale[field] ?? null) !== null) sent[field] = sale[field]
  return sent
}

/** Text with single plain spaces and composed accents, as a list's cells are read. */
export const tidy = (text) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()

const same = (a, b) => a === b || (typeof a === 'string' && typeof b === 'string' && tidy(a) === tidy(b))

/** The fields of the ticket for a sale that is new. `type` is its ticket type. */
export function newSaleFields(sale, type) {
  const fields = sentFields(sale)
  fields.status ??= 'valid'
  fields.shopCopy = JSON.stringify(fields)
  fields.ticketTypeId ??= type.id
  fields.pricePaidMinor ??= type.priceMinor
  return Object.assign(fields, { externalId: sale.externalId, source: 'registration', imported: sale.imported })
}

/** Whether the sale names a person, and shares no name, e-mail or barcode with the ticket or with its shop's copy. */
export function isSomeoneElse(ticket, sale) {
  const agrees = (other) =>
    (sale.altCode && sale.altCode === other.altCode) ||
    (sale.email && sale.email === other.email) ||
    fold(fullName(sale)) === fold(fullName(other))
  return Boolean(sale.firstName) && !agrees(ticket) && !agrees(JSON.parse(ticket.shopCopy) ?? ticket)
}

/**
 * What a known sale changes: `shown` to users, and `kept` for the next sending. `heldType` is the ticket's own.
 * `heldBack` says that a row of our own export differs where the app's word counts.
 */
export function saleChanges(ticket, sale, type, heldType) {
  const sent = sentFields(sale)
  // Our own export lists a ticket's code where a shop lists its barcode.
  const isOwnExport = sent.altCode && [ticket.code, ticket.tempCode ?? ticket.code].includes(asOwnCode(sent.altCode))
  if (isOwnExport) delete sent.altCode
  // For a walk-in, the shop's first sending fills blanks and leaves what staff typed.
  const typed = () => pickBy(sent, (_value, field) => CONTACT_FIELDS.includes(field) && ticket[field] !== null)
  const last = ticket.shopCopy ? JSON.parse(ticket.shopCopy) : { status: 'valid', ...typed() }
  if (last.status === MISSING) sent.status ??= 'valid'
  const isNew = (value, field) => !same(value, last[field] ?? null) && !same(value, ticket[field])
  const shown = pickBy(sent, (value, field) => field !== 'typeName' && isNew(value, field))
  if (shown.ticketTypeId && sent.pricePaidMinor === undefined) shown.pricePaidMinor = type.priceMinor
  if (!shown.ticketTypeId && heldType.currency !== type.currency) delete shown.pricePaidMinor
  // An export holds what was done in the app. Taken for the shop's word, the shop's next list would undo that.
  if (isOwnExport) {
    // The export may be older than an edit. A restored ticket looks untouched, so the status is always the app's.
    const isApps = (field) =>
      field === 'status' || (CONTACT_FIELDS.includes(field) && !same(ticket[field], last[field] ?? null))
    const heldBack = Object.keys(sent).some((field) => isApps(field) && !same(sent[field], ticket[field]))
    return { shown: pickBy(shown, (_value, field) => !isApps(field)), kept: {}, heldBack }
  }
  const kept = {
    shopCopy: JSON.stringify(Object.assign(last, sent)),
    externalId: sale.externalId ?? ticket.externalId,
    imported: sale.imported ? 1 : ticket.imported,
  }
  return { shown, kept }
}

/** The fields that cancel a ticket because a list no longer has it, until a later one has it again. */
export function missingFields(ticket) {
  return { status: 'cancelled', shopCopy: JSON.stringify({ ...JSON.parse(ticket.shopCopy), status: MISSING }) }
}
