// Sends announcements when they are due. A process claims one in the database first, so only one sends it.
import { setTimeout as sleep } from 'node:timers/promises'
import { withTimeout } from 'es-toolkit'
import { v7 as newId } from 'uuid'
import { startWorker } from '../../utils/worker.js'
import { changeEvent } from '../events/events.js'
import { deliverPush, UNCLAIMED } from './pushDelivery.js'
import { loadPushSender } from './pushSender.js'

const POLL_MS = 500
const SEND_TIMEOUT_MS = 10_000
// A claim is renewed before each batch, so one this old belongs to a process that died.
const CLAIM_LIFETIME_MS = 3 * SEND_TIMEOUT_MS
const REPLY_WAIT_MS = 2000
const STOP_WAIT_MS = 2000

// Waits for `promise`, but no longer than this. It goes on by itself after that.
const waitAtMost = (promise, millis) => Promise.race([promise, sleep(millis, null, { ref: false })])

/** Starts the job. The parts `pushSender` and `pushTimeoutMs` replace the defaults. */
export async function startAnnouncer(parts) {
  const { db, now, log, settings, pushTimeoutMs = SEND_TIMEOUT_MS } = parts
  const sender = parts.pushSender ?? (await loadPushSender(settings))
  const stopping = new AbortController()
  const deliveries = new Map()
  const giveUps = new Set()

  const scheduled = (from = db) => from('announcements').where({ state: 'scheduled' })
  const due = () => scheduled().whereNull('claimId').where('sendAt', '<=', now())
  const abandoned = (from) => scheduled(from).where('claimedAt', '<', now() - CLAIM_LIFETIME_MS)

  function send(...message) {
    let giveUp
    return new Promise((resolve, reject) => {
      giveUps.add((giveUp = reject))
      withTimeout(async () => sender.send(...message), pushTimeoutMs).then(resolve, reject)
    }).finally(() => giveUps.delete(giveUp))
  }

  async function claimAndDeliver(id) {
    const claimId = newId()
    if (stopping.signal.aborted || !(await due().where({ id }).update({ claimId, claimedAt: now() }))) return
    await deliverPush(parts, await db('announcements').where({ id }).first(), send, stopping.signal)
  }

  // Deliveries run side by side, so a slow one holds up no other.
  function begin(id) {
    if (!deliveries.has(id)) {
      const delivery = claimAndDeliver(id)
        .catch((err) => log.error({ err }, 'An announcement could not be sent'))
        .finally(() => deliveries.delete(id))
      deliveries.set(id, delivery)
    }
    return deliveries.get(id)
  }

  async function sendDue() {
    // Nobody knows what became of a dead process's last batch, so it is not sent again unasked.
    for (const { id, eventId } of await abandoned().select('id', 'eventId')) {
      if (deliveries.has(id)) continue
      await changeEvent(parts, eventId, async ({ trx, mark }) => {
        const failure = { state: 'failed', mayRepeat: true, ...UNCLAIMED }
        if (await abandoned(trx).where({ id }).update(failure)) mark('announcements')
      })
    }
    for (const id of await due().orderBy('sendAt').pluck('id')) begin(id)
  }

  const worker = startWorker(sendDue, { everyMs: POLL_MS, log })

  return {
    sender,

    /** Sends the announcement if it is due, and waits long enough for a quick sender to finish. */
    sendIfDue: (id) => waitAtMost(begin(id), REPLY_WAIT_MS),

    async stop() {
      stopping.abort()
      await worker.stop()
      await waitAtMost(Promise.all(deliveries.values()), STOP_WAIT_MS)
      for (const giveUp of giveUps) giveUp(new Error('The server is stopping'))
      await Promise.all(deliveries.values())
    },
  }
}
