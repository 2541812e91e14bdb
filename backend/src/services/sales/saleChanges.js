// What a sale makes of a ticket. The ticket keeps a copy of what the shop last sent, and only differences apply.
import { pickBy } from 'es-toolkit'
import { asOwnCode } from '../../../../shared/src/codes.js'
import { CONTACT_FIELDS } from '../../../../shared/src/schemas/fields.js'

const SALE_FIELDS = ['ticketTypeId', 'pricePaidMinor', 'soldAt', 'altCode', 'status']

// A blank contact field is a value. Any other blank field was just not sent.
function sentFields(sale) {
  const sent = {}
  for (const field of CONTACT_FIELDS) if (sale[field] !== undefined) sent[field] = sale[field]
  for (const field of SALE_FIELDS) if ((sale[field] ?? null) !== null) sent[field] = sale[field]
  return sent
}

/** The fields of the ticket for a sale that is new. `type` is its ticket type. */
export function newSaleFields(sale, type) {
  const sent = { status: 'valid', ...sentFields(sale) }
  return {
    ticketTypeId: type.id,
    pricePaidMinor: type.priceMinor,
    ...sent,
    externalId: sale.externalId,
    source: 'registration',
    shopCopy: JSON.stringify(sent),
  }
}

/** What a known sale changes: `shown` to users, and `kept` for the next sending. */
export function saleChanges(ticket, sale, type) {
  const sent = sentFields(sale)
  // Our own export lists a ticket's code where a shop lists its barcode.
  if (sent.altCode && [ticket.code, ticket.tempCode ?? ticket.code].includes(asOwnCode(sent.altCode)))
    delete sent.altCode
  // For a walk-in, the shop's first sending fills blanks and leaves what staff typed.
  const typed = pickBy(sent, (_value, field) => CONTACT_FIELDS.includes(field) && ticket[field] !== null)
  const last = ticket.shopCopy ? JSON.parse(ticket.shopCopy) : { status: 'valid', ...typed }
  const shown = pickBy(sent, (value, field) => value !== (last[field] ?? null) && value !== ticket[field])
  if (shown.ticketTypeId && sent.pricePaidMinor === undefined) shown.pricePaidMinor = type.priceMinor
  const kept = {
    shopCopy: JSON.stringify({ ...last, ...sent }),
    externalId: ticket.externalId ?? sale.externalId ?? null,
  }
  return { shown, kept }
}
