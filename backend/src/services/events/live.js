// Streams an event's changes to open phones. It watches revisions in the database, so any process's change is seen.
import { groupBy } from 'es-toolkit'
import { selectIn } from '../../db/bulk.js'
import { startWorker } from '../../utils/worker.js'
import { notePhonesHeard } from '../door/doorPhones.js'
import { checkpointOf } from './checkpoints.js'
import { readEvent } from './events.js'
import { createMessages } from './liveMessages.js'

const POLL_MS = 100
// A burst of changes becomes one message.
const REST_MS = 50
const ACCESS_CHECK_MS = 1000
const HEARTBEAT_MS = 10_000
const NOTE_HEARD_MS = 5000

/** Starts the live updates. `subscribe(res, viewer)` streams to a reply, and `wake()` follows a change. */
export function startLive(parts) {
  const { db, log } = parts
  const streams = new Set()
  const heard = new Map()

  function end(stream) {
    streams.delete(stream)
    // An orderly end would wait for a reader that has stopped, and hold its connection for good.
    if (stream.res.writableNeedDrain) stream.res.destroy()
    else stream.res.end()
  }

  // Nothing is written to a reader that is behind. It gets what it missed as one message when it catches up.
  function write(stream, text) {
    if (!streams.has(stream) || stream.res.writableNeedDrain) return false
    stream.res.write(text)
    stream.writtenAt = performance.now()
    return true
  }

  async function endLapsed(due) {
    const grants = await selectIn(
      () =>
        db('sessions')
          .join('memberships', 'memberships.userId', 'sessions.userId')
          .where('state', 'active')
          .select('sessions.id', 'eventId', 'role'),
      'sessions.id',
      due.map((stream) => stream.sessionId),
    )
    const granted = new Set(grants.map(({ id, eventId, role }) => id + eventId + role))
    for (const stream of due) {
      stream.checkedAt = performance.now()
      if (!granted.has(stream.sessionId + stream.eventId + stream.role)) end(stream)
    }
  }

  async function tell(event, stale) {
    const nextFor = createMessages(parts, event)
    for (const stream of stale) {
      const next = await nextFor(stream)
      if (!next) end(stream)
      else if (write(stream, next.bytes)) stream.told = next.told
    }
  }

  async function update() {
    const open = [...streams]
    const rows = await selectIn(
      () => db('events'),
      'id',
      open.map((stream) => stream.eventId),
    )
    const checkpoints = new Map(rows.map((row) => [row.id, checkpointOf(row)]))
    const isStale = (stream) =>
      !stream.res.writableNeedDrain && stream.told.checkpoint !== checkpoints.get(stream.eventId)
    const stale = groupBy(open.filter(isStale), (stream) => stream.eventId)
    await endLapsed(open.filter((stream) => isStale(stream) || performance.now() - stream.checkedAt > ACCESS_CHECK_MS))
    for (const row of rows) if (stale[row.id]) await tell(readEvent(row), stale[row.id])
    for (const stream of open) if (performance.now() - stream.writtenAt > HEARTBEAT_MS) write(stream, ': alive\n\n')
  }

  async function noteHeard() {
    for (const [eventId, deviceIds] of heard) {
      heard.delete(eventId)
      await notePhonesHeard(parts, eventId, [...deviceIds])
    }
  }

  const worker = startWorker(update, { everyMs: POLL_MS, restMs: REST_MS, log })
  const noting = startWorker(noteHeard, { everyMs: NOTE_HEARD_MS, log })

  return {
    wake: worker.wake,

    /** Takes a phone's sign of life. An open stream is none, since it outlasts a lost network by minutes. */
    heardFrom: (eventId, deviceId) => heard.set(eventId, (heard.get(eventId) ?? new Set()).add(deviceId)),

    subscribe(res, { cursor, seen, ...viewer }) {
      // The client may have left while its access was checked, and then no `close` follows.
      if (res.destroyed) return
      // `no-transform` keeps compression, ours or a proxy's, from holding messages back.
      res.writeHead(200, {
        'Content-Type': 'text/event-stream',
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
      })
      res.flushHeaders()
      const told = { checkpoint: null, seen, cursor }
      const stream = {
        ...viewer,
        res,
        told,
        hasCursor: cursor !== undefined,
        checkedAt: 0,
        writtenAt: performance.now(),
      }
      streams.add(stream)
      res.on('close', () => streams.delete(stream))
      worker.wake()
    },

    async stop() {
      await Promise.all([worker.stop(), noting.stop()])
      streams.forEach(end)
    },
  }
}
