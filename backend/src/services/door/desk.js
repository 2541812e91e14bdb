// Applies door operations. An event's waiting requests share one transaction, and so one write to disk.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { zip } from 'es-toolkit'
import { formatOf } from '../../../../shared/src/formats.js'
import { restored, unknownCheckpoints } from '../events/checkpoints.js'
import { changeEvent } from '../events/events.js'
import { ticketLink } from '../links/personalLinks.js'
import { presentTickets } from './tickets.js'
import { openLedger } from './ledger.js'
import { applyOperation } from './rules.js'

// Bounds how long one transaction keeps other events waiting.
const OPERATIONS_PER_GROUP = 1000

function takeGroup(waiting) {
  let size = 0
  const end = waiting.findIndex((request) => (size += request.operations.length) > OPERATIONS_PER_GROUP)
  return waiting.splice(0, end < 0 ? waiting.length : Math.max(end, 1))
}

// Staff get no links but that of an online walk-in whom they registered, until it is replaced.
function handsOutLink(event, actor, { entry, ticket }) {
  return (
    formatOf(event).handout === 'link' &&
    entry?.method === 'walk_in' &&
    entry.byUserId === actor.userId &&
    !ticket.linkReplacedAt
  )
}

// Asked inside the transaction, since the checkpoint that it ends with has to stand for all that a phone had seen.
async function ofSameHistory({ trx, event }, requests) {
  const seen = requests.flatMap((request) => request.seen)
  const lost = new Set(await unknownCheckpoints(trx, event, seen))
  return requests.filter((request) => !request.seen.some((checkpoint) => lost.has(checkpoint)))
}

// Gives the `results` of each request that was applied, and the `event` as they left it.
async function applyGroup(parts, change, group) {
  const requests = await ofSameHistory(change, group)
  const ledger = await openLedger(
    parts,
    change,
    requests.flatMap((request) => request.operations),
  )
  const outcomes = requests.map(({ operations, actor }) =>
    operations.map((operation) => applyOperation(ledger, operation, actor)),
  )
  await ledger.save()

  // Tickets are shown as the transaction leaves them, so that one revision always means one state.
  const rows = [...new Set(outcomes.flat().flatMap((outcome) => outcome.ticket ?? []))]
  const shown = new Map((await presentTickets(change.trx, rows)).map((ticket) => [ticket.id, ticket]))
  const results = requests.map(({ operations, actor }, request) =>
    outcomes[request].map((outcome, index) => {
      const { entry, ticket, ...told } = outcome
      const result = { id: operations[index].id, ...told, ticket: shown.get(ticket?.id) ?? null }
      if (handsOutLink(change.event, actor, outcome)) result.link = ticketLink(parts.settings, ticket)
      return result
    }),
  )
  return { results: new Map(zip(requests, results)), event: change.event }
}

/**
 * The desk. Its `submit(eventId, actor, operations, seen)` gives `{ results, event }` once they are on disk: one result
 * per operation, and the event as they left it. It applies none if a restore took back a checkpoint in `seen`.
 */
export function createDesk(parts) {
  const lines = new Map()

  async function serve(eventId, waiting) {
    // Each turn of the event loop lets the requests that have arrived meanwhile join the line.
    for (await nextTurn(); waiting.length > 0; await nextTurn()) {
      const group = takeGroup(waiting)
      try {
        const { results, event } = await changeEvent(parts, eventId, (change) => applyGroup(parts, change, group))
        for (const request of group) {
          if (results.has(request)) request.resolve({ results: results.get(request), event })
          else request.reject(restored())
        }
      } catch (error) {
        for (const request of group) request.reject(error)
      }
    }
    lines.delete(eventId)
  }

  function submit(eventId, actor, operations, seen = []) {
    return new Promise((resolve, reject) => {
      const request = { actor, operations, seen, resolve, reject }
      if (lines.has(eventId)) return lines.get(eventId).push(request)
      lines.set(eventId, [request])
      serve(eventId, lines.get(eventId))
    })
  }

  return { submit }
}
