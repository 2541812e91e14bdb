// Runs the backend's tests on a throw-away MariaDB: node scripts/test-mariadb.js [test files]
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import mysql from 'mysql2/promise'

const TESTS = path.join(import.meta.dirname, '../backend/test')
const START_MS = 60_000

// Debian puts the server in /usr/sbin, which is not on an ordinary user's PATH.
function findProgram(name) {
  const folders = [...process.env.PATH.split(path.delimiter), '/usr/sbin']
  return folders.map((folder) => path.join(folder, name)).find((file) => fs.existsSync(file))
}

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

// Asked through its own socket file, so that no other server that took the port can answer.
async function untilReady(server, dir) {
  for (const deadline = Date.now() + START_MS; server.exitCode === null && !server.killed && Date.now() < deadline;) {
    const connection = await mysql
      .createConnection({ socketPath: `${dir}/socket`, user: 'root' })
      .catch(() => sleep(100))
    if (connection) return connection.end()
  }
  throw new Error(`MariaDB did not start.\n${fs.readFileSync(`${dir}/log`, 'utf8')}`)
}

function testFiles() {
  const named = process.argv.slice(2)
  if (named.length > 0) return named
  return fs.readdirSync(TESTS).flatMap((name) => (name.endsWith('.test.js') ? path.join(TESTS, name) : []))
}

const [mariadbd, installDb] = ['mariadbd', 'mariadb-install-db'].map(findProgram)
if (!mariadbd || !installDb) {
  console.log('MariaDB is not installed, so the tests did not run on it. On Debian: mariadb-server-core.')
  process.exit(process.env.CI ? 1 : 0)
}

const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-mariadb-'))
const common = ['--no-defaults', `--datadir=${dir}/data`]
const stopping = new AbortController()
const endings = []
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort())

function start(program, args, options) {
  stopping.signal.throwIfAborted()
  const child = spawn(program, args, options)
  stopping.signal.addEventListener('abort', () => child.kill())
  endings.push(once(child, 'exit'))
  return child
}

try {
  execFileSync(installDb, [...common, '--auth-root-authentication-method=normal', '--skip-test-db'], { stdio: 'pipe' })
  const port = await freePort()
  const listening = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${dir}/socket`]
  const log = fs.openSync(`${dir}/log`, 'w')
  const server = start(mariadbd, [...common, ...listening, `--user=${os.userInfo().username}`], {
    stdio: ['ignore', log, log],
  })
  await untilReady(server, dir)
  const env = { ...process.env, DATABASE_URL: `mysql://root@127.0.0.1:${port}/mysql` }
  const tests = start(process.execPath, ['--test', '--test-reporter=spec', ...testFiles()], { env, stdio: 'inherit' })
  process.exitCode = (await once(tests, 'exit'))[0] ?? 1
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
} finally {
  stopping.abort()
  await Promise.allSettled(endings)
  fs.rmSync(dir, { recursive: true })
}
