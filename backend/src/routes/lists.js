// Routes for lists in and out.
import express from 'express'
import { LIMITS, MB } from '../../../shared/src/limits.js'
import * as lists from '../controllers/lists.js'
import { member, whileOpen } from '../middleware/access.js'
import { atMost } from '../middleware/bodies.js'
import { needsRoom } from '../middleware/needsRoom.js'
import { takingTurns } from '../middleware/takingTurns.js'

const fits = atMost(LIMITS.listBytes, `A list can have at most ${LIMITS.listBytes / MB} MB`)
// Clients label CSV in many ways, so any type is read.
const file = express.raw({ type: () => true, limit: LIMITS.listBytes })

/** Adds the routes to `app`. */
export function addListRoutes(app) {
  const takeIn = takingTurns(file, lists.takeIn)
  app.post('/events/:eventId/imports', member('transferLists'), whileOpen, needsRoom, fits, takeIn)
  app.get('/events/:eventId/export', member('transferLists'), lists.sendOut)
}
