// Routes for attendees' personal links.
import * as ticketPage from '../controllers/ticketPage.js'
import { unknownPath } from '../middleware/errors.js'
import { FONTS_PATH } from '../views/pageFonts.js'

/** Adds the routes to `app`. */
export function addLinkRoutes(app) {
  app.get(FONTS_PATH, ticketPage.fonts)
  app.use('/t', ticketPage.keepPrivate)
  app.get('/t/:token', ticketPage.show)
  app.post('/t/:token/join', ticketPage.join)
  app.get('/t/:token/join', ticketPage.backToPage)
  app.get('/t/:token/calendar.ics', ticketPage.calendar)
  app.use('/t', unknownPath, ticketPage.explainUnknownLink)
}
