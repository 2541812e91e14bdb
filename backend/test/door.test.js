// The door's operations and the list that phones pull.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { OPERATIONS, RESULTS } from '../../shared/src/doorOperations.js'
import { TICKET_FIELDS } from '../../shared/src/ticketFields.js'
import { HOUR, toIso } from '../../shared/src/times.js'
import { assertRefused } from './support/client.js'
import { doorHelpers, resultsOf } from './support/door.js'
import { addMember, fullRoster, operation, scan, send, walkIn } from './support/fixtures.js'
import { startTestServer } from './support/server.js'

const server = await startTestServer()
after(server.stop)
const owner = await server.signIn(undefined, 'Olga')

const { minute, detail, figures, eventWith } = doorHelpers(owner)

test('a second scan is a duplicate and changes neither time nor member', async () => {
  const [event, ticket] = await eventWith(1)
  const staff = await addMember(server, owner, event, 'checkin_staff', 'Sam')
  const first = await scan(staff, event, ticket.code, minute(1))
  const second = await scan(owner, event, ticket.code, minute(2))
  assert.deepEqual(resultsOf([first, second]), ['checked_in', 'duplicate'])
  assert.deepEqual([second.ticket.checkedInAt, second.ticket.checkedInByName], [minute(1).at, 'Sam'])
})

test('our codes match trimmed and in any case, a barcode exactly, and another event tells nothing', async () => {
  const [event, ours, lower, upper] = await eventWith([{}, { altCode: 'pk=abc' }, { altCode: 'pk=ABC' }])
  const [, foreign] = await eventWith(1)
  assert.equal((await scan(owner, event, ` ${ours.code.toLowerCase()}\n`)).ticket.id, ours.id)
  assert.equal((await scan(owner, event, 'pk=abc')).ticket.id, lower.id)
  assert.equal((await owner.ok.get(`${event.path}/roster?code=pk%3DABC`)).tickets[0].id, upper.id)
  assert.equal((await scan(owner, event, 'pk=Abc')).result, 'not_found')
  const { result, ticket } = await scan(owner, event, foreign.code)
  assert.deepEqual([result, ticket], ['not_found', null])
})

for (const order of ['A first', 'B first']) {
  test(`two offline doors overlap, ${order}`, async () => {
    const [event, ...tickets] = await eventWith(10)
    const scans = (from, to, at) => tickets.slice(from, to).map(({ code }) => operation('check_in', { code, ...at }))
    const doors = [
      [scans(0, 6, minute(1)), 'A'],
      [scans(4, 8, minute(2)), 'B'],
    ]
    for (const door of order === 'A first' ? doors : doors.reverse()) await send(owner, event, ...door)
    const { checkedIn, yetToArrive } = (await figures(event)).attendance
    assert.deepEqual([checkedIn, yetToArrive], [8, 2])
    const details = await Promise.all(tickets.map((ticket) => detail(event, ticket)))
    const duplicates = details.flatMap(({ history }) => history).filter((entry) => entry.duplicate)
    assert.deepEqual(
      duplicates.map((entry) => entry.deviceId),
      ['B', 'B'],
    )
    assert.deepEqual([details[4].checkedInAt, details[5].checkedInAt], [minute(1).at, minute(1).at])
  })
}

test('cancelling someone who is in takes them out of every figure', async () => {
  const [event, first, second] = await eventWith(3)
  for (const { code } of [first, second]) await scan(owner, event, code)
  await owner.ok.post(`${event.path}/tickets/${first.id}/cancel`)
  const { sales, attendance } = await figures(event)
  assert.deepEqual([sales.sold, sales.revenue.minor, attendance.checkedIn, attendance.percent], [2, 5000, 1, 50])
  assert.equal((await scan(owner, event, first.code)).result, 'cancelled')
  await owner.ok.post(`${event.path}/tickets/${first.id}/restore`)
  assert.equal((await figures(event)).attendance.checkedIn, 2)
})

test('a repeated request gives its first result and one log entry', async () => {
  const [event, ticket] = await eventWith(1)
  const tap = operation('check_in', { code: ticket.code })
  const results = await Promise.all([[tap], [tap, tap], [tap]].map((batch) => send(owner, event, batch)))
  assert.deepEqual(resultsOf(results.flat()), Array(4).fill('checked_in'))
  await send(owner, event, [operation('undo', { code: ticket.code })])
  const { revision } = await figures(event)
  const [again] = await send(owner, event, [tap])
  assert.deepEqual([again.result, again.ticket.checkedInAt], ['checked_in', null])
  assert.equal((await figures(event)).revision, revision)
  assert.deepEqual(
    (await detail(event, ticket)).history.map((entry) => entry.action),
    ['check_in', 'undo'],
  )
})

test('an undo voids what its author saw and its own scans, and no others', async () => {
  const [event, ticket] = await eventWith(1)
  const { code } = ticket
  const seenRevision = (await scan(owner, event, code, minute(1), 'A')).ticket.revision
  await scan(owner, event, code, minute(2), 'desk')
  await scan(owner, event, code, minute(3), 'B')
  const [undone] = await send(owner, event, [operation('undo', { code, seenRevision })], 'desk')
  assert.deepEqual([undone.result, undone.ticket.checkedInAt], ['undone', minute(3).at])
  const [cleared] = await send(owner, event, [operation('undo', { code })], 'desk')
  assert.equal(cleared.ticket.checkedInAt, null)
  assert.equal((await scan(owner, event, code, minute(0), 'C')).result, 'checked_in')
})

test('a time in the future is capped at now', async () => {
  const [event, ticket] = await eventWith(1)
  const result = await scan(owner, event, ticket.code, { at: toIso(Date.now() + HOUR) })
  assert.ok(Date.parse(result.ticket.checkedInAt) <= Date.now())
})

test('a bad or forbidden operation is refused and the rest go on', async () => {
  const [event, { code }] = await eventWith(1)
  const staff = await addMember(server, owner, event, 'checkin_staff')
  const batch = [
    null,
    operation('dance'),
    operation('check_in', { code: 'x'.repeat(513) }),
    operation('check_in', { code, method: 'link' }),
    operation('check_in', { code }),
    operation('undo', { code }),
    operation('edit', { code, firstName: '' }),
    operation('edit', { code, company: 'Kite', lastName: null, pricePaidMinor: 0 }),
    operation('print', { code, printResult: 'failed' }),
  ]
  const results = await send(staff, event, batch)
  assert.deepEqual(
    results.map((result) => result.id),
    batch.map((sent) => sent?.id ?? null),
  )
  assert.deepEqual(resultsOf(results), [
    ...Array(4).fill('invalid'),
    'checked_in',
    'forbidden',
    'invalid',
    'recorded',
    'recorded',
  ])
  const saved = await detail(event, results[4].ticket)
  assert.deepEqual(
    [saved.firstName, saved.lastName, saved.company, saved.pricePaidMinor],
    ['Guest', null, 'Kite', 2500],
  )
  assert.deepEqual(
    saved.prints.map((print) => print.result),
    ['failed'],
  )
})

test('the list comes in pages, and its last cursor later gives only what changed', async () => {
  const [event, ...tickets] = await eventWith(2600)
  assert.equal(new Set((await fullRoster(owner, event)).map((ticket) => ticket.id)).size, 2600)
  const page = (cursor) => owner.ok.get(`${event.path}/roster?cursor=${cursor}`)
  const { cursor } = await page((await page('')).cursor)
  assert.deepEqual((await page(cursor)).tickets, [])
  await scan(owner, event, tickets[7].code)
  assert.deepEqual(
    (await page(cursor)).tickets.map((ticket) => ticket.id),
    [tickets[7].id],
  )
  assertRefused(await owner.get(`${event.path}/roster?cursor=junk`), 422, 'invalid')
})

test('the server takes every type of the table, and gives each of its results and no other', async () => {
  const [event, { code }, cancelled] = await eventWith([{}, { status: 'cancelled' }])
  const batch = [
    walkIn(event),
    operation('check_in', { code }),
    operation('check_in', { code }),
    operation('edit', { code, company: 'Kite' }),
    operation('print', { code, printResult: 'ok' }),
    operation('undo', { code }),
    operation('check_in', { code: cancelled.code }),
    operation('check_in', { code: 'unknown' }),
    operation('dance'),
  ]
  const results = (await send(owner, event, batch)).map(({ result }) => result)
  assert.deepEqual(new Set(results), new Set(Object.keys(RESULTS)))
  for (const [type, { results: expected }] of Object.entries(OPERATIONS)) {
    const applied = results.filter((result, index) => batch[index].type === type && RESULTS[result].applied)
    assert.deepEqual(applied, expected, type)
  }
})

test('of two scans with the same time, the first to arrive counts, also after an undo', async () => {
  const [event, ticket] = await eventWith(1)
  const { code } = ticket
  const [sam, kim] = [
    await addMember(server, owner, event, 'checkin_staff', 'Sam'),
    await addMember(server, owner, event, 'admin', 'Kim'),
  ]
  const first = await scan(owner, event, code, minute(5), 'A')
  const later = [await scan(sam, event, code, minute(5), 'B'), await scan(kim, event, code, minute(5), 'C')]
  assert.deepEqual(resultsOf([first, ...later]), ['checked_in', 'duplicate', 'duplicate'])
  const { checkedInByName, checkInIds, history } = await detail(event, ticket)
  assert.deepEqual([checkedInByName, checkInIds], ['Olga', [first, ...later].map(({ id }) => id)])
  assert.deepEqual(
    history.map((entry) => [entry.deviceId, entry.duplicate]),
    [
      ['A', false],
      ['B', true],
      ['C', true],
    ],
  )
  const [undone] = await send(owner, event, [operation('undo', { code, checkInIds: [first.id] })])
  assert.equal(undone.ticket.checkedInByName, 'Sam')
})

test('history marks an older offline scan that arrives after an undo', async () => {
  const [event, ticket] = await eventWith(1)
  const { code } = ticket
  const { checkInIds } = (await scan(owner, event, code, minute(1), 'A')).ticket
  await send(owner, event, [operation('undo', { code, checkInIds, ...minute(9) })], 'A')
  await scan(owner, event, code, minute(2), 'B')
  const { checkedInAt, history } = await detail(event, ticket)
  assert.equal(checkedInAt, minute(2).at)
  assert.deepEqual(
    history.map(({ action, duplicate, undone, survivedUndo }) => [action, duplicate, undone, survivedUndo]),
    [
      ['check_in', false, true, false],
      ['check_in', false, false, true],
      ['undo', false, false, false],
    ],
  )
})

test('a ticket says when its badge last printed, and other phones get that as a change', async () => {
  const [event, { code }] = await eventWith(1)
  const { cursor } = await owner.ok.get(`${event.path}/roster`)
  const print = (printResult, count) => operation('print', { code, printResult, ...minute(count) })
  assert.equal((await send(owner, event, [print('failed', 1)]))[0].ticket.printedAt, null)
  await send(owner, event, [print('ok', 3), print('ok', 2), print('failed', 4)])
  const { tickets } = await owner.ok.get(`${event.path}/roster?cursor=${cursor}`)
  assert.deepEqual(
    tickets.map((ticket) => ticket.printedAt),
    [minute(3).at],
  )
})

test('a ticket has exactly the described fields, and stays small however often it is scanned', async () => {
  const [event, { code }] = await eventWith(1)
  await send(
    owner,
    event,
    Array.from({ length: 60 }, () => operation('check_in', { code })),
  )
  const [ticket] = await fullRoster(owner, event)
  assert.deepEqual(Object.keys(ticket), Object.keys(TICKET_FIELDS))
  assert.equal(ticket.checkInIds.length, 20)
  assert.equal((await send(owner, event, [operation('undo', { code })]))[0].ticket.checkedInAt, null)
})
