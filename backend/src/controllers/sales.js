// Sales from the organizer's shop, and the key that the shop sends them with.
import { LIMITS } from '../../../shared/src/limits.js'
import { registrationsSchema } from '../../../shared/src/schemas/sales.js'
import { toIso } from '../../../shared/src/times.js'
import { changeAsMember } from '../services/community/members.js'
import { presentTickets } from '../services/door/tickets.js'
import { ticketLink } from '../services/links/personalLinks.js'
import { registerSales } from '../services/sales/registration.js'
import { tooLarge, validate } from '../utils/apiError.js'
import { digest, newToken } from '../utils/secrets.js'

/** Records all of the registrations or none. */
export async function register(req, res) {
  const parts = req.app.locals
  if (Array.isArray(req.body?.registrations) && req.body.registrations.length > LIMITS.registrationsPerRequest) {
    throw tooLarge(`Send at most ${LIMITS.registrationsPerRequest} registrations at a time`)
  }
  const { registrations } = validate(registrationsSchema, req.body)
  const rows = await registerSales(parts, req.event.id, registrations, { byKey: !req.user })
  const tickets = await presentTickets(parts.db, rows)
  res.json({ tickets: tickets.map((ticket, index) => ({ ...ticket, link: ticketLink(parts.settings, rows[index]) })) })
}

function setKey({ app, event, user }, key) {
  return changeAsMember(app.locals, { eventId: event.id, userId: user.id }, 'connectShop', ({ touch }) =>
    touch({ salesKeyHash: key && digest(key), salesKeyOwnerId: key && user.id, lastSaleAt: null }),
  )
}

/** Whether the event has a sales key, and when that key last sent a sale. */
export function showKey({ event: { salesKeyHash, lastSaleAt } }, res) {
  res.json({ exists: salesKeyHash !== null, lastSaleAt: salesKeyHash && toIso(lastSaleAt) })
}

/** Makes a sales key in place of the last. Only its hash is kept. */
export async function makeKey(req, res) {
  const key = `sales_${newToken()}`
  await setKey(req, key)
  res.status(201).json({ key })
}

/** Ends the sales key, if there is one. */
export async function revokeKey(req, res) {
  await setKey(req, null)
  res.status(204).end()
}
