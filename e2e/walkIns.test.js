// Walk-ins and contact edits: their forms, and what becomes of those that the server turns down.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { eventually } from '../backend/test/support/eventually.js'
import { fullRoster, GENERAL, sell } from '../backend/test/support/fixtures.js'
import { showCode } from './support/camera.js'
import { SEARCH, SMALL, startDesk } from './support/desk.js'
import { fillWalkIn, openCheckIn, seesVerdict } from './support/door.js'

const { setUp } = await startDesk()
const SCARCE = {
  ticketTypes: [
    { ...GENERAL, capacity: 1 },
    { ...GENERAL, name: 'Standing' },
  ],
}

// Gives the walk-in's temporary code.
async function walkInOffline(app, event, person) {
  await openCheckIn(app, event, 0)
  await app.context.setOffline(true)
  await app.tap('Walk-in')
  await fillWalkIn(app, { country: 'Namibia', ...person })
  await app.tap('Save and check in')
  return (await app.text(/^Temporary code/).textContent()).match(/TMP\w{9}/)[0]
}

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

test('on a small screen the field in error comes into view, and a double tap on Save leaves the result up', async (t) => {
  const { event, app } = await setUp(t, 0, {}, SMALL)
  await openCheckIn(app, event, 0)
  await app.tap('Walk-in')
  await fillWalkIn(app, { firstName: 'Mei' })
  await app.tap('Save and check in')
  await eventually(async () => {
    const error = await app.page.getByRole('alert').filter({ hasText: 'Choose a country' }).boundingBox()
    const footer = await app.text('Not saved yet. See the marked fields.').boundingBox()
    assert.ok(error.y > 0 && error.y + error.height < footer.y)
  })
  await app.shot('walk-in-error-320')

  await app.pick('Country', 'China', 'China')
  const { x, y, width, height } = await app.button('Save and check in').boundingBox()
  await app.page.clock.install()
  await app.page.clock.pauseAt(Date.now() + 5000)
  const tapThere = () => app.page.mouse.click(x + width / 2, y + height / 2)
  await tapThere()
  await app.page.clock.runFor(100)
  await seesVerdict(app, 'Mei Walker')
  await tapThere()
  await app.page.clock.resume()
  await app.sees(/^Ticket code (?!TMP)\w{12}$/)
  await app.shot('walk-in-done-320')
})

test('a refused walk-in is found by name and by badge, and is corrected from their latest typing', async (t) => {
  const { owner, event, app } = await setUp(t, 0, SCARCE)
  const tempCode = await walkInOffline(app, event, { firstName: 'Bo', lastName: 'Smyth' })
  await app.tap('Done')
  await app.tap('Bo Smyth, Checked in')
  await app.tap('Edit contact')
  await app.fill('Last name', 'Smith')
  await app.tap('Save contact')
  await app.page.getByRole('heading', { name: 'Bo Smith' }).waitFor()
  await app.back()
  await sell(owner, event, 1)
  await app.context.setOffline(false)

  await app.fill(SEARCH, 'smith')
  await app.button('Bo Smith, Needs attention').waitFor()
  await app.tap(/^This phone: 1 to fix/)
  await app.tap('Sync now')
  await app.sees('1 action is still unsent. 1 action needs attention.')
  await app.sees('Connected')
  await app.shot('history-attention')
  await app.back()
  await app.tap('Scan')
  await showCode(app.page, tempCode)
  await seesVerdict(app, 'Needs attention', 'Bo Smith', /Ticket type full$/)
  await app.shot('verdict-needs-attention')
  await app.tap('Fix it')
  await app.tap('Correct')
  assert.equal(await app.labelled('Last name').inputValue(), 'Smith')
  await app.fill('Last name', 'Smithe')
  await app.tap('Save and check in')
  await app.sees('Ticket type full')
  await app.choose('Standing · €25.00')
  await app.tap('Save and check in')
  await app.sees(/^Ticket code (?!TMP)\w{12}$/)
  await app.sees('Up to date')
  assert.equal((await fullRoster(owner, event)).find((ticket) => ticket.tempCode).lastName, 'Smithe')
})

test('“Same person” checks in the ticket that holds a refused walk-in’s address, and their badge scans', async (t) => {
  const { owner, event, app, detail } = await setUp(t, 0, {}, SMALL)
  const tempCode = await walkInOffline(app, event, { firstName: 'Bo' })
  const [held] = await sell(owner, event, [{ firstName: 'Bonnie', email: 'bo@example.com' }])
  await app.context.setOffline(false)
  await app.sees(/That ticket is in the name of Bonnie No1/)
  await app.shot('walk-in-same-person')
  await app.tap('Same person')
  await seesVerdict(app, 'Checked in', 'Bonnie No1')
  await eventually(async () => assert.ok((await detail(held)).checkedInAt))
  await app.tap('Done')
  await app.tap('Scan')
  await showCode(app.page, tempCode)
  await seesVerdict(app, /^Already checked in/, 'Bonnie No1')
})

test('Edit contact keeps a walk-in’s required fields, and asks before it takes another attendee’s address', async (t) => {
  const { owner, event, app } = await setUp(t, [{ email: 'ana@example.com' }])
  await openCheckIn(app, event, 1)
  await app.tap('Walk-in')
  await fillWalkIn(app, { firstName: 'Bo', country: 'Namibia' })
  await app.tap('Save and check in')
  await app.tap('Done')
  await app.tap('Bo Walker, Checked in')
  await app.tap('Edit contact')
  await fillWalkIn(app, { firstName: 'Bo', lastName: '', email: '' })
  await app.tap('Save contact')
  await app.sees('Enter a last name')
  await app.sees('Enter an e-mail address')
  await fillWalkIn(app, { firstName: 'Bo', email: 'ana@example.com' })
  await app.tap('Save contact')
  await app.sees('Guest No1 already holds a ticket with ana@example.com.')
  await app.answer('Save anyway')
  await eventually(async () =>
    assert.ok((await fullRoster(owner, event)).every(({ email }) => email === 'ana@example.com')),
  )
})

test('before joining opens, an online walk-in is pointed to Add guests', async (t) => {
  const { event, app } = await setUp(t, 0, { format: 'online' }, SMALL)
  await openCheckIn(app, event, 0)
  await app.tap('Walk-in')
  await app.sees(/^Joining opens at \d\d:\d\d/)
  await app.shot('walk-in-too-early')
  assert.equal(await app.button('Save and check in').count(), 0)
  await app.tap('Add guests')
  await app.page.getByRole('heading', { name: 'Add guests' }).first().waitFor()
})
