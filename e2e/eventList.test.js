// The Event List's figures, by role and by format.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { addMember, createEvent, operation, sell } from '../backend/test/support/fixtures.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)

test('each event shows who is present in its format’s words, and its sales to those who may see them', async (t) => {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  const name = 'Internationale Fachtagung für Veranstaltungstechnik und Besucherführung'
  await sell(owner, await createEvent(owner, { name, format: 'online', venue: undefined }), 2)
  const [first, second] = await sell(owner, event, 3)
  const checkIn = ({ code }) =>
    owner.ok.post(`${event.path}/checkins`, { deviceId: 'door', operations: [operation('check_in', { code })] })
  await checkIn(first)

  const app = await phone(t, owner)
  await app.figures('Sold: 3/100', 'Checked in: 1/3', 'Sold: 2/100', 'Joined: 0/2')
  await app.shot('event-list-figures')
  await app.openEvent(event.name)
  await checkIn(second)
  await app.tap('All events')
  await app.figures('Checked in: 2/3')

  const viewport = { width: 320, height: 568 }
  const staff = await phone(t, await addMember(server, owner, event, 'checkin_staff', 'Sam'), { viewport })
  await staff.figures('Checked in: 2/3')
  assert.equal(await staff.labelled(/^Sold/).count(), 0)
  await staff.shot('event-list-staff')
})
