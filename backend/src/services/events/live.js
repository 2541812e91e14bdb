// Streams figures to open dashboards. It watches revisions in the database, so any process's change is seen.
import { memoize } from 'es-toolkit'
import { can } from '../../../../shared/src/permissions.js'
import { selectIn } from '../../db/bulk.js'
import { startWorker } from '../../utils/worker.js'
import { loadEvent } from './events.js'

const POLL_MS = 100
// A burst of changes becomes one message.
const REST_MS = 50
const ACCESS_CHECK_MS = 1000
const HEARTBEAT_MS = 10_000

/** Starts the live updates. `subscribe(res, viewer)` streams to a reply, and `wake()` follows a change. */
export function startLive({ db, figuresOf, log }) {
  const streams = new Set()

  function end(stream) {
    streams.delete(stream)
    // An orderly end would wait for a reader that has stopped, and hold its connection for good.
    if (stream.res.writableNeedDrain) stream.res.destroy()
    else stream.res.end()
  }

  // Nothing is written to a reader that is behind. It gets the latest figures when it catches up.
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

  async function update() {
    const open = [...streams]
    const events = await selectIn(
      () => db('events').select('id', 'revision'),
      'id',
      open.map((stream) => stream.eventId),
    )
    const revisions = new Map(events.map((event) => [event.id, event.revision]))
    const isStale = (stream) => !stream.res.writableNeedDrain && stream.revision !== revisions.get(stream.eventId)
    const stale = open.filter(isStale)
    await endLapsed(open.filter((stream) => isStale(stream) || performance.now() - stream.checkedAt > ACCESS_CHECK_MS))

    const messagesOf = memoize((eventId) =>
      memoize(async (withSales) => {
        const figures = await figuresOf(await loadEvent(db, eventId), withSales)
        return { revision: figures.revision, bytes: Buffer.from(`data: ${JSON.stringify(figures)}\n\n`) }
      }),
    )
    for (const stream of stale.filter((candidate) => streams.has(candidate))) {
      const { revision, bytes } = await messagesOf(stream.eventId)(can(stream.role, 'viewSales'))
      if (write(stream, bytes)) stream.revision = revision
    }
    for (const stream of open) if (performance.now() - stream.writtenAt > HEARTBEAT_MS) write(stream, ': alive\n\n')
  }

  const worker = startWorker(update, { everyMs: POLL_MS, restMs: REST_MS, log })

  return {
    wake: worker.wake,

    subscribe(res, { eventId, sessionId, role }) {
      // The client may have left while its access was checked, and then no `close` follows.
      if (res.destroyed) return
      // `no-transform` keeps compression, ours or a proxy's, from holding messages back.
      res.writeHead(200, {
        'Content-Type': 'text/event-stream',
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
      })
      res.flushHeaders()
      const stream = { res, eventId, sessionId, role, revision: null, checkedAt: 0, writtenAt: performance.now() }
      streams.add(stream)
      res.on('close', () => streams.delete(stream))
      worker.wake()
    },

    async stop() {
      await worker.stop()
      streams.forEach(end)
    },
  }
}
