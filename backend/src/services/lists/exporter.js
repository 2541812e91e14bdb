// An event's tickets as CSV that a spreadsheet opens right and that imports again unchanged.
import { stringify } from 'csv-stringify/sync'
import { memoize } from 'es-toolkit'
import { moneyText } from '../../../../shared/src/money.js'
import { MINUTE, toIso, zoneOffset } from '../../../../shared/src/times.js'
import { loadTicketTypes } from '../events/events.js'
import { TICKET_COLUMNS, ticketLink, ticketPages } from '../door/tickets.js'
import { defuse } from './cells.js'

// Without this mark, Excel reads the file in the machine's own encoding.
const BYTE_ORDER_MARK = '\ufeff'
const QUARTER = 15 * MINUTE

const csv = (rows) =>
  stringify(rows, { record_delimiter: 'windows', quoted_match: /[;\t\n]/, cast: { string: defuse } })

function columnsFor(settings, { timeZone }) {
  const offsetAt = memoize((quarter) => zoneOffset(quarter * QUARTER, timeZone))
  const wallTime = (at) =>
    toIso(at + offsetAt(Math.floor(at / QUARTER)))
      .slice(0, 19)
      .replace('T', ' ')
  return {
    'First name': (ticket) => ticket.firstName,
    'Last name': (ticket) => ticket.lastName,
    'E-mail': (ticket) => ticket.email,
    Company: (ticket) => ticket.company,
    Country: (ticket) => ticket.countryCode,
    'Ticket type': (_ticket, type) => type.name,
    'Ticket code': (ticket) => ticket.code,
    'Shop barcode': (ticket) => ticket.altCode,
    Status: (ticket) => ticket.status,
    Price: (ticket, type) => moneyText(ticket.pricePaidMinor, type.currency),
    Currency: (_ticket, type) => type.currency,
    [`Checked in at (${timeZone})`]: ({ checkedInAt }) => (checkedInAt === null ? null : wallTime(checkedInAt)),
    'Check-in method': (ticket) => ticket.checkInMethod,
    Link: (ticket) => ticketLink(settings, ticket),
  }
}

/** The file's text, a page of tickets at a time. */
export async function* exportPieces({ db, settings }, event) {
  const columns = columnsFor(settings, event)
  const cells = Object.values(columns)
  yield BYTE_ORDER_MARK + csv([Object.keys(columns)])
  for await (const page of ticketPages(db, event.id, [...TICKET_COLUMNS, 'pricePaidMinor', 'linkToken'])) {
    // Read with each page, since an import may add types meanwhile.
    const types = new Map((await loadTicketTypes(db, event.id)).map((type) => [type.id, type]))
    yield csv(page.map((ticket) => cells.map((cell) => cell(ticket, types.get(ticket.ticketTypeId)))))
  }
}
