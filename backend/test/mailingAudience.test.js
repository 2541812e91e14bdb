// Whom a mailing reaches, who may ask for one, and what the mail says.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '../../shared/src/times.js'
import { assertRefused } from './support/client.js'
import { addMember, createEvent, operation, scan, sell, send } from './support/fixtures.js'
import { assertHas, at, MAY_MAIL, people, recipients, startMailing } from './support/mailing.js'
import { startTestServer } from './support/server.js'
import { ONLINE } from './support/ticketPage.js'

test('each address gets one mail that lists its valid tickets', async (t) => {
  const list = [...people('ana', 'ana', 'bo'), { email: null }, { email: at('ana')[0], status: 'cancelled' }]
  const { tickets, progress, mailed } = await startMailing(t, list)
  const idle = { waiting: 0, delayed: 0, failed: 0, addresses: 2, withoutEmail: 1, failedAddresses: [], blocked: null }
  assert.deepEqual(await progress(), { ...idle, sent: 0, unsent: 2 })

  const mails = await mailed('unsent')
  assert.deepEqual(recipients(mails), at('ana', 'bo'))
  const mail = mails.find(({ to }) => to.startsWith('ana'))
  assert.equal(mail.subject, 'Your 2 tickets for Harbour Summit')
  for (const body of [mail.text, mail.html]) {
    assert.deepEqual(body.match(/https:[^\s"]+/g), [tickets[0].link, tickets[1].link])
    assert.match(body, /Berlin time.*Dock Hall.*QR code.*Guest No1.*Guest No2/s)
  }
  assert.deepEqual(await progress(), { ...idle, sent: 2, unsent: 0 })
})

test('after a switch the mail is worded for online, with the note as text and no meeting URL', async (t) => {
  const eventFields = { name: 'R&D <Labs>' }
  const { owner, event, mailed } = await startMailing(t, [{ firstName: '<i>Ana</i>' }], { eventFields })
  await mailed('all')
  await owner.ok.patch(event.path, ONLINE)
  const [mail] = await mailed('all', 'We moved <online>.\nSee you!')
  assert.equal(mail.subject, 'Your join link for R&D <Labs>')
  assert.match(mail.text, /We moved <online>\.\nSee you!.*press Join/s)
  assert.match(mail.html, /R&amp;D &lt;Labs&gt;.*We moved &lt;online&gt;\.<br \/>See you!.*&lt;i&gt;Ana/s)
  assert.doesNotMatch(mail.text + mail.html, /meet\.example|Dock Hall|QR/)
})

test('unsent means failed, a new ticket, a changed address or a replaced link', async (t) => {
  const refused = new Set(at('full'))
  const smtpOptions = { refuses: (address) => refused.has(address) }
  const list = people('same', 'full', 'more', 'old', 'lost')
  const { owner, event, tickets, progress, mailed } = await startMailing(t, list, { smtpOptions })
  await mailed('unsent')
  assertHas(await progress(), { sent: 4, failed: 1, unsent: 1, failedAddresses: at('full') })

  refused.clear()
  await scan(owner, event, tickets[0].code)
  await sell(owner, event, people('more'))
  await send(owner, event, [operation('edit', { code: tickets[3].code, email: at('new')[0] })])
  const { link } = await owner.ok.post(`${event.path}/tickets/${tickets[4].id}/link`)
  assertHas(await progress(), { addresses: 5, unsent: 4 })

  const mails = await mailed('unsent')
  assert.deepEqual(recipients(mails), at('full', 'lost', 'more', 'new'))
  assert.ok(mails.find(({ to }) => to.startsWith('lost')).text.includes(link))
  assertHas(await progress(), { failed: 0, unsent: 0 })
  assert.deepEqual(await mailed('unsent'), [])
})

test('a failed second mail is unsent again, and a corrected address stops counting as failed', async (t) => {
  const refused = new Set(at('typo'))
  const smtpOptions = { refuses: (address) => refused.has(address) }
  const { owner, event, tickets, progress, mailed } = await startMailing(t, people('ana', 'typo'), { smtpOptions })
  await mailed('unsent')
  refused.add(at('ana')[0])
  await mailed('all', 'New room')
  assertHas(await progress(), { sent: 0, failed: 2, unsent: 2 })

  refused.clear()
  await send(owner, event, [operation('edit', { code: tickets[1].code, email: at('bo')[0] })])
  assert.deepEqual(recipients(await mailed('unsent')), at('ana', 'bo'))
  assertHas(await progress(), { sent: 2, failed: 0 })
})

test('pressing twice mails once, and mailing everyone again later works', async (t) => {
  const { server, ask, mails, mailed } = await startMailing(t, 10)
  await Promise.all([ask('all'), ask('all'), ask('all')])
  await mailed('all')
  assert.deepEqual(await mailed('all'), [])
  assert.equal(mails().length, 10)
  server.clock.advance(MINUTE)
  assert.equal((await mailed('all')).length, 10)
})

test('a list longer than a page is mailed whole, but not 1,001 tickets to one address', async (t) => {
  const list = [...people(...Array(1001).fill('crowd')), ...people(...Array(600).fill('firm')), ...people('last')]
  const { progress, mailed } = await startMailing(t, list)
  const mails = await mailed('all')
  assert.deepEqual(recipients(mails), at('firm', 'last'))
  assert.equal(mails.find(({ to }) => to.startsWith('firm')).text.match(/https:/g).length, 600)
  assertHas(await progress(), { addresses: 3, sent: 2, unsent: 1, failedAddresses: at('crowd') })
})

test('only Owners and Admins of an open event may mail, with a valid form', async (t) => {
  const { server, owner, event, path, mails } = await startMailing(t, 1)
  const staff = await addMember(server, owner, event, 'checkin_staff')
  const admin = await addMember(server, owner, event, 'admin')
  assertRefused(await server.nobody.get(path), 401, 'unauthorized')
  assertRefused(await staff.get(path), 403, 'forbidden')
  assertRefused(await staff.post(path, { to: 'all' }), 403, 'forbidden')
  assert.ok(assertRefused(await admin.post(path), 422, 'invalid').fields.to)
  assert.ok(assertRefused(await admin.post(path, { to: 'all', note: 'x'.repeat(1001) }), 422, 'invalid').fields.note)
  await owner.ok.post(`${event.path}/end`)
  assertRefused(await admin.post(path, { to: 'all' }), 409, 'event_ended')
  assert.deepEqual(mails(), [])
})

async function assertBlocked(client, event, setting) {
  const path = `${event.path}/link-mails`
  const { message } = assertRefused(await client.post(path, { to: 'all' }), 409, 'mail_not_set_up')
  assert.ok(message.includes(setting), message)
  assert.deepEqual((await client.ok.get(path)).blocked, { setting, message })
}

test('without an SMTP server or a public address, the refusal names the setting', async (t) => {
  const server = await startTestServer({ env: MAY_MAIL })
  t.after(server.stop)
  const host = await server.signIn()
  await assertBlocked(host, await createEvent(host), 'SMTP_URL')
  const { owner, event } = await startMailing(t, 1, { env: { ...MAY_MAIL, PUBLIC_URL: undefined } })
  await assertBlocked(owner, event, 'PUBLIC_URL')
})

test('an Owner’s own address or whole domain must be listed', async (t) => {
  const env = { ...MAY_MAIL, BULK_MAIL_OWNERS: 'Olga@One.example, two.example @three.example' }
  const { server, owner, event } = await startMailing(t, 1, { env })
  await assertBlocked(owner, event, 'BULK_MAIL_OWNERS')
  for (const email of ['olga@one.example', 'any@two.example', 'any@three.example']) {
    const host = await server.signIn(email)
    await host.ok.post(`${(await createEvent(host)).path}/link-mails`, { to: 'all' })
  }
  for (const email of ['other@one.example', 'any@nottwo.example', 'two.example@four.example']) {
    const host = await server.signIn(email)
    await assertBlocked(host, await createEvent(host), 'BULK_MAIL_OWNERS')
  }
})
