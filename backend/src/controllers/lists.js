// A CSV list into an event, and the event's tickets out as one.
import { pipeline } from 'node:stream/promises'
import { LIMITS } from '../../../shared/src/limits.js'
import { importOptionsSchema } from '../../../shared/src/lists.js'
import { can } from '../../../shared/src/permissions.js'
import { fold } from '../../../shared/src/text.js'
import { exportPieces } from '../services/lists/exporter.js'
import { importList } from '../services/lists/importer.js'
import { invalid, tooLarge, validate } from '../utils/apiError.js'

export const TOO_LARGE = `A list can have at most ${LIMITS.listBytes / 1024 / 1024} MB`

// The file is parsed as it arrives and never held whole. Clients label CSV in many ways, so any type but a form is read.
async function* bodyChunks(req) {
  let length = 0
  try {
    for await (const bytes of req.iterator({ destroyOnReturn: false })) {
      length += bytes.length
      if (length > LIMITS.listBytes) throw tooLarge(TOO_LARGE)
      yield bytes
    }
  } catch (error) {
    throw error.code === 'ECONNRESET' ? invalid('The upload was cut off') : error
  }
}

/** Imports the body, or with `preview` says what that would do. */
export async function takeIn(req, res) {
  const options = { ...validate(importOptionsSchema, req.query), mayAddTypes: can(req.role, 'editEvent') }
  const chunks = bodyChunks(req)
  try {
    if (req.is('multipart')) throw invalid('Send the CSV file itself as the body, and not as a form')
    res.json(await importList(req.app.locals, req.event, chunks, options))
  } finally {
    // A client that is still sending reads a refusal only when the rest of its file has been taken.
    await chunks.return()
    req.resume()
  }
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
