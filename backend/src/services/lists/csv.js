// Reads CSV bytes into rows of `{ line, cells }`, a piece at a time so that other requests keep running.
import { finished } from 'node:stream/promises'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { CsvError, parse } from 'csv-parse'
import { parse as parseAll } from 'csv-parse/sync'
import { invalid } from '../../utils/apiError.js'

const PIECE_BYTES = 64 * 1024
const ROW_BYTES = 16 * PIECE_BYTES
const FIRST_ROWS = 200
const LINE_END = /\r\n?|\n/g

const openQuote = (line) =>
  invalid(
    `Line ${line} opens a quote (") that it does not close. Remove or close the quote, and import the file again.`,
  )

// Lines are counted here, since the parser takes a Windows line end inside quotes for two.
function createReader(delimiter, firstLine, visit) {
  let used = 0
  const lineAt = (info) => firstLine + used + info.empty_lines
  const options = {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    on_record(cells, info) {
      const line = lineAt(info)
      const text = cells.join('')
      const breaks = text.match(LINE_END)?.length ?? 0
      used += 1 + breaks
      if (/\S/.test(text)) visit({ line, cells, breaks })
    },
  }
  return { options, lineAt }
}

/** The first rows, as far as they can be read with this separator. */
export function firstRows(bytes, delimiter) {
  const rows = []
  const { options } = createReader(delimiter, 1, (row) => rows.push(row))
  parseAll(bytes.subarray(0, 2 * PIECE_BYTES), { ...options, skip_records_with_error: true, to_line: FIRST_ROWS })
  return rows
}

/** Calls `visit` with each row that is not empty. Throws a 422 for a quote that swallows rows. */
export async function eachRow(bytes, { delimiter, headings }, visit) {
  // Two stray quotes make one cell of all the rows between them.
  const holdsRows = (cell) =>
    /[\r\n]/.test(cell) && cell.split(delimiter).length >= headings.length && /^"|@/.test(cell)
  const { options, lineAt } = createReader(delimiter, 0, (row) => {
    if (row.breaks > 0 && row.cells.some(holdsRows)) throw openQuote(row.line)
    visit(row)
  })
  const parser = parse(options)
  const failure = finished(parser.resume()).catch((error) => error)
  // The parser is slow on each row that differs in width from its first, so it starts with a blank one that fits.
  parser.write(`${delimiter.repeat(headings.length - 1)}\n`)
  let rowStart = 0
  for (let start = 0; start < bytes.length && !parser.errored; start += PIECE_BYTES) {
    const line = lineAt(parser.info)
    parser.write(bytes.subarray(start, start + PIECE_BYTES))
    await nextTurn()
    if (lineAt(parser.info) > line) rowStart = start
    if (start - rowStart > ROW_BYTES)
      throw invalid(`Line ${line} does not end. Look for a quote (") that is not closed.`)
  }
  parser.end()
  const error = await failure
  if (error) throw error instanceof CsvError ? openQuote(lineAt(parser.info)) : error
}
