// Who is calling and whether they may. Roles are read at each request.
import { can } from '../../../shared/src/permissions.js'
import { compiledRead } from '../db/compiled.js'
import { assertOpen, readEvent } from '../services/events/events.js'
import { keepAlive, sessionEnded } from '../services/auth/sessions.js'
import { forbidden, notFound, unauthorized } from '../utils/apiError.js'
import { digest } from '../utils/secrets.js'

const DEAD_KEY =
  'This is not the event’s sales key. It may have been revoked or replaced: its Owner can make a new one under Connect a shop.'

/** The request's bearer token, or an empty text. */
export function bearerToken(req) {
  return /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? ''
}

// One statement reads the session, its user, the event of the path and the user's role in it.
const CALLER = `
  SELECT events.*, sessions.lastSeenAt, sessions.userId, users.email, users.displayName, users.nameChosen,
    users.createdAt, memberships.role
  FROM sessions
  JOIN users ON users.id = sessions.userId
  LEFT JOIN events ON events.id = ?
  LEFT JOIN memberships
    ON memberships.userId = users.id AND memberships.eventId = events.id AND memberships.state = 'active'
  WHERE sessions.id = ?`
const readCaller = compiledRead((db, { eventId, sessionId }) => db.raw(CALLER, [eventId, sessionId]))

async function identify(req) {
  const parts = req.app.locals
  const sessionId = parts.sessionIdOf(bearerToken(req))
  if (!sessionId) throw unauthorized()
  const [row] = await readCaller(parts.db, { eventId: req.params.eventId ?? null, sessionId })
  if (!row || !(await keepAlive(parts, sessionId, row.lastSeenAt))) throw await sessionEnded(parts, sessionId)
  const { lastSeenAt, userId, email, displayName, nameChosen, createdAt, role, ...event } = row
  Object.assign(req, { sessionId, role, user: { id: userId, email, displayName, nameChosen, createdAt } })
  if (event.id) req.event = readEvent(event)
}

/** Lets a signed-in user through, as `req.user`. */
export async function signedIn(req, _res, next) {
  await identify(req)
  next()
}

/** Lets a member through whose role may do `action`, with `req.user`, `req.role` and `req.event`. */
export function member(action) {
  return async (req, _res, next) => {
    await identify(req)
    if (!req.event) throw notFound('Event')
    if (!req.role) throw forbidden('You are not a member of this event')
    if (!can(req.role, action)) throw forbidden()
    next()
  }
}

/** Lets the event's sales key through, as well as such a member. */
export function salesKeyOr(memberGuard) {
  return async (req, res, next) => {
    const { db, sessionIdOf } = req.app.locals
    const token = bearerToken(req)
    if (sessionIdOf(token)) return memberGuard(req, res, next)
    const row = await db('events')
      .where({ id: req.params.eventId, salesKeyHash: digest(token) })
      .first()
    if (!row) throw unauthorized(DEAD_KEY)
    req.event = readEvent(row)
    next()
  }
}

/** Refuses a change to an ended event. */
export function whileOpen(req, _res, next) {
  assertOpen(req.event, req.app.locals.now())
  next()
}
