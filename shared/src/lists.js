// What a list's columns can hold, and the options that carry a preview's answers to the import.
import { z } from 'zod'
import { capacity } from './schemas/events.js'
import { line, priceMinor, ticketTypeId } from './schemas/fields.js'
import { fold } from './text.js'

/** Each field that a column can feed, with its label, in the order of a picker. */
export const LIST_FIELDS = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'E-mail',
  company: 'Company',
  country: 'Country',
  note: 'Note for the door',
  ticketType: 'Ticket type',
  barcode: 'Barcode',
  ticketId: 'Ticket id',
  status: 'Status',
  confirmed: 'Paid or coming (yes/no)',
  refunded: 'Refund',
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
export const SEVERAL_COLUMNS = ['status', 'confirmed', 'refunded', 'note']

/** What an import may ask, by the option that takes the answer. `doubt` follows the value that raised it. */
export const LIST_QUESTIONS = {
  sheet: { title: 'Which sheet holds the list?', doubt: 'are sheets with rows. Choose the one to import.' },
  hasHeader: {
    title: 'Is the first line a heading?',
    doubt: 'is no heading that we know. Say whether it is a heading or a person, or add a first line such as “Name”.',
    choices: { 1: 'It is a heading', 0: 'It is a person' },
  },
  statuses: {
    title: 'What does this status mean?',
    doubt: 'does not say whether the ticket is valid. Choose what it means.',
    choices: { valid: 'Valid', cancelled: 'Not valid' },
  },
  dateOrder: {
    title: 'How are dates written?',
    doubt: 'could have the day or the month first. Choose the date order, or write dates as 2027-01-31.',
    choices: { dmy: 'Day first', mdy: 'Month first' },
  },
  decimalMark: {
    title: 'How are prices written?',
    doubt: 'could be thousands or decimals. Choose the decimal mark, or write prices with two decimals.',
    choices: { '.': 'Decimal point, as in 1,200.50', ',': 'Decimal comma, as in 1.200,50' },
  },
  priceIs: {
    title: 'What is the amount for?',
    doubt: 'could be the price of one ticket or of several. Say what it is for.',
    choices: { ticket: 'The price of one ticket', row: 'The total of its row', order: 'The total of the whole order' },
  },
  quantityIs: {
    title: 'What does the quantity mean?',
    doubt: 'is the quantity of a row with one barcode. Say whether the row is one ticket or that many.',
    choices: { row: 'A row is that many tickets', order: 'Each row is one ticket' },
  },
  samePeople: {
    title: 'Are these the same tickets as before?',
    doubt: 'and most of this list look like people who have a ticket already. Say whether these are the same tickets.',
    choices: { 1: 'The same tickets', 0: 'Other tickets' },
  },
}

const flag = (name) => z.stringbool(`Give ${name} as 1 or 0`).optional()
const oneOf = (name, values) => z.enum(values, `Give ${name} as one of: ${values.join(' ')}`).optional()
const answerTo = (name) => oneOf(name, Object.keys(LIST_QUESTIONS[name].choices))

function parsed(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

const json = (schema) => z.preprocess(parsed, schema).optional()
const jsonObject = (message, key, value) => json(z.record(key, value, message))

/** The query of an import. */
export const importOptionsSchema = z.object({
  preview: flag('preview'),
  guests: flag('guests'),
  cancelMissing: flag('cancelMissing'),
  samePeople: flag('samePeople'),
  hasHeader: flag('hasHeader'),
  sheet: line('Give the sheet’s name').optional(),
  ticketTypeId: ticketTypeId.optional(),
  dateOrder: answerTo('dateOrder'),
  decimalMark: answerTo('decimalMark'),
  priceIs: answerTo('priceIs'),
  quantityIs: answerTo('quantityIs'),
  blankPrices: oneOf('blankPrices', ['type', 'free']),
  columns: jsonObject(
    'Give columns as JSON, such as {"0":"fullName","3":null}',
    z.string().regex(/^(0|[1-9]\d{0,3})$/),
    z.enum(Object.keys(LIST_FIELDS), 'A column cannot feed this field').nullable(),
  ),
  statuses: jsonObject('Give statuses as JSON, such as {"Placed":"valid"}', z.string(), answerTo('statuses')),
  restore: json(
    z.union(
      [z.literal([1, true]).transform(() => true), z.array(z.int())],
      'Give restore as 1, or as lines such as [2,5]',
    ),
  ),
  capacities: jsonObject('Give capacities as JSON, such as {"VIP":50}', z.string(), capacity),
  prices: jsonObject('Give prices in minor units as JSON, such as {"VIP":9000}', z.string(), priceMinor),
})

/** The query of an export. */
export const exportOptionsSchema = z.object({ format: oneOf('format', ['csv', 'xlsx']).default('csv') })

/** The name of an event's exported file. */
export function exportName(event, format) {
  const words = fold(event.name).match(/[a-z\d]+/g) ?? []
  return `${[...words.slice(0, 8), 'tickets'].join('-')}.${format}`
}

/** Options as the query string that `importOptionsSchema` reads. */
export function importQuery(options) {
  return Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(typeof value === 'object' ? JSON.stringify(value) : value)}`)
    .join('&')
}
