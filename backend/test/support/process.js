// The real server as a child process on a free loopback port, with its data in a folder of its own.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { createClient, signInAt } from './client.js'
import { createScratchDatabase } from './database.js'
import { eventually } from './eventually.js'

export const SERVER = path.join(import.meta.dirname, '../../src/server.js')

/** `{ dir, databaseUrl, remove }`: a working folder and a database, which several processes may share. */
export async function createHome() {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-process-'))
  const database = await createScratchDatabase()
  async function remove() {
    await database.drop()
    fs.rmSync(dir, { recursive: true })
  }
  return { dir, databaseUrl: database.url, remove }
}

// Only the given settings reach the child, so a developer's own SMTP_URL or `.env` plays no part.
async function launch(command, cwd, env, output) {
  const child = spawn(command[0], command.slice(1), { cwd, env: { PATH: process.env.PATH, ...env } })
  const killChild = () => child.kill('SIGKILL')
  process.once('exit', killChild)
  const ended = once(child, 'close').finally(() => process.off('exit', killChild))
  const from = output.stdout.length
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text))
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text))
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findPort() {
      const found = /^Listening on .*:(\d+)\n/m.exec(output.stdout.slice(from))
      if (!found) return
      child.stdout.off('data', findPort)
      resolve(Number(found[1]))
    })
    ended.then(([code]) => reject(new Error(`The server ended with code ${code}\n${output.stderr}`)), reject)
  })
  return { child, port, ended }
}

/**
 * Starts the server with the settings in `env`, and rejects with its standard error if it ends instead. `home` is
 * one from `createHome` that the caller removes, and `command` replaces `node backend/src/server.js`.
 */
export async function startServerProcess({ env, home: given, command = [process.execPath, SERVER] } = {}) {
  const home = given ?? (await createHome())
  const removeHome = () => given || home.remove()
  const output = { stdout: '', stderr: '' }
  const start = (PORT) => launch(command, home.dir, { DATABASE_URL: home.databaseUrl, ...env, PORT }, output)
  let running = await start(env?.PORT ?? 0).catch(async (error) => {
    await removeHome()
    throw error
  })
  const url = `http://127.0.0.1:${running.port}`
  const nobody = createClient(url)
  const readUpTo = new Map()

  /** The sign-in code that was printed for this address since the last call. It waits for one. */
  const codeFor = (email) =>
    eventually(() => {
      const label = `Sign-in code for ${email}: `
      const at = output.stdout.lastIndexOf(label) + label.length
      const code = /^\d+(?=\n)/.exec(output.stdout.slice(at))?.[0]
      if (!code || at < label.length || at === readUpTo.get(email)) throw new Error(`No code was printed for ${email}`)
      readUpTo.set(email, at)
      return code
    })

  /** Sends a signal, and gives the exit code once the process has ended: null if the signal itself ended it. */
  async function kill(signal) {
    running.child.kill(signal)
    return (await running.ended)[0]
  }

  return {
    url,
    nobody,
    output,
    codeFor,
    kill,
    dataDir: path.resolve(home.dir, env?.DATA_DIR ?? 'data'),
    get pid() {
      return running.child.pid
    },

    signIn: signInAt(url, codeFor),

    /** After `kill`, starts it again on the same port and data. */
    async startAgain() {
      running = await start(running.port)
    },

    async stop() {
      await kill('SIGTERM')
      await removeHome()
    },
  }
}
