// Routes for mailing attendees their links.
import * as linkMails from '../controllers/linkMails.js'
import { member, whileOpen } from '../middleware/access.js'
import { json } from '../middleware/bodies.js'

/** Adds the routes to `app`. */
export function addMailingRoutes(app) {
  app.get('/events/:eventId/link-mails', member('manageLinks'), linkMails.show)
  app.post('/events/:eventId/link-mails', member('manageLinks'), whileOpen, json, linkMails.send)
}
