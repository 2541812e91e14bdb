// A list into an event, and the event's tickets out as one.
import { pipeline } from 'node:stream/promises'
import { exportName, exportOptionsSchema, importOptionsSchema } from '../../../shared/src/lists.js'
import { can } from '../../../shared/src/permissions.js'
import { EXPORTS } from '../services/lists/exporter.js'
import { importList } from '../services/lists/importer.js'
import { invalid, validate } from '../utils/apiError.js'

/** Imports the body, or with `preview` says what that would do. */
export async function takeIn(req, res) {
  const options = { ...validate(importOptionsSchema, req.query), mayEditTypes: can(req.role, 'editEvent') }
  if (req.is('multipart')) throw invalid('Send the file itself as the body, and not as a form')
  res.json(await importList(req.app.locals, req.event.id, req.body ?? Buffer.alloc(0), options))
}

/** Sends the event's tickets as a download. */
export async function sendOut(req, res) {
  const { format } = validate(exportOptionsSchema, req.query)
  const pieces = await EXPORTS[format](req.app.locals, req.event)
  res.attachment(exportName(req.event, format))
  try {
    await pipeline(pieces, res)
  } catch (error) {
    // A download that the user stopped is no failure of ours.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error
  }
}
