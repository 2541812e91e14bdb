// The field rules that several inputs share, and how a failed check is reported.
import countries from 'i18n-iso-countries/index.js'
import { z } from 'zod'
import { LIMITS } from '../limits.js'

const COUNTRY_CODES = new Set(Object.keys(countries.getAlpha2Codes()))
const EMAIL =
  /^[^\s@<>(),;:"\\[\]\p{C}]{1,64}@(?:[\p{L}\p{M}\d][\p{L}\p{M}\d-]{0,62}\.)+[\p{L}\p{M}][\p{L}\p{M}\d-]{1,62}$/u
const CONTROL = /\p{Cc}+/gu
const CONTROL_BUT_NEWLINE = /[^\P{Cc}\n]/gu
const HALF_CHARACTER = /\p{Cs}/gu
const INVISIBLE = /\p{Cf}/gu

/** An address without the invisible marks that copying from a chat or a contact card adds. */
export const withoutInvisibles = (text) => text.replace(INVISIBLE, '').trim()

const tooLong = (max) => `Use at most ${max} characters`

function cleanText(clean, missing, max) {
  return z
    .string(missing)
    .overwrite((text) => clean(text).replace(HALF_CHARACTER, '\ufffd').trim())
    .min(1, missing)
    .max(max, tooLong(max))
}

/** Required text on one line. `missing` is the message for an empty value. */
export const line = (missing, max = LIMITS.nameLength) => cleanText((text) => text.replace(CONTROL, ' '), missing, max)

/** Required text that may hold line breaks. */
export const paragraph = (missing, max) =>
  cleanText((text) => text.replaceAll('\t', ' ').replace(CONTROL_BUT_NEWLINE, ''), missing, max)

/** Lets a field be left out (undefined) or cleared (null or blank text, both given as null). */
export const blankable = (field) =>
  z
    .preprocess((value) => (typeof value === 'string' && value.trim() === '' ? null : value), field.nullable())
    .optional()

export const email = z
  .string('Enter an e-mail address')
  .overwrite((text) => withoutInvisibles(text).toLowerCase().normalize())
  .min(1, { error: 'Enter an e-mail address', abort: true })
  .max(254, { error: 'Enter a valid e-mail address', abort: true })
  .regex(EMAIL, 'Enter a valid e-mail address')

export const countryCode = z
  .string('Choose a country')
  .trim()
  .toUpperCase()
  .refine((code) => COUNTRY_CODES.has(code), 'Choose a country')

/** An ISO 8601 time with a zone, given as milliseconds. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Give a date and time such as 2027-06-12T07:00:00.000Z' })
  .transform(Date.parse)
  .refine((millis) => millis >= 0 && millis < Date.UTC(9999, 0), 'Give a date from 1970 on')

export const scannedText = z
  .string('Enter a code')
  .trim()
  .min(1, 'Enter a code')
  .max(LIMITS.scannedLength, tooLong(LIMITS.scannedLength))

export const priceMinor = z
  .int('Give the price as a whole number of minor units')
  .min(0, 'A price cannot be negative')
  .max(LIMITS.priceMinor, 'This amount is too large')

export const ticketTypeId = line('Choose a ticket type', 36)

/** An attendee's contact fields, of which only the first name is needed. */
export const contactSchema = z.object({
  firstName: line('Enter a first name'),
  lastName: blankable(line('Enter a last name')),
  email: blankable(email),
  company: blankable(line('Enter a company')),
  countryCode: blankable(countryCode),
})
export const CONTACT_FIELDS = Object.keys(contactSchema.shape)

export const NOTE_LENGTH = 300

/** An id from a shop, which may send it as a number. */
export const idFromShop = (missing) => z.preprocess((id) => (Number.isSafeInteger(id) ? String(id) : id), line(missing))

/** What a sale may say beside the attendee: its order, its buyer, and a note for the door. */
export const orderSchema = z.object({
  orderId: blankable(idFromShop('Give the order’s number')),
  buyerName: blankable(line('Give the buyer’s name')),
  buyerEmail: blankable(email),
  note: blankable(line('Give a note', NOTE_LENGTH)),
})
export const ORDER_FIELDS = Object.keys(orderSchema.shape)

/** A failed check as `{ message, fields }`, with each field's first message under its dotted path. */
export function describeIssues({ issues }) {
  const fields = {}
  for (const { path, message } of issues.slice(0, 100)) if (path.length > 0) fields[path.join('.')] ??= message
  return { message: issues[0].message, fields }
}
