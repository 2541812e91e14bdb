// Workbooks in and out. The libraries hold a whole sheet and work without a pause, so they run in a process of their own.
import { execFile } from 'node:child_process'
import { pipeline } from 'node:stream/promises'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import pLimit from 'p-limit'
import { LIMITS } from '../../../../shared/src/limits.js'
import { invalid, tooLarge } from '../../utils/apiError.js'
import { question } from './questions.js'

const SCRIPT = fileURLToPath(new URL('workbookProcess.js', import.meta.url))
const READING = { megabytes: 256, timeout: 30_000 }
const WRITING = { megabytes: 1024, timeout: 120_000 }
const inTurn = pLimit(1)

async function run(args, input, { megabytes, timeout }) {
  const flags = [`--max-old-space-size=${megabytes}`, '--optimize-for-size']
  const options = { encoding: 'buffer', timeout, killSignal: 'SIGKILL', maxBuffer: LIMITS.listBytes, env: {} }
  const running = promisify(execFile)(process.execPath, [...flags, SCRIPT, ...args], options)
  const [{ stdout }] = await Promise.all([running, pipeline(input, running.child.stdin)])
  return stdout
}

/** Whether the bytes start as a workbook's do. */
export const isWorkbook = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04'

/** A workbook's sheet as CSV bytes, a line for each row. Throws a question if several have rows and none is named. */
export async function sheetAsCsv(bytes, sheet = '') {
  const output = await inTurn(() => run(['read', sheet], [bytes], READING)).catch((error) => {
    if (error.code === 1) throw invalid('This file is no workbook that can be read. Save it as .xlsx or “CSV UTF-8”.')
    throw tooLarge('This workbook is too large once it is unpacked. Save the sheet with the list as “CSV UTF-8”.')
  })
  const end = output.indexOf('\n')
  const names = JSON.parse(output.subarray(0, end))
  if (names.length > 1 && !names.includes(sheet)) {
    throw question('sheet', { value: names.join(', ') }, Object.fromEntries(names.map((name) => [name, name])))
  }
  return output.subarray(end + 1)
}

/** The bytes of a workbook of `pages` of rows, whose first row holds the headings. */
export function workbookOf(pages) {
  async function* lines() {
    for await (const rows of pages) yield `${JSON.stringify(rows)}\n`
  }
  return inTurn(() => run(['write'], lines(), WRITING))
}
