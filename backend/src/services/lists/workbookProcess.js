// Turns a workbook on standard input into its sheets' names and one sheet's CSV, or lines of rows into a workbook.
import { createInterface } from 'node:readline'
import { buffer } from 'node:stream/consumers'
import { stringify } from 'csv-stringify/sync'
import { chunk } from 'es-toolkit/array'
import readWorkbook from 'read-excel-file/node'
import writeWorkbook from 'write-excel-file/node'

const UNPACKED_BYTES = 160 * 1024 * 1024

// A long number keeps its digits as they were stored, and a formula's result loses the noise in its last ones.
const parseNumber = (text) => (/^\d+$|e/i.test(text) ? text : String(Number(Number(text).toPrecision(15))))

function cellText(cell) {
  // A sheet's times have no zone, and one without a date falls in 1899.
  if (cell instanceof Date)
    return new Date(Math.round(cell / 1000) * 1000).toISOString().slice(cell < -2e12 ? 11 : 0, 19)
  return String(cell ?? '').replace(/[\r\n]+/g, ' ')
}

const rowTexts = (row) => row.map(cellText)

async function read(wanted) {
  const bytes = await buffer(process.stdin)
  // The heap's limit does not count unpacked bytes.
  setInterval(() => process.memoryUsage().arrayBuffers > UNPACKED_BYTES && process.exit(2), 5).unref()
  const sheets = (await readWorkbook(bytes, { parseNumber })).filter(({ data }) => data.length > 0)
  const { data = [] } = sheets.find(({ sheet }) => sheet === wanted) ?? sheets[0] ?? {}
  process.stdout.write(`${JSON.stringify(sheets.map(({ sheet }) => sheet))}\n`)
  for (const rows of chunk(data, 1000)) process.stdout.write(stringify(rows.map(rowTexts), { delimiter: '\t' }))
}

async function write() {
  const rows = []
  // The text format keeps a barcode whole even when its cell is edited.
  const cellOf = (value) =>
    typeof value === 'string' && /^\d+$/.test(value) ? { value, type: String, format: '@' } : value
  for await (const line of createInterface(process.stdin)) rows.push(...JSON.parse(line).map((row) => row.map(cellOf)))
  const columns = rows[0].map(() => ({ width: 22 }))
  rows[0] = rows[0].map((value) => ({ value, fontWeight: 'bold' }))
  process.stdout.write(await writeWorkbook(rows, { sheet: 'Tickets', columns, stickyRowsCount: 1 }).toBuffer())
}

const [task, sheet] = process.argv.slice(2)
await { read, write }[task](sheet)
