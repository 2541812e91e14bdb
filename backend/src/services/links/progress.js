// How far an event's link mails have come. Phones ask every second, so only tickets that changed are read again.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { LRUCache } from 'lru-cache'
import { MINUTE } from '../../../../shared/src/times.js'
import { lastMailing } from './mailing.js'
import { recipientsAfter, START } from './recipients.js'

const FAILURES_SHOWN = 20

async function countMails(db, eventId) {
  const rows = await db('linkMails').where({ eventId }).groupBy('state').select('state').count({ mails: '*' })
  const {
    waiting = 0,
    delayed = 0,
    sent = 0,
    failed = 0,
  } = Object.fromEntries(rows.map((row) => [row.state, row.mails]))
  return { waiting: waiting + delayed, sent, failed, delayed }
}

function countAddresses(tickets) {
  const addresses = new Set()
  const unsent = new Set()
  let withoutEmail = 0
  for (const ticket of tickets) {
    if (ticket.lacksAddress) withoutEmail++
    if (ticket.address) addresses.add(ticket.address)
    if (ticket.address && ticket.unsent) unsent.add(ticket.address)
  }
  return { addresses: addresses.size, unsent: unsent.size, withoutEmail }
}

// Gives a function that brings the counts of addresses up to date, one caller at a time.
function createSurvey(db, eventId) {
  const tickets = new Map()
  let after = START
  let counts = null
  let reading = Promise.resolve()

  async function catchUp() {
    for (let page; (page = await recipientsAfter(db, eventId, after)).length > 0; await nextTurn()) {
      for (const { id, address, lacksAddress, unsent } of page) {
        const known = tickets.get(id)
        if (known?.address === address && known.lacksAddress === lacksAddress && known.unsent === unsent) continue
        tickets.set(id, { address, lacksAddress, unsent })
        counts = null
      }
      after = page.at(-1)
    }
    return (counts ??= countAddresses(tickets.values()))
  }

  return () => (reading = reading.then(catchUp, catchUp))
}

/** Gives `progressOf(eventId)`: the counts of mails and addresses, and the first addresses that failed. */
export function createProgress(db) {
  const surveys = new LRUCache({ max: 20, ttl: 5 * MINUTE, ttlAutopurge: true, updateAgeOnGet: true })

  return async function progressOf(eventId) {
    const mailing = await lastMailing(db, eventId)
    const mails = await countMails(db, eventId)
    // Who is unsent changes with the tickets, when mails are queued, and when the last of them has gone.
    const version = `${mailing?.id} ${mailing?.timesQueued} ${mails.waiting > 0}`
    if (surveys.get(eventId)?.version !== version) surveys.set(eventId, { version, count: createSurvey(db, eventId) })
    const addresses = await surveys.get(eventId).count()
    const failures = db('linkMails').where({ eventId, state: 'failed' }).limit(FAILURES_SHOWN)
    return { ...mails, ...addresses, failedAddresses: await failures.pluck('email') }
  }
}
