// Receives a photo into a temporary file, so that many uploads at once take little memory.
import fs from 'node:fs'
import path from 'node:path'
import { finished } from 'node:stream'
import { once } from 'es-toolkit'
import multer from 'multer'
import { LIMITS, MB } from '../../../shared/src/limits.js'
import { HOUR } from '../../../shared/src/times.js'
import { invalidField, tooLarge } from '../utils/apiError.js'
import { atMost } from './bodies.js'

const TOO_LARGE = `A photo can be at most ${LIMITS.photoBytes / MB} MB`
const BODY_BYTES = LIMITS.photoBytes + 64 * 1024
const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 8192, fieldNestingDepth: 0 }

const noPhoto = () =>
  invalidField('photo', 'Send a multipart form with one file named photo, and a short caption or none')

// A crash leaves its uploads behind. Recent ones may be another process's.
function removeLeftovers(folder) {
  for (const name of fs.readdirSync(folder)) {
    const file = path.join(folder, name)
    if (fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs < Date.now() - HOUR) fs.rmSync(file, { force: true })
  }
}

function asRefusal(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(TOO_LARGE)
  // A failed system call is the server's fault, such as a full disk. All else is a broken form.
  return error.syscall ? error : noPhoto()
}

/** Middleware that gives `req.file` and the form's fields. The file is removed when the reply ends. */
export function createPhotoUpload({ dataDir }) {
  const folder = path.join(dataDir, 'uploads')
  const parse = multer({ dest: folder, limits: FORM_LIMITS }).single('photo')
  removeLeftovers(folder)

  function receive(req, res, next) {
    const proceed = once(next)
    parse(req, res, (error) => {
      if (error) return proceed(asRefusal(error))
      if (!req.file) return proceed(noPhoto())
      finished(res, () => fs.rm(req.file.path, { force: true }, () => {}))
      proceed()
    })
    // Multer refuses only once the body has ended, and one of unstated length may go on for long.
    let received = 0
    req.on('data', function count(chunk) {
      if ((received += chunk.length) <= BODY_BYTES) return
      req.off('data', count)
      // Node does not abort a request that has been answered, and Multer would keep its file.
      req.socket.once('close', () => req.destroy())
      proceed(tooLarge(TOO_LARGE))
    })
  }

  return [atMost(BODY_BYTES, TOO_LARGE), receive]
}
