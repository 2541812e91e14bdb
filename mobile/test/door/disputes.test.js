// Where the phone and the server see things differently: refused walk-ins, late answers, and two doors on one ticket.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@organizer/shared/times.js'
import { fullRoster, GENERAL, scan, sell, send, walkIn } from '../../../backend/test/support/fixtures.js'
import { describeHistoryRow } from '../../src/utils/door/doorWords.js'
import { detail, kindOf, owner, person, phoneAt, problems, setUp } from './desk.js'
import { NETWORKS } from './phone.js'

async function reconnect(...phones) {
  for (const phone of phones) {
    phone.network = NETWORKS.working
    await phone.sync()
  }
}

// A walk-in with a badge, made offline as Smyth and edited to Smith. `meanwhile` makes the server turn them down.
async function refusedWalkIn(t, meanwhile) {
  const ticketTypes = [
    { ...GENERAL, capacity: 1 },
    { ...GENERAL, name: 'Standing' },
  ]
  const { event, phone } = await setUp(t, 0, { ticketTypes })
  phone.network = NETWORKS.down
  const { ticket, operationId } = await phone.door.walkIn({ ...person('Bo'), lastName: 'Smyth' }, event.ticketTypes[0])
  await phone.door.edit(ticket, { lastName: 'Smith' })
  await phone.door.recordPrint(ticket, 'ok')
  await meanwhile(event)
  await reconnect(phone)
  await phone.restart()
  return { event, phone, ticket, operationId }
}
const takeLastPlace = (event) => sell(owner, event, 1)
const buyWithAddress = (event) => sell(owner, event, [{ ...person('Bo'), ticketTypeId: event.ticketTypes[1].id }])

const historyOf = ({ door }) =>
  door.state.get().history.map((row) => describeHistoryRow(row, door.find(row.code)).title)

test('a refused walk-in is found by search and by badge, needs attention, and counts nowhere', async (t) => {
  const { phone, ticket } = await refusedWalkIn(t, takeLastPlace)
  const [found] = phone.door.search('smith')
  assert.deepEqual([found.code, found.problem.reason], [ticket.code, 'ticket_type_full'])
  assert.equal(await kindOf(phone, ticket.code), 'needs_attention')
  assert.deepEqual(phone.door.state.get().counts, { valid: 1, present: 0, cancelled: 0 })
})

test('a corrected walk-in is stored as last typed, with their badge print', async (t) => {
  const { event, phone, ticket, operationId } = await refusedWalkIn(t, takeLastPlace)
  assert.equal(phone.door.find(ticket.code).lastName, 'Smith')
  await phone.door.walkIn({ ...person('Bo'), lastName: 'Smithe' }, event.ticketTypes[1], operationId)
  await phone.sync()
  const stored = await detail(event, phone.door.find(ticket.code))
  assert.deepEqual([stored.lastName, stored.prints.length, problems(phone)], ['Smithe', 1, []])
})

test('a walk-in who is sent again goes with the edits made since', async (t) => {
  const { event, phone, ticket, operationId } = await refusedWalkIn(t, buyWithAddress)
  await phone.door.resend(operationId, { allowDuplicateEmail: true })
  await phone.sync()
  assert.deepEqual([(await detail(event, phone.door.find(ticket.code))).lastName, problems(phone)], ['Smith', []])
})

for (const [holder, register] of Object.entries({
  'a buyer': buyWithAddress,
  'a walk-in at another door': (event) =>
    send(owner, event, [walkIn(event, { ...person('Bo'), ticketTypeId: event.ticketTypes[1].id })]),
})) {
  test(`a walk-in who is the same person as ${holder} is checked in on arrival, and their badge scans`, async (t) => {
    const { event, phone, ticket, operationId } = await refusedWalkIn(t, register)
    phone.network = NETWORKS.down
    await phone.door.admitAsHolder(operationId)
    assert.equal(await kindOf(phone, ticket.code), 'duplicate')
    await reconnect(phone)
    const [held, ...others] = await fullRoster(owner, event)
    assert.deepEqual([held.checkedInAt, held.lastName, others, problems(phone)], [ticket.checkedInAt, 'Walker', [], []])
    const verdict = await (await phoneAt(t, event)).door.checkIn(ticket.code)
    assert.deepEqual(
      [verdict.kind, verdict.ticket.id, typeof verdict.ticket.printedAt],
      ['duplicate', held.id, 'string'],
    )
  })
}

test('an edit takes another attendee’s address only when that is asked for', async (t) => {
  const { event, tickets, phone } = await setUp(t, 2)
  const [ticket, { email }] = tickets.map(({ code }) => phone.door.find(code))
  const objection = await phone.door.edit(ticket, { email })
  assert.deepEqual([objection.refusal, objection.ticket.id, problems(phone)], ['email_exists', tickets[1].id, []])
  await phone.door.edit(ticket, { email, allowDuplicateEmail: true })
  await phone.sync()
  assert.equal((await detail(event, ticket)).email, email)
})

test('a ticket sold a moment ago is red until the server answers, and green only if staff still wait', async (t) => {
  const { event, phone } = await setUp(t, 0)
  const [awaited, givenUp] = await sell(owner, event, 2)
  const interim = []
  const meanwhile = ({ kind }) => interim.push(kind)
  const green = await phone.door.checkIn(awaited.code, 'scan', { meanwhile })
  await phone.door.checkIn(givenUp.code, 'scan', { meanwhile, isAwaited: () => false })
  await phone.sync()
  assert.deepEqual(
    [interim[0], green.kind, (await detail(event, givenUp)).checkedInAt],
    ['not_found', 'checked_in', null],
  )
})

for (const order of ['earlier', 'later']) {
  test(`two doors admit one ticket, and both histories say so when the ${order} one syncs first`, async (t) => {
    const { event, codes, phone: early } = await setUp(t, 1)
    const late = await phoneAt(t, event)
    early.network = late.network = NETWORKS.down
    late.clockError = MINUTE
    for (const phone of [early, late]) await phone.door.checkIn(codes[0])
    await reconnect(...(order === 'earlier' ? [early, late, early] : [late, early, late]))
    for (const phone of [early, late]) assert.deepEqual(historyOf(phone), ['Also checked in at another door'])
  })
}

test('of two scans with the same time, the phone too counts the one that the server had first', async (t) => {
  const { event, codes, phone } = await setUp(t, 1)
  phone.network = NETWORKS.down
  const { ticket } = await phone.door.checkIn(codes[0], 'manual')
  await scan(owner, event, codes[0], { at: ticket.checkedInAt })
  phone.network = (deliver, { method }) => (method === 'get' ? deliver() : NETWORKS.down())
  await phone.door.pull()
  assert.deepEqual([problems(phone), phone.door.find(codes[0]).checkInMethod], [['waiting'], 'scan'])
  await reconnect(phone)
  assert.deepEqual([problems(phone), phone.door.find(codes[0]).checkInMethod], [[], 'scan'])
})

test('an undo that an older offline scan outlasts says so in the history', async (t) => {
  const { event, codes, phone } = await setUp(t, 1)
  const offline = await phoneAt(t, event)
  offline.network = NETWORKS.down
  offline.clockError = -MINUTE
  await offline.door.checkIn(codes[0])
  await phone.door.undo((await phone.door.checkIn(codes[0])).ticket)
  await phone.sync()
  assert.equal(historyOf(phone)[0], 'Check-in undone')
  await reconnect(offline, phone)
  assert.equal(historyOf(phone)[0], 'Undone, but another door’s check-in still counts')
})
