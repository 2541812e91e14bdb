// An event's tickets by name, as a CSV file or a workbook that a spreadsheet opens safely and an import reads back.
import { stringify } from 'csv-stringify/sync'
import { chunk, keyBy } from 'es-toolkit'
import { moneyText } from '../../../../shared/src/money.js'
import { fold } from '../../../../shared/src/text.js'
import { toIso, zoneOffset } from '../../../../shared/src/times.js'
import { selectIn } from '../../db/bulk.js'
import { rest } from '../../utils/pacing.js'
import { nameLookup } from '../account/memberNames.js'
import { ticketPages } from '../door/tickets.js'
import { loadTicketTypes } from '../events/events.js'
import { ticketLink } from '../links/personalLinks.js'
import { defuse } from './cells.js'
import { workbookOf } from './workbook.js'

const PAGE_ROWS = 1000

function columnsFor(settings, { timeZone }, asPrice) {
  const wallTime = (at) =>
    at &&
    toIso(at + zoneOffset(at, timeZone))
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
    Price: (ticket, type) => asPrice(moneyText(ticket.pricePaidMinor, type.currency)),
    Currency: (_ticket, type) => type.currency,
    [`Checked in at (${timeZone})`]: (ticket) => wallTime(ticket.checkedInAt),
    'Check-in method': (ticket) => ticket.checkInMethod,
    Link: (ticket) => ticketLink(settings, ticket),
    'Checked in by': (ticket, _type, nameOf) => nameOf(ticket.checkedInBy),
    [`Sold at (${timeZone})`]: (ticket) => wallTime(ticket.soldAt),
    'Order number': (ticket) => ticket.orderId,
    'Buyer name': (ticket) => ticket.buyerName,
    'Buyer e-mail': (ticket) => ticket.buyerEmail,
    Note: (ticket) => ticket.note,
  }
}

async function idsByName(db, eventId) {
  const people = []
  for await (const page of ticketPages(db, eventId, ['id', 'code', 'firstName', 'lastName'])) {
    for (const { id, firstName, lastName } of page)
      people.push({ id, key: fold(`${lastName ?? firstName}\t${firstName}\t${id}`) })
  }
  return people.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ id }) => id)
}

async function* pagesOfRows({ db, settings }, event, asPrice) {
  const columns = columnsFor(settings, event, asPrice)
  const cells = Object.values(columns)
  yield [Object.keys(columns)]
  for (const ids of chunk(await idsByName(db, event.id), PAGE_ROWS)) {
    const rows = await selectIn(() => db('tickets'), 'id', ids)
    const tickets = keyBy(rows, ({ id }) => id)
    // Read with each page, since an import may add types meanwhile.
    const types = keyBy(await loadTicketTypes(db, event.id), ({ id }) => id)
    const members = rows.map((row) => row.checkedInBy)
    const nameOf = await nameLookup(db, members)
    const cellsOf = (row) => cells.map((cell) => cell(row, types[row.ticketTypeId], nameOf))
    yield ids.flatMap((id) => tickets[id] ?? []).map(cellsOf)
    await rest()
  }
}

/** Each format's file, as a function from `(parts, event)` to its pieces. */
export const EXPORTS = {
  async *csv(parts, event) {
    // Without this mark, Excel reads the file in the machine's own encoding.
    yield '\ufeff'
    for await (const rows of pagesOfRows(parts, event, String)) {
      yield stringify(rows, { record_delimiter: 'windows', quoted_match: /[;\t\n]/, cast: { string: defuse } })
    }
  },
  xlsx: async (parts, event) => [await workbookOf(pagesOfRows(parts, event, Number))],
}
