// An event's figures, once or as a stream.
import { z } from 'zod'
import { can } from '../../../shared/src/permissions.js'
import { assertSameHistory } from '../services/events/checkpoints.js'
import { validate } from '../utils/apiError.js'
import { cursorField, seenField } from '../utils/cursor.js'

const streamQuery = z.object({ cursor: cursorField, seen: seenField })

/** The dashboard's figures. Check-in staff get no sales. */
export async function figures(req, res) {
  res.json(await req.app.locals.figuresOf(req.event, can(req.role, 'viewSales')))
}

/** Server-Sent Events: the figures, or for a client that gives its cursor, all that changes. */
export async function stream(req, res) {
  const { db, live } = req.app.locals
  const { cursor, seen } = validate(streamQuery, req.query)
  await assertSameHistory(db, req.event, seen)
  live.subscribe(res, { eventId: req.event.id, sessionId: req.sessionId, role: req.role, cursor, seen })
}
