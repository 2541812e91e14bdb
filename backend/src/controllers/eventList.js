// The Event List: the events that a user belongs to, and those that they are invited to.
import { groupBy } from 'es-toolkit'
import { selectIn } from '../db/bulk.js'
import { INVITE_LIFETIME } from '../services/community/invites.js'
import { readEvent } from '../services/events/events.js'
import { presentEvent } from '../services/events/presentEvent.js'

/** The user's events, soonest first, and their open invites. */
export async function list(req, res) {
  const parts = req.app.locals
  const joined = () => parts.db('memberships').join('events', 'events.id', 'memberships.eventId').orderBy('startAt')
  const rows = await joined().where({ userId: req.user.id, state: 'active' }).select('events.*', 'role')
  const types = await selectIn(
    () => parts.db('ticketTypes').orderBy('position'),
    'eventId',
    rows.map((row) => row.id),
  )
  const typesOf = groupBy(types, (type) => type.eventId)
  const invites = await joined()
    .where({ inviteEmail: req.user.email, state: 'invited' })
    .where('invitedAt', '>', parts.now() - INVITE_LIFETIME)
    .where('closesAt', '>', parts.now())
    .select('memberships.id', { eventName: 'name' }, 'role')
  res.json({ events: rows.map((row) => presentEvent(parts, readEvent(row), typesOf[row.id], row.role)), invites })
}
