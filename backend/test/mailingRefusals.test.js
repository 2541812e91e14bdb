// What an SMTP server's refusal does to a mailing: it fails one address, or pauses them all and names the cause.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR, MINUTE } from '../../shared/src/times.js'
import { at, people, recipients, startMailing } from './support/mailing.js'

// prettier-ignore
const GENERAL = [
  ['DATA', '550 5.4.5 Daily user sending limit exceeded', 'quota', /quota/],
  ['RCPT TO', '550 5.4.5 Daily user sending quota exceeded', 'quota', /quota/],
  ['DATA', '454 Throttling failure: Daily message quota exceeded', 'quota', /quota/],
  ['DATA', '554 Message rejected: Email address is not verified', 'sender', /MAIL_FROM/],
  ['RCPT TO', '553 5.7.1 <us@events.example>: Sender address rejected: not owned by user', 'sender', /MAIL_FROM/],
  ['MAIL FROM', '550 No', 'sender', /MAIL_FROM/],
  ['MAIL FROM', '530 5.7.0 Authentication required', 'login', /SMTP_URL/],
  ['RCPT TO', '554 5.7.1 Relay access denied', 'login', /SMTP_URL/],
]

async function startObjecting(t, list) {
  const smtp = { command: null, reply: null }
  const objects = (command, address) => command === smtp.command && smtp.reply.replace('%', address)
  return { smtp, ...(await startMailing(t, list, { smtpOptions: { objects } })) }
}

test('a used-up quota or a refused sender or login pauses the mailing, says so, and fails nobody', async (t) => {
  const { smtp, owner, start, reaches, mails } = await startObjecting(t, 5)
  for (const [command, reply, cause, words] of GENERAL) {
    Object.assign(smtp, { command, reply })
    const mailing = await start({ to: 'all', note: reply })
    const { message } = await reaches(mailing, { state: 'paused', cause, waiting: 5, failed: 0 })
    assert.match(message, words)
    smtp.command = null
    await owner.ok.post(`${mailing.path}/retry`)
    await reaches(mailing, { state: 'done', cause: null, sent: 5 })
  }
  assert.equal(mails().length, 5 * GENERAL.length)
})

test('a paused mailing carries on by itself, unless it would come after the event', async (t) => {
  const { smtp, start, reaches, wait, mails } = await startObjecting(t, people('ana', 'bo'))
  Object.assign(smtp, { command: 'DATA', reply: GENERAL[0][1] })
  const links = await start({ to: 'all' })
  await reaches(links, { state: 'paused' })
  smtp.command = null
  wait(MINUTE)
  await reaches(links, { state: 'done', sent: 2 })

  smtp.command = 'DATA'
  const reminder = await start({ to: 'all', kind: 'reminder' })
  await reaches(reminder, { state: 'paused' })
  smtp.command = null
  wait(10 * HOUR)
  await reaches(reminder, { state: 'stopped', cause: 'too_late', outdated: true, stopped: 2 })
  assert.deepEqual(recipients(mails()), at('ana', 'bo'))
})

test('a refusal of one mail fails it alone, and blames the address only when the server does', async (t) => {
  const { smtp, start, reaches } = await startObjecting(t, people('sender.quota'))
  const single = [
    ['RCPT TO', '550 5.1.1 <%>: Recipient address rejected: User unknown', 'address'],
    ['RCPT TO', '552 5.2.2 The account that you tried to reach is over quota', 'address'],
    ['RCPT TO', '550 Mailbox quota exceeded', 'address'],
    ['DATA', '552 5.3.4 Message too big', 'message'],
  ]
  for (const [command, reply, cause] of single) {
    Object.assign(smtp, { command, reply })
    const failures = [{ email: at('sender.quota')[0], cause }]
    await reaches(await start({ to: 'all', note: reply }), { state: 'done', failures })
  }
})
