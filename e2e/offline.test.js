// The web app with its server stopped: it starts, works the door and updates, and every scan arrives once.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eventually } from '../backend/test/support/eventually.js'
import { createEvent, fullRoster, sell } from '../backend/test/support/fixtures.js'
import { heading, visitEveryScreen } from './support/addresses.js'
import { showCode } from './support/camera.js'
import { fillWalkIn, installPrinter, openScanner, seesVerdict } from './support/door.js'
import { startOfflineWorld } from './support/offline.js'

const { server, phone, release, stop } = await startOfflineWorld()
after(stop)
// Longer than the app must lie untouched before a new version takes over.
const PAST_QUIET_MS = 5000

async function setUp(t) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  const tickets = await sell(owner, event, 2)
  const app = await phone(t, owner)
  const printer = await installPrinter(app)
  await openScanner(app, event, 2)
  return { owner, event, tickets, app, printer }
}

async function scan(app, ticket, verdict = 'Checked in') {
  await showCode(app.page, ticket.code)
  await seesVerdict(app, verdict, `${ticket.firstName} ${ticket.lastName}`)
}

async function addWalkInAndPrint({ app, printer }) {
  await app.back()
  await app.tap('Walk-in')
  await fillWalkIn(app, { firstName: 'Wanda', country: 'Germany' })
  await app.tap('Save and check in')
  await app.tap('Print badge')
  await app.tap('Print')
  await eventually(() => assert.match(printer.pages.at(-1), /Wanda/))
  await app.button('This phone: 3 unsent').waitFor()
}

async function seesAllArriveOnce({ app, owner, event }) {
  await app.button(/unsent$/).waitFor({ state: 'hidden' })
  const present = (await fullRoster(owner, event)).filter((ticket) => ticket.checkedInAt)
  assert.deepEqual(present.map((ticket) => ticket.firstName).sort(), ['Guest', 'Wanda'])
  const operations = await server.app.locals.db('operations').where({ eventId: event.id })
  assert.equal(operations.length, 3)
}

async function fetchNewVersion(app, title) {
  await release(title)
  await app.page.evaluate(() => navigator.serviceWorker.ready.then((registration) => void registration.update()))
  await eventually(async () =>
    assert.ok(await app.page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))),
  )
}

test('with the server stopped: reload, scan, add a walk-in, print and reload; then all arrives once', async (t) => {
  const world = await setUp(t)
  const { app, tickets } = world
  const missing = []
  app.context.on('requestfailed', (request) => request.url().includes('/app/') && missing.push(request.url()))

  await server.restart(async () => {
    await app.page.reload()
    await scan(app, tickets[0])
    await addWalkInAndPrint(world)
    await app.page.reload()
    await app.button('This phone: 3 unsent').waitFor()
    await app.sees('Wanda Walker')
    await app.shot('offline-after-reload')
    const fonts = await app.page.evaluate(() => [...document.fonts].map((font) => font.status))
    assert.deepEqual(new Set(fonts), new Set(['loaded']))
  })
  await seesAllArriveOnce(world)
  assert.deepEqual(
    missing.filter((url) => !url.endsWith('/sw.js')),
    [],
  )
})

test('with the server stopped, every screen comes back from a reload', async (t) => {
  const { app, event, tickets } = await setUp(t)
  await app.back()
  await eventually(async () => assert.match(Object.values(await app.stored()).join(), /yetToArrive/))
  await server.restart(async () => {
    for (const name of ['Check-in', 'Announcements', 'Gallery', 'Team', 'Dashboard']) {
      await app.tab(name)
      await heading(app, name)
      await app.page.reload()
      await app.page.getByRole('tab', { name, selected: true }).waitFor()
    }
    await app.figures('Tickets sold: 2')
    await app.tap('All events')
    await app.page.waitForURL((url) => !url.pathname.includes(event.id))
    await app.page.reload()
    await app.sees('No network. These are the events saved on this phone.')
    await visitEveryScreen(app, { server, event, ticket: tickets[0] })
    for (const typed of ['/', '/app']) {
      await app.page.goto(server.url + typed)
      await app.sees('Your events')
    }
  })
  assert.equal((await app.page.goto(`${server.url}/t/no-such-link`)).status(), 404)
})

test('a new version waits out the scanner, a form and an outage, and sends what the old one queued', async (t) => {
  const world = await setUp(t)
  const { app, tickets } = world
  async function staysOld() {
    await app.page.waitForTimeout(PAST_QUIET_MS)
    assert.equal(await app.page.title(), 'Event Organizer Check')
  }
  // The app's files can be had, but no scan gets through.
  server.faults.failing = true
  t.after(() => (server.faults.failing = false))
  await fetchNewVersion(app, 'Version two')

  await scan(app, tickets[0])
  await staysOld()
  await addWalkInAndPrint(world)
  await app.tap('Next walk-in')
  await app.fill('First name', 'Half')
  await staysOld()
  await server.restart(async () => {
    await app.back()
    await app.answer('Discard')
    await app.tab('Dashboard')
    await staysOld()
  })
  await app.page.waitForFunction(() => document.title === 'Version two')

  await server.restart(async () => {
    await app.page.reload()
    await app.button('This phone: 3 unsent').waitFor()
    await app.tab('Check-in')
    await app.tap('Scan')
    await scan(app, tickets[0], /^Already checked in/)
    assert.equal(await app.page.title(), 'Version two')
  })
  server.faults.failing = false
  await seesAllArriveOnce(world)
})

test('the app can be added to the home screen, and asks to keep its data', async (t) => {
  const app = await phone(t, await server.signIn())
  await app.context.addInitScript(() => (navigator.storage.persist = async () => (window.askedToKeep = true)))
  await app.page.reload()
  await app.page.waitForFunction(() => window.askedToKeep)

  const devTools = await app.context.newCDPSession(app.page)
  const { errors, data, url } = await devTools.send('Page.getAppManifest')
  const { display, start_url: start, icons } = JSON.parse(data)
  assert.deepEqual([errors, display, start], [[], 'standalone', '/app/'])
  for (const { src } of icons) assert.equal((await fetch(new URL(src, url))).headers.get('content-type'), 'image/png')
})
