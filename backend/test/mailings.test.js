// A mailing's own audience, time, note and counts, and stopping and retrying it.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE, toIso } from '../../shared/src/times.js'
import { assertRefused } from './support/client.js'
import { createEvent, operation, scan, sell, send } from './support/fixtures.js'
import { assertHas, at, createHold, people, recipients, startMailing } from './support/mailing.js'

const inMinutes = (minutes) => toIso(Date.now() + minutes * MINUTE)

test('each mailing is listed with its own note and counts, and a retry keeps its note', async (t) => {
  const refused = new Set()
  const smtpOptions = { refuses: (address) => refused.has(address) }
  const { owner, event, tickets, start, list, reaches, mails } = await startMailing(t, people('ana', 'bo', 'typo'), {
    smtpOptions,
  })
  refused.add(...at('typo'))
  const first = await start({ to: 'all', note: 'Room 1' })
  await reaches(first, { state: 'done', total: 3, sent: 2, failures: [{ email: at('typo')[0], cause: 'address' }] })
  refused.add(...at('bo'))
  const second = await start({ to: 'all', note: 'Room 2' })
  await reaches(second, { state: 'done', total: 3, sent: 1, failed: 2, waiting: 0, stopped: 0 })

  refused.delete(...at('bo'))
  await send(owner, event, [operation('edit', { code: tickets[2].code, email: at('cy')[0] })])
  await owner.ok.post(`${second.path}/retry`)
  await reaches(second, { state: 'done', total: 3, sent: 3, failed: 0 })
  await owner.ok.post(`${second.path}/retry`)
  await reaches(second, { state: 'done' })
  assert.deepEqual(recipients(mails().filter(({ text }) => text.includes('Room 2'))), at('ana', 'bo', 'cy'))
  assert.deepEqual(
    (await list()).mailings.map(({ note, sent }) => `${note}: ${sent}`),
    ['Room 2: 3', 'Room 1: 2'],
  )
})

test('a request is repeated under its key, and a new key mails again at once', async (t) => {
  const { owner, path, finished, mails, list, wait } = await startMailing(t, 3)
  const ask = (key, body) => owner.ok.post(path, { to: 'all', ...body }, { 'Idempotency-Key': key })
  const [first, again] = await Promise.all([ask('a'), ask('a')])
  assert.equal(first.mailing.id, again.mailing.id)
  await finished()
  assert.equal((await ask('a', { note: 'Corrected' })).repeated, true)
  assert.equal((await ask('b')).repeated, undefined)
  await finished()
  assert.equal(mails().length, 6)

  const later = { sendAt: inMinutes(5) }
  await ask('c', later)
  wait(10 * MINUTE)
  assert.equal((await ask('c', later)).repeated, true)
  await finished()
  assert.deepEqual([mails().length, (await list()).mailings.length], [9, 3])
})

test('without a key, the same request within a minute says so and mails only newcomers', async (t) => {
  const { owner, event, ask, mailed, finished, mails } = await startMailing(t, people('ana'))
  await mailed('all')
  await sell(owner, event, people('bo'))
  assert.equal((await ask('all')).repeated, true)
  await finished()
  assert.deepEqual(recipients(mails()), at('ana', 'bo'))
})

test('a timed mailing waits for its time, through a restart, and its audience is who is absent then', async (t) => {
  const list = people('early', 'pair', 'pair', 'away')
  const { server, owner, event, tickets, start, reaches, wait, mails, ...mailing } = await startMailing(t, list, {
    onDisk: true,
  })
  const reminder = await start({ to: 'absent', kind: 'reminder', sendAt: inMinutes(30) })
  assertHas(reminder, { state: 'scheduled', total: 0 })
  await server.restart()
  for (const { code } of tickets.slice(0, 2)) await scan(owner, event, code)
  await sell(owner, event, people('late'))
  assert.deepEqual((await mailing.list()).audiences, { all: 4, unsent: 4, absent: 3, present: 2 })
  assert.deepEqual(mails(), [])

  wait(30 * MINUTE)
  await reaches(reminder, { state: 'done', total: 3, sent: 3 })
  assert.deepEqual(recipients(mails()), at('away', 'late', 'pair'))
  const pair = mails().find(({ to }) => to.startsWith('pair'))
  assert.deepEqual([pair.subject, pair.text.match(/https:\S+/g)], ['Reminder: Harbour Summit', [tickets[2].link]])
  assert.deepEqual(recipients(await mailing.mailed('present')), at('early', 'pair'))
})

test('somebody who arrives while the mails to the absent go out is left out', async (t) => {
  const hold = createHold()
  const { owner, event, tickets, start, reaches, mails } = await startMailing(t, 6, { smtpOptions: hold })
  const mailing = await start({ to: 'absent' })
  await hold.untilFull()
  const arriving = tickets.find(({ email }) => !recipients(hold.held).includes(email))
  await scan(owner, event, arriving.code)
  hold.release()
  await reaches(mailing, { state: 'done', total: 5, sent: 5 })
  assert.ok(!recipients(mails()).includes(arriving.email))
})

test('a mailing that is stopped halfway sends no more, and a retry mails the rest once', async (t) => {
  const hold = createHold()
  const { owner, tickets, start, list, reaches, mails } = await startMailing(t, 10, { smtpOptions: hold })
  const mailing = await start({ to: 'all', note: 'Bring a coat' })
  await hold.untilFull()
  await owner.ok.post(`${mailing.path}/stop`)
  await owner.ok.post(`${mailing.path}/stop`)
  hold.release()
  await reaches(mailing, { state: 'stopped', cause: 'asked', total: 10, sent: 4, stopped: 6, waiting: 0 })
  assert.equal((await list()).audiences.unsent, 6)

  await owner.ok.post(`${mailing.path}/retry`)
  await reaches(mailing, { state: 'done', sent: 10 })
  assert.deepEqual(recipients(mails()), tickets.map(({ email }) => email).sort())
  assertRefused(await owner.post(`${mailing.path}/stop`), 409, 'already_sent')
})

test('a stopped timed mailing never goes, and a retry puts it back at its time', async (t) => {
  const { owner, start, reaches, wait, mails } = await startMailing(t, 1)
  const [dropped, kept] = [
    await start({ to: 'all', note: 'Dropped', sendAt: inMinutes(10) }),
    await start({ to: 'all', note: 'Kept', sendAt: inMinutes(20) }),
  ]
  for (const { path } of [dropped, kept]) await owner.ok.post(`${path}/stop`)
  assertHas(await owner.ok.post(`${kept.path}/retry`), { state: 'scheduled', sendAt: kept.sendAt })
  const other = await createEvent(owner)
  assertRefused(await owner.post(`${other.path}/mailings/${kept.id}/stop`), 404, 'not_found')
  wait(HOUR)
  await reaches(kept, { state: 'done' })
  assert.deepEqual(
    mails().flatMap(({ text }) => text.match(/Dropped|Kept/g)),
    ['Kept'],
  )
})

test('a time must be ahead, while the event is open, and right for the kind of mail', async (t) => {
  const { owner, path } = await startMailing(t, 1)
  const wrong = [
    { sendAt: inMinutes(-1) },
    { sendAt: toIso(Date.now() + 2 * DAY) },
    { sendAt: 'tomorrow' },
    { kind: 'reminder', sendAt: inMinutes(61) },
    { kind: 'started' },
    { kind: 'follow_up', sendAt: inMinutes(30) },
  ]
  for (const body of wrong) {
    const { fields } = assertRefused(await owner.post(path, { to: 'all', ...body }), 422, 'invalid')
    assert.deepEqual(Object.keys(fields), ['sendAt'])
  }
})

test('a small mailing passes a large one', async (t) => {
  const hold = createHold()
  const { owner, event, tickets, start, reaches, mails } = await startMailing(t, 40, { smtpOptions: hold })
  await scan(owner, event, tickets[0].code)
  const large = await start({ to: 'absent' })
  await hold.untilFull()
  await start({ to: 'present', note: 'Welcome' })
  hold.release()
  await reaches(large, { state: 'done' })
  assert.equal(
    mails().findIndex(({ text }) => text.includes('Welcome')),
    4,
  )
})

test('a retry passes over whom the mailing reached, though a later one failed for them', async (t) => {
  const refused = new Set(at('bo'))
  const smtpOptions = { refuses: (address) => refused.has(address) }
  const { owner, start, reaches, mails } = await startMailing(t, people('ana', 'bo'), { smtpOptions })
  const first = await start({ to: 'all', note: 'Room 1' })
  await reaches(first, { state: 'done', sent: 1 })
  refused.add(...at('ana'))
  await reaches(await start({ to: 'all', note: 'Room 2' }), { state: 'done', failed: 2 })
  refused.clear()
  for (let tries = 0; tries < 2; tries++) {
    await owner.ok.post(`${first.path}/retry`)
    await reaches(first, { state: 'done', sent: 2 })
  }
  assert.deepEqual(recipients(mails()), at('ana', 'bo'))
})

test('a mail that waits follows its ticket to a corrected address', async (t) => {
  let quota = true
  const smtpOptions = { objects: (command, address) => quota && /guests/.test(address) && '550 5.4.5 Daily limit' }
  const { owner, event, tickets, start, reaches, wait, mails } = await startMailing(t, people('ana', 'typo', 'twin'), {
    smtpOptions,
  })
  const mailing = await start({ to: 'all', note: 'New room' })
  await reaches(mailing, { state: 'paused' })
  const moveTo = (name, { code }) => operation('edit', { code, email: at(name)[0], allowDuplicateEmail: true })
  await send(owner, event, [moveTo('bo', tickets[1]), moveTo('ana', tickets[2])])
  quota = false
  wait(MINUTE)
  await reaches(mailing, { state: 'done', total: 2, sent: 2 })
  assert.deepEqual(recipients(mails()), at('ana', 'bo'))
  assert.ok(mails().every(({ text }) => text.includes('New room')))
})
