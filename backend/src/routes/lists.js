// Routes for lists in and out.
import { LIMITS } from '../../../shared/src/limits.js'
import * as lists from '../controllers/lists.js'
import { member, whileOpen } from '../middleware/access.js'
import { atMost } from '../middleware/bodies.js'

const notTooLarge = atMost(LIMITS.listBytes, lists.TOO_LARGE)

/** Adds the routes to `app`. */
export function addListRoutes(app) {
  app.post('/events/:eventId/imports', member('transferLists'), whileOpen, notTooLarge, lists.takeIn)
  app.get('/events/:eventId/export', member('transferLists'), lists.sendOut)
}
