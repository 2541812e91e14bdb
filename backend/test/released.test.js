// What a released version stored opens whole. Each file in `released` was recorded from that version's own code: its
// tables, photos and key, a phone's storage with operations unsent, and the replies that its API gave.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { after, test } from 'node:test'
import { isPlainObject, mapValues } from 'es-toolkit'
import { createMemoryStorage, startPhone } from '../../mobile/test/door/phone.js'
import { dataPaths } from '../src/config/dataDir.js'
import { readSettings } from '../src/config/settings.js'
import { connect } from '../src/db/connection.js'
import { startServer } from '../src/start.js'
import { createClient } from './support/client.js'
import { eventually } from './support/eventually.js'
import { fullRoster } from './support/fixtures.js'
import { createHome } from './support/process.js'

const stored = JSON.parse(fs.readFileSync(new URL('released/version1.json', import.meta.url)))
const MIGRATIONS = 7

async function layOut({ dir, databaseUrl }) {
  const { sqliteFile, keyFile, photosDir } = dataPaths(dir)
  const db = connect({ databaseUrl, sqliteFile })
  for (let i = 0; i < MIGRATIONS; i++) await db.migrate.up()
  for (const [table, rows] of Object.entries(stored.tables)) for (const row of rows) await db(table).insert(row)
  await db.destroy()
  fs.writeFileSync(keyFile, stored.signingKey, 'base64')
  fs.mkdirSync(path.join(photosDir, stored.eventId), { recursive: true })
  for (const [name, bytes] of Object.entries(stored.photos))
    fs.writeFileSync(path.join(photosDir, name), bytes, 'base64')
}

const home = await createHome()
await layOut(home)
const clockError = stored.at - Date.now()
const env = { PORT: '0', DATA_DIR: home.dir, DATABASE_URL: home.databaseUrl, PUBLIC_URL: 'https://events.example' }
const server = await startServer(readSettings(env), { now: () => Date.now() + clockError })
after(() => server.stop().then(home.remove))
const url = `http://127.0.0.1:${server.port}`
const owner = createClient(url, stored.owner.token)
const event = { path: `/events/${stored.eventId}` }

// A reply may have gained fields since.
function cutTo(shape, value) {
  if (Array.isArray(shape) && Array.isArray(value)) return value.map((item, index) => cutTo(shape[index], item))
  return isPlainObject(shape) && value ? mapValues(shape, (part, name) => cutTo(part, value[name])) : value
}

test('sessions hold, and every reply still says all that it said', async () => {
  for (const [call, reply] of Object.entries(stored.replies))
    assert.deepEqual(cutTo(reply, await owner.ok.get(call)), reply, call)
  const chosen = async ({ token }) => (await createClient(url, token).ok.get('/me')).nameChosen
  assert.deepEqual([await chosen(stored.owner), await chosen(stored.staff)], [true, false])
})

test('photos, personal links and the sales key work', async () => {
  const [{ id, fileKey }] = stored.tables.photos
  const { bytes } = await owner.get(`${event.path}/photos/${id}/file`)
  assert.equal(bytes.toString('base64'), stored.photos[`${stored.eventId}/${fileKey}`])
  const { linkToken, code, externalId, firstName, ticketTypeId } = stored.tables.tickets[0]
  assert.match(await createClient(url).ok.get(`/t/${linkToken}`), new RegExp(code))
  const registrations = [{ externalId, firstName, ticketTypeId }]
  const { tickets } = await createClient(url, stored.salesKey).ok.post(`${event.path}/registrations`, { registrations })
  assert.equal(tickets[0].code, code)
})

test('nobody who was mailed counts as unsent, and the same list doubles nobody', async () => {
  const { sent, failed, waiting, unsent } = await owner.ok.get(`${event.path}/link-mails`)
  assert.deepEqual({ sent, failed, waiting, unsent }, { sent: 7, failed: 1, waiting: 0, unsent: 1 })
  await owner.ok.post(`${event.path}/imports`, stored.list, { 'Content-Type': 'text/csv' })
  assert.equal((await fullRoster(owner, event)).length, stored.tables.tickets.length)
})

test('a phone keeps its door with no network, and then sends its queue', async (t) => {
  const storage = createMemoryStorage()
  for (const [key, text] of Object.entries(stored.phone)) await storage.setItem(key, text)
  let online = false
  const network = (deliver) => (online ? deliver() : Promise.reject(new Error('Network Error')))
  const phone = await startPhone(url, stored.staff, stored.eventId, { storage, network, clockError })
  t.after(phone.stop)
  for (const code of ['SHOP-0-x', 'SHOP-3-x', 'B-1001'])
    assert.equal((await phone.door.checkIn(code)).kind, 'duplicate')
  assert.equal((await phone.door.checkIn('SHOP-2-x')).kind, 'checked_in')

  online = true
  await eventually(async () => assert.equal(await phone.sync(), true))
  const present = (await fullRoster(owner, event)).filter((ticket) => ticket.checkedInAt)
  assert.deepEqual(present.map((ticket) => ticket.firstName).sort(), ['Ana', 'Cy', 'Di', 'Ida', 'Wanda', 'Yara'])
  const yara = await owner.ok.get(`${event.path}/tickets/${present.find(({ firstName }) => firstName === 'Yara').id}`)
  assert.deepEqual([yara.company, yara.prints.length, yara.checkedInByName], ['Kite', 1, 'sam'])
})
