// The specification's acceptance checks 1 to 8, in order. Checks 9 to 12 stand with their features.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eventually } from '../backend/test/support/eventually.js'
import { addMember, createEvent, fullRoster, sell } from '../backend/test/support/fixtures.js'
import { formatTime } from '../shared/src/times.js'
import { showCode } from './support/camera.js'
import { decodeQr, fillWalkIn, installPrinter, openScanner, seesVerdict } from './support/door.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
const owner = await server.signIn('olga@example.com', 'Olga')
const event = await createEvent(owner)
const [ana, bo, cy] = await sell(owner, event, [
  { firstName: 'Ana', lastName: 'López', company: 'Olmo Studio' },
  { firstName: 'Bo', lastName: 'Lind' },
  { firstName: 'Cy', lastName: 'Okoro' },
])
const dashboard = await phone({ after }, owner)
const door = await phone({ after }, await addMember(server, owner, event, 'checkin_staff', 'Sam'))
after(stop)
const printer = await installPrinter(door)

const detail = (ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`)
const colourOf = (verdict) => verdict.evaluate((card) => getComputedStyle(card).backgroundColor)
const [GREEN, AMBER, RED] = ['rgb(11, 131, 92)', 'rgb(180, 83, 9)', 'rgb(223, 19, 19)']

test('acceptance check 1: a new account has no events, and owns the one that it creates', async (t) => {
  const app = await phone(t)
  await app.fill('E-mail', 'new@example.com')
  await app.tap('Send code')
  await app.sees(/printed a code for new@example\.com in its terminal/)
  await app.fill('Sign-in code', server.codeFor('new@example.com'))
  await app.sees('No events yet')
  await app.tap('Create Event')
  await app.fill('Event name', 'Spring Meetup')
  await app.tap('Save event')
  await app.sees('No tickets yet')
  await app.tap('All events')
  await app.button(/Spring Meetup.*Owner/).waitFor()
})

test('acceptance check 2: three tickets of 25.00 on the Dashboard', async () => {
  await dashboard.openEvent(event.name)
  await dashboard.figures('Tickets sold: 3', 'Revenue: €75.00', 'General: 3/100', 'Checked in: 0', 'Yet to arrive: 3')
})

test('acceptance check 3: a scan is green, and a second device follows', async () => {
  await openScanner(door, event, 3)
  await door.shot('scanner-ready')
  await showCode(door.page, ana.code)
  assert.equal(await colourOf(await seesVerdict(door, 'Checked in', 'Ana López', 'General · Olmo Studio')), GREEN)
  await dashboard.labelled('Checked in: 1').waitFor({ timeout: 5000 })
  await dashboard.figures('Yet to arrive: 2', 'Present: 33%', 'Scanned: 1')
  await door.shot('scanner-green')
})

test('a ticket that is held in view stays green, and pales', async () => {
  const verdict = await seesVerdict(door, 'Checked in')
  await eventually(async () => assert.notEqual(await colourOf(verdict), GREEN))
  await seesVerdict(door, 'Checked in', 'Ana López')
})

test('acceptance check 4: a second scan is amber, with the first time and member', async () => {
  await door.back()
  await door.tap('Scan')
  const { checkedInAt } = await detail(ana)
  const title = `Already checked in at ${formatTime(checkedInAt, event.timeZone)} by Sam`
  assert.equal(await colourOf(await seesVerdict(door, title)), AMBER)
  await door.shot('scanner-amber')
  await dashboard.figures('Checked in: 1', 'Yet to arrive: 2')
  assert.deepEqual(
    (await detail(ana)).history.map((entry) => entry.at),
    [checkedInAt],
  )
})

test('acceptance check 5: a ticket of another event is red', async () => {
  const [foreign] = await sell(owner, await createEvent(owner, { name: 'Another event' }), 1)
  await showCode(door.page, foreign.code)
  assert.equal(await colourOf(await seesVerdict(door, 'Not for this event')), RED)
  await door.shot('scanner-red')
})

test('acceptance check 6: a walk-in needs a country, and is then checked in', async () => {
  await door.back()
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
  await dashboard.figures('Checked in: 2', 'Walk-ins: 1')
  await door.shot('walk-in-done')
  const wanda = (await fullRoster(owner, event)).find((ticket) => ticket.firstName === 'Wanda')
  assert.deepEqual([wanda.source, wanda.countryCode, wanda.checkedInByName], ['walk_in', 'CI', 'Sam'])
  await door.tap('Done')
})

test('acceptance check 7: two scans in airplane mode sync with their own times', async () => {
  await door.context.setOffline(true)
  await door.tap('Scan')
  const windows = []
  for (const ticket of [bo, cy]) {
    const before = Date.now()
    await showCode(door.page, ticket.code)
    await seesVerdict(door, 'Checked in', `${ticket.firstName} ${ticket.lastName}`)
    windows.push([before, Date.now()])
  }
  await showCode(door.page, 'junk')
  await seesVerdict(door, 'Not for this event', /This phone’s list is from \d\d:\d\d/)
  await door.tap('This phone: 2 unsent')
  await door.sees('Waiting to be sent')
  await door.shot('history-offline')
  assert.equal((await detail(bo)).checkedInAt, null)

  // Long enough that the time of syncing could not pass for the time of scanning.
  await door.page.waitForTimeout(2000)
  await door.context.setOffline(false)
  await dashboard.figures('Checked in: 4', 'Yet to arrive: 0')
  for (const [index, ticket] of [bo, cy].entries()) {
    const at = Date.parse((await detail(ticket)).checkedInAt)
    assert.ok(at > windows[index][0] - 1000 && at < windows[index][1] + 1000)
  }
  await door.lacks('Waiting to be sent')
  await door.back()
})

test('acceptance check 8: the badge shows name, company, type and QR code, and its print is recorded', async () => {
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
