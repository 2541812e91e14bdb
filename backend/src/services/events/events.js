// Reads events, and is the one way to change an event or anything in it.
import { hasEnded } from '../../../../shared/src/eventStatus.js'
import { conflict, notFound } from '../../utils/apiError.js'
import { newStamp } from './checkpoints.js'

/** A row of `events` with its counts parsed. */
export function readEvent(row) {
  return { ...row, tally: JSON.parse(row.tally) }
}

/** The event with this id. Throws 404 when there is none. */
export async function loadEvent(db, id, { lock = false } = {}) {
  const query = db('events').where({ id })
  const row = await (lock ? query.forUpdate() : query).first()
  if (!row) throw notFound('Event')
  return readEvent(row)
}

/** An event's ticket types, in the Owner's order. */
export function loadTicketTypes(db, eventId) {
  return db('ticketTypes').where({ eventId }).orderBy('position')
}

/** Throws 409 when the event is read-only. */
export function assertOpen(event, now) {
  if (hasEnded(event, now)) throw conflict('event_ended', 'This event has ended. Its Owner can reopen it.')
}

/**
 * Runs `work({ trx, event, now, revision, touch, mark })` in a transaction that holds the event's row, so changes to
 * one event happen in turn across all processes. `touch(fields)` writes those columns and the new `revision`,
 * which tells open streams. `mark(topic)` makes open phones fetch `event`, `team`, `announcements`, `gallery` or
 * `mailings` again. Inside `work`, use only `trx`, and wait for nothing else.
 */
export async function changeEvent({ db, now, live }, eventId, work) {
  let written = null
  const result = await db.transaction(async (trx) => {
    const event = await loadEvent(trx, eventId, { lock: true })
    const before = { eventId, revision: event.revision, stamp: event.stamp }
    const wasDraft = event.tally.tickets === 0
    // Following the clock keeps revisions growing after a restored backup.
    const revision = Math.max(event.revision + 1, now())
    const touch = (fields) => {
      written = { stamp: newStamp(), ...written, ...fields, revision }
      Object.assign(event, written)
    }
    const mark = (topic) => touch({ topics: JSON.stringify({ ...JSON.parse(event.topics), [topic]: revision }) })
    const value = await work({ trx, event, now: now(), revision, touch, mark })
    if (wasDraft && event.tally.tickets > 0) mark('event')
    if (!written) return value
    const stillThere = await trx('events')
      .where({ id: eventId })
      .update({ ...written, tally: JSON.stringify(event.tally) })
    if (stillThere) await trx('checkpoints').insert(before)
    return value
  })
  if (written) live.wake()
  return result
}
