// Chooses the column that feeds each field: the user's choice, else the best heading whose values fit.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { LIST_FIELDS, STATUS_FIELDS } from '../../../../shared/src/lists.js'
import { invalidField } from '../../utils/apiError.js'
import { isRounded, keyword, orBlank, readCode } from './cells.js'
import { looksLikeDate } from './dates.js'
import { countryCodeOf } from './people.js'
import { looksLikeAmount } from './prices.js'
import { isRefundWord, isStatusWord, isYesOrNo } from './statuses.js'

const SAMPLE_VALUES = 200
// Codes are chosen last, since they are checked against the names.
const LATER = { barcode: 1e4, ticketId: 2e4 }

const isText = (value) => /\p{L}/u.test(value) && !isYesOrNo(value) && !value.includes('@')
const isNumbering = (value) => /^(?:#\S*\d\S*|\d+)$/.test(value)

// What most values must look like under a vague heading. Short numbers are row numbers, which change between lists.
const FITS = {
  fullName: isText,
  buyerFullName: isText,
  email: (value) => value.includes('@'),
  company: isText,
  country: countryCodeOf,
  ticketType: (value) => isText(value) && !/\d{4}/.test(value.replace(/\b20\d\d\b/, '')) && !looksLikeAmount(value),
  barcode: (value) => /^\S{6,}$/.test(value),
  ticketId: (value) => /^\S{6,}$/.test(value),
  status: (value) => value.length > 2 && isStatusWord(value),
  refunded: isRefundWord,
  price: looksLikeAmount,
  quantity: (value) => /^\d{1,3}$/.test(value),
  soldAt: looksLikeDate,
}

// Where one shop's heading means something else than elsewhere, another of its headings gives the shop away.
const SHOP_HABITS = [
  // Hi.Events: the id of the ticket's type.
  { beside: 'public id', heading: 'ticket id', meanings: [] },
  // Shopify: the order's number.
  { beside: 'lineitem name', heading: 'name', meanings: [{ field: 'orderId', rank: 100 }] },
  // Eventbrite's attendee report: each attendee's own share of the order.
  { beside: 'attendee', heading: 'total paid', meanings: [{ field: 'price', scopes: ['row'], rank: 90 }] },
]

function sampleOf(rows, { slot }) {
  const values = []
  for (const { cells } of rows) {
    if (orBlank(cells[slot])) values.push(cells[slot])
    if (values.length === SAMPLE_VALUES) break
  }
  return values
}

// An id that two people or two barcodes share is an order's or a product's.
function namesOneTicket(rows, column, chosen) {
  const telling = ['barcode', 'fullName', 'firstName', 'lastName'].flatMap((field) => chosen[field] ?? [])
  const seen = new Map()
  return rows.every(({ cells }) => {
    const code = readCode(cells[column.slot])
    const earlier = seen.get(code)
    if (code && !earlier) seen.set(code, cells)
    return !earlier || telling.every(({ slot }) => !cells[slot] || !earlier[slot] || cells[slot] === earlier[slot])
  })
}

// `Paid` holds amounts when a value is more than a 0 or 1, or when all are 0.
const areAnswers = (values) =>
  values.some((value) => value !== '0' && isStatusWord(value)) && !values.some((value) => /[2-9]|\d\D?\d/.test(value))

function suits({ column, field, vague }, rows, chosen) {
  const values = sampleOf(rows, column)
  if (vague && field === 'confirmed') return areAnswers(values)
  if (vague && values.filter(FITS[field]).length * 2 <= values.length) return false
  if (field === 'fullName' && values.filter(isNumbering).length * 2 > values.length) return false
  if (field === 'ticketId' && values.some(isRounded)) return false
  return field === 'ticketId' || (vague && field === 'barcode') ? namesOneTicket(rows, column, chosen) : true
}

// `Name` is the last name beside `Vorname`, and the first beside `Surname`, unless it holds that other part too.
function settleLoneName(chosen, rows, fields, byUser) {
  const [[full], [first], [last]] = fields.map((field) => chosen[field] ?? [])
  if (!full || byUser.has(full) || Boolean(first) === Boolean(last)) return
  const part = first ?? last
  const both = rows.slice(0, SAMPLE_VALUES).filter(({ cells }) => cells[full.slot] && cells[part.slot])
  const whole = both.filter(({ cells }) => ` ${keyword(cells[full.slot])} `.includes(` ${keyword(cells[part.slot])} `))
  if (whole.length * 2 > both.length || both.length === 0) return
  chosen[fields[first ? 2 : 1]] = [full]
  delete chosen[fields[0]]
}

function userChoices(columns, wanted) {
  const chosen = {}
  for (const [index, field] of Object.entries(wanted)) {
    if (!columns[index]) throw invalidField(`columns.${index}`, `The list has no column ${Number(index) + 1}`)
    if (!field) continue
    if (columns[index].slot === undefined || (chosen[field] && !STATUS_FIELDS.includes(field))) {
      throw invalidField(`columns.${index}`, `Too many columns are chosen for ${LIST_FIELDS[field]}`)
    }
    chosen[field] = [...(chosen[field] ?? []), columns[index]]
  }
  return chosen
}

/** Gives the columns of each field that has any, and sets each such column's `field`. */
export async function chooseColumns({ columns, rows: allRows }, wanted = {}) {
  const rows = allRows.filter((row) => !row.problem)
  const headings = columns.map(({ header }) => keyword(header))
  for (const { beside, heading, meanings } of SHOP_HABITS) {
    if (headings.includes(beside) && headings.includes(heading)) columns[headings.indexOf(heading)].meanings = meanings
  }
  const chosen = userChoices(columns, wanted)
  const byUser = new Set(Object.keys(wanted).map((index) => columns[index]))
  const used = new Set(byUser)
  // An empty column gives way to one with values.
  const lateness = ({ column, field, rank }) => (LATER[field] ?? 0) + (column.sample ? 0 : 1e3) + rank
  const candidates = columns
    .filter(({ slot }) => slot !== undefined)
    .flatMap((column) => column.meanings.map((meaning) => ({ ...meaning, column })))
    .sort((a, b) => lateness(a) - lateness(b))
  for (const candidate of candidates) {
    const { column, field } = candidate
    if (used.has(column) || (chosen[field] && !STATUS_FIELDS.includes(field))) continue
    await nextTurn()
    if (!suits(candidate, rows, chosen)) continue
    chosen[field] = [...(chosen[field] ?? []), column]
    used.add(column)
  }
  settleLoneName(chosen, rows, ['fullName', 'firstName', 'lastName'], byUser)
  settleLoneName(chosen, rows, ['buyerFullName', 'buyerFirstName', 'buyerLastName'], byUser)
  for (const column of columns) {
    if (!column.callsOff || used.has(column)) continue
    column.byWordAlone = true
    chosen.refunded = [...(chosen.refunded ?? []), column]
  }
  for (const field in chosen) for (const column of chosen[field]) column.field = field
  return chosen
}
