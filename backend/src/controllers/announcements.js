// Announcements: listing, composing, editing, deleting and re-sending.
import { pick } from 'es-toolkit'
import { v7 as newId } from 'uuid'
import { announcementSchema } from '../../../shared/src/schemas/announcements.js'
import { toIso } from '../../../shared/src/times.js'
import { announcementsOf } from '../services/community/announcements.js'
import { assertOpen } from '../services/events/events.js'
import { changeAsMember } from '../services/community/team.js'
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
  }
}

async function loadAnnouncement(query, eventId, id) {
  const row = await query.where({ id, eventId }).first()
  if (!row) throw notFound('Announcement')
  return row
}

// The row is locked, so that it cannot be claimed for sending while it changes.
function changeUnsent(req, work) {
  const id = req.params.announcementId
  return changeAsMember(req, 'announce', async ({ trx, event, now }) => {
    const stored = await loadAnnouncement(trx('announcements').forUpdate(), event.id, id)
    assertOpen(event, now)
    if (stored.state === 'sent' || isSending(stored)) throw alreadySent()
    await work({ stored, row: trx('announcements').where({ id }), event, now })
  })
}

// One that reached some phones carries on after them. One that reached none starts afresh.
function scheduledAgain(stored, sendAt) {
  return { state: 'scheduled', sendAt, ...(stored.sentCount === 0 && { failedCount: 0, lastToken: '' }) }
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

/** Sends an announcement now, or schedules it. */
export async function create(req, res) {
  const id = newId()
  await changeAsMember(req, 'announce', async ({ trx, event, now }) => {
    assertOpen(event, now)
    const fields = validate(announcementSchema(event, now), req.body)
    await trx('announcements').insert({
      ...fields,
      id,
      eventId: event.id,
      sendAt: fields.sendAt ?? now,
      state: 'scheduled',
      createdBy: req.user.id,
    })
  })
  res.status(201).json(await sendAndShow(req, id))
}

/** Changes one that has reached nobody. A `sendAt` schedules it anew, and null sends it now. */
export async function update(req, res) {
  await changeUnsent(req, async ({ stored, row, event, now }) => {
    if (!isEditable(stored)) throw alreadySent()
    const { sendAt, ...text } = validate(announcementSchema(event, now).partial(), req.body)
    const fields = { ...text, ...(sendAt !== undefined && scheduledAgain(stored, sendAt ?? now)) }
    if (Object.keys(fields).length > 0) await row.update(fields)
  })
  res.json(await sendAndShow(req, req.params.announcementId))
}

/** Deletes a scheduled or failed one. */
export async function remove(req, res) {
  await changeUnsent(req, ({ row }) => row.delete())
  res.sendStatus(204)
}

/** Sends a failed one to the phones that it has not reached. */
export async function resend(req, res) {
  await changeUnsent(req, ({ stored, row, now }) => {
    if (stored.state !== 'failed') throw conflict('not_failed', 'This announcement is still waiting to be sent')
    return row.update(scheduledAgain(stored, now))
  })
  res.json(await sendAndShow(req, req.params.announcementId))
}
