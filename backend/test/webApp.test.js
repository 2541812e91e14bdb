// How the web build is served: compressed, cached by its names, and with the page at every screen's address.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'
import { finishWebBuild } from '../../scripts/lib/webBuild.js'
import { startTestServer } from './support/server.js'

const SCRIPT = `_expo/index-${'ab'.repeat(16)}.js`
const FILES = { 'index.html': '<title>App</title>', [SCRIPT]: 'start()\n'.repeat(500) }

const webBuild = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-web-'))
fs.mkdirSync(path.join(webBuild, '_expo'))
for (const [name, text] of Object.entries(FILES)) fs.writeFileSync(path.join(webBuild, name), text)
await finishWebBuild(webBuild)
const server = await startTestServer({ webBuild })
after(() => server.stop().then(() => fs.rmSync(webBuild, { recursive: true })))

const get = (name, options) => fetch(`${server.url}/app/${name}`, options)

test('a script comes in the best encoding that the browser takes, and may be cached for good', async () => {
  for (const [accepted, sent] of [
    ['gzip, deflate, br', 'br'],
    ['gzip, deflate', 'gzip'],
    ['identity', null],
  ]) {
    const reply = await get(SCRIPT, { headers: { 'Accept-Encoding': accepted } })
    assert.equal(reply.headers.get('content-encoding'), sent)
    assert.match(reply.headers.get('content-type'), /javascript/)
    assert.match(reply.headers.get('cache-control'), /immutable/)
    assert.equal(await reply.text(), FILES[SCRIPT])
  }
})

test('files that keep their name across versions are checked each time', async () => {
  for (const name of ['', 'sw.js', 'icon-192.png']) {
    assert.equal((await get(name)).headers.get('cache-control'), 'no-cache', name)
  }
})

test('a screen’s address gives the page, and an older version’s script does not', async () => {
  for (const name of ['sign-in?email=a%40example.com', 'events/1/attendees/A.B']) {
    assert.equal(await (await get(name)).text(), FILES['index.html'])
  }
  assert.equal((await get('_expo/index-older.js')).status, 404)
  assert.equal((await get('settings', { method: 'POST' })).status, 404)
})
