// Routes for lists in and out.
import express from 'express'
import { LIMITS } from '../../../shared/src/limits.js'
import * as lists from '../controllers/lists.js'
import { member, whileOpen } from '../middleware/access.js'
import { atMost } from '../middleware/bodies.js'

// Phones and browsers label a CSV file in many ways, so the body is read whatever its type.
const listFile = [
  atMost(LIMITS.listBytes, `A list can have at most ${LIMITS.listBytes / 1024 / 1024} MB`),
  express.raw({ type: () => true, limit: LIMITS.listBytes }),
]

/** Adds the routes to `app`. */
export function addListRoutes(app) {
  app.post('/events/:eventId/imports', member('transferLists'), whileOpen, listFile, lists.takeIn)
  app.get('/events/:eventId/export', member('transferLists'), lists.sendOut)
}
