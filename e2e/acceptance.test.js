// The specification's acceptance checks 1 to 8. Checks 9 to 12 stand with their features.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eventually } from '../backend/test/support/eventually.js'
import { addMember, createEvent, fullRoster, scan, sell } from '../backend/test/support/fixtures.js'
import { formatTime, MINUTE, toIso } from '../shared/src/times.js'
import { showCode } from './support/camera.js'
import { decodeQr, fillWalkIn, installPrinter, openCheckIn, openScanner, seesVerdict } from './support/door.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)

const colourOf = (verdict) => verdict.evaluate((card) => getComputedStyle(card).backgroundColor)
const [GREEN, AMBER, RED] = ['rgb(11, 131, 92)', 'rgb(245, 158, 11)', 'rgb(223, 19, 19)']

// An event with three tickets of 25.00, its Owner, and Sam on the staff.
async function newEvent() {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  const tickets = await sell(owner, event, [
    { firstName: 'Ana', lastName: 'López', company: 'Olmo Studio' },
    { firstName: 'Bo', lastName: 'Lind' },
    { firstName: 'Cy', lastName: 'Okoro' },
  ])
  const sam = await addMember(server, owner, event, 'checkin_staff', 'Sam')
  return { owner, sam, event, tickets, detail: (ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`) }
}

async function openDashboard(t, { owner, event }) {
  const dashboard = await phone(t, owner)
  await dashboard.openEvent(event.name)
  await dashboard.figures('Tickets sold: 3')
  return dashboard
}

async function openDoor(t, { sam, event }, open = openScanner) {
  const door = await phone(t, sam)
  await open(door, event, 3)
  return door
}

test('acceptance check 1: a new account has no events, and owns the one that it creates', async (t) => {
  const app = await phone(t)
  await app.signIn(server, 'new@example.com')
  await app.sees('No events yet')
  await app.tap('Create Event')
  await app.fill('Event name', 'Spring Meetup')
  await app.tap('Save event')
  await app.sees('No tickets yet')
  await app.tap('All events')
  await app.button(/Spring Meetup.*Owner/).waitFor()
})

test('acceptance check 2: three tickets of 25.00 on the Dashboard', async (t) => {
  const dashboard = await openDashboard(t, await newEvent())
  await dashboard.figures('Tickets sold: 3', 'Revenue: €75.00', 'General: 3/100', 'Checked in: 0', 'Yet to arrive: 3')
})

test('acceptance check 3: a scan is green, and a second device follows', async (t) => {
  const world = await newEvent()
  const dashboard = await openDashboard(t, world)
  const door = await openDoor(t, world)
  await door.shot('scanner-ready')
  await showCode(door.page, world.tickets[0].code)
  const verdict = await seesVerdict(door, 'Checked in', 'Ana López', 'General', 'Olmo Studio')
  assert.equal(await colourOf(verdict), GREEN)
  await dashboard.labelled('Checked in: 1').waitFor({ timeout: 5000 })
  await dashboard.figures('Yet to arrive: 2', 'Present: 33%', 'Scanned: 1')
  await door.shot('scanner-green')

  // A ticket that is held in view pales, and gets no second verdict.
  await eventually(async () => assert.notEqual(await colourOf(verdict), GREEN))
  await seesVerdict(door, 'Checked in', 'Ana López')
})

test('acceptance check 4: a second scan is amber, with the first time and member', async (t) => {
  const world = await newEvent()
  const { sam, event, tickets, detail } = world
  const at = toIso(Date.now() - 5 * MINUTE)
  await scan(sam, event, tickets[0].code, { at })
  const dashboard = await openDashboard(t, world)
  const door = await openDoor(t, world)
  await showCode(door.page, tickets[0].code)
  const title = `Already checked in at ${formatTime(at, event.timeZone)} by Sam`
  assert.equal(await colourOf(await seesVerdict(door, title)), AMBER)
  await door.shot('scanner-amber')
  await dashboard.figures('Checked in: 1', 'Yet to arrive: 2')
  assert.deepEqual(
    (await detail(tickets[0])).history.map((entry) => entry.at),
    [at],
  )
})

test('acceptance check 5: a ticket of another event is red', async (t) => {
  const [world, other] = await Promise.all([newEvent(), newEvent()])
  const door = await openDoor(t, world)
  await showCode(door.page, other.tickets[0].code)
  assert.equal(await colourOf(await seesVerdict(door, 'Not for this event')), RED)
  await door.shot('scanner-red')
})

test('acceptance check 6: a walk-in needs a country, and is then checked in', async (t) => {
  const world = await newEvent()
  const dashboard = await openDashboard(t, world)
  const door = await openDoor(t, world, openCheckIn)
  await door.tap('Walk-in')
  await door.shot('walk-in-empty')
  await fillWalkIn(door, { firstName: 'Wanda' })
  await door.tap('Save and check in')
  await door.page.getByRole('alert').getByText('Choose a country').waitFor()
  await door.shot('walk-in-error')
  await door.pick('Country', "Cote d'Ivoire", 'côte')
  await door.tap('Save and check in')
  await seesVerdict(door, 'Checked in', 'Wanda Walker')
  await door.button('Print badge').waitFor()
  await dashboard.figures('Checked in: 1', 'Walk-ins: 1')
  await door.shot('walk-in-done')
  const wanda = (await fullRoster(world.owner, world.event)).find((ticket) => ticket.firstName === 'Wanda')
  assert.deepEqual([wanda.source, wanda.countryCode, wanda.checkedInByName], ['walk_in', 'CI', 'Sam'])
})

test('acceptance check 7: two scans in airplane mode sync with their own times', async (t) => {
  const world = await newEvent()
  const scanned = world.tickets.slice(1)
  const dashboard = await openDashboard(t, world)
  const door = await openDoor(t, world)
  await door.context.setOffline(true)
  const windows = []
  for (const ticket of scanned) {
    const before = Date.now()
    await showCode(door.page, ticket.code)
    await seesVerdict(door, 'Checked in', `${ticket.firstName} ${ticket.lastName}`)
    windows.push([before, Date.now()])
  }
  await door.tap('This phone: 2 unsent')
  await door.sees('Waiting to be sent')
  await door.shot('history-offline')
  assert.equal((await world.detail(scanned[0])).checkedInAt, null)

  // Long enough that the time of syncing could not pass for the time of scanning.
  await door.page.waitForTimeout(2000)
  await door.context.setOffline(false)
  await dashboard.figures('Checked in: 2', 'Yet to arrive: 1')
  for (const [index, ticket] of scanned.entries()) {
    const at = Date.parse((await world.detail(ticket)).checkedInAt)
    assert.ok(at > windows[index][0] - 1000 && at < windows[index][1] + 1000)
  }
  await door.lacks('Waiting to be sent')
})

test('offline, a red verdict says how old the phone’s roster is', async (t) => {
  const door = await openDoor(t, await newEvent())
  await door.context.setOffline(true)
  await showCode(door.page, 'junk')
  await seesVerdict(door, 'Not for this event', /is from \d\d:\d\d/)
})

test('acceptance check 8: the badge shows name, company, type and QR code, and its print is recorded', async (t) => {
  const { sam, event, tickets, detail } = await newEvent()
  const [ana] = tickets
  await scan(sam, event, ana.code)
  const door = await phone(t, sam)
  const printer = await installPrinter(door)
  await openScanner(door, event, 3)
  await showCode(door.page, ana.code)
  await seesVerdict(door, 'Ana López')
  await door.tap('Print badge')
  const preview = door.labelled('Badge preview')
  assert.deepEqual((await preview.innerText()).split('\n'), ['Ana López', 'Olmo Studio', 'General', ana.code])
  assert.equal(await decodeQr(await preview.screenshot()), ana.code)
  await door.shot('badge')
  await door.tap('Print')
  await eventually(async () =>
    assert.deepEqual(
      (await detail(ana)).prints.map((print) => print.result),
      ['ok'],
    ),
  )

  const paper = await door.context.newPage()
  await paper.setContent(printer.pages[0])
  assert.equal(await decodeQr(await paper.screenshot()), ana.code)
})
