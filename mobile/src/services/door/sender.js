// Sends the queue in order. An operation leaves it only when the server's reply names its id.
import { LIMITS } from '@organizer/shared/limits.js'
import { REFUSALS } from '@organizer/shared/schemas/door.js'
import { historyRow } from './history.js'

const APPLIED = ['checked_in', 'duplicate', 'undone', 'recorded']
const TURNED_DOWN = ['refused', 'not_found', 'cancelled']
// Sending these again unchanged would never help. Any other failure is the network's, the server's or the session's.
const BATCH_REFUSALS = [403, 404, 413, 422]

function problemOf({ result, reason = result, message = REFUSALS[reason], fields = {}, ticket }) {
  return { reason, message, fields, ticketCode: ticket?.code ?? null }
}

/** Gives `sendAll()`, which resolves when nothing is left to send and rejects when it should be tried again. */
export function createSender({ eventId, deviceId, api, clock, queue, history, takeTickets, onChange }) {
  async function post(batch) {
    const body = { deviceId, operations: batch.map((entry) => entry.operation) }
    const accepts = (reply) => Array.isArray(reply.results)
    try {
      return (await clock.measure(() => api.post(`/events/${eventId}/checkins`, body, { accepts }))).results
    } catch (error) {
      if (!BATCH_REFUSALS.includes(error.status)) throw error
      return body.operations.map(({ id }) => ({ id, result: 'refused', reason: error.reason, message: error.message }))
    }
  }

  async function settle(batch, results) {
    const resultOf = new Map(results.map((result) => [result.id, result]))
    const answered = (kinds) => batch.filter((entry) => kinds.includes(resultOf.get(entry.operation.id)?.result))
    const [applied, turnedDown] = [answered(APPLIED), answered(TURNED_DOWN)]
    // The tickets are stored first, so a restart finds each check-in in the list or in the queue.
    await takeTickets(results.flatMap((result) => result.ticket ?? []))
    await queue.remove(applied)
    history.add(
      applied.map((entry) => {
        const { result, link } = resultOf.get(entry.operation.id)
        return { ...historyRow(entry, result === 'duplicate' ? 'beaten' : result), link }
      }),
    )
    for (const entry of turnedDown) await queue.turnDown(entry, problemOf(resultOf.get(entry.operation.id)))
    if (applied.length + turnedDown.length < batch.length) throw new Error('The reply left operations out')
  }

  return async function sendAll() {
    for (;;) {
      const batch = queue.sendable().slice(0, LIMITS.operationsPerRequest)
      if (batch.length === 0) return
      await settle(batch, await post(batch)).finally(onChange)
    }
  }
}
