// Checks in those who press Join.
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

const NO_MEMBER = { userId: null, role: null, deviceId: null }
// Node accepts one new connection in each turn of its loop, and each person who joins brings new connections. With
// a write to disk in every turn, a crowd would wait at the socket. So the joins of a moment share one write.
const GATHER_MS = 50

let gathering = null

/** Counts the ticket of an `open` link as joined, and gives the link's state afterwards. */
export async function recordJoin({ desk }, { event, ticket, now }) {
  if (ticket.checkedInAt !== null) return 'open'
  await (gathering ??= sleep(GATHER_MS).then(() => (gathering = null)))
  const checkIn = { id: randomUUID(), type: 'check_in', method: 'link', code: ticket.code, at: now }
  const { results } = await desk.submit(event.id, NO_MEMBER, [checkIn])
  // The ticket may have been cancelled, or the event ended, since they were read.
  return { cancelled: 'cancelled', refused: 'ended' }[results[0].result] ?? 'open'
}
