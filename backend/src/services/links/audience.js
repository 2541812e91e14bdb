// Works out a due mailing's audience, and keeps one mail queued for each of its addresses.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { chunk, groupBy, uniq } from 'es-toolkit'
import { insertAll, selectIn } from '../../db/bulk.js'
import { changeEvent } from '../events/events.js'
import { finishIfEmpty, loadMailing, saveMailing, SENDING } from './mailings.js'
import { IN_AUDIENCE, recipientsAfter, START } from './recipients.js'

/** The row of a mail that is due. */
export const newMail = ({ id, eventId }, email) => ({
  mailingId: id,
  eventId,
  email,
  state: 'waiting',
  dueAt: 0,
  tries: 0,
})

// A mailing that is tried again passes over those whom it reached, unless they still lack one of their links.
async function queueTickets(trx, mailing, tickets) {
  const addressesOf = (some) => uniq(some.map((ticket) => ticket.address))
  const mailsTo = (some) => trx('mails').where({ mailingId: mailing.id }).whereIn('email', addressesOf(some))
  await mailsTo(tickets.filter((ticket) => ticket.unsent && !ticket.hasLink))
    .where({ state: 'sent' })
    .delete()
  const queued = new Set(await mailsTo(tickets).pluck('email'))
  const rows = addressesOf(tickets).flatMap((email) => (queued.has(email) ? [] : newMail(mailing, email)))
  await insertAll(trx, 'mails', rows)
}

// Gives the ticket to go on after, if there is more to do.
async function queuePage(change, mailingId, after) {
  const { trx, event, now } = change
  const mailing = await loadMailing(trx, event.id, mailingId)
  if (mailing.state !== 'scheduled' || mailing.turnAt > now) return undefined
  // One ticket's link has its one mail from the start.
  const page = mailing.ticketId ? [] : await recipientsAfter(trx, event.id, after)
  const wanted = page.filter((ticket) => ticket.address && IN_AUDIENCE[mailing.audience](ticket))
  await queueTickets(trx, mailing, wanted)
  if (page.length === 0 && !(await finishIfEmpty(change, mailing))) await saveMailing(change, mailing, SENDING)
  return page.at(-1)
}

/** Does nothing unless the mailing is due. It goes a page at a time, for the doors' sake, and may safely run twice. */
export async function queueMails(parts, { id, eventId }) {
  for (let after = START; after; await nextTurn()) {
    after = await changeEvent(parts, eventId, (change) => queuePage(change, id, after))
  }
}

/** Has the mails that wait for each `from` address go to its `to` address as well, since a ticket has moved there. */
export async function forwardMails({ trx, event }, moves) {
  const eventId = event.id
  const byFrom = groupBy(moves, ({ from }) => from)
  const waiting = () => trx('mails').select('mailingId', 'email').where({ eventId }).whereNotNull('dueAt')
  const rows = (await selectIn(waiting, 'email', Object.keys(byFrom))).flatMap(({ mailingId, email }) =>
    byFrom[email].flatMap(({ to }) => (to ? newMail({ id: mailingId, eventId }, to) : [])),
  )
  for (const part of chunk(rows, 500)) await trx('mails').insert(part).onConflict(['mailingId', 'email']).ignore()
}
