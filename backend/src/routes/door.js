// Routes for the door and for tickets.
import * as door from '../controllers/door.js'
import * as tickets from '../controllers/tickets.js'
import { member } from '../middleware/access.js'
import { largeJson } from '../middleware/bodies.js'

/** Adds the routes to `app`. */
export function addDoorRoutes(app) {
  app.post('/events/:eventId/checkins', member('workDoor'), largeJson, door.submit)
  app.get('/events/:eventId/roster', member('workDoor'), door.roster)
  app.get('/events/:eventId/tickets/:ticketId', member('workDoor'), tickets.show)
  app.post('/events/:eventId/tickets/:ticketId/cancel', member('manageTickets'), tickets.cancel)
  app.post('/events/:eventId/tickets/:ticketId/restore', member('manageTickets'), tickets.restore)
  app.post('/events/:eventId/tickets/:ticketId/link', member('manageLinks'), tickets.replaceLink)
}
