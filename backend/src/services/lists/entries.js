// Reads each row of a list into an entry: who it is, which ticket, and any `problem` that makes us skip it.
import { contactSchema, line as textLine, scannedText } from '../../../../shared/src/schemas/fields.js'
import { externalId } from '../../../../shared/src/schemas/sales.js'
import { fullName } from '../../../../shared/src/text.js'
import { invalid } from '../../utils/apiError.js'
import { eachInTurns } from '../../utils/pacing.js'
import { isRounded, keyword, orBlank, readCode } from './cells.js'
import { currencyInHeading } from './headings.js'
import { countryCodeOf, readName } from './people.js'
import { splitAmount } from './prices.js'
import { quoted } from './questions.js'
import { sizeOf } from './refunds.js'
import { createStatusReader } from './statuses.js'

const MOST_PER_ROW = 1000
const NAME_FIELDS = ['fullName', 'firstName', 'lastName', 'buyerFullName', 'buyerFirstName', 'buyerLastName']
const COUNT = '(?: (?:\\d+|of|guests?|attendees?|people|participants?|tickets?|rows?|records?|sold|paid|count))'
const FOOTER = new RegExp(
  `^(?:(?:grand |sub ?)?(?:totals?|summe|gesamt|totaal|totale)${COUNT}*|(?:sum|count|page|\\d+)${COUNT}+|` +
    '(?:report )?(?:exported|generated|printed|downloaded|created|last updated) .*|end of (?:report|list)|[\\d ]*)$',
)
const REFUND_AS_TYPE = /^(?:refund(?:ed)?|cancell?(?:ed|ation))$/i
// As a mail program copies a recipient.
const NAME_AND_ADDRESS = /^"?([^<>]*?)"? ?<([^<>]+@[^<>]+)>[,;]?$/
const RULES = {
  firstName: ['first name', contactSchema.shape.firstName],
  lastName: ['last name', contactSchema.shape.lastName],
  email: ['e-mail', contactSchema.shape.email],
  company: ['company', contactSchema.shape.company],
  altCode: ['barcode', scannedText],
  externalId: ['ticket id', externalId],
  typeName: ['ticket type', textLine('Enter a ticket type')],
}

// A refund needs only what finds its ticket, so its other cells may be blank or wrong.
function applyRules(entry) {
  const isRefund = entry.status === 'cancelled'
  for (const field in RULES) {
    const text = entry[field]
    if (!text) {
      if (text === '') entry[field] = isRefund ? undefined : null
      continue
    }
    const [label, rule] = RULES[field]
    const { data, error } = rule.safeParse(text)
    entry[field] = data
    if (error && !isRefund) entry.problem ??= `The ${label} ${quoted(text)} cannot be used. ${error.issues[0].message}.`
  }
}

function readQuantity(entry, text) {
  if (!text) return
  const quantity = Number(text.replace(/[.,]0{1,2}$/, ''))
  if (quantity === 0) Object.assign(entry, { status: 'cancelled', refundsAll: true })
  else if (/^\d+(?:[.,]0{1,2})?$/.test(text) && quantity <= MOST_PER_ROW) entry.quantity = quantity
  else if (entry.status !== 'cancelled') {
    entry.problem ??= `${quoted(text)} is not a quantity. Write a whole number up to ${MOST_PER_ROW}.`
  }
}

function assertWhole(code, line, what) {
  if (!isRounded(code)) return
  throw invalid(
    `Line ${line}: a spreadsheet has rounded the ${what} to ${quoted(code)}, so its digits are lost. ` +
      'Download the list from the shop again and import it without saving it in a spreadsheet, or leave this column out.',
  )
}

function createEntryReader(chosen, statusOf) {
  const headingCurrency = currencyInHeading(chosen.price?.[0].header ?? '')
  const hasEmail = chosen.email || chosen.buyerEmail

  return (row) => {
    const cell = (field) => (chosen[field] ? row.cells[chosen[field][0].slot] : '')
    const address = (field) => orBlank(cell(field)).replace(/^mailto:|^.*<(.+)>$/i, '$1')
    const [, ownName = cell('fullName'), ownAddress] = NAME_AND_ADDRESS.exec(cell('fullName')) ?? []
    const name =
      readName(ownName, cell('firstName'), cell('lastName')) ??
      readName(cell('buyerFullName'), cell('buyerFirstName'), cell('buyerLastName'))
    const [priceText, countryText, date] = [cell('price'), cell('country'), cell('soldAt')].map(orBlank)
    const { status, problem, refundText, note } = statusOf(row)
    const entry = {
      line: row.line,
      row,
      problem,
      status,
      refundText,
      note,
      refundsAll: false,
      firstName: name?.firstName,
      lastName: name?.lastName,
      email: address('email') || ownAddress || (hasEmail && address('buyerEmail')),
      company: chosen.company && cell('company') && (orBlank(cell('company')) || undefined),
      countryText,
      countryCode: countryText
        ? countryCodeOf(countryText)
        : chosen.country && status !== 'cancelled'
          ? null
          : undefined,
      altCode: readCode(cell('barcode')),
      externalId: readCode(cell('ticketId')),
      orderId: isRounded(cell('orderId')) ? '' : readCode(cell('orderId')),
      buyer: cell('buyerEmail') || cell('email'),
      typeName: cell('ticketType'),
      type: undefined,
      quantity: 1,
      priceText,
      amount: priceText ? splitAmount(priceText) : null,
      currencyText: orBlank(cell('currency')) || headingCurrency,
      minor: undefined,
      prices: undefined,
      dateText: date && cell('soldTime') && !date.includes(':') ? `${date} ${cell('soldTime')}` : date,
      soldAt: undefined,
    }
    // A list of transactions says "Refund" where others name the ticket's type.
    if (REFUND_AS_TYPE.test(entry.typeName)) Object.assign(entry, { status: 'cancelled', typeName: '' })
    assertWhole(entry.altCode, row.line, 'barcode')
    assertWhole(entry.externalId, row.line, 'ticket id')
    readQuantity(entry, orBlank(cell('quantity')))
    if (refundText && entry.quantity === 1 && sizeOf(refundText) === sizeOf(priceText)) entry.status = 'cancelled'
    const isBare = !entry.altCode && !entry.externalId && !entry.email?.includes('@')
    if (name && isBare && FOOTER.test(keyword(fullName(name)))) entry.problem = 'This line is not a person'
    applyRules(entry)
    const isFindableRefund = entry.status === 'cancelled' && (entry.altCode || entry.externalId)
    if (!entry.firstName && !isFindableRefund) entry.problem ??= 'This line has no name'
    return entry
  }
}

// A ticket that is listed twice is taken once, and a refund on either line counts.
function createRepeatCheck(byPersonToo) {
  const [ids, barcodes] = [new Map(), new Map()]
  return (entry) => {
    const id = entry.externalId ?? (byPersonToo ? `${fullName(entry)}\n${entry.email}` : null)
    const earlier = ids.get(id) ?? barcodes.get(entry.altCode)
    if (!earlier) {
      if (id) ids.set(id, entry)
      if (entry.altCode) barcodes.set(entry.altCode, entry)
      return
    }
    const isSame = ids.has(id) || !entry.firstName || !earlier.firstName || fullName(entry) === fullName(earlier)
    entry.isRepeat = isSame
    const differs = (entry.status === 'cancelled') !== (earlier.status === 'cancelled')
    entry.problem = isSame
      ? `This ticket is already on line ${earlier.line}${differs ? ' with another status, and counts as cancelled' : ''}`
      : `This barcode is already on line ${earlier.line}, under another name`
    if (isSame && entry.status === 'cancelled') earlier.status = 'cancelled'
  }
}

/** The entries of the rows that fit the table. Throws a 422 if no column holds names. */
export async function readEntries({ columns, rows }, chosen) {
  if (!NAME_FIELDS.some((field) => chosen[field])) {
    throw invalid('No column of names was found. Choose the column that holds them, or head it “Name”.')
  }
  if (rows.length === 0) throw invalid('The list has headings, but nobody below them')
  const fitting = rows.filter((row) => !row.problem)
  const readEntry = createEntryReader(chosen, await createStatusReader(chosen, fitting))
  // A webinar's attendance report has a row for each time that someone joined.
  const checkRepeat = createRepeatCheck(columns.some(({ header }) => keyword(header) === 'join time'))
  const entries = []
  await eachInTurns(fitting, (row) => {
    const entry = readEntry(row)
    if (!entry.problem) checkRepeat(entry)
    entries.push(entry)
  })
  return entries
}
