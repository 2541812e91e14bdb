// Routes for mailing attendees their links.
import * as mailings from '../controllers/mailings.js'
import * as ticketMail from '../controllers/ticketMail.js'
import { member, whileOpen } from '../middleware/access.js'
import { json } from '../middleware/bodies.js'
import { createKey } from '../middleware/createKey.js'

/** Adds the routes to `app`. */
export function addMailingRoutes(app) {
  const manager = member('manageLinks')
  app.get('/events/:eventId/link-mails', manager, mailings.showProgress)
  app.post('/events/:eventId/link-mails', manager, whileOpen, createKey, json, mailings.create)
  app.get('/events/:eventId/mailings', manager, mailings.list)
  app.post('/events/:eventId/mailings/:mailingId/stop', manager, whileOpen, mailings.stop)
  app.post('/events/:eventId/mailings/:mailingId/retry', manager, whileOpen, mailings.retry)
  app.post('/events/:eventId/tickets/:ticketId/link-mail', member('workDoor'), whileOpen, createKey, ticketMail.send)
}
