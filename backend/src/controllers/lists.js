// A CSV list into an event, and the event's tickets out as one.
import { pipeline } from 'node:stream/promises'
import { importOptionsSchema } from '../../../shared/src/lists.js'
import { can } from '../../../shared/src/permissions.js'
import { fold } from '../../../shared/src/text.js'
import { exportPieces } from '../services/lists/exporter.js'
import { importList } from '../services/lists/importer.js'
import { validate } from '../utils/apiError.js'

/** Imports the body, or with `preview` says what that would do. */
export async function takeIn(req, res) {
  const options = { ...validate(importOptionsSchema, req.query), mayAddTypes: can(req.role, 'editEvent') }
  res.json(await importList(req.app.locals, req.event.id, req.body ?? Buffer.alloc(0), options))
}

/** Streams the event's tickets as a download. */
export async function sendOut(req, res) {
  const words = fold(req.event.name).match(/[a-z\d]+/g) ?? []
  res.attachment(`${[...words.slice(0, 8), 'tickets'].join('-')}.csv`)
  try {
    await pipeline(exportPieces(req.app.locals, req.event), res)
  } catch (error) {
    // A download that the user stopped is no failure of ours.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error
  }
}
