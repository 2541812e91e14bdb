// Mailing attendees their links: asking for it, and how far it has come.
import { linkMailSchema } from '../../../shared/src/schemas/links.js'
import { queueMailing } from '../services/links/mailing.js'
import { missingSetting } from '../services/links/setup.js'
import { conflict, validate } from '../utils/apiError.js'

/** The counts, and in `blocked` the setting that keeps this event from mailing, if one does. */
export async function show(req, res) {
  const parts = req.app.locals
  res.json({ ...(await parts.linkMails.progressOf(req.event.id)), blocked: await missingSetting(parts, req.event.id) })
}

/** Queues the mails, and replies as `show` does. */
export async function send(req, res) {
  const parts = req.app.locals
  const { to, note = null } = validate(linkMailSchema, req.body)
  const missing = await missingSetting(parts, req.event.id)
  if (missing) throw conflict('mail_not_set_up', missing.message)
  await queueMailing(parts, req.event.id, { to, note })
  parts.linkMails.wake()
  await show(req, res)
}
