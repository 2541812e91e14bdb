// Events: creating, editing, ending and deleting.
import { omit, pick } from 'es-toolkit'
import { v7 as newId } from 'uuid'
import { z } from 'zod'
import { OVERRUN } from '../../../shared/src/eventStatus.js'
import { DEFAULT_JOIN_OPENS_MINUTES, foreignFields, FORMATS } from '../../../shared/src/formats.js'
import { eventSchema } from '../../../shared/src/schemas/events.js'
import { toIso } from '../../../shared/src/times.js'
import { assertOpen, changeEvent, loadTicketTypes } from '../services/events/events.js'
import { presentEvent } from '../services/events/presentEvent.js'
import { emptyTally } from '../services/events/tally.js'
import { saveTicketTypes } from '../services/events/ticketTypes.js'
import { lockUser } from '../services/account/users.js'
import { conflict, validate } from '../utils/apiError.js'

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

async function changeAndShow(req, res, work) {
  const parts = req.app.locals
  const reply = await changeEvent(parts, req.event.id, async (change) => {
    await work(change)
    return presentEvent(parts, change.event, await loadTicketTypes(change.trx, req.event.id), req.role)
  })
  res.json(reply)
}

/** Creates an event, with the caller as its Owner. */
export async function create(req, res) {
  const parts = req.app.locals
  const { fields, ticketTypes } = readForm(req.body)
  const [id, now, userId] = [newId(), parts.now(), req.user.id]
  const event = {
    ...fields,
    id,
    closesAt: fields.endAt + OVERRUN,
    createdBy: userId,
    revision: now,
    salesRevision: now,
    tally: emptyTally(),
  }
  const types = await parts.db.transaction(async (trx) => {
    // Or an account that is being deleted could leave this event without an Owner.
    await lockUser(trx, userId)
    await trx('events').insert({ ...event, tally: JSON.stringify(event.tally) })
    await trx('memberships').insert({
      id: newId(),
      eventId: id,
      userId,
      inviteEmail: req.user.email,
      role: 'owner',
      state: 'active',
      invitedAt: now,
    })
    return saveTicketTypes(
      { trx, event },
      [],
      ticketTypes.map((type) => omit(type, ['id'])),
    )
  })
  res.status(201).json(presentEvent(parts, event, types, 'owner'))
}

/** One event. */
export async function show(req, res) {
  const parts = req.app.locals
  res.json(presentEvent(parts, req.event, await loadTicketTypes(parts.db, req.event.id), req.role))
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
  return changeAndShow(req, res, async (change) => {
    const { event } = change
    assertOpen(event, change.now)
    const stored = await loadTicketTypes(change.trx, event.id)
    const current = { ...event, startAt: toIso(event.startAt), endAt: toIso(event.endAt), ticketTypes: stored }
    const { fields, ticketTypes } = readForm(req.body, current)
    await saveTicketTypes(change, stored, ticketTypes)
    const reopenedUntil = event.closesAt > event.endAt + OVERRUN ? event.closesAt : 0
    change.touch({ ...fields, closesAt: Math.max(fields.endAt + OVERRUN, reopenedUntil) })
  })
}

/** Ends the event now. */
export function end(req, res) {
  return changeAndShow(req, res, ({ event, now, touch }) => {
    assertOpen(event, now)
    touch({ closesAt: now })
  })
}

/** Opens the event again, for at least a day. */
export function reopen(req, res) {
  return changeAndShow(req, res, ({ event, now, touch }) => touch({ closesAt: Math.max(event.endAt, now) + OVERRUN }))
}

/** Deletes an event that has no tickets, and everything in it. */
export async function remove(req, res) {
  const parts = req.app.locals
  await changeEvent(parts, req.event.id, async ({ trx, event }) => {
    if (event.tally.tickets > 0)
      throw conflict('tickets_sold', 'Tickets have been sold, so this event cannot be deleted')
    await trx('events').where({ id: event.id }).delete()
  })
  await parts.files.removeEvent(req.event.id)
  res.sendStatus(204)
}
