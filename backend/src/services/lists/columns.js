// Which column feeds which field: the user's choice, else their last one, else a suggestion by heading.
import { LIST_FIELDS, SEVERAL_COLUMNS } from '../../../../shared/src/lists.js'
import { invalidField } from '../../utils/apiError.js'
import { keyword, orBlank, readCell } from './cells.js'
import { looksLikeDate } from './dates.js'
import { meaningsOf } from './headings.js'
import { looksLikeAmount } from './prices.js'
import { isYesOrNo, statusMeant } from './statusWords.js'
import { SHOP_HABITS } from './vocabulary.js'

const isText = (value) => /\p{L}/u.test(value) && !isYesOrNo(value)
// Short numbers are row numbers, which change between lists.
const isCode = (value) => /^\S{6,}$/.test(value)
const most = (values, test) => values.filter(test).length * 2 > values.length

// What most values must look like under a heading that can mean other things too.
const FITS = {
  fullName: (value) => isText(value) && !/^\S+@/.test(value),
  buyerFullName: (value) => isText(value) && !value.includes('@'),
  email: (value) => /^\S+@/.test(value),
  ticketType: (value) => isText(value) && !/\d{4}/.test(value.replace(/\b20\d\d\b/, '')) && !looksLikeAmount(value),
  barcode: isCode,
  ticketId: isCode,
  status: (value) => value.length > 2 && statusMeant(value),
  price: looksLikeAmount,
  quantity: (value) => /^\d{1,3}$/.test(value),
  soldAt: looksLikeDate,
}

function suits({ field, vague, column: { values } }) {
  // An id that most rows share is an order's or a product's, and `#1001` is an order's name.
  if ((field === 'ticketId' || (vague && field === 'barcode')) && new Set(values).size * 2 <= values.length)
    return false
  if (field === 'fullName' && most(values, (value) => /^#?\d+$/.test(value))) return false
  // `Paid` holds amounts when a value is more than a 0 or 1, or when all are 0.
  if (vague && field === 'confirmed') {
    return values.some((value) => value !== '0' && statusMeant(value)) && !values.some((v) => /[2-9]|\d\D?\d/.test(v))
  }
  return !vague || most(values, FITS[field])
}

function meaningsFor({ header, index }, headings, isBare) {
  const habit = SHOP_HABITS.find(({ heading, beside }) => heading === headings[index] && headings.includes(beside))
  const meanings = meaningsOf(habit?.means ?? header)
  if (meanings.length > 0 || (header && headings.length > 1)) return meanings
  if (headings.length === 1) return [{ field: 'fullName', rank: 0 }]
  return ['email', ...(isBare ? ['fullName'] : [])].map((field) => ({ field, rank: 9000, vague: true }))
}

// `Name` is the last name beside `Vorname`, and the first beside `Surname`, unless it holds that other part too.
function settleLoneName(columns, fields) {
  const [full, first, last] = fields.map((field) => columns.find((column) => column.field === field))
  if (!full || full.chosen || Boolean(first) === Boolean(last)) return
  const words = new Set(full.values.flatMap((value) => keyword(value).split(' ')))
  const { values } = first ?? last
  if (values.length > 0 && !most(values, (value) => words.has(keyword(value).split(' ')[0]))) {
    full.field = fields[first ? 2 : 1]
  }
}

// Without headings, a column of single words with another beside it is a first and a last name.
function splitBareName(columns) {
  const first = columns.find(({ field, chosen }) => field === 'fullName' && !chosen)
  const last = first && columns[first.index + 1]
  if (!last || last.field || last.chosen || !most(last.values, FITS.fullName)) return
  if (most(first.values, (value) => !value.includes(' '))) [first.field, last.field] = ['firstName', 'lastName']
}

/** Describes each column as `{ index, key, header, sample, field, meanings }`. The user's choices are marked `chosen`. */
export function chooseColumns({ headings, sample }, keys, wanted = {}, remembered = {}) {
  const words = headings.map(keyword)
  const isBare = !headings.some(Boolean)
  const columns = headings.map((header, index) => {
    const values = sample.map(({ cells }) => orBlank(readCell(cells[index] ?? ''))).filter(Boolean)
    const meanings = meaningsFor({ header, index }, words, isBare)
    return { index, key: keys[index], header, sample: values[0]?.slice(0, 100) ?? '', field: null, values, meanings }
  })
  const taken = new Set()
  const hasRoom = (field) => !field || SEVERAL_COLUMNS.includes(field) || !taken.has(field)
  function give(column, field, chosen) {
    Object.assign(column, { field, chosen })
    taken.add(field)
  }

  for (const [index, field] of Object.entries(wanted)) {
    if (!columns[index]) throw invalidField(`columns.${index}`, `The list has no column ${Number(index) + 1}`)
    if (!hasRoom(field)) throw invalidField(`columns.${index}`, `Too many columns are chosen for ${LIST_FIELDS[field]}`)
    give(columns[index], field, true)
  }
  for (const column of columns) {
    const field = remembered[column.key]
    if (!column.chosen && field !== undefined && hasRoom(field)) give(column, field, true)
  }
  // An empty column gives way to one with values.
  const lateness = ({ column, rank }) => (column.sample ? 0 : 10_000) + rank
  const suggestions = columns.flatMap((column) => column.meanings.map((meaning) => ({ ...meaning, column })))
  for (const suggestion of suggestions.sort((a, b) => lateness(a) - lateness(b))) {
    const { column, field } = suggestion
    if (!column.chosen && !column.field && hasRoom(field) && suits(suggestion)) give(column, field, false)
  }
  settleLoneName(columns, ['fullName', 'firstName', 'lastName'])
  settleLoneName(columns, ['buyerFullName', 'buyerFirstName', 'buyerLastName'])
  if (isBare) splitBareName(columns)
  return columns
}
