// Each field of a row: how it is read from the row's cells, checked, and stored on the entry.
import { NOTE_LENGTH, contactSchema, orderSchema, scannedText } from '../../../../shared/src/schemas/fields.js'
import { externalId } from '../../../../shared/src/schemas/sales.js'
import { LIMITS } from '../../../../shared/src/limits.js'
import { fullName } from '../../../../shared/src/text.js'
import { orBlank, readCell, readCode } from './cells.js'
import { countryCodeOf, readName, splitContact } from './people.js'
import { currencyInHeading, splitAmount } from './prices.js'
import { quoted } from './questions.js'

const MOST_PER_ROW = 1000
const { shape: contact } = contactSchema

const by = (schema) => (text) => schema.safeParse(text).data
const cut = (length) => (text) => (text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text)
const address = (text) => text && orBlank(text).replace(/^mailto:|^.*<(.+)>$/i, '$1')
const code = (text) => text && readCode(text)
const plain = (text) => text && orBlank(text)

// Orders whose numbers a spreadsheet has rounded would all be one.
const unrounded = (text) => (/\de\+\d+$/i.test(text) ? undefined : by(orderSchema.shape.orderId)(text))
const ownAddress = (row) => address(row.email) || row.contact.address || (address(row.buyerEmail) ?? address(row.email))
const company = (row) => (row.company ? orBlank(row.company) || undefined : row.contact.rest || row.company)
const moment = ({ soldAt, soldTime }) =>
  plain(soldAt) && (soldTime && !soldAt.includes(':') ? `${soldAt} ${soldTime}` : soldAt)

function quantity(text) {
  const count = /^-?\d+(?:[.,]0{1,2})?$/.test(text) ? parseInt(text, 10) : NaN
  return Math.abs(count) <= MOST_PER_ROW ? count : undefined
}

// `read` gives text, which is empty for a blank cell and undefined without a column. `check` gives the value to store
// under the field's name, or undefined if the text cannot be used.
const FIELDS = {
  firstName: { label: 'name', read: (row) => row.name?.firstName, check: cut(LIMITS.nameLength) },
  lastName: { label: 'name', read: (row) => row.name?.lastName, check: cut(LIMITS.nameLength) },
  email: { label: 'e-mail', read: ownAddress, check: by(contact.email) },
  company: { label: 'company', read: company, check: cut(LIMITS.nameLength) },
  countryCode: { label: 'country', read: (row) => plain(row.country), check: countryCodeOf },
  altCode: { label: 'barcode', read: (row) => code(row.barcode), check: by(scannedText) },
  externalId: { label: 'ticket id', read: (row) => code(row.ticketId), check: by(externalId) },
  orderId: { label: 'order number', read: (row) => code(row.orderId), check: unrounded },
  buyerName: { label: 'buyer', read: (row) => row.buyer && fullName(row.buyer), check: cut(LIMITS.nameLength) },
  buyerEmail: { label: 'buyer’s e-mail', read: (row) => address(row.buyerEmail), check: by(contact.email) },
  note: { label: 'note', read: (row) => row.note, check: cut(NOTE_LENGTH) },
  typeName: { label: 'ticket type', read: (row) => row.ticketType, check: cut(LIMITS.nameLength) },
  quantity: { label: 'quantity', read: (row) => plain(row.quantity), check: quantity },
  amount: { label: 'price', read: (row) => plain(row.price), check: (text) => splitAmount(text) ?? undefined },
  currency: { label: 'currency', read: (row) => plain(row.currency) || row.headingCurrency, check: String },
  dateText: { label: 'date', read: moment, check: String },
}
const DESCRIPTIONS = Object.entries(FIELDS)
// Every entry starts with all that later steps set, since a property added afterwards costs a kilobyte for each row.
const LATER = `line badAddress formerCode words refundAmount status isRefund refundsAll unnamed imported type
  minor pricePaidMinor soldAt ticket restores change outcome recorded`
const BLANK = Object.fromEntries([...Object.keys(FIELDS), ...LATER.split(/\s+/)].map((name) => [name, undefined]))

// A column headed `Note` speaks for itself. Any other is named, as in `Diet: nut allergy`.
function noteOf(columns, cells) {
  const parts = columns.map(({ index, header }) => {
    const text = orBlank(readCell(cells[index] ?? ''))
    return text && header && !/^notes?$/i.test(header) ? `${header.replace(/[:?]$/, '')}: ${text}` : text
  })
  return parts.filter(Boolean).join(' · ')
}

/** A function from a row to its entry. A value that cannot be used is left out or cut short, with a note. */
export function createFieldReader(columns, note) {
  const used = columns.filter(({ field }) => field)
  const noteColumns = used.filter(({ field }) => field === 'note')
  const headingCurrency = currencyInHeading(used.find(({ field }) => field === 'price')?.header ?? '')

  return ({ line, cells }) => {
    const row = { headingCurrency }
    for (const { index, field } of used) row[field] = readCell(cells[index] ?? '')
    if (noteColumns.length > 0) row.note = noteOf(noteColumns, cells)
    row.contact = splitContact(row.fullName ?? '')
    row.buyer = readName(row.buyerFullName, row.buyerFirstName, row.buyerLastName) ?? undefined
    row.name = readName(row.contact.name, row.firstName, row.lastName) ?? row.buyer
    if (row.contact.rest?.includes('@')) {
      note(line, `${quoted(row.contact.rest)} is left out. Give each person a line of their own.`)
      row.contact.rest = ''
    }
    const entry = { ...BLANK, line }
    for (const [name, { label, read, check }] of DESCRIPTIONS) {
      const text = read(row)
      const value = (entry[name] = text ? check(text) : text === '' ? null : undefined)
      if (text && value === undefined) note(line, `The ${label} ${quoted(text)} cannot be used, and is left out`)
      else if (value !== text && value?.endsWith?.('…')) note(line, `The ${label} is too long, and is cut short`)
    }
    if (!entry.email && row.email?.includes('@')) entry.badAddress = row.email
    return entry
  }
}
