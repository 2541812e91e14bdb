// What the web app stores: a large roster, the last release's data, damaged values, and one tab at a time.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { chunk, omit } from 'es-toolkit'
import { LIMITS } from '../shared/src/limits.js'
import { eventually } from '../backend/test/support/eventually.js'
import { createEvent, fullRoster, operation, sell, send } from '../backend/test/support/fixtures.js'
import { showCode } from './support/camera.js'
import { openCheckIn, openScanner, seesVerdict } from './support/door.js'
import { helpersFor, startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)

async function setUp(t, size, options) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  const tickets = await sell(owner, event, size)
  const present = async () => (await fullRoster(owner, event)).filter((ticket) => ticket.checkedInAt).length
  t.after(() => (server.faults.failing = false))
  return { owner, event, tickets, present, app: await phone(t, owner, options) }
}

async function scan(app, ticket, verdict) {
  await showCode(app.page, ticket.code)
  await seesVerdict(app, verdict, `Guest ${ticket.lastName}`)
}

const hasStored = (app, text) =>
  eventually(async () => assert.ok(Object.values(await app.stored()).some((value) => value.includes(text))))

test('50,000 tickets stay on the phone through a whole event and a reload with no network', async (t) => {
  const { owner, event, tickets, app } = await setUp(t, 50_000)
  app.context.setDefaultTimeout(120_000)
  await openCheckIn(app, event, 50_000)
  for (const some of chunk(tickets.slice(1), LIMITS.operationsPerRequest)) {
    await send(
      owner,
      event,
      some.map(({ code }) => operation('check_in', { code, method: 'scan' })),
    )
  }
  await app.page.getByRole('radio', { name: 'Yet to arrive 1', exact: true }).waitFor()
  // A scan is acknowledged only after all that came before it is stored.
  await app.tap('Scan')
  await scan(app, tickets[0], 'Checked in')
  await app.button(/unsent$/).waitFor({ state: 'hidden' })

  server.faults.failing = true
  await app.page.reload()
  await scan(app, tickets.at(-1), /^Already checked in/)
  await app.back()
  await app.page.getByRole('radio', { name: 'Checked in 50,000', exact: true }).waitFor()
})

test('a session and a queue that version 0.1 left in localStorage are carried over and sent', async (t) => {
  const { owner, event, tickets, present, app } = await setUp(t, 2)
  const scanned = { id: crypto.randomUUID(), type: 'check_in', at: new Date().toISOString(), method: 'scan' }
  const entry = {
    eventId: event.id,
    position: 1,
    operation: { ...scanned, code: tickets[0].code },
    name: 'Guest No1',
    offline: true,
    problem: null,
  }
  await app.sees('Your events')
  await app.page.evaluate((values) => void Object.assign(localStorage, values), {
    [`queue/1/${owner.user.id}/${scanned.id}`]: JSON.stringify(entry),
    'device/id': 'Pixel 0123456789ab',
    'another-app': 'kept',
  })
  await app.page.reload()
  await eventually(async () => assert.equal(await present(), 1))
  assert.equal((await app.stored())['device/id'], 'Pixel 0123456789ab')
  assert.deepEqual(await app.page.evaluate(() => Object.keys(localStorage)), ['another-app'])
})

test('whichever stored value is damaged, the app starts and the other scans are still sent', async (t) => {
  const { event, tickets, present, app } = await setUp(t, 2)
  await openScanner(app, event, 2)
  await hasStored(app, event.name)
  server.faults.failing = true
  for (const ticket of tickets) await scan(app, ticket, 'Checked in')
  const whole = {
    ...(await app.stored()),
    'device/badge': '{}',
    'device/clockOffset': '0',
    'session/server': server.url,
  }
  await app.back()

  for (const key of Object.keys(whole)) {
    for (const damaged of ['{"cut sho', '[7]']) {
      await app.stored({ ...whole, [key]: damaged })
      await app.page.goto(`${server.url}/app${event.path}/check-in`)
      const started = app.button(/^(Scan|Send code|Try again)$/).first()
      await started.waitFor().catch(() => assert.fail(`With ${damaged} as ${key}, the app did not start`))
    }
  }

  await app.stored({ ...whole, [Object.keys(whole).find((key) => key.startsWith('queue/'))]: '{"cut sho' })
  server.faults.failing = false
  await app.page.reload()
  await eventually(async () => assert.equal(await present(), 1))
})

test('after damaged events were fetched again, they are stored again', async (t) => {
  const { owner, event, app } = await setUp(t, 1)
  await hasStored(app, event.name)
  await app.page.goto(`${server.url}/app/manifest.json`)
  await app.stored({ [`cache/${owner.user.id}/queries/1`]: '{"cut sho' })
  await app.page.goto(`${server.url}/app/`)
  await hasStored(app, event.name)
})

test('events that version 0.1 stored open offline, without its figures and its last failure', async (t) => {
  const { owner, event, app } = await setUp(t, 1)
  await openCheckIn(app, event, 1)
  await app.page.goto(`${server.url}/app/manifest.json`)
  const failed = { status: 'error', error: { reason: 'offline' }, errorUpdateCount: 1, fetchFailureCount: 1 }
  const query = (queryKey, data) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, dataUpdatedAt: Date.now(), dataUpdateCount: 1, ...failed },
  })
  const queries = [
    query(['events'], { events: [omit(await owner.ok.get(event.path), ['figures'])], invites: [] }),
    query(['figures', event.id], { revision: 1, attendance: { valid: 1, checkedIn: 0 }, sales: { sold: 1 } }),
  ]
  const released = { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } }
  await app.stored({ [`cache/${owner.user.id}/queries/1`]: JSON.stringify(released) })
  server.faults.failing = true
  await app.page.goto(`${server.url}/app/`)
  await app.openEvent(event.name)
  await app.sees('Could not load the figures')
  await app.tab('Check-in')
  await app.sees('Guest No1')
})

test('with storage full to the brim, the app starts and sends its queue', async (t) => {
  const { event, tickets, present, app } = await setUp(t, 2)
  await openScanner(app, event, 2)
  server.faults.failing = true
  await scan(app, tickets[0], 'Checked in')
  // Chromium takes half a minute to notice a lowered quota, so this refuses writes until something is deleted.
  await app.context.addInitScript(() => {
    const { put, delete: remove } = IDBObjectStore.prototype
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
    IDBObjectStore.prototype.delete = function (keys) {
      IDBObjectStore.prototype.put = put
      return remove.call(this, keys)
    }
  })
  server.faults.failing = false
  await app.page.reload()
  await app.button(/^This phone/).waitFor()
  await eventually(async () => assert.equal(await present(), 1))
})

// Each is run in the page before the app.
const TABS = {
  'without what plain http lacks': () =>
    ['locks', 'storage', 'serviceWorker'].forEach((name) => delete Navigator.prototype[name]),
  'when the older one is not told': () => Object.defineProperty(BroadcastChannel.prototype, 'onmessage', { set() {} }),
}

for (const [how, prepare] of Object.entries(TABS)) {
  test(`two tabs never admit one ticket twice, ${how}`, async (t) => {
    const { event, tickets, present, app: first } = await setUp(t, 2)
    await first.context.addInitScript(prepare)
    await first.page.reload()
    await openScanner(first, event, 2)
    await hasStored(first, event.name)
    server.faults.failing = true
    await scan(first, tickets[0], 'Checked in')

    const second = helpersFor(await first.context.newPage())
    await second.page.goto(first.page.url())
    await scan(second, tickets[0], /^Already checked in/)
    await scan(second, tickets[1], 'Checked in')
    await showCode(first.page, tickets[1].code)
    await first.sees('The app was opened in another tab')
    await first.shot('another-tab')

    await second.page.close()
    await first.tap('Use it here')
    await first.button('This phone: 2 unsent').waitFor()
    server.faults.failing = false
    await eventually(async () => assert.equal(await present(), 2))
  })
}
