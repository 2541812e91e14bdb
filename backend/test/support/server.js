// The real server on a loopback port, with a clock that tests can move.
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { dataPaths } from '../../src/config/dataDir.js'
import { readSettings } from '../../src/config/settings.js'
import { startServer } from '../../src/start.js'
import { createClient, signInAt } from './client.js'
import { createScratchDatabase } from './database.js'

function createClock() {
  let offset = 0
  let fixed = null
  return {
    now: () => fixed ?? Date.now() + offset,
    advance: (millis) => (fixed === null ? (offset += millis) : (fixed += millis)),
    /** Stops the clock at an instant. */
    set: (instant) => (fixed = new Date(instant).getTime()),
  }
}

// Puts a delay and a failure switch in front of the API. The web app's own files are spared.
function withFaults(running, faults) {
  running.server.removeAllListeners('request').on('request', (req, res) => {
    if (req.url.startsWith('/app')) running.app(req, res)
    else if (faults.failing) res.destroy()
    else if (faults.delayMs) setTimeout(running.app, faults.delayMs, req, res)
    else running.app(req, res)
  })
  return running
}

/**
 * Starts a server with the settings in `env`. `smtp` is a local SMTP server to mail through, `onDisk` keeps
 * SQLite in a file so that `restart()` finds it again, and other options replace the server's parts.
 */
export async function startTestServer({ env, smtp, onDisk = false, ...given } = {}) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-test-'))
  const database = await createScratchDatabase()
  const mail = smtp && { SMTP_URL: smtp.url }
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database.url, ...mail, ...env })
  const clock = createClock()
  const printed = []
  const parts = {
    now: clock.now,
    print: (line) => printed.push(line),
    ...(!onDisk && { sqliteFile: ':memory:' }),
    ...given,
  }
  const faults = { delayMs: 0, failing: false }
  let running = withFaults(await startServer(settings, parts), faults)
  const url = `http://127.0.0.1:${running.port}`
  const nobody = createClient(url)

  /** The last sign-in code that went to this address. */
  function codeFor(email) {
    if (smtp)
      return /\d{6,}/.exec(smtp.mails.findLast((sent) => sent.to === email && /sign-in/.test(sent.subject)).text)[0]
    return printed
      .findLast((line) => line.startsWith(`Sign-in code for ${email}: `))
      .split(' ')
      .at(-1)
  }

  return {
    url,
    clock,
    /** Set `delayMs` or `failing` at any time. */
    faults,
    printed,
    nobody,
    codeFor,
    get app() {
      return running.app
    },

    signIn: signInAt(url, codeFor),
    /** The path of an event's folder of photos. */
    photosOf: (event) => path.join(dataPaths(dataDir).photosDir, event.id),

    async restart(whileStopped) {
      await running.stop()
      try {
        await whileStopped?.()
      } finally {
        running = withFaults(await startServer({ ...settings, port: running.port }, parts), faults)
      }
    },

    async stop() {
      await running.stop()
      await database.drop()
      fs.rmSync(dataDir, { recursive: true })
    },
  }
}
