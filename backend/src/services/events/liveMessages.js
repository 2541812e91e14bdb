// What a stream sends. All that one round of streams has in common is read and written out once.
import { memoize } from 'es-toolkit'
import { cursorPast } from '../../../../shared/src/cursors.js'
import { patchBetween } from '../../../../shared/src/patches.js'
import { can } from '../../../../shared/src/permissions.js'
import { ticketsAfter } from '../door/roster.js'
import { presentTickets } from '../door/tickets.js'
import { checkpointOf, unknownCheckpoints } from './checkpoints.js'

// More than these are left to a pull, which is compressed and comes in pages.
const MOST_TICKETS = 200

const asBytes = (message) => Buffer.from(`data: ${JSON.stringify(message)}\n\n`)

/**
 * Gives `nextFor(stream)` for the event as this row has it: the `bytes` to write, and what the stream has been `told`
 * then. It gives null for a stream that has `seen` a state which a restore has taken back.
 */
export function createMessages({ db, figuresOf }, event) {
  const checkpoint = checkpointOf(event)
  const cursor = cursorPast(event.revision)
  const topics = JSON.parse(event.topics)

  const isLost = memoize(async (seen) => (await unknownCheckpoints(db, event, seen)).length > 0)

  const ticketsPast = memoize(async (after) => {
    const rows = await ticketsAfter(db, event.id, after)
      .where('revision', '<=', event.revision)
      .limit(MOST_TICKETS + 1)
    return rows.length > MOST_TICKETS
      ? { after: cursor, tickets: [] }
      : { after, tickets: await presentTickets(db, rows) }
  })

  const forViewers = memoize(async (withSales) => {
    const figures = await figuresOf(event, withSales)
    const told = { checkpoint, seen: [checkpoint], cursor, figures, topics }
    const changesSince = async (before) => ({
      ...(await ticketsPast(before.cursor)),
      cursor,
      checkpoint,
      figures: patchBetween(before.figures, figures),
      topics: patchBetween(before.topics, topics),
    })
    return { told, bytesSince: memoize(async (before) => asBytes(before ? await changesSince(before) : figures)) }
  })

  return async function nextFor({ role, hasCursor, told: before }) {
    if (await isLost(before.seen)) return null
    const { told, bytesSince } = await forViewers(can(role, 'viewSales'))
    return { told, bytes: await bytesSince(hasCursor ? before : null) }
  }
}
