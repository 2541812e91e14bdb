// The door: the roster that phones keep, and the operations that they send.
import { z } from 'zod'
import { codesInLink } from '../../../shared/src/codes.js'
import { cursorPast } from '../../../shared/src/cursors.js'
import { LIMITS } from '../../../shared/src/limits.js'
import { batchSchema, operationSchema } from '../../../shared/src/schemas/door.js'
import { describeIssues, scannedText } from '../../../shared/src/schemas/fields.js'
import { toIso } from '../../../shared/src/times.js'
import { refused } from '../services/door/rules.js'
import { ticketsAfter } from '../services/door/roster.js'
import { presentTickets, ticketsScannedAs } from '../services/door/tickets.js'
import { assertSameHistory, checkpointOf } from '../services/events/checkpoints.js'
import { loadEvent } from '../services/events/events.js'
import { tooLarge, validate } from '../utils/apiError.js'
import { cursorField, seenField } from '../utils/cursor.js'

const ROSTER_PAGE = 2500

const rosterQuery = z.object({
  code: scannedText.optional(),
  cursor: cursorField,
  seen: seenField,
  deviceId: batchSchema.shape.deviceId.optional(),
})
const seenQuery = z.object({ seen: seenField })

async function rosterPage(db, event, cursor = '') {
  const rows = await ticketsAfter(db, event.id, cursor).limit(ROSTER_PAGE + 1)
  const page = rows.slice(0, ROSTER_PAGE)
  const last = page.at(-1)
  const more = rows.length > ROSTER_PAGE
  return {
    tickets: await presentTickets(db, page),
    cursor: more ? `${last.revision}_${last.id}` : cursorPast(Math.max(event.revision, last?.revision ?? 0)),
    more,
  }
}

/** A page of the tickets that changed after a cursor, or the ticket that a scanned text names. */
export async function roster(req, res) {
  const { db, live, now } = req.app.locals
  const { code, cursor, seen, deviceId } = validate(rosterQuery, req.query)
  if (deviceId) live.heardFrom(req.event.id, deviceId)
  const found = code
    ? { tickets: await presentTickets(db, await ticketsScannedAs(db, req.event.id, [code, ...codesInLink(code)])) }
    : await rosterPage(db, req.event, cursor)
  // The event is read again, since the checkpoint must not be older than any of the tickets.
  const event = await loadEvent(db, req.event.id)
  await assertSameHistory(db, event, [...seen, checkpointOf(req.event)])
  res.json({ ...found, checkpoint: checkpointOf(event), serverTime: toIso(now()) })
}

/** Applies a batch of operations in order. A bad one is refused and the rest go on. */
export async function submit(req, res) {
  const { desk, now } = req.app.locals
  const { deviceId, operations } = validate(batchSchema, req.body)
  if (operations.length > LIMITS.operationsPerRequest)
    throw tooLarge(`Send at most ${LIMITS.operationsPerRequest} operations at a time`)
  const { seen } = validate(seenQuery, req.query)
  const checks = operations.map((operation) => operationSchema.safeParse(operation))
  const actor = { userId: req.user.id, role: req.role, deviceId }
  const valid = checks.flatMap((check) => check.data ?? [])
  const served = await desk.submit(req.event.id, actor, valid, seen)
  const applied = served.results.values()
  const results = checks.map(({ error }, index) => {
    const sentId = operations[index]?.id
    const result = error ? { ...refused('invalid', describeIssues(error)), ticket: null } : applied.next().value
    return { ...result, id: typeof sentId === 'string' ? sentId : null }
  })
  res.json({ results, checkpoint: checkpointOf(served.event), serverTime: toIso(now()) })
}
