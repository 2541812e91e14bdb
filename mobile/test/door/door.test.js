// The phone's door services against the real server, on good and bad networks.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@organizer/shared/times.js'
import { eventually } from '../../../backend/test/support/eventually.js'
import { GENERAL, sell } from '../../../backend/test/support/fixtures.js'
import { detail, kindOf, owner, person, phoneAt, problems, setUp } from './desk.js'
import { NETWORKS } from './phone.js'

test('three taps and a lost reply make one green check-in', async (t) => {
  const { event, tickets, codes, phone } = await setUp(t, 1)
  phone.network = NETWORKS.losingReplies
  assert.deepEqual(await Promise.all([1, 2, 3].map(() => kindOf(phone, codes[0]))), Array(3).fill('checked_in'))
  assert.equal(await phone.door.send(), false)
  phone.network = NETWORKS.working
  await eventually(() => assert.deepEqual(problems(phone), []))
  assert.equal((await detail(event, tickets[0])).history.length, 1)
  assert.deepEqual(
    phone.door.state.get().history.map((row) => row.outcome),
    ['checked_in'],
  )
})

test('the roster opens offline after a restart, and half a roster says so', async (t) => {
  const { event, codes, phone } = await setUp(t, 2600)
  phone.network = NETWORKS.down
  await phone.restart()
  assert.equal(await kindOf(phone, codes.at(-1)), 'checked_in')
  await phone.restart()
  assert.equal(await kindOf(phone, codes.at(-1)), 'duplicate')
  const unknown = await phone.door.checkIn('junk')
  assert.deepEqual([unknown.kind, typeof unknown.rosterAt], ['not_found', 'string'])

  const firstPageOnly = (deliver, { params }) => (params.cursor === '' ? deliver() : NETWORKS.down())
  const half = await phoneAt(t, event, owner, { network: firstPageOnly })
  await half.restart()
  assert.deepEqual([await kindOf(half, codes[0]), await kindOf(half, codes.at(-1))], ['checked_in', 'incomplete'])
})

for (const trouble of ['hanging', 'loginPage']) {
  test(`with the network ${trouble}, a scan stays queued and syncs with its own time`, async (t) => {
    const { event, tickets, codes, phone } = await setUp(t, 1)
    phone.network = NETWORKS[trouble]
    const { kind, ticket } = await phone.door.checkIn(codes[0])
    assert.deepEqual([kind, await phone.door.send(), problems(phone)], ['checked_in', false, ['waiting']])
    phone.network = NETWORKS.working
    await phone.sync()
    assert.equal((await detail(event, tickets[0])).checkedInAt, ticket.checkedInAt)
  })
}

test('a ticket sold after the last pull is asked of the server', async (t) => {
  const { event, phone } = await setUp(t, 0)
  await sell(owner, event, [{ altCode: 'a&b=c d+e' }])
  assert.equal(await kindOf(phone, 'a&b=c d+e'), 'checked_in')
  assert.deepEqual(await phone.door.checkIn('junk'), { kind: 'not_found' })
})

test('a clock that is an hour off stamps the server’s time, also after a restart', async (t) => {
  const { event, codes } = await setUp(t, 1)
  const phone = await phoneAt(t, event, owner, { clockError: -HOUR })
  phone.network = NETWORKS.down
  await phone.restart()
  const { ticket } = await phone.door.checkIn(codes[0])
  assert.ok(Math.abs(Date.parse(ticket.checkedInAt) - Date.now()) < HOUR / 60)
})

test('the later offline walk-in needs attention, and its badge print waits with it', async (t) => {
  const ticketTypes = [
    { ...GENERAL, capacity: 1 },
    { ...GENERAL, name: 'Standing' },
  ]
  const { event, phone: first } = await setUp(t, 0, { ticketTypes })
  const second = await phoneAt(t, event)
  const [general, standing] = event.ticketTypes
  first.network = second.network = NETWORKS.down
  await first.door.walkIn(person('Ada'), general)
  assert.equal((await first.door.walkIn(person('Cy'), general)).refusal, 'ticket_type_full')
  assert.equal((await first.door.walkIn(person('Ada'), standing)).refusal, 'email_exists')
  const { ticket, operationId } = await second.door.walkIn(person('Bo'), general)
  await second.door.recordPrint(ticket, 'ok')
  for (const phone of [first, second]) {
    phone.network = NETWORKS.working
    await phone.sync()
  }
  await second.restart()
  assert.deepEqual(problems(second), ['ticket_type_full', 'waiting'])

  await second.door.walkIn(person('Bo'), standing, operationId)
  await second.sync()
  const synced = second.door.find(ticket.tempCode)
  assert.deepEqual([problems(second), synced.checkedInAt, second.door.search('').length], [[], ticket.checkedInAt, 2])
  assert.notEqual(synced.code, ticket.tempCode)
  assert.equal((await detail(event, synced)).prints.length, 1)
})

test('a scan of a ticket that was cancelled meanwhile needs attention and holds up no other', async (t) => {
  const { event, tickets, codes, phone } = await setUp(t, 3)
  phone.network = NETWORKS.down
  for (const code of codes) await phone.door.checkIn(code)
  for (const { id } of tickets.slice(0, 2)) await owner.ok.post(`${event.path}/tickets/${id}/cancel`)
  phone.network = NETWORKS.working
  await phone.sync()
  assert.deepEqual(problems(phone), ['cancelled', 'cancelled'])
  const [restored, dropped] = phone.door.state.get().entries.map((entry) => entry.operation.id)
  await owner.ok.post(`${event.path}/tickets/${tickets[0].id}/restore`)
  await phone.door.resend(restored)
  await phone.door.dismiss(dropped)
  await phone.sync()
  assert.deepEqual([problems(phone), phone.door.state.get().counts], [[], { valid: 2, present: 2, cancelled: 1 }])
})

test('with storage full the list gives way to the queue, and with no room at all a scan is not green', async (t) => {
  const { codes, phone } = await setUp(t, 50)
  phone.network = NETWORKS.down
  phone.storage.capacity = phone.storage.used()
  assert.deepEqual([await kindOf(phone, codes[0]), await kindOf(phone, codes[1])], ['checked_in', 'checked_in'])
  assert.equal(phone.door.state.get().stored, false)
  phone.storage.capacity = 0
  assert.equal(await kindOf(phone, codes[2]), 'not_saved')
  assert.equal(phone.door.find(codes[2]).checkedInAt, null)
  await phone.restart()
  assert.deepEqual(problems(phone), ['waiting', 'waiting'])
})

test('search ignores accents, case and word order, and follows queued edits', async (t) => {
  const named = ['Ana López', 'Łukasz Wrona', 'Søren Holm', 'Jürgen Strauß', 'Siobhán O’Brien', '王小明', 'Diana Aalto']
  const people = named.map((name) => ({
    firstName: name.split(' ')[0],
    lastName: name.split(' ')[1],
    email: 'desk@kite.example',
  }))
  const { codes, phone } = await setUp(t, people)
  phone.network = NETWORKS.down
  const found = (query, filter) => phone.door.search(query, filter).map((ticket) => ticket.firstName)
  const queries = {
    lopez: 'Ana',
    lukasz: 'Łukasz',
    soren: 'Søren',
    strauss: 'Jürgen',
    obrien: 'Siobhán',
    'lopez ana': 'Ana',
    王: '王小明',
  }
  for (const [query, firstName] of Object.entries(queries)) assert.deepEqual(found(query), [firstName])
  assert.deepEqual([found('ana'), found('desk@kite.example').length], [['Ana', 'Diana'], 7])
  assert.deepEqual(found(` ${codes[2].toLowerCase()}`), ['Søren'])
  const { ticket } = await phone.door.checkIn(` ${codes[2].toLowerCase()}\n`)
  assert.deepEqual([found('', 'present'), found('', 'absent').length], [['Søren'], 6])
  await phone.door.edit(ticket, { firstName: 'Aage' })
  assert.deepEqual([found('soren'), found('')[0]], [[], 'Aage'])
})
