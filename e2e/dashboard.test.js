// The Dashboard's figures for running the door.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { addMember, createEvent, GENERAL, operation, scan, sell, send } from '../backend/test/support/fixtures.js'
import { ONLINE } from '../backend/test/support/ticketPage.js'
import { DAY, MINUTE, toIso } from '../shared/src/times.js'
import { SEARCH } from './support/desk.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)
const owner = await server.signIn(undefined, 'Olga')

const SPEAKERS = 'Speakers, sponsors and their accompanying guests (both days)'
const tall = (width) => ({ viewport: { width, height: 2500 } })

// A trial scan two days ago, then a rush over the last hour at two doors, which both admit one ticket.
async function busyEvent() {
  const event = await createEvent(owner, {
    ticketTypes: [
      { ...GENERAL, capacity: 500 },
      { ...GENERAL, name: SPEAKERS },
    ],
  })
  const soldAt = (index) => toIso(Date.now() - index * 9 * MINUTE)
  const tickets = await sell(
    owner,
    event,
    Array.from({ length: 300 }, (_, index) => ({ soldAt: soldAt(index) })),
  )
  const ticketTypeId = event.ticketTypes[1].id
  const speakers = await sell(
    owner,
    event,
    ['Ana', 'Bo'].map((firstName) => ({ firstName, lastName: 'Lind', ticketTypeId })),
  )
  const staff = await addMember(server, owner, event, 'checkin_staff', 'Maximiliane Featherstonehaugh-Okonkwo')
  const minutesAgo = (index) => (index === 0 ? 2 * 1440 : 45 + 44 * ((index - 100) / 100) ** 3)
  const scans = tickets
    .slice(0, 200)
    .map(({ code }, index) =>
      operation('check_in', { code, at: toIso(Math.round(Date.now() - minutesAgo(index) * MINUTE)) }),
    )
  await send(staff, event, scans, 'north')
  for (const { code } of [tickets[1], speakers[0]]) await scan(owner, event, code, {}, 'south')
  return { event, staff, speakers }
}

test('an Owner sees types, arrivals and phones live, and a type’s bar opens who is missing', async (t) => {
  const { event, staff, speakers } = await busyEvent()
  const app = await phone(t, owner, tall(390))
  await app.openEvent(event.name)
  await app.figures(
    /^Checked in over time: 201 since \d\d:\d\d on \d+ \w+$/,
    /^Maximiliane .*: 200 checked in. Last heard \d\d:\d\d/,
    /^Olga: 2 checked in/,
  )
  await app.sees('1 ticket used twice')
  await app.shot('dashboard-figures')
  await app.page.setViewportSize(tall(320).viewport)
  await app.shot('dashboard-figures-320')

  await app.tap('Search')
  await app.fill(SEARCH, 'an earlier search')
  await app.sees('Nobody matches')
  await app.tab('Dashboard')
  await app.tap(`${SPEAKERS}: 1 of 2 checked in`)
  await app.sees('Bo Lind')
  assert.equal(await app.text(/^(Ana Lind|Guest No\d+)$/).count(), 0)
  await scan(staff, event, speakers[1].code, {}, 'north')
  await app.tab('Dashboard')
  await app.figures(`${SPEAKERS}: 2 of 2 checked in`, /^Maximiliane .*: 201 checked in/)

  const atDoor = await phone(t, staff)
  await atDoor.openEvent(event.name)
  await atDoor.figures('General: 200 of 300 checked in')
  assert.equal(await atDoor.text(/Staff phones|used twice/).count(), 0)
})

test('online, the figures speak of joining, and a day-old update carries its date', async (t) => {
  const event = await createEvent(owner, { ...ONLINE, name: 'Webinar', endAt: toIso(Date.now() + 3 * DAY) })
  const [ticket] = await sell(owner, event, 3)
  await scan(owner, event, ticket.code, { method: 'manual' })
  const app = await phone(t, owner, tall(320))
  await app.page.clock.install()
  await app.page.reload()
  await app.openEvent(event.name)
  await app.figures('Joined: 1', 'Not joined: 2', 'General: 1 of 3 joined', /^Joined over time/)
  assert.equal(await app.text(/checked in|yet to arrive|scanned/i).count(), 0)

  await app.context.setOffline(true)
  await app.sees(/^Last updated \d\d:\d\d$/)
  await app.page.clock.fastForward(DAY)
  await app.sees(/^Last updated \d\d:\d\d on \d+ \w+$/)
  await app.shot('dashboard-online-outdated-320')
})

test('counts read alike in tiles and in sentences, whatever the phone’s language', async (t) => {
  const event = await createEvent(owner, { name: 'Messe', ticketTypes: [{ ...GENERAL, capacity: 2000 }] })
  await sell(owner, event, 1200)
  const app = await phone(t, owner, { locale: 'de-DE' })
  await app.openEvent(event.name)
  await app.sees('1,200 valid tickets')
  await app.figures('Yet to arrive: 1,200')
})
