// The background job that mails attendees their links, over SMTP connections of its own.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { delay } from 'es-toolkit'
import { MINUTE } from '../../../../shared/src/times.js'
import { startWorker } from '../../utils/worker.js'
import { deliver } from './mailDelivery.js'
import { createProgress } from './progress.js'
import { claimMails, LEASE, settleMails } from './queue.js'
import { createMailer } from '../mailer.js'
import { linksReachOthers } from '../door/tickets.js'

const CONNECTIONS = 4
const EVERY_MS = 2000
// A send is cut off before its lease ends, so no other process can take up a mail that is still going out.
const SEND_MS = LEASE * 0.75
const STOP_GRACE_MS = 2500
const FIRST_PAUSE_MS = 500

async function sendRound(parts, mailer, mails, stopping) {
  const cutOff = new AbortController()
  const timers = [setTimeout(() => cutOff.abort(), SEND_MS)]
  const hurry = () => timers.push(setTimeout(() => cutOff.abort(), STOP_GRACE_MS))
  if (stopping.aborted) hurry()
  stopping.addEventListener('abort', hurry)
  const ends = await Promise.allSettled(mails.map((mail) => deliver(parts, mailer, mail, cutOff.signal)))
  stopping.removeEventListener('abort', hurry)
  timers.forEach(clearTimeout)

  // Mails that went out are recorded even when another of the round met a fault.
  const results = ends.flatMap((end) => end.value ?? [])
  await settleMails(parts, results)
  const fault = ends.find((end) => end.status === 'rejected')
  if (fault) throw fault.reason
  return results.map((result) => result.outcome)
}

async function sendDue(parts, stopping) {
  let mailer = null
  let pause = FIRST_PAUSE_MS
  try {
    while (!stopping.aborted) {
      const mails = await claimMails(parts, CONNECTIONS)
      if (mails.length === 0) return
      // Without `maxRequeues: 0` the pool would itself repeat a mail whose connection dropped.
      mailer ??= createMailer(parts.settings, { pool: true, maxConnections: CONNECTIONS, maxRequeues: 0 })
      const outcomes = await sendRound(parts, mailer, mails, stopping)
      const troubled = outcomes.every((outcome) => outcome === 'outage' || outcome === 'deferred')
      // The delay rejects when the server stops, which the loop then sees.
      await (troubled ? delay(pause, { signal: stopping }).catch(() => {}) : nextTurn())
      pause = troubled ? Math.min(pause * 2, MINUTE) : FIRST_PAUSE_MS
    }
  } finally {
    mailer?.close()
  }
}

/** Starts the job, and gives `{ wake, stop, progressOf }`. A server that cannot mail links leaves the queue alone. */
export function startLinkMails(parts) {
  const able = parts.settings.smtpUrl && linksReachOthers(parts.settings)
  const work = async (stopping) => able && sendDue(parts, stopping)
  return { ...startWorker(work, { everyMs: EVERY_MS, log: parts.log }), progressOf: createProgress(parts.db) }
}
