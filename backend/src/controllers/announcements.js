// Announcements: listing, composing, editing, deleting and re-sending.
import { pick } from 'es-toolkit'
import { announcementSchema } from '../../../shared/src/schemas/announcements.js'
import { toIso } from '../../../shared/src/times.js'
import { announcementsOf } from '../services/community/announcements.js'
import { assertOpen } from '../services/events/events.js'
import { changeAsMember } from '../services/community/members.js'
import { madeOnce } from '../services/createKeys.js'
import { conflict, notFound, validate } from '../utils/apiError.js'

const alreadySent = () => conflict('already_sent', 'This announcement has already been sent')
const isSending = (row) => row.claimId !== null
const isEditable = (row) => row.state !== 'sent' && !isSending(row) && row.sentCount === 0

function presentAnnouncement(row) {
  return {
    ...pick(row, ['id', 'eventId', 'title', 'body', 'topic', 'sessionName', 'state', 'sentCount', 'createdBy']),
    sendAt: toIso(row.sendAt),
    failedCount: row.failedCount + (row.state === 'failed' ? row.unreachedCount : 0),
    sending: isSending(row),
    editable: isEditable(row),
    mayRepeat: row.state === 'failed' && Boolean(row.mayRepeat),
  }
}

async function loadAnnouncement(query, eventId, id) {
  const row = await query.where({ id, eventId }).first()
  if (!row) throw notFound('Announcement')
  return row
}

function changeAnnouncements(req, work) {
  return changeAsMember(req.app.locals, { eventId: req.event.id, userId: req.user.id }, 'announce', (change) => {
    change.mark('announcements')
    return work(change)
  })
}

// The row is locked, so that it cannot be claimed for sending while it changes.
function changeUnsent(req, work) {
  return changeAnnouncements(req, async (change) => {
    const { trx, event, now } = change
    const stored = await loadAnnouncement(trx('announcements').forUpdate(), event.id, req.params.announcementId)
    assertOpen(event, now)
    if (stored.state === 'sent' || isSending(stored)) throw alreadySent()
    await work(stored, change)
  })
}

// One that reached some phones goes to the others. One that reached none starts afresh.
async function scheduleAgain(trx, { id, sentCount }, sendAt) {
  const afresh = sentCount === 0
  const failures = trx('failedPushes').where({ announcementId: id })
  await (afresh ? failures.delete() : failures.update({ due: true }))
  await trx('announcements')
    .where({ id })
    .update({ state: 'scheduled', sendAt, ...(afresh && { failedCount: 0, lastToken: '' }) })
}

async function sendAndShow(req, id) {
  const { db, announcer } = req.app.locals
  await announcer.sendIfDue(id)
  return presentAnnouncement(await loadAnnouncement(db('announcements'), req.event.id, id))
}

/** All of them, newest first, and whether the sender in use is the one that reaches no phone. */
export async function list(req, res) {
  const { db, announcer } = req.app.locals
  const rows = await announcementsOf(db, req.event.id)
  res.json({ announcements: rows.map(presentAnnouncement), localSender: announcer.sender.isLocal === true })
}

/** Sends an announcement now, or schedules it. A repeated call gives the first one's. */
export async function create(req, res) {
  const { id, repeated } = await changeAnnouncements(req, async (change) => {
    const { trx, event, now } = change
    const made = await madeOnce(change, 'announcements', req.createKey)
    if (made.earlier) return { id: made.id, repeated: true }
    assertOpen(event, now)
    const fields = validate(announcementSchema(event, now), req.body)
    await trx('announcements').insert({
      ...fields,
      id: made.id,
      eventId: event.id,
      sendAt: fields.sendAt ?? now,
      state: 'scheduled',
      createdBy: req.user.id,
    })
    return made
  })
  res.status(repeated ? 200 : 201).json({ ...(await sendAndShow(req, id)), repeated })
}

/** Changes one that has reached nobody. A `sendAt` schedules it anew, and null sends it now. */
export async function update(req, res) {
  await changeUnsent(req, async (stored, { trx, event, now }) => {
    if (!isEditable(stored)) throw alreadySent()
    const { sendAt, ...text } = validate(announcementSchema(event, now).partial(), req.body)
    if (Object.keys(text).length > 0) await trx('announcements').where({ id: stored.id }).update(text)
    if (sendAt !== undefined) await scheduleAgain(trx, stored, sendAt ?? now)
  })
  res.json(await sendAndShow(req, req.params.announcementId))
}

/** Deletes a scheduled or failed one. */
export async function remove(req, res) {
  await changeUnsent(req, ({ id }, { trx }) => trx('announcements').where({ id }).delete())
  res.sendStatus(204)
}

/** Sends a failed one to the phones that it has not reached. It keeps its time, and so its place on attendees' pages. */
export async function resend(req, res) {
  await changeUnsent(req, (stored, { trx, now }) => {
    if (stored.state !== 'failed') throw conflict('not_failed', 'This announcement is still waiting to be sent')
    return scheduleAgain(trx, stored, Math.min(stored.sendAt, now))
  })
  res.json(await sendAndShow(req, req.params.announcementId))
}
