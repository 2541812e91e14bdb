// The import's reply: what became of each line, who changes and how, and what the user should look at.
import { countBy, pick } from 'es-toolkit'
import { counted } from '../../../../shared/src/text.js'
import { toIso } from '../../../../shared/src/times.js'
import { isCancelled } from '../sales/sale.js'

const byLine = (items) => items.sort((a, b) => a.line - b.line)

/** The suggestions that a user may change. A refusal has them too, since changing one may be the fix. */
export const describeChoices = ({ columns, statuses }) => ({
  columns: columns.map((column) => pick(column, ['index', 'header', 'sample', 'field'])),
  statuses: statuses.words().map((word) => pick(word, ['key', 'header', 'word', 'count', 'status'])),
})

function warningsFor({ barcodesChanged, lookalikes: { length: alike } }, ticketTypes, columns) {
  const full = ticketTypes.filter(({ fills }) => fills).map(({ name }) => name)
  const changed = counted(barcodesChanged, 'ticket')
  const doubled = counted(alike, 'new ticket has', 'new tickets have')
  return [
    ['names', !columns.some(({ field }) => /Name$/.test(field)), 'No column of names was found.'],
    ['barcodes', barcodesChanged, `The barcode changes on ${changed}. The old ones will no longer scan.`],
    ['lookalikes', alike, `${doubled} the name, e-mail or order of a ticket that this list lacks.`],
    ['full', full.length, `No place is left for walk-ins in ${full.join(', ')}.`],
  ].flatMap(([kind, applies, message]) => (applies ? { kind, message } : []))
}

/** The whole reply. */
export function describeImport({ sales, missing, people, ticketTypes, blankPrices, entries }, list) {
  const skipped = new Map(byLine(list.skipped).map((item) => [item.line, item]))
  const asMissing = (ticket) => ({
    ...pick(ticket, ['id', 'firstName', 'lastName', 'email']),
    checkedInAt: toIso(ticket.checkedInAt),
  })
  const asNew = (type) => ({ ...pick(type, ['name', 'priceMinor', 'currency', 'capacity']), tickets: type.valid })
  return {
    added: 0,
    updated: 0,
    unchanged: 0,
    ...countBy(sales, ({ outcome }) => outcome),
    cancelled: sales.filter(isCancelled).length,
    withoutBarcode: sales.filter((sale) => !isCancelled(sale) && !sale.altCode && !sale.ticket?.altCode).length,
    hasBarcodes: sales.some(({ altCode }) => altCode),
    ticketLines: entries.filter(({ line }) => !skipped.has(line)).length,
    passedOver: list.passedOver,
    skipped: [...skipped.values()],
    notes: byLine(list.notes.filter(({ line }) => !skipped.has(line))),
    ...people,
    warnings: warningsFor(people, ticketTypes, list.columns),
    missing: missing.map(asMissing),
    blankPrices,
    ticketTypes,
    newTicketTypes: ticketTypes.filter(({ isNew }) => isNew).map(asNew),
    ...describeChoices(list),
  }
}
