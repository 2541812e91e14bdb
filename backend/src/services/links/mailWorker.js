// The background job that sends mailings, over SMTP connections of its own.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { startWorker } from '../../utils/worker.js'
import { changeEvent, loadEvent } from '../events/events.js'
import { createMailer } from '../mailer.js'
import { queueMails } from './audience.js'
import { deliverMail } from './mailDelivery.js'
import { isWaiting, loadMailing, stopMailing, whyOutdated } from './mailings.js'
import { claimMails, LEASE, settleMails } from './mailQueue.js'
import { linksReachOthers } from './personalLinks.js'
import { missingSetting } from './setup.js'

const CONNECTIONS = 4
// Without `maxRequeues: 0` the pool would itself repeat a mail whose connection dropped.
const POOL = { pool: true, maxConnections: CONNECTIONS, maxRequeues: 0 }
const EVERY_MS = 2000
// A send is cut off before its lease ends, so no other process can take up a mail that is still going out.
const SEND_MS = LEASE * 0.75
const STOP_GRACE_MS = 2500

async function sendRound(parts, { stopping, ...round }, mails) {
  const cutOff = new AbortController()
  const timers = [setTimeout(() => cutOff.abort(), SEND_MS)]
  const hurry = () => timers.push(setTimeout(() => cutOff.abort(), STOP_GRACE_MS))
  if (stopping.aborted) hurry()
  stopping.addEventListener('abort', hurry)
  const ends = await Promise.allSettled(
    mails.map((mail) => deliverMail(parts, { ...round, signal: cutOff.signal }, mail)),
  )
  stopping.removeEventListener('abort', hurry)
  timers.forEach(clearTimeout)

  // Mails that went out are recorded even when another of the round met a fault.
  const results = ends.flatMap((end) => end.value ?? [])
  await settleMails(parts, round.mailing, results)
  const fault = ends.find((end) => end.status === 'rejected')
  if (fault) throw fault.reason
}

async function whyToStop({ db, settings, now }, mailing, event) {
  return whyOutdated(mailing, event, now()) ?? ((await missingSetting({ db, settings }, event.id)) && 'not_set_up')
}

// Moves one mailing a step on, and says whether there was a step to take.
async function takeTurn(parts, sender, mailing) {
  const event = await loadEvent(parts.db, mailing.eventId)
  if (await whyToStop(parts, mailing, event)) {
    // The mailing may have moved with the event since it was read.
    await changeEvent(parts, event.id, async (change) => {
      const latest = await loadMailing(change.trx, event.id, mailing.id)
      const cause = isWaiting(latest) && (await whyToStop({ ...parts, db: change.trx }, latest, change.event))
      if (cause) await stopMailing(change, latest, cause)
    })
  } else if (mailing.state === 'scheduled') {
    await queueMails(parts, mailing)
  } else {
    const mails = await claimMails(parts, mailing.id, CONNECTIONS)
    if (mails.length === 0) return false
    await sendRound(parts, { ...sender, event, mailing }, mails)
  }
  return true
}

// The mailing that has waited longest goes next, so a small one is not held up by a large one.
async function takeNextTurn(parts, sender) {
  for (const mailing of await parts.db('mailings').where('turnAt', '<=', parts.now()).orderBy(['turnAt', 'id'])) {
    if (await takeTurn(parts, sender, mailing)) return true
  }
  return false
}

async function sendDue(parts, stopping) {
  const mailer = createMailer(parts.settings, POOL)
  try {
    while (!stopping.aborted && (await takeNextTurn(parts, { mailer, stopping }))) await nextTurn()
  } finally {
    mailer.close()
  }
}

/** Starts the job, and gives `{ wake, stop }`. A server that cannot mail links leaves the queue alone. */
export function startMailWorker(parts) {
  const able = parts.settings.smtpUrl && linksReachOthers(parts.settings)
  const work = async (stopping) => able && sendDue(parts, stopping)
  return startWorker(work, { everyMs: EVERY_MS, log: parts.log })
}
