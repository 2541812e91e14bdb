// The Event List: the events that a user belongs to, and those that they are invited to.
import { groupBy, partition, pick } from 'es-toolkit'
import { DAY } from '../../../shared/src/times.js'
import { selectIn } from '../db/bulk.js'
import { hasExpired, INVITE_LIFETIME } from '../services/community/invites.js'
import { readEvent } from '../services/events/events.js'
import { presentEvent } from '../services/events/presentEvent.js'

const EXPIRED_SHOWN = 30 * DAY

const presentInvite = (row) => pick(row, ['id', 'eventId', 'eventName', 'role', 'inviterEmail'])

/** The user's events, soonest first, and their invites. */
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
  const invited = await joined()
    .leftJoin('users', 'users.id', 'invitedBy')
    .where({ inviteEmail: req.user.email, state: 'invited' })
    .where('invitedAt', '>', parts.now() - EXPIRED_SHOWN - INVITE_LIFETIME)
    .where('closesAt', '>', parts.now())
    .select('memberships.*', { eventName: 'name', inviterEmail: 'users.email' })
  const [expired, open] = partition(invited, (invite) => hasExpired(invite, parts.now()))
  res.json({
    events: rows.map((row) => presentEvent(parts, readEvent(row), typesOf[row.id], row.role)),
    invites: open.map(presentInvite),
    expiredInvites: expired.map(presentInvite),
  })
}
