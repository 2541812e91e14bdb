// Events: creating, editing, ending and deleting.
import { omit, pick } from 'es-toolkit'
import { v7 as newId } from 'uuid'
import { z } from 'zod'
import { OVERRUN } from '../../../shared/src/eventStatus.js'
import { DEFAULT_JOIN_OPENS_MINUTES, foreignFields, FORMATS } from '../../../shared/src/formats.js'
import { eventSchema, scheduledSchema } from '../../../shared/src/schemas/events.js'
import { toIso } from '../../../shared/src/times.js'
import { assertQuota } from '../services/account/quotas.js'
import { madeOnce } from '../services/createKeys.js'
import { assertOpen, changeEvent, loadEvent, loadTicketTypes } from '../services/events/events.js'
import { presentEvent } from '../services/events/presentEvent.js'
import { countScheduled, settleScheduled } from '../services/events/scheduled.js'
import { emptyTally } from '../services/events/tally.js'
import { saveTicketTypes } from '../services/events/ticketTypes.js'
import { lockUser } from '../services/account/users.js'
import { conflict, forbidden, validate } from '../utils/apiError.js'

const anyObject = z.looseObject({}, 'The body is not a JSON object')

// The other format's fields are ignored when sent and kept when stored, so switching back restores them.
function readForm(body, stored = {}) {
  const sent = validate(anyObject, body)
  const format = sent.format ?? stored.format
  const ignored = typeof format === 'string' && Object.hasOwn(FORMATS, format) ? foreignFields(format) : []
  const { ticketTypes, ...fields } = validate(eventSchema, { ...stored, ...omit(sent, ignored) })
  return {
    ticketTypes,
    fields: {
      ...fields,
      venue: fields.venue ?? null,
      meetingUrl: fields.meetingUrl ?? null,
      joinOpensMinutes: fields.joinOpensMinutes ?? DEFAULT_JOIN_OPENS_MINUTES,
    },
  }
}

async function presentStored(parts, db, event, role) {
  return presentEvent(parts, event, await loadTicketTypes(db, event.id), role)
}

// What `work` gives is added to the reply.
async function changeAndShow(req, res, work) {
  const parts = req.app.locals
  const reply = await changeEvent(parts, req.event.id, async (change) => {
    const more = await work(change, { ...change.event })
    change.mark('event')
    return { ...(await presentStored(parts, change.trx, change.event, req.role)), ...more }
  })
  res.json(reply)
}

async function insertEvent(parts, { id, user, body }) {
  const { db: trx } = parts
  const { fields, ticketTypes } = readForm(body)
  const now = parts.now()
  await assertQuota(parts, { createdBy: user.id }, 'events')
  await trx('events').insert({
    ...fields,
    id,
    closesAt: fields.endAt + OVERRUN,
    createdBy: user.id,
    revision: now,
    salesRevision: now,
    tally: JSON.stringify(emptyTally()),
  })
  await trx('memberships').insert({
    id: newId(),
    eventId: id,
    userId: user.id,
    inviteEmail: user.email,
    role: 'owner',
    state: 'active',
    invitedAt: now,
  })
  const types = ticketTypes.map((type) => omit(type, ['id']))
  await changeEvent(parts, id, (change) => saveTicketTypes(change, [], types))
}

/** Creates an event, with the caller as its Owner. */
export async function create(req, res) {
  const parts = req.app.locals
  const { user, body } = req
  const { id, earlier } = await parts.db.transaction(async (trx) => {
    // Or an account that is being deleted could leave this event without an Owner.
    await lockUser(trx, user.id)
    const made = await madeOnce({ trx, now: parts.now() }, 'events', req.createKey)
    if (!made.earlier) await insertEvent({ ...parts, db: trx }, { id: made.id, user, body })
    return made
  })
  const event = await loadEvent(parts.db, id)
  const member = await parts.db('memberships').where({ eventId: event.id, userId: user.id, state: 'active' }).first()
  if (!member) throw forbidden('You are no longer a member of the event that this request created')
  const reply = await presentStored(parts, parts.db, event, member.role)
  res.status(earlier ? 200 : 201).json({ ...reply, ...(earlier && { repeated: true }) })
}

/** One event. */
export async function show(req, res) {
  const parts = req.app.locals
  res.json(await presentStored(parts, parts.db, req.event, req.role))
}

/** What is waiting to go out, for the question before a new date or the end. */
export async function showScheduled(req, res) {
  res.json(await countScheduled(req.app.locals, req.event.id))
}

/** The stored fields of every format, so that the form can show what switching would restore. */
export function showFormatFields(req, res) {
  res.json(
    pick(
      req.event,
      Object.values(FORMATS).flatMap((format) => format.fields),
    ),
  )
}

/** Changes any of the event's fields. */
export function update(req, res) {
  return changeAndShow(req, res, async (change, before) => {
    const { event } = change
    assertOpen(event, change.now)
    const stored = await loadTicketTypes(change.trx, event.id)
    const current = { ...event, startAt: toIso(event.startAt), endAt: toIso(event.endAt), ticketTypes: stored }
    const { fields, ticketTypes } = readForm(req.body, current)
    const { scheduled } = validate(scheduledSchema, req.body)
    await saveTicketTypes(change, stored, ticketTypes)
    const reopenedUntil = event.closesAt > event.endAt + OVERRUN ? event.closesAt : 0
    change.touch({ ...fields, closesAt: Math.max(fields.endAt + OVERRUN, reopenedUntil), edits: event.edits + 1 })
    return settleScheduled(change, before, scheduled)
  })
}

/** Ends the event now, which stops its mailings. */
export function end(req, res) {
  return changeAndShow(req, res, (change, before) => {
    assertOpen(change.event, change.now)
    change.touch({ closesAt: change.now })
    return settleScheduled(change, before, validate(scheduledSchema, req.body).scheduled)
  })
}

/** Opens the event again, for at least a day. */
export function reopen(req, res) {
  return changeAndShow(req, res, ({ event, now, touch }) => touch({ closesAt: Math.max(event.endAt, now) + OVERRUN }))
}

/** Deletes an event that has no valid tickets, and everything in it. */
export async function remove(req, res) {
  const parts = req.app.locals
  await changeEvent(parts, req.event.id, async ({ trx, event }) => {
    if (event.tally.valid > 0) throw conflict('tickets_sold', 'Tickets have been sold, so this event cannot be deleted')
    await trx('events').where({ id: event.id }).delete()
  })
  await parts.files.removeEvent(req.event.id)
  res.sendStatus(204)
}
