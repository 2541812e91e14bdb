// Mailings to an event's attendees: listing, asking for, stopping and retrying them.
import { v7 as newId } from 'uuid'
import { mailingSchema } from '../../../shared/src/schemas/mailings.js'
import { madeBefore } from '../services/createKeys.js'
import { assertOpen, changeEvent } from '../services/events/events.js'
import { queueMails } from '../services/links/audience.js'
import {
  addMailing,
  findRepeated,
  isWaiting,
  loadMailing,
  retryMailing,
  stopMailing,
} from '../services/links/mailings.js'
import { addressProgress, presentMailings } from '../services/links/progress.js'
import { assertMayMail, missingSetting } from '../services/links/setup.js'
import { conflict, validate } from '../utils/apiError.js'

const LISTED = 100

async function presentOne(parts, event, id) {
  const [mailing] = await presentMailings(parts, event, [await loadMailing(parts.db, event.id, id)])
  return mailing
}

async function progressOf(parts, eventId) {
  return { ...(await addressProgress(parts, eventId)), blocked: await missingSetting(parts, eventId) }
}

async function openMailing(change, { createKey, body }) {
  const id = newId()
  const madeId = await madeBefore(change, createKey, id)
  if (madeId) return { id: madeId, repeated: true }
  assertOpen(change.event, change.now)
  const request = validate(mailingSchema(change.event, change.now), body)
  // Without a key, only its likeness tells a repeat from a new request.
  const earlier = !createKey && (await findRepeated(change, request))
  await (earlier ? retryMailing(change, earlier) : addMailing(change, request, { id }))
  return earlier ? { id: earlier.id, repeated: true } : { id }
}

/** The latest mailings, the size of each audience, and in `blocked` the setting that stands in the way, if any. */
export async function list(req, res) {
  const parts = req.app.locals
  const eventId = req.event.id
  // One ticket's link is listed only while it can be stopped.
  const rows = await parts
    .db('mailings')
    .where({ eventId })
    .where((mailing) => mailing.whereNull('ticketId').orWhereNotNull('turnAt'))
    .orderBy('sendAt', 'desc')
    .orderBy('id', 'desc')
    .limit(LISTED)
  res.json({
    mailings: await presentMailings(parts, req.event, rows),
    ...(await parts.surveyOf(eventId)),
    blocked: await missingSetting(parts, eventId),
  })
}

/** The event's addresses by their latest mail. */
export async function showProgress(req, res) {
  res.json(await progressOf(req.app.locals, req.event.id))
}

/** Queues or schedules a mailing. Replies as `showProgress` does, with the `mailing`. */
export async function create(req, res) {
  const parts = req.app.locals
  const eventId = req.event.id
  await assertMayMail(parts, eventId)
  const { id, repeated } = await changeEvent(parts, eventId, (change) => openMailing(change, req))
  await queueMails(parts, { id, eventId })
  parts.mailWorker.wake()
  res.json({ ...(await progressOf(parts, eventId)), mailing: await presentOne(parts, req.event, id), repeated })
}

/** Stops one that waits. */
export async function stop(req, res) {
  const parts = req.app.locals
  await changeEvent(parts, req.event.id, async (change) => {
    const mailing = await loadMailing(change.trx, req.event.id, req.params.mailingId)
    if (mailing.state === 'done') throw conflict('already_sent', 'These mails have already gone out')
    if (isWaiting(mailing)) await stopMailing(change, mailing, 'asked')
  })
  res.json(await presentOne(parts, req.event, req.params.mailingId))
}

/** Sends one, with its note, to those whom it has not reached. */
export async function retry(req, res) {
  const parts = req.app.locals
  const { id, eventId } = await loadMailing(parts.db, req.event.id, req.params.mailingId)
  await assertMayMail(parts, eventId)
  await changeEvent(parts, eventId, async (change) => retryMailing(change, await loadMailing(change.trx, eventId, id)))
  await queueMails(parts, { id, eventId })
  parts.mailWorker.wake()
  res.json(await presentOne(parts, req.event, id))
}
