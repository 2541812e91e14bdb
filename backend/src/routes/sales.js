// Routes for the organizer's ticket shop.
import * as sales from '../controllers/sales.js'
import { member, salesKeyOr, whileOpen } from '../middleware/access.js'
import { largeJson } from '../middleware/bodies.js'

/** Adds the routes to `app`. */
export function addSalesRoutes(app) {
  app.post('/events/:eventId/registrations', salesKeyOr(member('connectShop')), whileOpen, largeJson, sales.register)
  app.get('/events/:eventId/sales-key', member('connectShop'), sales.showKey)
  app.post('/events/:eventId/sales-key', member('connectShop'), whileOpen, sales.makeKey)
  app.delete('/events/:eventId/sales-key', member('connectShop'), sales.revokeKey)
}
