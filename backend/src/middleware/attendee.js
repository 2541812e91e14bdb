// Lets attendees in by the token of their personal link, while their ticket is valid.
import { can } from '../../../shared/src/permissions.js'
import { loadEvent } from '../services/events/events.js'
import { ApiError, forbidden } from '../utils/apiError.js'
import { bearerToken } from './access.js'

function findTicket(req) {
  return req.app.locals
    .db('tickets')
    .where({ linkToken: bearerToken(req), status: 'valid' })
    .first()
}

async function admit(req, ticket) {
  Object.assign(req, { ticket, event: await loadEvent(req.app.locals.db, ticket.eventId) })
}

/** Lets an attendee through, with `req.ticket` and `req.event`. */
export async function attendee(req, _res, next) {
  const ticket = await findTicket(req)
  if (!ticket) throw new ApiError(401, 'unauthorized', 'This link is not that of a valid ticket')
  await admit(req, ticket)
  next()
}

/** Lets an attendee of the path's event through, as well as such a member. */
export function attendeeOr(memberGuard) {
  return async (req, res, next) => {
    const ticket = await findTicket(req)
    if (!ticket) return memberGuard(req, res, next)
    if (ticket.eventId !== req.params.eventId) throw forbidden('Your ticket is for another event')
    await admit(req, ticket)
    next()
  }
}

/** After `attendeeOr`, sets `req.viewer`, as the gallery's services take it. */
export function asViewer(req, _res, next) {
  const { ticket, user, role, event } = req
  const person = ticket ? { id: ticket.id, kind: 'attendee' } : { id: user.id, kind: 'member' }
  req.viewer = { ...person, eventId: event.id, moderates: !ticket && can(role, 'moderateGallery') }
  next()
}
