// Routes for events and their figures.
import * as eventList from '../controllers/eventList.js'
import * as events from '../controllers/events.js'
import * as live from '../controllers/live.js'
import { member, signedIn } from '../middleware/access.js'
import { json } from '../middleware/bodies.js'
import { createKey } from '../middleware/createKey.js'
import { needsRoom } from '../middleware/needsRoom.js'

/** Adds the routes to `app`. */
export function addEventRoutes(app) {
  app.get('/events', signedIn, eventList.list)
  app.post('/events', signedIn, needsRoom, createKey, json, events.create)
  app.get('/events/:eventId', member('viewEvent'), events.show)
  app.patch('/events/:eventId', member('editEvent'), json, events.update)
  app.delete('/events/:eventId', member('editEvent'), events.remove)
  app.get('/events/:eventId/format-fields', member('editEvent'), events.showFormatFields)
  app.get('/events/:eventId/scheduled', member('editEvent'), events.showScheduled)
  app.post('/events/:eventId/end', member('editEvent'), json, events.end)
  app.post('/events/:eventId/reopen', member('editEvent'), events.reopen)
  app.get('/events/:eventId/figures', member('viewEvent'), live.figures)
  app.get('/events/:eventId/stream', member('viewEvent'), live.stream)
}
