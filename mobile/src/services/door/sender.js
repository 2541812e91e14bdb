// Sends the queue in order. An operation leaves it only when the server's reply names its id.
import { compact, groupBy, partition, unzip } from 'es-toolkit'
import { LIMITS } from '@organizer/shared/limits.js'
import { REFUSALS } from '@organizer/shared/schemas/door.js'
import { historyRow } from './history.js'

const APPLIED = ['checked_in', 'duplicate', 'undone', 'recorded']
const TURNED_DOWN = ['refused', 'not_found', 'cancelled']
// Sending these again unchanged would never help. Any other failure is the network's, the server's or the session's.
const BATCH_REFUSALS = [403, 404, 413, 422]
// A weak link may never carry a full batch in time, so after a failure batches start small and grow again.
const SMALL_BATCH = 20
const BATCH_GROWTH = 5

function problemOf({ result, reason = result, message = REFUSALS[reason], fields = {}, ticket }) {
  return { reason, message, fields, ticketCode: ticket?.code ?? null }
}

/** Gives `sendAll()`, which resolves when nothing is left to send and rejects when it should be tried again. */
export function createSender({ eventId, deviceId, api, clock, queue, history, takeTickets, onChange }) {
  let batchSize = LIMITS.operationsPerRequest

  async function post(batch) {
    const body = { deviceId, operations: batch.map((entry) => entry.operation) }
    try {
      const { results } = await clock.measure(() => api.post(`/events/${eventId}/checkins`, body))
      batchSize = Math.min(batchSize * BATCH_GROWTH, LIMITS.operationsPerRequest)
      return results
    } catch (error) {
      if (error.reason === 'offline') batchSize = SMALL_BATCH
      if (!BATCH_REFUSALS.includes(error.status)) throw error
      return body.operations.map(({ id }) => ({ id, result: 'refused', reason: error.reason, message: error.message }))
    }
  }

  // A removal can be cut short at any key. Each takes only a ticket's oldest operation, since an undo that was left
  // behind without the check-in after it would show the ticket as absent.
  async function retire(applied) {
    for (const oldest of unzip(Object.values(groupBy(applied, ({ ticket }) => ticket?.id)))) {
      await queue.remove(compact(oldest).map(({ entry }) => entry))
    }
    history.add(
      applied.map(({ entry, result, link }) => ({
        ...historyRow(entry, result === 'duplicate' ? 'beaten' : result),
        link,
      })),
    )
  }

  async function settle(batch, results) {
    const resultOf = new Map(results.map((result) => [result.id, result]))
    const answers = batch.map((entry) => ({ ...resultOf.get(entry.operation.id), entry }))
    const [applied, turnedDown] = [APPLIED, TURNED_DOWN].map((kinds) =>
      answers.filter(({ result }) => kinds.includes(result)),
    )
    // The tickets are stored first, so a restart finds each check-in in the list or in the queue.
    await takeTickets(results.flatMap((result) => result.ticket ?? []))
    // A refused undo must be set aside before the check-in after it leaves. The rest leave first, to make room.
    const disputed = new Set(turnedDown.flatMap(({ entry }) => entry.operation.code ?? []))
    const [last, first] = partition(
      applied,
      ({ ticket }) => disputed.has(ticket?.code) || disputed.has(ticket?.tempCode),
    )
    await retire(first)
    for (const answer of turnedDown) await queue.turnDown(answer.entry, problemOf(answer))
    await retire(last)
    if (applied.length + turnedDown.length < batch.length) throw new Error('The reply left operations out')
  }

  return async function sendAll() {
    for (;;) {
      const batch = queue.sendable().slice(0, batchSize)
      if (batch.length === 0) return
      await settle(batch, await post(batch)).finally(onChange)
    }
  }
}
