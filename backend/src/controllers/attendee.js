// What the attendee-side client calls, besides the gallery.
import { pick } from 'es-toolkit'
import { pushTokenSchema } from '../../../shared/src/schemas/announcements.js'
import { toIso } from '../../../shared/src/times.js'
import { announcementsOf, isPublished } from '../services/community/announcements.js'
import { assertOpen, changeEvent } from '../services/events/events.js'
import { validate } from '../utils/apiError.js'

/** Whose ticket this is, and for which event. */
export function show({ event, ticket }, res) {
  res.json({ eventId: event.id, eventName: event.name, ...pick(ticket, ['firstName', 'lastName']) })
}

/** Sets the phone that gets this ticket's announcements. Null stops them, also after the event has ended. */
export async function setPushToken(req, res) {
  const { pushToken } = validate(pushTokenSchema, req.body)
  await changeEvent(req.app.locals, req.event.id, async ({ trx, event, now }) => {
    if (pushToken !== null) assertOpen(event, now)
    // Naming the link leaves the ticket alone if its link was replaced meanwhile.
    await trx('tickets').where({ linkToken: req.ticket.linkToken }).update({ pushToken })
  })
  res.sendStatus(204)
}

/** The announcements whose time has come, newest first. */
export async function listAnnouncements(req, res) {
  const { db, now } = req.app.locals
  const rows = (await announcementsOf(db, req.event.id)).filter((row) => isPublished(row, now()))
  res.json({
    announcements: rows.map((row) => ({
      ...pick(row, ['id', 'title', 'body', 'topic', 'sessionName']),
      sendAt: toIso(row.sendAt),
    })),
  })
}
