// Reads a CSV file into rows of the cells that may matter, a piece at a time so that other requests keep running.
import { finished } from 'node:stream/promises'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { CsvError, parse } from 'csv-parse'
import { invalid } from '../../utils/apiError.js'
import { keyword, readCell } from './cells.js'
import { meaningsOf } from './headings.js'
import { CSV_OPTIONS, findLayout, firstLineOf, hasAddress, headingScore } from './layout.js'
import { assertMayFit } from './size.js'
import { saysCalledOff } from './statuses.js'
import { SIDE_TOPIC } from './vocabulary.js'

const PIECE_LENGTH = 64 * 1024
const PIECES_PER_ROW = 16
const MOST_KEPT_COLUMNS = 60
const LINE_END = /\r\n?/g

const notUtf8 = () =>
  invalid('This file is not CSV text in UTF-8. Open it in your spreadsheet, save it as “CSV UTF-8” and import that.')
const openQuote = (line) =>
  invalid(
    `Line ${line} opens a quote (") that it does not close. Remove or close the quote, and import the file again.`,
  )

// Text with plain line ends, in pieces long enough for the first to hold the headings.
async function* textPieces(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  function decode(bytes) {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined })
    } catch {
      throw notUtf8()
    }
  }
  let text = ''
  for await (const bytes of chunks) {
    text += decode(bytes)
    while (text.length > PIECE_LENGTH) {
      const end = PIECE_LENGTH + (/^(?:\r\n|[\ud800-\udbff])/.test(text.slice(PIECE_LENGTH - 1)) ? 1 : 0)
      yield text.slice(0, end).replace(LINE_END, '\n')
      text = text.slice(end)
    }
  }
  yield (text + decode()).replace(LINE_END, '\n')
}

async function parsePieces(first, rest, { delimiter, line }, onRecord) {
  let lastLine = line - 1
  let blanks = 0
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter,
    on_record(cells, info) {
      lastLine = line - 1 + info.lines
      blanks = info.empty_lines
      onRecord(cells, firstLineOf(cells, lastLine))
    },
  })
  const unfinishedLine = () => lastLine + 1 + parser.info.empty_lines - blanks
  const failure = finished(parser.resume()).catch((error) => error)
  // Starting at the table spares the parser a complaint about each row that is wider than a title.
  parser.write(
    first
      .split('\n')
      .slice(line - 1)
      .join('\n'),
  )
  let sameLine = 0
  for await (const piece of rest) {
    await nextTurn()
    if (parser.errored) break
    const before = unfinishedLine()
    parser.write(piece)
    sameLine = unfinishedLine() === before ? sameLine + 1 : 0
    if (sameLine > PIECES_PER_ROW)
      throw invalid(`Line ${before} does not end. Look for a quote (") that is not closed.`)
  }
  parser.end()
  const error = await failure
  if (error) throw error instanceof CsvError ? openQuote(unfinishedLine()) : error
}

function describeColumns({ headings }, chosen = {}) {
  const columns = headings.map((header, index) => ({ index, header, sample: '', meanings: meaningsOf(header) }))
  if (columns.length === 1 && columns[0].meanings.length === 0) columns[0].meanings = [{ field: 'fullName', rank: 0 }]
  for (const column of columns) if (!column.header) column.meanings.push({ field: 'email', rank: 500, vague: true })
  const rank = (column) => (chosen[column.index] ? -1 : (column.meanings[0]?.rank ?? Infinity))
  const kept = columns
    .filter((column) => rank(column) < Infinity)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_KEPT_COLUMNS)
  kept.forEach((column, slot) => (column.slot = slot))
  return { columns, kept }
}

/**
 * Gives `{ columns, rows }`. A column is `{ index, header, sample, meanings, slot?, callsOff? }`, and a row is
 * `{ line, cells, width, problem? }` with the cell of each column that has a `slot` at that place.
 */
export async function readTable(chunks, options) {
  const pieces = textPieces(chunks)
  const { value: first } = await pieces.next()
  if (first.slice(0, 8).includes('\0')) throw notUtf8()
  const layout = findLayout(first, options)
  const { delimiter, headings } = layout
  const { columns, kept } = describeColumns(layout, options.columns)
  const rows = layout.above.map(({ line, cells }) => ({ line, cells, problem: 'This line is above the headings' }))
  const ownHeadings = keyword(headings.join(' '))
  let unsampled = columns
  let otherTable = null
  const watched = columns.filter(({ header }) => !SIDE_TOPIC.test(header))

  // Whatever its heading, a column is kept from the first cell that calls a ticket off.
  function watch(record) {
    for (const column of watched) {
      if (column.callsOff || !saysCalledOff(record[column.index])) continue
      if (kept.length < 2 * MOST_KEPT_COLUMNS) column.slot ??= kept.push(column) - 1
      column.callsOff = column.slot !== undefined
    }
  }

  // Two stray quotes make one cell of all the rows between them.
  const holdsRows = (cell, index) =>
    cell.includes('\n') &&
    cell.split(delimiter).length >= columns.length &&
    (columns[index]?.slot !== undefined || cell.startsWith('"') || hasAddress([cell]))

  function isHeadings(record, line) {
    if (hasAddress(record)) return false
    if (record[0].length < 200 && ownHeadings.startsWith(keyword(record[0]))) {
      if (ownHeadings && keyword(record.join(' ')) === ownHeadings) {
        otherTable = null
        return true
      }
    }
    if (record.length < 2 || record.length > 100 || record.some((cell) => /\d/.test(cell))) return false
    const isNameHeading = (cell) => /\bna(am|me)|no(m|me|mbre)\b/i.test(cell) && meaningsOf(cell).length > 0
    if (!record.some(isNameHeading) || headingScore(record) <= 1) return false
    otherTable = `This line is in another table, whose headings on line ${line} differ. Import it as a file of its own.`
    return true
  }

  await parsePieces(first, pieces, layout, (record, line) => {
    if ((layout.headed && line === layout.line) || !record.some((cell) => /\S/.test(cell))) return
    if (record.some(holdsRows)) throw openQuote(line)
    if (isHeadings(record, line)) return
    assertMayFit(rows.length)
    const spills = record.length > columns.length && record.slice(columns.length).some((cell) => /\S/.test(cell))
    if (otherTable || spills) {
      const problem =
        otherTable ?? `This line has more cells than the headings. Put quotes around text with “${delimiter}”.`
      rows.push({ line, cells: record.slice(0, MOST_KEPT_COLUMNS).map(readCell), problem })
      return
    }
    watch(record)
    rows.push({ line, cells: kept.map(({ index }) => readCell(record[index] ?? '')), width: record.length })
    unsampled = unsampled.filter((column) => !(column.sample = readCell(record[column.index] ?? '').slice(0, 100)))
  })
  for (const { cells, problem } of rows) while (!problem && cells.length < kept.length) cells.push('')
  return { columns, rows }
}
