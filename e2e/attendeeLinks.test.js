// A ticket's personal link on Attendee Detail: mailing it and replacing it.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { addMember, fullRoster } from '../backend/test/support/fixtures.js'
import { recipients, startMailing } from '../backend/test/support/mailing.js'
import { SMALL, startDesk } from './support/desk.js'
import { fillWalkIn, openCheckIn } from './support/door.js'
import { launchBrowser, openApp } from './support/world.js'

const { server, phone, setUp } = await startDesk()
const browser = await launchBrowser()
after(() => browser.close())

test('replacing a link says what stops working, and the screen follows the ticket to its new code', async (t) => {
  const { event, tickets, app, detail } = await setUp(t, 1)
  await openCheckIn(app, event, 1)
  await app.tap('Guest No1, Yet to arrive')
  await app.sees(tickets[0].link)
  await app.tap('Replace link')
  await app.sees(/^The old link and the ticket’s code stop working at once/)
  await app.answer('Replace link')
  await app.sees('The link was replaced.')
  const { code, link } = await detail(tickets[0])
  assert.notEqual(code, tickets[0].code)
  await app.sees(link)
  await app.page.waitForURL(`**/attendees/${code}`)
  await app.page.reload()
  await app.sees(code)
})

test('staff are told when their walk-in’s link was replaced, and online nothing speaks of scanning', async (t) => {
  const { owner, event } = await setUp(t, 0, { format: 'online', joinOpensMinutes: 120 })
  const staff = await phone(t, await addMember(server, owner, event, 'checkin_staff'), SMALL)
  await openCheckIn(staff, event, 0)
  await staff.tap('Walk-in')
  await fillWalkIn(staff, { firstName: 'Bo', country: 'Namibia' })
  await staff.tap('Save and check in')
  await staff.sees(/^Ticket code/)
  const [{ id }] = await fullRoster(owner, event)
  await owner.ok.post(`${event.path}/tickets/${id}/link`)
  await staff.sees(/^Their link was replaced/)
  await staff.tap('Open attendee')
  await staff.sees('Personal join link')
  await staff.sees(/^Their link was replaced/)
  await staff.shot('attendee-link-replaced')
  assert.deepEqual([await staff.button('Share link').count(), await staff.text(/scan/i).count()], [0, 0])
})

test('staff correct a mailed address, are told that its link is dead, and mail the new one without seeing it', async (t) => {
  const world = await startMailing(t, [{ email: 'ana@guests.exmaple' }], { webBuild: process.env.WEB_BUILD })
  const { owner, event, mails } = world
  await world.mailed('all')
  const staff = await openApp(browser, world.server.url, await addMember(world.server, owner, event, 'checkin_staff'))
  t.after(staff.close)
  await openCheckIn(staff, event, 1)
  await staff.tap(/^Guest No1, /)
  await staff.tap('Edit contact')
  await staff.fill('E-mail', 'ana@guests.example')
  await staff.tap('Save contact')
  await staff.sees(/^Their link was replaced/)
  await staff.tap('E-mail this link')
  await staff.sees('Link sent to ana@guests.example.')
  assert.deepEqual(recipients(mails()), ['ana@guests.example', 'ana@guests.exmaple'])
  assert.equal(await staff.text(/\/t\//).count(), 0)
})
