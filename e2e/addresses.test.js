// Screens have addresses: a reload returns to the same one, and the browser's Back stays inside the app.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { addMember, createEvent, sell } from '../backend/test/support/fixtures.js'
import { heading, visitEveryScreen } from './support/addresses.js'
import { openCheckIn } from './support/door.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)
const owner = await server.signIn(undefined, 'Olga')
const event = await createEvent(owner)
const [ticket] = await sell(owner, event, 1)
const ROW = 'Guest No1, Yet to arrive'

const isAt = (app, path) => app.page.waitForURL((url) => url.pathname === `/app${path}`)

test('Back and Forward walk through the screens, also after a reload', async (t) => {
  const app = await phone(t, owner)
  await openCheckIn(app, event, 1)
  await app.tap(ROW)
  await isAt(app, `${event.path}/attendees/${ticket.code}`)
  await app.page.goBack()
  await app.button(ROW).waitFor()
  await app.page.goForward()
  await heading(app, 'Attendee')

  await app.page.reload()
  await heading(app, 'Attendee')
  await app.sees('Guest No1')
  await app.page.goBack()
  await app.button(ROW).waitFor()
  await app.page.goBack()
  await heading(app, 'Dashboard')
  await app.page.goBack()
  await app.sees('Your events')
})

test('every screen opens from its address, and its arrow leads back into the app', async (t) => {
  await visitEveryScreen(await phone(t, owner), { server, event, ticket })
})

test('Back out of a form asks first, and keeping the form keeps its address', async (t) => {
  const app = await phone(t, owner)
  await app.tap('Create Event')
  await app.fill('Event name', 'Half typed')
  await app.page.evaluate(() => history.back())
  await app.answer('Keep editing')
  await isAt(app, '/new-event')
  assert.equal(await app.labelled('Event name').inputValue(), 'Half typed')

  const asked = app.page.waitForEvent('dialog')
  await app.page.evaluate(() => void setTimeout(() => location.reload()))
  await (await asked).dismiss()
  await app.page.evaluate(() => history.back())
  await app.answer('Discard')
  await app.sees('Your events')
  await isAt(app, '/events')
})

test('an address opens nothing that the user may not see', async (t) => {
  const stranger = await phone(t, undefined, { start: `/app${event.path}/scan` })
  await stranger.button('Send code').waitFor()

  const member = await addMember(server, owner, event, 'checkin_staff')
  const staff = await phone(t, member, { start: `/app${event.path}/import` })
  await staff.sees('Your role does not allow this')
  await staff.page.goto(`${server.url}/app${event.path}/announcements`)
  await heading(staff, 'Dashboard')
  await staff.page.goto(`${server.url}/app/events/${crypto.randomUUID()}/scan`)
  await staff.sees('This event is no longer open to you')
  await staff.page.goto(`${server.url}/app/no/such/screen`)
  await staff.sees('Your events')
})

test('an invite’s link for somebody else than the signed-in user says so', async (t) => {
  const start = '/app/sign-in?email=jo.k1987%40example.com'
  const app = await phone(t, owner, { start, viewport: { width: 320, height: 568 } })
  await app.sees('This invite is for jo.k1987@example.com')
  await app.shot('invite-for-another')
  await app.page.goto(`${server.url}/app/sign-in?email=${encodeURIComponent(owner.user.email)}`)
  await app.sees('Your events')
  assert.equal(await app.text(/^This invite is for/).count(), 0)
})

test('an event opened by its address says that it is loading or failed, not that it is gone', async (t) => {
  server.faults.failing = true
  t.after(() => (server.faults.failing = false))
  const app = await phone(t, owner, { start: `/app${event.path}/check-in` })
  await app.button('Try again').waitFor()
  await app.button('Back to your events').waitFor()
  await app.shot('address-failed')
  server.faults.failing = false
  await app.tap('Try again')
  await app.button(ROW).waitFor()
})

test('the inner screens wait for their script, and open by themselves when it comes', async (t) => {
  const app = await phone(t, owner)
  await app.context.route('**/innerScreens-*', (route) => route.abort())
  await app.page.reload()
  await app.openEvent(event.name)
  await app.sees(/^Part of the app is still to download/)
  await app.shot('inner-script-failed')
  await app.context.unroute('**/innerScreens-*')
  await heading(app, 'Dashboard')
})
