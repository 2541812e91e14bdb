// Finds a list's separator and its row of headings, and tells the other lines that are not people.
import { maxBy, sumBy } from 'es-toolkit'
import { invalid } from '../../utils/apiError.js'
import { keyword, readCell } from './cells.js'
import { firstRows } from './csv.js'
import { meaningsOf } from './headings.js'
import { question } from './questions.js'

const SEPARATORS = ['\t', ';', '|', ',']
// In a list of one column, a comma belongs to the name.
const NO_SEPARATOR = '\x1f'
const ROWS_SEARCHED = 40
const MOST_COLUMNS = 2000
const NAMES_SOMEBODY = /Name$|mail$|^barcode$/

const filled = ({ cells }) => cells.filter((cell) => /\S/.test(cell))
const hasAddress = ({ cells }) => cells.some((cell) => /\S@\S/.test(cell))
const meaningsIn = (row) => (hasAddress(row) ? [] : filled(row).flatMap((cell) => meaningsOf(readCell(cell))[0] ?? []))
// A row of headings is known by a plain heading for a name, an address or a barcode. `Guest` could be anybody's role.
const plainHeadings = (row) => meaningsIn(row).filter(({ field, vague }) => !vague && NAMES_SOMEBODY.test(field)).length

const firstField = ({ cells }) => meaningsOf(readCell(cells[0]))[0]?.field
const followsGap = (row, before) => row.line > before.line + before.breaks + 1

// A report may hold several tables, each after a gap or a title. A person's row has its own table's width.
function startsTable(row, before, width) {
  if (!followsGap(row, before) && filled(before).length > 1) return false
  const looksOther = row.cells.length !== width && filled(row).length > 2 && firstField(row)
  return meaningsIn(row).length * 2 > filled(row).length && (plainHeadings(row) > 1 || looksOther)
}

// One word such as `Email` among other rows makes no heading, since the rows above it would be lost.
function standsOut(row, nth, rows) {
  if (nth === 0 || followsGap(row, rows[nth - 1]) || plainHeadings(row) > 1) return true
  const width = filled(row).length
  return width > 1 && (firstField(row) || rows.slice(0, nth).every((above) => filled(above).length < width))
}

function headingRow(rows, isRemembered) {
  const first = rows.findIndex((row, nth) => (plainHeadings(row) || isRemembered(row)) && standsOut(row, nth, rows))
  if (first < 0) return firstField(rows[0]) === 'fullName' ? rows[0] : undefined
  const starts = (row, nth) =>
    nth === first || (nth > first && startsTable(row, rows[nth - 1], rows[first].cells.length))
  return maxBy(rows.filter(starts), plainHeadings)
}

function findTable(bytes, hasHeader, isRemembered) {
  const tables = SEPARATORS.map((delimiter) => ({ delimiter, rows: firstRows(bytes, delimiter) })).filter(
    ({ rows }) => rows.length > 0,
  )
  if (tables.length === 0) throw invalid('The file has no rows. Check that it is not empty and that its quotes close.')
  if (tables.some(({ rows }) => rows.some(({ cells }) => cells.length > MOST_COLUMNS))) {
    throw invalid(`A list can have at most ${MOST_COLUMNS} columns`)
  }
  const headed = tables
    .map((table) => ({ ...table, top: headingRow(table.rows.slice(0, ROWS_SEARCHED), isRemembered) }))
    .filter(({ top }) => top)
  if (headed.length > 0 && hasHeader !== false) {
    return maxBy(headed, ({ top }) => plainHeadings(top) * MOST_COLUMNS + filled(top).length)
  }
  // People put a space after a comma, as in `López, Ana`, and programs put none.
  const isTyped = !hasHeader && !/,[^ ]/.test(bytes.subarray(0, 4096).toString())
  const fitting = tables.filter(({ delimiter }) => delimiter !== ',' || !isTyped)
  return maxBy(fitting, ({ rows }) => sumBy(rows, (row) => filled(row).length)) ?? tables[0]
}

/**
 * Gives `{ delimiter, headings, line, sample }`. In a list without headings they are blank, and `line` is 0.
 * `recall(headings)` gives something for headings that an earlier list had.
 */
export function findLayout(bytes, { hasHeader, guests }, recall) {
  const { rows, delimiter, top: known } = findTable(bytes, hasHeader, ({ cells }) => recall(cells.map(readCell)))
  const [first, second = first] = rows
  if (!known && hasHeader === undefined && !guests && !hasAddress(first)) {
    throw question('hasHeader', { line: first.line, value: filled(first).map(readCell).join(', ') })
  }
  const isTitle = filled(first).length === 1 && filled(second).length > 1 && !hasAddress(second)
  const top = known ?? (hasHeader ? (isTitle ? second : first) : undefined)
  const headings = top?.cells.map(readCell) ?? maxBy(rows, ({ cells }) => cells.length).cells.map(() => '')
  const line = top?.line ?? 0
  const separator = headings.length === 1 ? NO_SEPARATOR : delimiter
  return { delimiter: separator, headings, line, sample: firstRows(bytes, separator).filter((row) => row.line > line) }
}

/** A function that gives a row's `{ kind, text }` if it is a `title` or a `heading`, or its `problem`, or nothing. */
export function createRowSorter({ headings, line }) {
  const own = keyword(headings.join(' '))
  let before, otherTable

  function sort(row) {
    const text = () => readCell(filled(row).join(', ')).slice(0, 200)
    const isOwn = own && own.startsWith(keyword(row.cells[0])) && keyword(row.cells.join(' ')) === own
    if (row.line === line || isOwn) {
      otherTable = undefined
      return { kind: 'heading', text: text() }
    }
    if (row.line < line) {
      const isTitle = filled(row).length === 1 && !hasAddress(row) && headings.length > 1
      return isTitle ? { kind: 'title', text: text() } : { problem: `“${text()}” is above the headings` }
    }
    if (line > 0 && startsTable(row, before, headings.length)) {
      otherTable = `This line is in another table, whose headings on line ${row.line} differ. Import it as a file of its own.`
    }
    return otherTable && { problem: otherTable }
  }

  return (row) => {
    const sorted = sort(row)
    before = row
    return sorted
  }
}
