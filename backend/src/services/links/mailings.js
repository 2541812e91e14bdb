// A mailing's life: asked for, stopped, tried again and finished. All of it happens inside `changeEvent`.
import { isMatch } from 'es-toolkit/compat'
import { hasEnded } from '../../../../shared/src/eventStatus.js'
import { MAILING_KINDS, planOf, premisesOf, timingFault } from '../../../../shared/src/mailings.js'
import { MINUTE } from '../../../../shared/src/times.js'
import { conflict, notFound } from '../../utils/apiError.js'

const REPEAT_WINDOW = MINUTE

/** Whether it still has mails to send, now or later. */
export const isWaiting = (mailing) => mailing.turnAt !== null

/** A query for the event's mailings that are waiting. */
export const waitingMailings = (db, eventId) => db('mailings').where({ eventId }).whereNotNull('turnAt')

/** The event's mailing with this id. Throws 404 when it has none. */
export async function loadMailing(db, eventId, id) {
  const mailing = await db('mailings').where({ id, eventId }).first()
  if (!mailing) throw notFound('Mailing')
  return mailing
}

/** Why the mailing would no longer be true: `ended`, `changed` or `too_late`. Null while it is. */
export function whyOutdated({ kind, premises, sendAt, cause }, event, now) {
  if (hasEnded(event, now)) return 'ended'
  // One that was taken back stays so when the plan changes back, since newer mail may have gone in its place.
  const fits = cause !== 'changed' && isMatch(planOf(event), JSON.parse(premises)) && !timingFault(kind, event, sendAt)
  if (!fits) return 'changed'
  return MAILING_KINDS[kind].lapses && now >= event.endAt ? 'too_late' : null
}

/** Writes a change that open phones should see. */
export async function saveMailing({ trx, revision, mark }, mailing, fields) {
  Object.assign(mailing, fields)
  await trx('mailings')
    .where({ id: mailing.id })
    .update({ ...fields, revision })
  mark('mailings')
}

/** The columns of a mailing whose audience is to be worked out at `at`. */
export const scheduledFor = (at) => ({ state: 'scheduled', turnAt: at, cause: null, pausedAt: null })

/** The columns of a mailing whose mails are queued. The earliest turn is served first, so a new one waits for none. */
export const SENDING = { state: 'sending', turnAt: 0, cause: null, pausedAt: null }

function columnsOf({ event }, { to, kind, note = null, sendAt }) {
  const premises = JSON.stringify(premisesOf({ kind, note, later: Boolean(sendAt) }, event))
  return { eventId: event.id, kind, audience: to, note, premises }
}

/** Stores a new mailing of `{ to, kind, note, sendAt }`. `columns` are its `id`, and any others. */
export async function addMailing(change, request, columns) {
  const { trx, now, revision } = change
  const sendAt = request.sendAt ?? now
  const times = { askedAt: now, sendAt, revision, edits: change.event.edits, ...scheduledFor(sendAt) }
  await trx('mailings').insert({ ...columnsOf(change, request), ...times, ...columns })
  change.mark('mailings')
}

/** The event's latest mailing, if this request asks for the same again, soon after or while it waits. */
export async function findRepeated(change, request) {
  const { trx, event, now } = change
  const last = await trx('mailings').where({ eventId: event.id, ticketId: null }).orderBy('id', 'desc').first()
  if (!last || last.state === 'stopped' || !(isWaiting(last) || now < last.askedAt + REPEAT_WINDOW)) return undefined
  const sameMail = last.edits === event.edits && isMatch(last, columnsOf(change, request))
  return sameMail && last.sendAt === (request.sendAt ?? last.askedAt) ? last : undefined
}

/** Stops a waiting mailing, for this cause. Mails that the SMTP server is just being handed still go. */
export async function stopMailing(change, mailing, cause) {
  await change
    .trx('mails')
    .where({ mailingId: mailing.id })
    .whereNotNull('dueAt')
    .update({ state: 'stopped', dueAt: null })
  await saveMailing(change, mailing, { state: 'stopped', turnAt: null, cause })
}

/** Has a mailing go to those whom it has not reached, and to any who have come into its audience since. */
export async function retryMailing(change, mailing) {
  const { trx, event, now } = change
  if (whyOutdated(mailing, event, now)) {
    throw conflict('outdated', 'This mail no longer fits the event’s time or place. Write a new one.')
  }
  await trx('mails')
    .where({ mailingId: mailing.id })
    .whereIn('state', ['failed', 'stopped'])
    .update({ state: 'waiting', dueAt: 0, tries: 0, cause: null })
  await saveMailing(change, mailing, scheduledFor(Math.max(mailing.sendAt, now)))
}

/** Ends a mailing that has no queued mail left, and says whether it did. */
export async function finishIfEmpty(change, mailing) {
  if (await change.trx('mails').where({ mailingId: mailing.id }).whereNotNull('dueAt').first('id')) return false
  await saveMailing(change, mailing, { state: 'done', turnAt: null, cause: null })
  return true
}
