// E-mailing attendees their links from the app, through a local SMTP server.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import pino from 'pino'
import { eventually } from '../backend/test/support/eventually.js'
import { createEvent, operation, sell, send } from '../backend/test/support/fixtures.js'
import { isLinkMail, MAY_MAIL, recipients } from '../backend/test/support/mailing.js'
import { startSmtp } from '../backend/test/support/smtp.js'
import { editEvent } from './support/eventForm.js'
import { loseReply } from './support/lostReply.js'
import { startWorld } from './support/world.js'

let quotaUsedUp = false
const NARROW = { viewport: { width: 320, height: 640 } }
const smtp = await startSmtp({
  refuses: (address) => address.startsWith('gone'),
  objects: (command) => quotaUsedUp && command === 'DATA' && '550 5.4.5 Daily user sending limit exceeded',
})
const { server, phone, stop } = await startWorld({ smtp, env: MAY_MAIL, log: pino({ level: 'error' }) })
after(() => stop().then(smtp.stop))

const mailsOf = (event) => smtp.mails.filter((mail) => isLinkMail(mail) && mail.text.includes(event.name))

async function open(t, { email, people, fields, options }) {
  const owner = await server.signIn(email)
  const event = await createEvent(owner, fields)
  const tickets = await sell(owner, event, people)
  const app = await phone(t, owner, options)
  await app.openEvent(event.name)
  return { owner, event, tickets, app }
}

async function sendToEveryone(app, note) {
  await app.tap(/^(E-mail everyone|Write a mail)$/)
  await app.fill('Note (optional)', note)
  await app.tap(/^Send to /)
}

test('a failed address is corrected and retried with the note, and newcomers get their link alone', async (t) => {
  const people = ['ana@example.com', 'ana@example.com', 'gone-with-a-very-long-address@subdomain.example.com', null]
  const { owner, event, tickets, app } = await open(t, {
    people: people.map((email) => ({ email })),
    fields: { name: 'Webinar', format: 'online' },
    options: NARROW,
  })
  await app.tap('Mails')
  await app.sees('1 ticket has no e-mail address')
  await sendToEveryone(app, 'Bring your questions.')
  await app.sees('Partly sent')
  await app.button('Retry: Personal links').scrollIntoViewIfNeeded()
  await app.sees(/example\.com\. Correct a mistyped address/)
  await app.shot('mails-failed-narrow')
  await send(owner, event, [operation('edit', { code: tickets[2].code, email: 'ben@example.com' })])
  await app.tap('Retry: Personal links')
  await app.figures('Sent: 2/2')
  assert.ok(mailsOf(event).every(({ text }) => text.includes('Bring your questions.')))

  await sell(owner, event, [{ email: 'cleo@example.com' }])
  await app.tap('E-mail 1 not yet sent')
  await app.shot('mail-new-narrow')
  await app.tap('Send to 1 address')
  await app.figures('Sent: 1/1')
  assert.deepEqual(recipients(mailsOf(event)), ['ana@example.com', 'ben@example.com', 'cleo@example.com'])
})

test('a lost reply and a second tap mail once, and “Send again” mails again at once', async (t) => {
  const { event, app } = await open(t, { people: 1, fields: { name: 'Twice' } })
  await app.tap('Mails')
  await loseReply(app, '**/link-mails', () => sendToEveryone(app, 'Hello'))
  await app.sees(/^No network/)
  await app.tap(/^Send to /)
  await app.sees(/^Your first try had gone through/)
  await app.figures('Sent: 1/1')
  assert.equal(mailsOf(event).length, 1)

  await sendToEveryone(app, 'Hello')
  await app.answer('Send again')
  await eventually(() => assert.equal(mailsOf(event).length, 2))
})

test('a used-up quota pauses the news of a switch, and switching back takes it back', async (t) => {
  const { event, app } = await open(t, { people: 2, fields: { name: 'Undecided' } })
  quotaUsedUp = true
  t.after(() => (quotaUsedUp = false))
  await editEvent(app, () => app.choose('Online'), 'Switch format', 'E-mail them')
  await app.shot('mail-change-of-plan')
  await app.tap('Send to 2 addresses')
  await app.sees('The mail server’s sending quota is used up.')
  await app.button('Try now: Change of plan').scrollIntoViewIfNeeded()
  await app.shot('mails-paused')
  await app.back()
  await editEvent(app, () => app.choose('In person'), 'Switch format')
  await app.sees(/Taken back, since it no longer fits: “Change of plan”/)
  quotaUsedUp = false
  await app.answer('E-mail them')
  await app.tap('Send to 2 addresses')
  await app.figures('Sent: 2/2', 'Sent: 0/2')
  await app.shot('mails-taken-back')
  assert.ok(mailsOf(event).every(({ text }) => text.includes('now in person')))
})

test('a scheduled mailing is stopped, and resumed', async (t) => {
  const { app } = await open(t, { people: 1 })
  await app.tap('Mails')
  await app.tap('Say “we have started”')
  await app.choose('Now')
  await app.tap('Send to 1 address')
  await app.sees('This mail goes between the start and the end')
  await app.choose('At a set time')
  await app.tap('Schedule')
  await app.tap('Stop: We have started')
  await app.answer('Stop mailing')
  await app.sees('Stopped')
  await app.tap('Resume: We have started')
  await app.sees('Scheduled')
})

test('a new venue is offered as a mail with a ready note, and then once as an announcement, however that is worded', async (t) => {
  const { event, app } = await open(t, { people: 1, fields: { name: 'Moving Feast' } })
  await editEvent(app, () => app.fill('Venue', 'Pier 4'), 'E-mail them')
  await app.tap('Send to 1 address')
  await eventually(() => assert.match(mailsOf(event)[0].text, /The venue has changed\..*\nVenue: Pier 4/))
  await app.tap('Announce it too')
  assert.equal(await app.labelled('Title').inputValue(), 'The venue has changed')
  await app.fill('Title', 'We have moved')
  await app.fill('Message', 'Come to Pier 4.')
  await app.tap('Send now')
  await app.sees('Announced')
  await app.page.reload()
  await app.sees('Announced')
  assert.equal(await app.button('Announce it too').count(), 0)
})

test('an event that may not mail is told which setting is in the way', async (t) => {
  const { app } = await open(t, { email: 'olga@elsewhere.example', people: 1 })
  await app.tap('Mails')
  await app.sees(/BULK_MAIL_OWNERS/)
  assert.equal(await app.button('E-mail everyone').count(), 0)
  await app.shot('mails-blocked')
})

test('with no tickets it leads to the import, and a failed load is tried again', async (t) => {
  const { app } = await open(t, { people: 0 })
  await app.context.route('**/mailings', (route) => route.abort())
  await app.tap('Mails')
  await app.sees('Could not load the mails')
  await app.context.unroute('**/mailings')
  await app.sees('Nobody to e-mail yet')
  await app.shot('mails-empty')
  await app.tap('Import a list')
  await app.sees('Bring in your attendees')
})
