// Finds a list's separator and its row of headings, from the start of its text.
import { parse } from 'csv-parse/sync'
import { maxBy, sumBy } from 'es-toolkit'
import { invalid } from '../../utils/apiError.js'
import { readCell } from './cells.js'
import { meaningsOf } from './headings.js'
import { question } from './questions.js'

const SEPARATORS = [',', ';', '\t', '|']
// In a list of one column, a comma belongs to the name.
const NO_SEPARATOR = '\x1f'
const ROWS_SEARCHED = 40
const MOST_COLUMNS = 2000

export const CSV_OPTIONS = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
}

/** The line on which a record starts, given the one on which it ends. */
export const firstLineOf = (cells, lastLine) =>
  lastLine - sumBy(cells, (cell) => (cell.includes('\n') ? cell.split('\n').length - 1 : 0))

/** How many fields a row's cells would name as headings. A vague heading counts half. */
export function headingScore(cells) {
  const weights = new Map()
  for (const [meaning] of cells.filter(Boolean).map(meaningsOf)) {
    if (meaning) weights.set(meaning.field, Math.max(weights.get(meaning.field) ?? 0, meaning.vague ? 0.5 : 1))
  }
  return sumBy([...weights.values()], (weight) => weight)
}

/** Whether any of the cells holds an e-mail address. */
export const hasAddress = (cells) => cells.some((cell) => /\S@\S/.test(cell))

function firstRows(text, delimiter) {
  const options = { ...CSV_OPTIONS, delimiter, info: true, skip_records_with_error: true, to_line: 500 }
  return parse(text, { ...options, skip_records_with_empty_values: true, to: ROWS_SEARCHED })
    .map(({ record, info }) => {
      const cells = record.slice(0, MOST_COLUMNS + 1).map(readCell)
      return { delimiter, cells, filled: cells.filter(Boolean).length, line: firstLineOf(record, info.lines) }
    })
    .filter(({ filled, cells }) => filled > 0 && !/^sep=/i.test(cells[0]))
}

// A lone `Attendees` above a wider table is its title.
function isTitle(row, next) {
  if (row.filled > 1 || !next) return false
  const parts = next.cells.flatMap((cell) => cell.split(/[,;\t|]/)).filter(Boolean)
  return parts.length > 2 || (parts.length > 1 && hasAddress(parts))
}

function headedRow(tables) {
  const scored = tables.flatMap((rows) =>
    rows
      .filter((row, index) => !hasAddress(row.cells) && !isTitle(row, rows[index + 1]))
      .map((row) => ({ row, score: headingScore(row.cells), isFirst: row === rows[0] }))
      // One vague word further down is more likely somebody's ticket type or company.
      .filter(({ score, isFirst }) => score >= 1 || (score > 0 && isFirst)),
  )
  const best = maxBy(scored, ({ score }) => score)
  const equals = scored.filter(({ score, row }) => score === best.score && row.line === best.row.line)
  return maxBy(equals, ({ row }) => row.cells.length)?.row
}

// Without a known heading, the table starts at the first row that is as wide as most.
function unheadedRow(tables) {
  const usualWidth = (rows) => rows.map((row) => row.filled).sort((a, b) => a - b)[rows.length >> 1] ?? 0
  const rows = maxBy(tables, usualWidth)
  return rows.find((row) => row.filled >= Math.min(usualWidth(rows), 2))
}

/** `{ delimiter, headings, line, above }`: the table starts on `line`, and `headings` are blank if it has none. */
export function findLayout(text, { hasHeader }) {
  const tables = SEPARATORS.filter((mark) => mark === ',' || text.includes(mark)).map((mark) => firstRows(text, mark))
  const known = hasHeader === false ? undefined : headedRow(tables)
  const row = known ?? unheadedRow(tables)
  if (!row)
    throw invalid('The file has no rows that can be read. Check that it is not empty and that its quotes close.')
  const { cells, line } = row
  if (cells.length > MOST_COLUMNS) throw invalid(`A list can have at most ${MOST_COLUMNS} columns`)
  const rows = tables.find((table) => table.includes(row))
  const headed = known
    ? true
    : (hasHeader ?? (hasAddress(cells) ? false : rows.some((r) => hasAddress(r.cells)) || null))
  if (headed === null) {
    const doubt =
      'is no heading that we know. Say whether it is a heading or a person, or add a first line such as “Name”.'
    throw question('hasHeader', { line, value: cells.filter(Boolean).join(', ') }, doubt)
  }
  return {
    delimiter: cells.length === 1 ? NO_SEPARATOR : row.delimiter,
    headed,
    headings: headed ? cells : cells.map(() => ''),
    line,
    above: rows.filter((other) => other.line < line && other.filled > 1 && hasAddress(other.cells)),
  }
}
