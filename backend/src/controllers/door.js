// The door: the list that phones keep, and the operations that they send.
import { z } from 'zod'
import { LIMITS } from '../../../shared/src/limits.js'
import { batchSchema, operationSchema } from '../../../shared/src/schemas/door.js'
import { describeIssues, scannedText } from '../../../shared/src/schemas/fields.js'
import { toIso } from '../../../shared/src/times.js'
import { refused } from '../services/door/rules.js'
import { presentTickets, TICKET_COLUMNS, ticketsScannedAs } from '../services/door/tickets.js'
import { tooLarge, validate } from '../utils/apiError.js'
import { cursorField } from '../utils/cursor.js'

const ROSTER_PAGE = 2500
const START = '0_0'

const rosterQuery = z.object({
  code: scannedText.optional(),
  cursor: cursorField,
})

// One transaction's tickets share a revision, so the cursor holds the last id as well.
async function rosterPage(db, eventId, cursor) {
  const [revision, id] = cursor.split('_')
  const rows = await db('tickets')
    .select(TICKET_COLUMNS)
    .where({ eventId })
    .where('revision', '>=', Number(revision))
    .where((later) => later.where('revision', '>', Number(revision)).orWhere('id', '>', id))
    .orderBy(['revision', 'id'])
    .limit(ROSTER_PAGE + 1)
  const page = rows.slice(0, ROSTER_PAGE)
  const last = page.at(-1)
  return {
    tickets: await presentTickets(db, page),
    cursor: last ? `${last.revision}_${last.id}` : cursor,
    more: rows.length > ROSTER_PAGE,
  }
}

/** A page of the tickets that changed after a cursor, or the ticket that a scanned text names. */
export async function roster(req, res) {
  const { db, now } = req.app.locals
  const { code, cursor } = validate(rosterQuery, req.query)
  if (code) return res.json({ tickets: await presentTickets(db, await ticketsScannedAs(db, req.event.id, [code])) })
  res.json({ ...(await rosterPage(db, req.event.id, cursor || START)), serverTime: toIso(now()) })
}

/** Applies a batch of operations in order. A bad one is refused and the rest go on. */
export async function submit(req, res) {
  const { desk, now } = req.app.locals
  const { deviceId, operations } = validate(batchSchema, req.body)
  if (operations.length > LIMITS.operationsPerRequest)
    throw tooLarge(`Send at most ${LIMITS.operationsPerRequest} operations at a time`)
  const checks = operations.map((operation) => operationSchema.safeParse(operation))
  const actor = { userId: req.user.id, role: req.role, deviceId }
  const applied = (
    await desk.submit(
      req.event.id,
      actor,
      checks.flatMap((check) => check.data ?? []),
    )
  ).values()
  const results = checks.map(({ error }, index) => {
    const sentId = operations[index]?.id
    const result = error ? { ...refused('invalid', describeIssues(error)), ticket: null } : applied.next().value
    return { ...result, id: typeof sentId === 'string' ? sentId : null }
  })
  res.json({ results, serverTime: toIso(now()) })
}
