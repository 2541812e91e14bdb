// One ticket: its history, cancelling and restoring it, and replacing its personal link.
import { can } from '../../../shared/src/permissions.js'
import { toIso } from '../../../shared/src/times.js'
import { loadHistory } from '../services/door/ticketHistory.js'
import { assertOpen, changeEvent } from '../services/events/events.js'
import { loadTicket, presentTickets } from '../services/door/tickets.js'
import { createTicketWriter } from '../services/door/ticketWriter.js'
import { ticketLink } from '../services/links/personalLinks.js'

function changeTicket(req, work) {
  return changeEvent(req.app.locals, req.event.id, async (change) => {
    const ticket = await loadTicket(change.trx, req.event.id, req.params.ticketId)
    assertOpen(change.event, change.now)
    const writer = createTicketWriter(change)
    work(writer, ticket)
    await writer.save()
    return ticket
  })
}

const setStatus = (status) => async (req, res) => {
  const [ticket] = await presentTickets(req.app.locals.db, [
    await changeTicket(req, (writer, row) => writer.update(row, { status })),
  ])
  res.json(ticket)
}

/** The ticket with its check-ins and prints. Owners and Admins also get its price and link. */
export async function show(req, res) {
  const { db, settings } = req.app.locals
  const row = await loadTicket(db, req.event.id, req.params.ticketId)
  const [ticket] = await presentTickets(db, [row])
  res.json({
    ...ticket,
    ...(await loadHistory(db, row.id)),
    ...(can(req.role, 'viewSales') && { pricePaidMinor: row.pricePaidMinor, soldAt: toIso(row.soldAt) }),
    ...(can(req.role, 'manageLinks') && { link: ticketLink(settings, row) }),
  })
}

export const cancel = setStatus('cancelled')
export const restore = setStatus('valid')

/** Gives the ticket a new link, and a new code unless it is checked in. */
export async function replaceLink(req, res) {
  const ticket = await changeTicket(req, (writer, row) => writer.replaceLink(row))
  res.json({ link: ticketLink(req.app.locals.settings, ticket) })
}
