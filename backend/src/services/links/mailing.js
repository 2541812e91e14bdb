// Turns a request to mail an event's attendees into one queued mail per address.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { uniq } from 'es-toolkit'
import { MINUTE } from '../../../../shared/src/times.js'
import { digest } from '../../utils/secrets.js'
import { mailWording } from '../../views/linkMail.js'
import { changeEvent } from '../events/events.js'
import { recipientsAfter, START, ticketsOfAddress } from './recipients.js'

const REPEAT_WINDOW = MINUTE

/** The event's latest mailing, if it has had one. */
export function lastMailing(db, eventId) {
  return db('linkMailings').where({ eventId }).orderBy('id', 'desc').first()
}

// The same request again, soon after or while its mails are going out, is the same mailing.
async function openMailing({ trx, event, now }, { to, note }) {
  const eventId = event.id
  const signature = digest(JSON.stringify([to, mailWording(event, note)]))
  const last = await lastMailing(trx, eventId)
  if (last?.signature === signature) {
    const underWay = await trx('linkMails').where({ eventId }).whereIn('state', ['waiting', 'delayed']).first('id')
    if (underWay || now < last.askedAt + REPEAT_WINDOW) return last.id
  }
  const [id] = await trx('linkMailings').insert({ eventId, note, signature, askedAt: now })
  return id
}

async function queuePage(trx, { eventId, mailingId, to }, after, place) {
  const page = await recipientsAfter(trx, eventId, after)
  const wanted = page.filter(
    (ticket) => ticket.address && (ticket.unsent || (to === 'all' && !(ticket.mailingId >= mailingId))),
  )
  // Any past time means due. Using the page's number lets a small mailing pass the tail of a large one.
  const queued = { mailingId, state: 'waiting', dueAt: place, tries: 0 }
  const rows = uniq(wanted.map((ticket) => ticket.address)).map((email) => ({ eventId, email, ...queued }))
  if (rows.length > 0) await trx('linkMails').insert(rows).onConflict(['eventId', 'email']).merge(Object.keys(queued))
  return page.at(-1)
}

// A mistyped address stops counting as failed once no ticket has it.
function forgetCorrectedAddresses(db, eventId) {
  return db('linkMails')
    .where({ eventId, state: 'failed' })
    .whereNotExists(ticketsOfAddress(db, eventId, db.ref('linkMails.email')))
    .delete()
}

/** Queues the mails of `{ to, note }` a page at a time, so that doors are served in between. */
export async function queueMailing(parts, eventId, request) {
  const mailingId = await changeEvent(parts, eventId, (change) => openMailing(change, request))
  const mailing = { eventId, mailingId, to: request.to }
  for (let after = START, place = 0; after; place++) {
    after = await changeEvent(parts, eventId, ({ trx }) => queuePage(trx, mailing, after, place))
    await nextTurn()
  }
  await changeEvent(parts, eventId, async ({ trx }) => {
    await forgetCorrectedAddresses(trx, eventId)
    await trx('linkMailings').where({ id: mailingId }).increment('timesQueued')
  })
}
