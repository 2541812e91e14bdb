// Routes for attendees' personal links, and for mailing them.
import * as linkMails from '../controllers/linkMails.js'
import * as ticketPage from '../controllers/ticketPage.js'
import { member, whileOpen } from '../middleware/access.js'
import { json } from '../middleware/bodies.js'
import { unknownPath } from '../middleware/errors.js'
import { FONTS } from '../views/pageFrame.js'

/** Adds the routes to `app`. */
export function addLinkRoutes(app) {
  app.get('/events/:eventId/link-mails', member('manageLinks'), linkMails.show)
  app.post('/events/:eventId/link-mails', member('manageLinks'), whileOpen, json, linkMails.send)

  for (const { path, file } of FONTS) app.get(path, ticketPage.font(file))
  app.use('/t', ticketPage.keepPrivate)
  app.get('/t/:token', ticketPage.show)
  app.post('/t/:token/join', ticketPage.join)
  app.get('/t/:token/join', ticketPage.backToPage)
  app.get('/t/:token/calendar.ics', ticketPage.calendar)
  app.use('/t', unknownPath, ticketPage.explainUnknownLink)
}
