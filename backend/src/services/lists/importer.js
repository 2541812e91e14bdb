// Imports a list: suggests how to read it, rehearses all of it, and then saves it unless it is a preview.
import { isUtf8 } from 'node:buffer'
import { LIMITS } from '../../../../shared/src/limits.js'
import { invalid } from '../../utils/apiError.js'
import { assertQuota } from '../account/quotas.js'
import { tooManyTickets } from '../door/ticketWriter.js'
import { assertOpen, changeEvent } from '../events/events.js'
import { loadForMatching, recordInParts } from '../sales/inParts.js'
import { rehearse } from '../sales/rehearsal.js'
import { chooseColumns } from './columns.js'
import { readEntries } from './entries.js'
import { findLayout } from './layout.js'
import { headingKeys, loadChoices, rememberChoices } from './memory.js'
import { createAnswers, question } from './questions.js'
import { describeChoices, describeImport } from './report.js'
import { makeSales } from './sales.js'
import { createStatuses } from './statuses.js'
import { describeTypes, saveTypes } from './types.js'
import { isWorkbook, sheetAsCsv } from './workbook.js'

const UNREADABLE = 'This file is neither a workbook nor CSV text in UTF-8. Save it as .xlsx or “CSV UTF-8”.'

async function asCsv(file, { sheet }) {
  if (isWorkbook(file)) return sheetAsCsv(file, sheet)
  if (!isUtf8(file) || file.subarray(0, 8).includes(0)) throw invalid(UNREADABLE)
  return file.toString('utf8', 0, 3) === '\ufeff' ? file.subarray(3) : file
}

// What the steps of one import share: its choices, and what they have to say about its lines.
async function openList({ db, now }, eventId, layout, options, recall) {
  const remembered = (layout.line > 0 && recall(layout.headings)) || {}
  const columns = chooseColumns(layout, headingKeys(layout.headings), options.columns, remembered.columns)
  const notes = []
  const skipped = []
  return {
    options,
    remembered,
    columns,
    notes,
    skipped,
    passedOver: [],
    now: now(),
    ...(await loadForMatching(db, eventId)),
    statuses: createStatuses(columns, options.statuses, remembered.statuses),
    answer: createAnswers(options, remembered),
    // The cells of rows that could not be read for sure. Whoever they may be about is not missing.
    doubtful: new Set(),
    note: (line, message) => notes.push({ line, message }),
    skip: (line, message) => skipped.push({ line, message }),
  }
}

async function plan(parts, entries, list) {
  const { sales, blankPrices } = await makeSales(parts.db, entries, list)
  const rehearsed = await rehearse(parts.settings, sales, list)
  const adding = sales.filter(({ outcome }) => outcome === 'added').length
  if (list.event.tally.tickets + adding > LIMITS.ticketsPerEvent) throw tooManyTickets()
  await assertQuota(parts, list.event, 'tickets', adding)
  return { ...rehearsed, entries, blankPrices, ticketTypes: describeTypes(list, rehearsed.gains) }
}

/** Imports a CSV file or a workbook. `options` are those of `importOptionsSchema`, and `mayEditTypes`. */
export async function importList(parts, eventId, file, options) {
  const bytes = await asCsv(file, options)
  const recall = await loadChoices(parts.db, eventId)
  const layout = findLayout(bytes, options, recall)
  const list = await openList(parts, eventId, layout, options, recall)
  try {
    const planned = await plan(parts, await readEntries(bytes, layout, list), list)
    if (options.preview) return describeImport(planned, list)
    if (planned.mayDouble && options.samePeople === undefined) {
      const [{ line, name }] = planned.people.lookalikes
      throw question('samePeople', { line, value: name })
    }
    await changeEvent(parts, eventId, async (change) => {
      assertOpen(change.event, change.now)
      await saveTypes(change, list.types)
      if (layout.line > 0) await rememberChoices(change, list)
    })
    await recordInParts(parts, planned, list)
    return describeImport(planned, list)
  } catch (error) {
    if (error.status === 422) error.details = { ...error.details, ...describeChoices(list) }
    throw error
  }
}
