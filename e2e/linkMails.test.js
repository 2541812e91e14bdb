// E-mailing attendees their links from the app, through a local SMTP server.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import pino from 'pino'
import { eventually } from '../backend/test/support/eventually.js'
import { createEvent, sell } from '../backend/test/support/fixtures.js'
import { isLinkMail, MAY_MAIL, recipients } from '../backend/test/support/mailing.js'
import { startSmtp } from '../backend/test/support/smtp.js'
import { startWorld } from './support/world.js'

let held = Promise.resolve()
const smtp = await startSmtp({
  refuses: (address) => address.startsWith('gone'),
  beforeAccept: (mail) => isLinkMail(mail) && held,
})
const { server, phone, stop } = await startWorld({ smtp, env: MAY_MAIL, log: pino({ level: 'error' }) })
after(() => stop().then(smtp.stop))

const mailsOf = (event) => smtp.mails.filter((mail) => isLinkMail(mail) && mail.text.includes(event.name))

async function open(t, { email, people, fields, options }) {
  const owner = await server.signIn(email)
  const event = await createEvent(owner, fields)
  await sell(owner, event, people)
  const app = await phone(t, owner, options)
  await app.openEvent(event.name)
  return { owner, event, app }
}

test('links go out with a note and live counts, and later only to those not yet sent', async (t) => {
  const people = ['ana@example.com', 'ana@example.com', 'ben@example.com', 'gone@example.com', null]
  const { owner, event, app } = await open(t, {
    people: people.map((email) => ({ email })),
    fields: { name: 'Webinar', format: 'online' },
  })
  await app.tap('E-mail everyone their link')
  await app.sees('Send everyone their join link')
  await app.sees('1 ticket has no e-mail address')
  await app.figures('Not yet sent: 3')
  await app.shot('mails')
  await app.fill('Note (optional)', 'Bring your questions.')
  let release
  held = new Promise((resolve) => (release = resolve))
  t.after(() => release())
  await app.tap('E-mail everyone')
  await app.sees(/Sending carries on if you leave/)
  await app.shot('mails-sending')
  release()
  await app.figures('Sent: 2', 'Failed: 1')
  await app.sees(/^gone@example\.com\. Correct/)
  await app.page.setViewportSize({ width: 320, height: 640 })
  await app.shot('mails-failed-narrow')
  assert.deepEqual(recipients(mailsOf(event)), ['ana@example.com', 'ben@example.com'])
  assert.match(mailsOf(event)[0].text, /Bring your questions\./)

  await app.tap('E-mail everyone')
  await app.sees('E-mail everyone again?')
  await app.answer('Cancel')
  await sell(owner, event, [{ email: 'cleo@example.com' }])
  await app.tap('E-mail those not yet sent')
  await app.figures('Sent: 3', 'Failed: 1')
  assert.deepEqual(recipients(mailsOf(event)), ['ana@example.com', 'ben@example.com', 'cleo@example.com'])
  await app.back()
  await app.sees('Manage')
})

test('a new venue is offered as a mail with a ready note, and then as an announcement', async (t) => {
  const { owner, event, app } = await open(t, { people: 1, fields: { name: 'Moving Feast' } })
  await owner.ok.post(`${event.path}/link-mails`, { to: 'all' })
  await eventually(() => assert.equal(mailsOf(event).length, 1))
  await app.tap('Edit')
  await app.fill('Venue', 'Pier 4')
  await app.tap('Save event')
  await app.answer('E-mail links')
  await app.sees('Send everyone their ticket')
  await app.shot('mails-change-of-plan')
  await app.tap('E-mail everyone')
  await eventually(() => assert.match(mailsOf(event)[1].text, /The venue has changed\..*\nVenue: Pier 4/))
  await app.tap('Announce it too')
  assert.equal(await app.labelled('Title').inputValue(), 'The venue has changed')
})

test('an event that may not mail is told which setting is in the way', async (t) => {
  const { app } = await open(t, { email: 'olga@elsewhere.example', people: 1 })
  await app.tap('E-mail everyone their link')
  await app.sees(/BULK_MAIL_OWNERS/)
  assert.equal(await app.button('E-mail everyone').count(), 0)
  await app.shot('mails-blocked')
})

test('with no tickets it leads to the import, and a failed load is tried again', async (t) => {
  const { app } = await open(t, { people: 0 })
  await app.context.route('**/link-mails', (route) => route.abort())
  await app.tap('E-mail everyone their link')
  await app.sees('Could not load the mails')
  await app.context.unroute('**/link-mails')
  await app.sees('Nobody to e-mail yet')
  await app.shot('mails-empty')
  await app.tap('Import a list')
  await app.sees('Bring in your attendees')
})
