// E-mails one ticket's link to its address, for somebody who has lost it. The reply never holds the link.
import { setTimeout as sleep } from 'node:timers/promises'
import { v7 as newId } from 'uuid'
import { DAY } from '../../../shared/src/times.js'
import { madeBefore } from '../services/createKeys.js'
import { loadTicket } from '../services/door/tickets.js'
import { changeEvent } from '../services/events/events.js'
import { newMail } from '../services/links/audience.js'
import { addMailing, loadMailing, saveMailing, SENDING } from '../services/links/mailings.js'
import { presentMailings } from '../services/links/progress.js'
import { assertMayMail } from '../services/links/setup.js'
import { conflict, tooOften } from '../utils/apiError.js'
import { digest } from '../utils/secrets.js'

const MAILS_A_DAY = 3
// Staff are with the person, so the reply waits up to four seconds for the SMTP server's answer.
const LOOKS = 40
const LOOK_MS = 100

async function addMail(change, { id: ticketId, email }, id) {
  const { trx, event, now } = change
  const recent = await trx('mailings')
    .where({ ticketId })
    .where('askedAt', '>', now - DAY)
    .pluck('id')
  if (recent.length >= MAILS_A_DAY) {
    throw tooOften(`A link is e-mailed at most ${MAILS_A_DAY} times a day. An Owner or Admin can share it another way.`)
  }
  await addMailing(change, { to: 'all', kind: 'links' }, { id, ticketId, ...SENDING })
  await trx('mails').insert(newMail({ id, eventId: event.id }, email))
}

// The ticket's own mailing whose mail the SMTP server has put off, if there is one.
function findPutOff({ trx, event }, { id: ticketId, email }) {
  const putOff = trx('mails').where({ eventId: event.id, email, state: 'delayed', claim: null }).select('mailingId')
  return trx('mailings').where({ ticketId }).whereIn('id', putOff).first()
}

async function tryNow(change, mailing) {
  await change.trx('mails').where({ mailingId: mailing.id, state: 'delayed' }).update({ state: 'waiting', dueAt: 0 })
  await saveMailing(change, mailing, SENDING)
}

async function queueOne(parts, change, { ticketId, createKey }) {
  const { trx, event } = change
  const ticket = await loadTicket(trx, event.id, ticketId)
  const { email, linkToken } = ticket
  await assertMayMail({ ...parts, db: trx }, event.id)
  if (ticket.status !== 'valid')
    throw conflict('ticket_cancelled', 'This ticket is cancelled, so its link is not mailed.')
  if (!email) throw conflict('no_address', 'This ticket has no e-mail address. Add one under Edit contact.')

  const putOff = await findPutOff(change, ticket)
  const id = putOff?.id ?? newId()
  // Once the address or the link has changed, the same key asks for another mail.
  const madeId = await madeBefore(change, createKey && digest(JSON.stringify([createKey, email, linkToken])), id)
  if (madeId) return { id: madeId, email, repeated: true }
  await (putOff ? tryNow(change, putOff) : addMail(change, ticket, id))
  return { id, email }
}

async function awaitAnswer(parts, event, id) {
  for (let looks = 1; ; looks++) {
    await sleep(LOOK_MS)
    const [mailing] = await presentMailings(parts, event, [await loadMailing(parts.db, event.id, id)])
    if (mailing.state !== 'sending' || mailing.delayed > 0 || looks === LOOKS) return mailing
  }
}

function outcomeOf({ sent, waiting, failures, message }, email) {
  const because = message ? ` ${message}` : ''
  if (sent > 0) return { state: 'sent', message: `Link sent to ${email}.` }
  if (waiting > 0) return { state: 'waiting', message: `The mail to ${email} is waiting to go out.${because}` }
  const advice = failures[0]?.cause === 'address' ? ' The mail server refused the address, so check it.' : because
  return { state: 'failed', message: `The mail to ${email} was not sent.${advice}` }
}

/** Queues the mail ahead of any mailing, and says what became of it. */
export async function send(req, res) {
  const parts = req.app.locals
  const { id, email, repeated } = await changeEvent(parts, req.event.id, (change) =>
    queueOne(parts, change, { ticketId: req.params.ticketId, createKey: req.createKey }),
  )
  parts.mailWorker.wake()
  res.json({ email, ...outcomeOf(await awaitAnswer(parts, req.event, id), email), repeated })
}
