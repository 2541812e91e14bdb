// The door's operations and the list that phones pull.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { HOUR, MINUTE, toIso } from '../../shared/src/times.js'
import { assertRefused } from './support/client.js'
import { addMember, createEvent, fullRoster, GENERAL, operation, scan, sell, send, walkIn } from './support/fixtures.js'
import { startTestServer } from './support/server.js'

const server = await startTestServer()
after(server.stop)
const owner = await server.signIn(undefined, 'Olga')

const start = Date.now() - HOUR
const minute = (count) => ({ at: toIso(start + count * MINUTE) })
const detail = (event, ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`)
const figures = (event) => owner.ok.get(`${event.path}/figures`)
const resultsOf = (results) => results.map(({ result, reason }) => reason ?? result)

async function eventWith(tickets, fields) {
  const event = await createEvent(owner, fields)
  return [event, ...(await sell(owner, event, tickets))]
}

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
  test(`field case 2: two offline doors overlap, ${order}`, async () => {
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

test('field case 3: cancelling someone who is in takes them out of every figure', async () => {
  const [event, first, second] = await eventWith(3)
  for (const { code } of [first, second]) await scan(owner, event, code)
  await owner.ok.post(`${event.path}/tickets/${first.id}/cancel`)
  const { sales, attendance } = await figures(event)
  assert.deepEqual([sales.sold, sales.revenue.minor, attendance.checkedIn, attendance.percent], [2, 5000, 1, 50])
  assert.equal((await scan(owner, event, first.code)).result, 'cancelled')
  await owner.ok.post(`${event.path}/tickets/${first.id}/restore`)
  assert.equal((await figures(event)).attendance.checkedIn, 2)
})

test('field case 6: a repeated request gives its first result and one log entry', async () => {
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

test('a walk-in is checked in at its type’s price, and its temporary code goes on scanning', async () => {
  const event = await createEvent(owner)
  const made = walkIn(event)
  const [result, printed] = await send(owner, event, [
    made,
    operation('print', { code: made.tempCode, printResult: 'ok' }),
  ])
  const { source, checkInMethod, code, tempCode } = result.ticket
  assert.deepEqual(
    [source, checkInMethod, tempCode, printed.result, result.link],
    ['walk_in', 'walk_in', made.tempCode, 'recorded', undefined],
  )
  assert.match(code, /^(?!TMP)[A-HJ-NP-Z2-9]{12}$/)
  assert.equal((await scan(owner, event, tempCode.toLowerCase())).result, 'duplicate')
  await send(owner, event, [walkIn(event, { tempCode })])
  assert.deepEqual((await figures(event)).sales.revenue, { currency: 'EUR', minor: 2500 })
})

test('a walk-in needs a country, and asks about an e-mail that holds a valid ticket', async () => {
  const [event, holder] = await eventWith([
    { email: 'ana@example.com' },
    { email: 'gone@example.com', status: 'cancelled' },
  ])
  const again = walkIn(event, { email: 'ANA@example.com' })
  const results = await send(owner, event, [
    walkIn(event, { countryCode: '' }),
    again,
    walkIn(event, { email: 'gone@example.com' }),
  ])
  assert.deepEqual(resultsOf(results), ['invalid', 'email_exists', 'checked_in'])
  assert.deepEqual([results[0].fields, results[1].ticket.id], [{ countryCode: 'Choose a country' }, holder.id])
  assert.equal((await send(owner, event, [{ ...again, allowDuplicateEmail: true }]))[0].result, 'checked_in')
})

test('field case 15: racing walk-ins take the last place once', async () => {
  const [event] = await eventWith(1, { ticketTypes: [{ ...GENERAL, capacity: 2 }] })
  const results = (await Promise.all(Array.from({ length: 20 }, () => send(owner, event, [walkIn(event)])))).flat()
  assert.deepEqual(resultsOf(results).sort(), ['checked_in', ...Array(19).fill('ticket_type_full')])
  assert.equal(results.find((result) => result.reason).message, 'Ticket type full')
})

test('staff get the link of their own online walk-in, until it is replaced', async () => {
  const event = await createEvent(owner, { format: 'online' })
  const [staff, other] = [
    await addMember(server, owner, event, 'checkin_staff'),
    await addMember(server, owner, event, 'checkin_staff'),
  ]
  const made = walkIn(event)
  const [{ link, ticket }] = await send(staff, event, [made])
  assert.equal(link, (await detail(event, ticket)).link)
  assert.equal((await send(staff, event, [made]))[0].link, link)
  assert.equal((await send(other, event, [made]))[0].link, undefined)
  assert.equal((await send(staff, event, [walkIn(event, { tempCode: made.tempCode })]))[0].link, undefined)
  await owner.ok.post(`${event.path}/tickets/${ticket.id}/link`)
  assert.equal((await send(staff, event, [made]))[0].link, undefined)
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

test('a walk-in whose e-mail was corrected is not doubled by their late sale', async () => {
  const event = await createEvent(owner)
  const made = walkIn(event, { email: 'wanda@example.con' })
  const [{ ticket }] = await send(owner, event, [
    made,
    operation('edit', { code: made.tempCode, email: 'wanda@example.com' }),
  ])
  const [sold] = await sell(owner, event, [{ firstName: 'Wanda', lastName: 'Walker', email: 'wanda@example.com' }])
  assert.equal(sold.id, ticket.id)
})
