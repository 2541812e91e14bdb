// Sends the queue in order. An operation leaves it only when the server's reply names its id.
import { compact, groupBy, partition, unzip } from 'es-toolkit'
import { REFUSALS, RESULTS } from '@organizer/shared/doorOperations.js'
import { LIMITS } from '@organizer/shared/limits.js'
import { isShutOut, wasRestored } from './healing.js'
import { historyRow } from './history.js'

// Sending these again unchanged would never help. Any other failure is the network's, the server's or the session's.
const BATCH_REFUSALS = [403, 404, 413, 422]
// A weak link may never carry a full batch in time, so after a failure batches start small and grow again.
const SMALL_BATCH = 20
const BATCH_GROWTH = 5

function problemOf({ result, reason = result, message = REFUSALS[reason], fields = {}, ticket, shutOut }) {
  return { reason, message, fields, ticketCode: ticket?.code ?? null, ...(shutOut && { shutOut }) }
}

/** Gives `sendAll()`, which resolves when nothing is left to send and rejects when it should be tried again. */
export function createSender({ eventId, deviceId, api, queue, sent, sync, history, inTurn, onChange, onBehind }) {
  let batchSize = LIMITS.operationsPerRequest

  async function post(batch, contact) {
    const body = { deviceId, operations: batch.map((entry) => entry.operation) }
    try {
      const reply = await contact.ask((params) => api.post(`/events/${eventId}/checkins`, body, { params }))
      batchSize = Math.min(batchSize * BATCH_GROWTH, LIMITS.operationsPerRequest)
      return reply
    } catch (error) {
      if (error.reason === 'offline') batchSize = SMALL_BATCH
      if (!BATCH_REFUSALS.includes(error.status)) throw error
      const refusal = { result: 'refused', reason: error.reason, message: error.message, shutOut: isShutOut(error) }
      return { results: body.operations.map(({ id }) => ({ id, ...refusal })) }
    }
  }

  // A removal can be cut short at any key. Each takes only a ticket's oldest operation, since an undo that was left
  // behind without the check-in after it would show the ticket as absent.
  async function retire(applied) {
    for (const oldest of unzip(Object.values(groupBy(applied, ({ ticket }) => ticket?.id)))) {
      await queue.remove(compact(oldest).map(({ entry }) => entry))
    }
    history.add(
      applied
        .filter(({ entry }) => !entry.again)
        .map(({ entry, result, link }) => ({
          ...historyRow(entry, result === 'duplicate' ? 'beaten' : result),
          link,
        })),
    )
  }

  async function settle(batch, { results, checkpoint }, contact) {
    const resultOf = new Map(results.map((result) => [result.id, result]))
    const answers = batch.map((entry) => ({ ...resultOf.get(entry.operation.id), entry }))
    const [applied, turnedDown] = [true, false].map((wanted) =>
      answers.filter(({ result }) => RESULTS[result]?.applied === wanted),
    )
    // The tickets are stored first, so a restart finds each check-in in the roster or in the queue.
    await contact.take({ tickets: results.flatMap((result) => result.ticket ?? []), checkpoint })
    await sent.add(
      applied.map(({ entry }) => entry.operation),
      sync.progress().seen,
    )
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
      const contact = sync.contact()
      try {
        const reply = await post(batch, contact)
        await inTurn(() => settle(batch, reply, contact)).finally(onChange)
      } catch (error) {
        if (wasRestored(error)) await onBehind()
        // With a new roster the queue may differ, and it goes again at once.
        if (!contact.isOvertaken()) throw error
      }
    }
  }
}
