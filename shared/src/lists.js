// What a list's columns can hold, and the options that carry a preview's answers to the import.
import { z } from 'zod'
import { capacity } from './schemas/events.js'

/** Each field that a column can feed, with its label, in the order of a picker. */
export const LIST_FIELDS = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'E-mail',
  company: 'Company',
  country: 'Country',
  ticketType: 'Ticket type',
  barcode: 'Barcode',
  ticketId: 'Ticket id',
  status: 'Status',
  confirmed: 'Paid or coming (yes/no)',
  refunded: 'Refunded (yes/no)',
  price: 'Price',
  currency: 'Currency',
  quantity: 'Quantity',
  soldAt: 'Date of sale',
  soldTime: 'Time of sale',
  orderId: 'Order number',
  buyerFullName: 'Buyer’s full name',
  buyerFirstName: 'Buyer’s first name',
  buyerLastName: 'Buyer’s last name',
  buyerEmail: 'Buyer’s e-mail',
}

/** The fields that several columns may feed at once. Any other has one column. */
export const STATUS_FIELDS = ['status', 'confirmed', 'refunded']

const flag = (name) => z.stringbool(`Give ${name} as 1 or 0`).optional()
const oneOf = (name, values) => z.enum(values, `Give ${name} as one of: ${values.join(' ')}`).optional()

function jsonObject(message, key, value) {
  const parsed = (text) => {
    try {
      return JSON.parse(text)
    } catch {
      return null
    }
  }
  return z.preprocess(parsed, z.record(key, value, message)).optional()
}

/** The query of an import. */
export const importOptionsSchema = z.object({
  preview: flag('preview'),
  cancelMissing: flag('cancelMissing'),
  hasHeader: flag('hasHeader'),
  dateOrder: oneOf('dateOrder', ['dmy', 'mdy']),
  decimalMark: oneOf('decimalMark', ['.', ',']),
  priceIs: oneOf('priceIs', ['ticket', 'row', 'order']),
  quantityIs: oneOf('quantityIs', ['row', 'order']),
  columns: jsonObject(
    'Give columns as JSON, such as {"0":"fullName","3":null}',
    z.string().regex(/^(0|[1-9]\d{0,3})$/),
    z.enum(Object.keys(LIST_FIELDS), 'A column cannot feed this field').nullable(),
  ),
  capacities: jsonObject('Give capacities as JSON, such as {"VIP":50}', z.string(), capacity),
})

/** Options as the query string that `importOptionsSchema` reads. */
export function importQuery(options) {
  return Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(typeof value === 'object' ? JSON.stringify(value) : value)}`)
    .join('&')
}
