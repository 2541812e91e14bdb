// Sales from the organizer's shop, and the key that the shop sends them with.
import { LIMITS } from '../../../shared/src/limits.js'
import { registrationsSchema } from '../../../shared/src/schemas/sales.js'
import { changeEvent, loadTicketTypes } from '../services/events/events.js'
import { BARCODE_TAKEN, prepareSales } from '../services/sales/registration.js'
import { changeAsMember } from '../services/community/team.js'
import { presentTickets, ticketLink } from '../services/door/tickets.js'
import { conflict, tooLarge, validate } from '../utils/apiError.js'
import { digest, newToken } from '../utils/secrets.js'

/** Records all of the registrations or none. */
export async function register(req, res) {
  const parts = req.app.locals
  const eventId = req.event.id
  if (Array.isArray(req.body?.registrations) && req.body.registrations.length > LIMITS.registrationsPerRequest) {
    throw tooLarge(`Send at most ${LIMITS.registrationsPerRequest} registrations at a time`)
  }
  const { registrations } = validate(registrationsSchema, req.body)
  const sales = await prepareSales(parts, eventId, registrations)
  const rows = await changeEvent(parts, eventId, async (change) => {
    const outcomes = await sales.record(change, await loadTicketTypes(change.trx, eventId), registrations)
    const clash = outcomes.findIndex(({ outcome }) => outcome === 'barcode_taken')
    if (clash >= 0) throw conflict('code_in_use', BARCODE_TAKEN, { [`registrations.${clash}.altCode`]: BARCODE_TAKEN })
    return outcomes.map(({ ticket }) => ticket)
  })
  const tickets = await presentTickets(parts.db, rows)
  res.json({ tickets: tickets.map((ticket, index) => ({ ...ticket, link: ticketLink(parts.settings, rows[index]) })) })
}

/** Makes a sales key in place of the last. Only its hash is kept. */
export async function createKey(req, res) {
  const key = `sales_${newToken()}`
  await changeAsMember(req, 'connectShop', ({ touch }) =>
    touch({ salesKeyHash: digest(key), salesKeyOwnerId: req.user.id }),
  )
  res.status(201).json({ key })
}
