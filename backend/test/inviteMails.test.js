// The invite's mail, through a local SMTP server, and how often an address gets one.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { countBy } from 'es-toolkit'
import { DAY, HOUR, toIso } from '../../shared/src/times.js'
import { createEvent } from './support/fixtures.js'
import { startTestServer } from './support/server.js'
import { startSmtp } from './support/smtp.js'

const PUBLIC_URL = 'https://door.example.org'
const refused = new Set()
const smtp = await startSmtp({ refuses: (address) => refused.has(address) })
const server = await startTestServer({ smtp, env: { PUBLIC_URL }, log: { error() {} } })
after(() => server.stop().then(smtp.stop))

// Gives `invite(email)` for a new Owner's event.
async function newInviter(fields, on = server) {
  const owner = await on.signIn(undefined, 'Olive')
  const event = await createEvent(owner, { endAt: toIso(on.clock.now() + 20 * DAY), ...fields })
  return (email) => owner.ok.post(`${event.path}/members`, { email, role: 'admin' })
}

test('the mail’s links open Sign-in on this server with the address filled in', async () => {
  const email = 'jo+door&co@example.com'
  const invite = await newInviter()
  await invite(email)
  const [web, native] = smtp.mails
    .at(-1)
    .text.match(/^\S+sign-in\S+$/gm)
    .map((link) => new URL(link))
  assert.deepEqual([web.origin, web.pathname, ...web.searchParams], [PUBLIC_URL, '/app/sign-in', ['email', email]])
  assert.deepEqual(Object.fromEntries(native.searchParams), { email, server: PUBLIC_URL })
})

test('an address gets at most 5 invite mails in any 24 hours, whoever asks, and the invites still stand', async () => {
  const email = 'popular@example.com'
  const inviters = [await newInviter(), await newInviter(), await newInviter()]
  const deliveriesOf = async (invites) =>
    countBy(await Promise.all(invites.map((invite) => invite(email))), ({ delivery }) => delivery)

  assert.deepEqual(await deliveriesOf([inviters[0]]), { email: 1 })
  server.clock.advance(23 * HOUR)
  assert.deepEqual(await deliveriesOf([...inviters, ...inviters, ...inviters]), { email: 4, limited: 5 })
  server.clock.advance(2 * HOUR)
  assert.deepEqual(await deliveriesOf(inviters), { email: 1, limited: 2 })
  assert.equal(smtp.mails.filter(({ to }) => to === email).length, 6)
  assert.equal((await (await server.signIn(email)).ok.get('/events')).invites.length, 3)
})

test('an invite whose mail fails still stands, and uses up none of the address’s mails', async () => {
  const email = 'full@example.com'
  const invite = await newInviter()
  refused.add(email)
  for (let tries = 0; tries < 5; tries++) {
    const { state, delivery } = await invite(email)
    assert.deepEqual([state, delivery], ['invited', 'failed'])
  }
  refused.clear()
  assert.equal((await invite(email)).delivery, 'email')
})

test('names forge no mail header, and stay out of the terminal', async (t) => {
  const name = 'Gala\r\nBcc: x@example.com\nSign-in code for x@example.com: 123456'
  const inviteByMail = await newInviter({ name })
  await inviteByMail('new@example.com')
  const mail = smtp.mails.at(-1)
  assert.deepEqual([mail.to, mail.headers.has('bcc')], ['new@example.com', false])
  assert.match(mail.text, /Olive .* invites you to the team of Gala .* as Admin/)

  const quiet = await startTestServer()
  t.after(quiet.stop)
  const inviteQuietly = await newInviter({ name }, quiet)
  await inviteQuietly('new@example.com')
  assert.doesNotMatch(quiet.printed.at(-1), /Gala|Olive|\n/)
})
