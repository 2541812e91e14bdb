// E-mailing one ticket's link to somebody who has lost it.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, toIso } from '../../shared/src/times.js'
import { assertRefused } from './support/client.js'
import { addMember, operation, send } from './support/fixtures.js'
import { assertHas, at, people, recipients, startMailing } from './support/mailing.js'

async function startDesk(t, list, options) {
  const eventFields = { endAt: toIso(Date.now() + 3 * DAY) }
  const world = await startMailing(t, list, { eventFields, ...options })
  const staff = await addMember(world.server, world.owner, world.event, 'checkin_staff')
  const mailLink = ({ id }, headers) => staff.post(`${world.event.path}/tickets/${id}/link-mail`, undefined, headers)
  return { ...world, mailLink }
}

test('staff mail one ticket’s link without seeing it, three times a day', async (t) => {
  const { tickets, mailLink, mails, list, wait } = await startDesk(t, people('ana', 'ana', 'bo'))
  const [, lost, other] = tickets
  const key = { 'Idempotency-Key': 'a' }
  const sent = { email: at('ana')[0], state: 'sent', message: 'Link sent to ana@guests.example.' }
  assert.deepEqual((await mailLink(lost, key)).body, sent)
  assert.deepEqual((await mailLink(lost, key)).body, { ...sent, repeated: true })
  assert.deepEqual(
    mails().map(({ text }) => text.match(/https:\S+/g)),
    [[lost.link]],
  )
  assert.equal(mails()[0].attachments[0].filename, 'event.ics')

  await mailLink(lost)
  await mailLink(lost)
  assertRefused(await mailLink(lost), 429, 'too_often')
  assert.equal((await mailLink(other)).body.state, 'sent')
  wait(DAY)
  assert.equal((await mailLink(lost)).body.state, 'sent')
  assert.equal(mails().length, 5)
  assertHas(await list(), { mailings: [], audiences: { all: 2, unsent: 1, absent: 2, present: 0 } })
})

test('after a lost reply and a corrected address, the same key mails the new address', async (t) => {
  const { owner, event, tickets, mailLink, mails } = await startDesk(t, people('typo'))
  const key = { 'Idempotency-Key': 'a' }
  await mailLink(tickets[0], key)
  await send(owner, event, [operation('edit', { code: tickets[0].code, email: at('ana')[0] })])
  assert.equal((await mailLink(tickets[0], key)).body.message, 'Link sent to ana@guests.example.')
  assert.deepEqual(recipients(mails()), at('ana', 'typo'))
})

test('the reply says why a link did not go, and asking again while it waits adds no second mail', async (t) => {
  let quota = false
  const objects = (command) => quota && command === 'DATA' && '550 5.4.5 Daily limit'
  const smtpOptions = { refuses: (address) => address.startsWith('typo'), objects }
  const list = [{ email: null }, { status: 'cancelled' }, ...people('typo', 'ana')]
  const { tickets, mailLink, ...mailing } = await startDesk(t, list, { smtpOptions })
  assertRefused(await mailLink(tickets[0]), 409, 'no_address')
  assertRefused(await mailLink(tickets[1]), 409, 'ticket_cancelled')
  assert.match((await mailLink(tickets[2])).body.message, /was not sent.*refused the address/)
  quota = true
  for (let taps = 0; taps < 4; taps++) assert.match((await mailLink(tickets[3])).body.message, /is waiting.*quota/)

  quota = false
  const [paused] = (await mailing.list()).mailings
  await mailing.owner.ok.post(`${mailing.event.path}/mailings/${paused.id}/retry`)
  await mailing.finished()
  assert.deepEqual(
    mailing.mails().map(({ to }) => to),
    at('ana'),
  )
})
