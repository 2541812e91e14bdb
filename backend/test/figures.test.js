// The figures that run the door: arrivals over time, and each phone's count.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { omit, pick, sumBy } from 'es-toolkit'
import fc from 'fast-check'
import { DAY, MINUTE, toIso } from '../../shared/src/times.js'
import * as ticketDetails from '../src/db/migrations/009_ticket_details.js'
import * as attendanceCounts from '../src/db/migrations/010_attendance_counts.js'
import { notePhonesHeard } from '../src/services/door/doorPhones.js'
import { doorHelpers } from './support/door.js'
import { addMember, createEvent, fullRoster, GENERAL, operation, scan, sell, send, walkIn } from './support/fixtures.js'
import { startTestServer } from './support/server.js'

const server = await startTestServer()
after(server.stop)
const owner = await server.signIn(undefined, 'Olga')
const { minute, figures, eventWith } = doorHelpers(owner)

test('arrivals are few, in order, and hold each check-in in its own span, over minutes or decades', async () => {
  const now = Date.now()
  const spreads = fc.constantFrom(30 * MINUTE, 200 * MINUTE, 3 * DAY, 15_000 * DAY)
  const times = spreads.chain((spread) =>
    fc.array(fc.noBias(fc.integer({ min: now - spread, max: now })), { minLength: 60, maxLength: 120 }),
  )
  const property = fc.asyncProperty(times, async (instants) => {
    const [event, ...tickets] = await eventWith(instants.length)
    const scans = tickets.map(({ code }, index) => operation('check_in', { code, at: toIso(instants[index]) }))
    await send(owner, event, [...scans, ...tickets.slice(0, 10).map(({ code }) => operation('undo', { code }))])
    const { arrivals, arrivalMinutes, checkedIn } = (await figures(event)).attendance
    const starts = arrivals.map(({ from }) => Date.parse(from))
    const within = (start) => instants.slice(10).filter((at) => at >= start && at < start + arrivalMinutes * MINUTE)
    assert.ok(arrivals.length <= 48)
    assert.deepEqual(
      starts,
      starts.toSorted((a, b) => a - b),
    )
    assert.deepEqual(
      arrivals.map(({ count }) => count),
      starts.map((start) => within(start).length),
    )
    assert.equal(
      sumBy(arrivals, ({ count }) => count),
      checkedIn,
    )
  })
  await fc.assert(property, { seed: 5, numRuns: 12 })
})

test('Owner and Admin see each phone with its person and count, and the tickets used twice; staff do not', async () => {
  const [event, first, second, third] = await eventWith(3)
  const staff = await addMember(server, owner, event, 'checkin_staff', 'Sam')
  const admin = await addMember(server, owner, event, 'admin', 'Kim')
  for (const { code } of [first, second, third]) await scan(staff, event, code, minute(1), 'north')
  await scan(admin, event, first.code, minute(2), 'south')
  await send(owner, event, [operation('undo', { code: third.code })], 'south')
  const { doors } = await admin.ok.get(`${event.path}/figures`)
  assert.equal(doors.usedTwice, 1)
  assert.deepEqual(
    doors.phones.map((phone) => omit(phone, ['heardAt'])),
    [
      { deviceId: 'north', name: 'Sam', checkIns: 2 },
      { deviceId: 'south', name: 'Olga', checkIns: 1 },
    ],
  )
  const ofStaff = await staff.ok.get(`${event.path}/figures`)
  assert.deepEqual(
    [ofStaff.doors, ofStaff.attendance.byType],
    [null, [{ ticketTypeId: first.ticketTypeId, valid: 3, checkedIn: 2 }]],
  )
  await owner.ok.post(`${event.path}/tickets/${first.id}/cancel`)
  assert.equal((await figures(event)).doors.usedTwice, 0)
})

test('a phone is heard when it sends or is connected, whenever its scans were made', async (t) => {
  const own = await startTestServer()
  t.after(own.stop)
  const host = await own.signIn()
  const event = await createEvent(host)
  const heard = async () => (await host.ok.get(`${event.path}/figures`)).doors.phones.map((phone) => phone.heardAt)
  const sentAt = own.clock.set(Date.now())
  await send(host, event, [walkIn(event, minute(1))], 'north')
  assert.deepEqual(await heard(), [toIso(sentAt)])
  own.clock.advance(MINUTE)
  await notePhonesHeard(own.app.locals, event.id, ['north', 'only-watching'])
  assert.deepEqual(await heard(), [toIso(sentAt + MINUTE)])
})

test('an event that an earlier version stored gets the same figures and tickets as a new one', async () => {
  const event = await createEvent(owner, { ticketTypes: [GENERAL, { ...GENERAL, name: 'Guest' }] })
  const tickets = await sell(
    owner,
    event,
    Array.from({ length: 70 }, (_, index) => ({ ticketTypeId: event.ticketTypes[index % 2].id })),
  )
  const [twice, undone, cancelled] = tickets
  await send(
    owner,
    event,
    tickets.slice(0, 60).map(({ code }, index) => operation('check_in', { code, ...minute(index) })),
    'north',
  )
  await send(
    owner,
    event,
    [
      operation('check_in', { code: twice.code }),
      operation('undo', { code: undone.code }),
      operation('print', { code: twice.code, printResult: 'ok', ...minute(1) }),
      operation('print', { code: twice.code, printResult: 'failed' }),
    ],
    'south',
  )
  await owner.ok.post(`${event.path}/tickets/${cancelled.id}/cancel`)
  async function state() {
    const { attendance, doors } = await figures(event)
    const roster = (await fullRoster(owner, event)).map((ticket) => ({
      ...ticket,
      checkInIds: ticket.checkInIds.sort(),
    }))
    return {
      attendance,
      roster,
      usedTwice: doors.usedTwice,
      phones: doors.phones.map((phone) => omit(phone, ['heardAt'])),
    }
  }
  const before = await state()

  const { db } = server.app.locals
  const tally = pick(JSON.parse((await db('events').where({ id: event.id }).first()).tally), [
    'tickets',
    'valid',
    'byType',
    'byMethod',
  ])
  for (const type of Object.values(tally.byType)) delete type.checkedIn
  await db('events')
    .where({ id: event.id })
    .update({ tally: JSON.stringify(tally) })
  await ticketDetails.down(db)
  await ticketDetails.up(db)
  await attendanceCounts.up(db)
  assert.deepEqual(await state(), before)
  assert.deepEqual([before.usedTwice, before.attendance.arrivalMinutes], [1, 5])
})
