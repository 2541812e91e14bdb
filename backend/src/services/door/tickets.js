// Finds tickets, and shapes them for replies.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { keyBy, partition } from 'es-toolkit'
import { asOwnCode, isTempCode } from '../../../../shared/src/codes.js'
import { TICKET_FIELDS, ticketFrom } from '../../../../shared/src/ticketFields.js'
import { toIso } from '../../../../shared/src/times.js'
import { selectIn } from '../../db/bulk.js'
import { listIn } from '../../db/listColumn.js'
import { notFound } from '../../utils/apiError.js'
import { nameLookup } from '../account/memberNames.js'

const PAGE_ROWS = 1000

const FIELDS = Object.entries(TICKET_FIELDS).map(([name, { from = name, as }]) => ({ name, from, as }))
const BLANK = ticketFrom({})

/** The columns that a Ticket reply is made from. */
export const TICKET_COLUMNS = [...new Set(FIELDS.map((field) => field.from))]

/** The event's ticket with this id. Throws 404 when it has none. */
export async function loadTicket(db, eventId, id) {
  const ticket = await db('tickets').where({ id }).first()
  if (ticket?.eventId !== eventId) throw notFound('Ticket')
  return ticket
}

/** The event's tickets whose `column` holds one of `values`. */
export function ticketsWith(db, eventId, column, values) {
  return selectIn(() => db('tickets').where({ eventId }), column, values)
}

/** The event's tickets that have one of these as an extra or a retired code, given as `{ code, retiredAt, ticket }`. */
export async function furtherCodes(db, eventId, codes) {
  const rows = await selectIn(() => db('ticketCodes').where({ eventId }), 'code', codes)
  const tickets = await selectIn(
    () => db('tickets'),
    'id',
    rows.map((row) => row.ticketId),
  )
  const byId = keyBy(tickets, (ticket) => ticket.id)
  return rows.map(({ code, retiredAt, ticketId }) => ({ code, retiredAt, ticket: byId[ticketId] }))
}

/** The event's tickets that these trimmed texts scan as. One may be given twice. */
export async function ticketsScannedAs(db, eventId, texts) {
  const [temporary, own] = partition(texts.map(asOwnCode).filter(Boolean), isTempCode)
  const found = [
    ...(await ticketsWith(db, eventId, 'code', own)),
    ...(await ticketsWith(db, eventId, 'tempCode', temporary)),
  ]
  const named = new Set(found.flatMap((ticket) => [ticket.code, ticket.tempCode]))
  const isOpen = (text) => !named.has(asOwnCode(text) ?? text)
  const extra = await furtherCodes(db, eventId, temporary.filter(isOpen))
  return found.concat(
    extra.map((row) => row.ticket),
    await ticketsWith(db, eventId, 'altCode', texts.filter(isOpen)),
  )
}

/** All of an event's tickets a page at a time, in order of their code, letting other requests run in between. */
export async function* ticketPages(db, eventId, columns = ['*']) {
  let after = ''
  for (;;) {
    const page = await db('tickets')
      .select(columns)
      .where({ eventId })
      .where('code', '>', after)
      .orderBy('code')
      .limit(PAGE_ROWS)
    if (page.length > 0) yield page
    if (page.length < PAGE_ROWS) return
    after = page.at(-1).code
    await nextTurn()
  }
}

/** Ticket rows as the API gives them to any member: no price and no link. */
export async function presentTickets(db, rows) {
  const nameOf = await nameLookup(
    db,
    rows.map((row) => row.checkedInBy),
  )
  const read = { time: toIso, member: nameOf, list: listIn }
  return rows.map((row) => {
    const ticket = { ...BLANK }
    for (const { name, from, as } of FIELDS) ticket[name] = as ? read[as](row[from]) : row[from]
    return ticket
  })
}
