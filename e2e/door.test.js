// The door's screens beyond the acceptance checks: search, a denied camera, attendees, and what needs attention.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eventually } from '../backend/test/support/eventually.js'
import { addMember, createEvent, fullRoster, GENERAL, scan, sell } from '../backend/test/support/fixtures.js'
import { showCode, showPicture } from './support/camera.js'
import { fillWalkIn, openCheckIn, openScanner, seesVerdict } from './support/door.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)
const SEARCH = 'Name, e-mail or code'

async function setUp(t, people, fields, options) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner, fields)
  const tickets = await sell(owner, event, people)
  const detail = (ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`)
  return { owner, event, tickets, detail, app: await phone(t, owner, options) }
}

async function typeAndEnter(app, label, text) {
  await app.labelled(label).pressSequentially(text)
  await app.page.keyboard.press('Enter')
}

test('field cases 1 and 3: junk, a valid and a cancelled ticket scan in a row; one shown again is amber', async (t) => {
  const { event, tickets, app } = await setUp(t, [{}, { status: 'cancelled' }])
  await openScanner(app, event, 2)
  await showCode(app.page, 'junk')
  await seesVerdict(app, 'Not for this event')
  await showCode(app.page, tickets[0].code)
  await seesVerdict(app, 'Checked in', 'Guest No1')
  await showCode(app.page, tickets[1].code)
  await seesVerdict(app, 'Ticket cancelled', 'Guest No2')
  await showPicture(app.page, null)
  // Longer than a code counts as held in view.
  await app.page.waitForTimeout(2500)
  await showCode(app.page, tickets[0].code)
  await seesVerdict(app, /^Already checked in at \d\d:\d\d by Olga$/)
})

test('with the camera denied, the scanner offers the settings or typing the code', async (t) => {
  const { event, tickets, app, detail } = await setUp(
    t,
    1,
    {},
    { camera: 'denied', viewport: { width: 320, height: 640 } },
  )
  await openScanner(app, event, 1)
  await app.sees('The camera is not allowed')
  await app.shot('scanner-denied')
  await app.tap('Open settings')
  await app.sees(/^Allow the camera in this site’s settings/)
  await app.tap('Type the code')
  await typeAndEnter(app, 'Ticket code', tickets[0].code.toLowerCase())
  await seesVerdict(app, 'Checked in')
  await app.shot('scanner-typed')
  await eventually(async () => assert.equal((await detail(tickets[0])).checkInMethod, 'manual'))
})

test('field cases 4 and 9: one e-mail finds seven tickets, and a hand scanner checks them in one by one', async (t) => {
  const { event, tickets, app } = await setUp(t, [
    ...Array(7).fill({ email: 'desk@kite.example' }),
    { firstName: 'Zoë' },
  ])
  await openCheckIn(app, event, 8)
  await app.fill(SEARCH, 'desk@kite.example')
  await app.lacks('Zoë No8')
  assert.equal(await app.button(/, Yet to arrive$/).count(), 7)
  await app.page.keyboard.press('Enter')
  assert.equal(await app.page.getByRole('status').count(), 0)
  await app.fill(SEARCH, 'nobody')
  await app.sees('Nobody matches')
  await app.shot('check-in-no-match')

  await typeAndEnter(app, SEARCH, ` ${tickets[0].code.toLowerCase()}`)
  await seesVerdict(app, 'Checked in', 'Guest No1')
  await app.page.keyboard.type(`${tickets[7].code}\n`)
  await seesVerdict(app, 'Checked in', 'Zoë No8')
  await app.shot('check-in-hand-scanner')
  await app.tap('Close')
  await app.shot('check-in')
  await app.choose('Yet to arrive 6')
  await app.lacks('Zoë No8')
  assert.equal(await app.button(/, Yet to arrive$/).count(), 6)
})

test('field cases 7 and 10: of 10,000 attendees few rows are mounted, and the last scans offline after a restart', async (t) => {
  const { event, tickets, app } = await setUp(t, 10_000)
  await openCheckIn(app, event, 10_000)
  assert.ok((await app.button(/, Yet to arrive$/).count()) < 100)
  await app.page.waitForFunction(() =>
    ['"complete":true', 'yetToArrive'].every((text) =>
      Object.values(localStorage).some((value) => value.includes(text)),
    ),
  )
  await app.context.route('**/events{,/**}', (route) => route.abort())
  await app.page.reload()
  await openCheckIn(app, event, 10_000)
  await app.fill(SEARCH, 'no10000 guest')
  await app.button('Guest No10000, Yet to arrive').waitFor()
  await app.tap('Scan')
  await showCode(app.page, tickets.at(-1).code)
  await seesVerdict(app, 'Checked in', 'Guest No10000')
})

test('Attendee Detail checks in, undoes, edits, cancels and restores, and staff get only their part', async (t) => {
  const person = {
    firstName: 'Siobhán',
    lastName: 'O’Brien',
    email: 'siobhan@example.com',
    company: 'Kite',
    countryCode: 'IE',
  }
  const { owner, event, tickets, app, detail } = await setUp(t, [person])
  await openCheckIn(app, event, 1)
  await app.tap('Siobhán O’Brien, Yet to arrive')
  await app.sees('€25.00')
  await app.shot('attendee')
  await app.tap('Check in')
  await app.sees('Checked in by Olga')

  const staff = await phone(t, await addMember(server, owner, event, 'checkin_staff'), {
    viewport: { width: 320, height: 640 },
  })
  await openCheckIn(staff, event, 1)
  await staff.tap('Siobhán O’Brien, Checked in')
  await staff.sees('Checked in by Olga')
  assert.equal(await staff.text(/^(Undo check-in|Cancel ticket|Paid|Share link)$/).count(), 0)
  await staff.shot('attendee-staff')

  await app.context.setOffline(true)
  await app.tap('Undo check-in')
  await app.answer('Undo check-in')
  await app.tap('Edit contact')
  await app.fill('Company (optional)', 'R&D <Labs>')
  await app.back()
  await app.answer('Keep editing')
  await app.tap('Save contact')
  await app.sees('R&D <Labs>')
  await app.sees('Check-in undone by Olga')
  await app.shot('attendee-offline')
  await app.context.setOffline(false)
  await staff.sees('R&D <Labs>')
  await staff.button('Check in').waitFor()

  await app.tap('Cancel ticket')
  await app.answer('Cancel ticket')
  await staff.sees('Cancelled')
  await app.tap('Restore ticket')
  await staff.sees('Yet to arrive')
  assert.deepEqual(
    (await detail(tickets[0])).history.map((entry) => entry.action),
    ['check_in', 'undo'],
  )
})

test('a walk-in whose e-mail holds a ticket asks to open that attendee', async (t) => {
  const { owner, event, app } = await setUp(t, [{ firstName: 'Ana', lastName: 'López', email: 'ana@example.com' }])
  await openCheckIn(app, event, 1)
  await app.tap('Walk-in')
  await fillWalkIn(app, { firstName: 'Mateo', email: 'Ana@Example.com', country: 'Spain' })
  await app.tap('Save and check in')
  await app.sees('Open existing attendee?')
  await app.shot('walk-in-existing')
  await app.answer('Add anyway')
  await seesVerdict(app, 'Mateo Walker')
  await app.tap('Next walk-in')
  await fillWalkIn(app, { firstName: 'Ana', email: 'ana@example.com', country: 'Spain' })
  await app.tap('Save and check in')
  await app.answer('Open attendee')
  await app.page.getByRole('heading', { name: 'Ana López' }).waitFor()
  await eventually(async () => assert.equal((await fullRoster(owner, event)).length, 2))
})

test('field case 15: the offline walk-in who lost the last place needs attention, and is corrected', async (t) => {
  const ticketTypes = [
    { ...GENERAL, capacity: 1 },
    { ...GENERAL, name: 'Standing' },
  ]
  const { owner, event, app } = await setUp(t, 0, { ticketTypes })
  const late = await phone(t, owner)
  for (const [door, firstName] of [
    [app, 'Ada'],
    [late, 'Bo'],
  ]) {
    await openCheckIn(door, event, 0)
    await door.shot('check-in-empty')
    await door.context.setOffline(true)
    await door.tap('Walk-in')
    await fillWalkIn(door, { firstName, country: 'Namibia' })
    await door.tap('Save and check in')
    await door.sees(/^Temporary code TMP\w{9}\./)
  }
  await app.context.setOffline(false)
  await app.sees(/^Ticket code (?!TMP)\w{12}$/)
  await app.tap('Next walk-in')
  await fillWalkIn(app, { firstName: 'Cy', country: 'Namibia' })
  await app.choose('General · full')
  await app.tap('Save and check in')
  await app.sees('Ticket type full')

  await late.context.setOffline(false)
  await late.sees('Ticket type full')
  await late.tap('Done')
  await late.tap('This phone: 1 to fix')
  await late.sees('Needs attention')
  await late.shot('history-attention')
  await late.tap('Correct')
  await late.choose('Standing · €25.00')
  await late.tap('Save and check in')
  await late.sees(/^Ticket code (?!TMP)\w{12}$/)
  assert.deepEqual(
    (await fullRoster(owner, event)).map((ticket) => ticket.firstName),
    ['Ada', 'Bo'],
  )
})

test('a lapsed session keeps its scan, and an ended event closes the scanner', async (t) => {
  const { owner, event, tickets, app } = await setUp(t, 1)
  await openScanner(app, event, 1)
  await app.context.setOffline(true)
  await showCode(app.page, tickets[0].code)
  await seesVerdict(app, 'Checked in')
  await owner.ok.post('/auth/sign-out')
  await app.context.setOffline(false)
  await app.sees(/^Your session has ended/)
  await app.fill('E-mail', owner.user.email)
  await app.tap('Send code')
  await app.sees('Enter your code')
  await app.fill('Sign-in code', server.codeFor(owner.user.email))
  await app.sees('Your events')

  const again = await server.signIn(owner.user.email)
  await eventually(async () => assert.ok((await fullRoster(again, event))[0].checkedInAt))
  await openCheckIn(app, event, 1)
  await app.tap('Scan')
  await again.ok.post(`${event.path}/end`)
  await app.sees(/^Nobody can be checked in/)
})

test('a green from an outdated list turns amber or red as soon as the server answers', async (t) => {
  const { owner, event, tickets, app } = await setUp(t, 2)
  await openScanner(app, event, 2)
  await app.context.route('**/roster?*', (route) => route.abort())
  await scan(owner, event, tickets[0].code, { at: new Date(Date.now() - 60_000).toISOString() })
  await owner.ok.post(`${event.path}/tickets/${tickets[1].id}/cancel`)
  await showCode(app.page, tickets[0].code)
  await seesVerdict(app, /^Already checked in/, 'Guest No1')
  await showCode(app.page, tickets[1].code)
  await seesVerdict(app, 'Ticket cancelled', /It is under Needs attention/)
})

test('a walk-in that is half typed outlasts the event’s end and reopening', async (t) => {
  const { owner, event, app } = await setUp(t, 0)
  await openCheckIn(app, event, 0)
  await app.tap('Walk-in')
  await fillWalkIn(app, { firstName: 'Mei', country: 'China' })
  await owner.ok.post(`${event.path}/end`)
  await app.sees('This event has ended')
  assert.ok(await app.button('Save and check in').isDisabled())
  await owner.ok.post(`${event.path}/reopen`)
  await app.tap('Save and check in')
  await seesVerdict(app, 'Checked in', 'Mei Walker')
})
