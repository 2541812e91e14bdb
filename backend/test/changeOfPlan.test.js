// What a new format, venue or time, and the event's end, do to its mailings, announcements and calendar file.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE, toIso } from '../../shared/src/times.js'
import { assertRefused } from './support/client.js'
import { NOTICE } from './support/community.js'
import { scan } from './support/fixtures.js'
import { assertHas, calendarEntry, createHold, people, startMailing } from './support/mailing.js'
import { ONLINE, pathOf } from './support/ticketPage.js'

const shifted = (instant, millis) => toIso(Date.parse(instant) + millis)
const movedBy = (event, millis) => ({ startAt: shifted(event.startAt, millis), endAt: shifted(event.endAt, millis) })
const kindsOf = ({ takenBack }) => takenBack.map(({ kind }) => kind)

// An event next week, with a reminder and an announcement before it and a follow-up after it.
async function startPlanned(t) {
  const eventFields = { startAt: toIso(Date.now() + 7 * DAY), endAt: toIso(Date.now() + 7 * DAY + 2 * HOUR) }
  const world = await startMailing(t, 1, { eventFields })
  const { owner, event, start, list } = world
  await start({ to: 'all', kind: 'reminder', sendAt: shifted(event.startAt, -DAY) })
  await start({ to: 'all', kind: 'follow_up', note: 'Slides', sendAt: shifted(event.endAt, HOUR) })
  await owner.ok.post(`${event.path}/announcements`, { ...NOTICE, sendAt: shifted(event.startAt, -2 * DAY) })

  /** What is still to go, in hours from the event's first start. */
  async function planned() {
    const { announcements } = await owner.ok.get(`${event.path}/announcements`)
    const waiting = [...announcements, ...(await list()).mailings].filter(({ state }) => state === 'scheduled')
    const hours = ({ sendAt }) => Math.round((Date.parse(sendAt) - Date.parse(event.startAt)) / HOUR)
    return Object.fromEntries(waiting.map((item) => [item.kind ?? 'announcement', hours(item)]))
  }
  return { ...world, planned }
}

test('a switch back takes back the news of the switch, which cannot be retried either', async (t) => {
  const hold = createHold()
  const { owner, event, start, reaches, mails } = await startMailing(t, 10, { smtpOptions: hold })
  await owner.ok.patch(event.path, ONLINE)
  const news = await start({ to: 'all', note: 'We are now online' })
  await hold.untilFull()
  assert.deepEqual((await owner.ok.patch(event.path, { name: 'Renamed', meetingUrl: 'zoom.us/j/1' })).takenBack, [])
  assert.deepEqual((await owner.ok.patch(event.path, { format: 'in_person' })).takenBack, [
    { id: news.id, kind: 'links' },
  ])
  hold.release()
  await reaches(news, { state: 'stopped', cause: 'changed', outdated: true, sent: 4, stopped: 6 })
  assertRefused(await owner.post(`${news.path}/retry`), 409, 'outdated')
  assert.equal(mails().length, 4)
})

test('a change takes back only what it contradicts', async (t) => {
  const { owner, event, start } = await startPlanned(t)
  const sendAt = toIso(Date.now() + HOUR)
  for (const kind of ['new_place', 'new_time']) await start({ to: 'all', kind, note: 'News', sendAt })
  assert.deepEqual(kindsOf(await owner.ok.patch(event.path, { venue: 'Pier 4' })), ['new_place'])
  assert.deepEqual(kindsOf(await owner.ok.patch(event.path, movedBy(event, MINUTE))), ['new_time'])
})

test('what is scheduled moves with the start or the end, when that is asked for', async (t) => {
  const { owner, event, planned } = await startPlanned(t)
  assert.deepEqual(await owner.ok.get(`${event.path}/scheduled`), { announcements: 1, mailings: 2, sending: 0 })
  const longer = { startAt: shifted(event.startAt, DAY), endAt: shifted(event.endAt, DAY + HOUR) }
  assertHas(await owner.ok.patch(event.path, { ...longer, scheduled: 'move' }), { takenBack: [], unmoved: 0 })
  assert.deepEqual(await planned(), { announcement: -24, reminder: 0, follow_up: 28 })

  const tomorrow = await owner.ok.patch(event.path, { ...movedBy(event, -6.5 * DAY), scheduled: 'move' })
  assert.deepEqual([kindsOf(tomorrow), tomorrow.unmoved], [['reminder'], 1])
  assert.deepEqual(await planned(), { announcement: -24, follow_up: -153 })
})

test('times that are kept stay, but no follow-up goes before the event; dropping leaves nothing', async (t) => {
  const { owner, event, planned } = await startPlanned(t)
  assert.deepEqual(kindsOf(await owner.ok.patch(event.path, movedBy(event, DAY))), ['follow_up'])
  assert.deepEqual(await planned(), { announcement: -48, reminder: -24 })
  assertRefused(await owner.patch(event.path, { scheduled: 'later' }), 422, 'invalid')
  await owner.ok.patch(event.path, { ...movedBy(event, 2 * DAY), scheduled: 'drop' })
  assert.deepEqual(await planned(), {})
})

test('neither what was taken back nor a stopped follow-up can be resumed into an event that has moved', async (t) => {
  const { owner, event, start, list } = await startPlanned(t)
  const stopped = await start({ to: 'present', kind: 'follow_up', sendAt: shifted(event.endAt, HOUR) })
  await owner.ok.post(`${stopped.path}/stop`)
  const [takenBack] = (await owner.ok.patch(event.path, movedBy(event, DAY))).takenBack
  const retry = ({ id }) => owner.post(`${event.path}/mailings/${id}/retry`)
  for (const mailing of [stopped, takenBack]) assertRefused(await retry(mailing), 409, 'outdated')
  assert.equal((await list()).mailings.filter(({ outdated }) => outdated).length, 2)

  await owner.ok.patch(event.path, movedBy(event, 0))
  assertRefused(await retry(takenBack), 409, 'outdated')
  assertHas((await retry(stopped)).body, { state: 'scheduled', sendAt: stopped.sendAt })
})

test('ending an event stops its mailings, and drops its announcements when that is asked for', async (t) => {
  const { owner, event, planned } = await startPlanned(t)
  assert.deepEqual(kindsOf(await owner.ok.post(`${event.path}/end`)), ['reminder', 'follow_up'])
  await owner.ok.post(`${event.path}/reopen`)
  assert.deepEqual(await planned(), { announcement: -48 })
  await owner.ok.post(`${event.path}/end`, { scheduled: 'drop' })
  assert.deepEqual(await planned(), {})
})

test('a mail carries the calendar file, and each later one replaces that entry', async (t) => {
  const eventFields = { name: 'Café, Bar; Grill', startAt: '2040-06-12T07:00:00Z', endAt: '2040-06-12T15:00:00Z' }
  const { server, owner, event, tickets, mailed } = await startMailing(t, people('ana', 'ana'), { eventFields })
  server.clock.set(Date.now())
  async function mailedEntry(to) {
    const [{ attachments }] = await mailed(to)
    assert.deepEqual(
      attachments.map(({ contentType }) => contentType),
      ['text/calendar'],
    )
    return calendarEntry(attachments[0].content)
  }
  const first = await mailedEntry('all')
  assertHas(first, { summary: event.name, location: 'Dock Hall', startAt: event.startAt, endAt: event.endAt })
  assert.equal(calendarEntry((await server.nobody.get(`${pathOf(tickets[0])}/calendar.ics`)).text).uid, first.uid)

  await owner.ok.patch(event.path, movedBy(event, DAY))
  const second = await mailedEntry('all')
  assertHas(second, { uid: first.uid, ...movedBy(event, DAY) })
  await owner.ok.patch(event.path, ONLINE)
  await scan(owner, event, tickets[0].code)
  const third = await mailedEntry('absent')
  assertHas(third, { uid: first.uid, location: tickets[1].link })
  // Version 0.1 counted minutes since 1970.
  const sequences = [Date.now() / MINUTE, first.sequence, second.sequence, third.sequence, 2 ** 31]
  assert.ok(
    sequences.slice(1).every((sequence, index) => sequence > sequences[index]),
    String(sequences),
  )
})

test('an address keeps one calendar entry, whichever of its tickets is mailed or cancelled', async (t) => {
  const { owner, event, tickets, mailed, mails } = await startMailing(t, people('ana', 'ana'))
  await mailed('all')
  await owner.ok.post(`${event.path}/tickets/${tickets[1].id}/link-mail`)
  await owner.ok.post(`${event.path}/tickets/${tickets[0].id}/cancel`)
  await mailed('all', 'Later')
  const entries = mails().map(({ attachments }) => calendarEntry(attachments[0].content))
  assert.deepEqual(
    entries.map(({ uid }) => uid),
    Array(3).fill(tickets[0].id),
  )
  assert.ok(entries[2].description.includes(tickets[1].link))
})

test('“we have started” leads to the event, and a follow-up does not', async (t) => {
  const { owner, event, tickets, start, reaches, wait, mails } = await startMailing(t, 2, { eventFields: ONLINE })
  await scan(owner, event, tickets[0].code)
  wait(HOUR)
  await reaches(await start({ to: 'absent', kind: 'started' }), { state: 'done', sent: 1 })
  await reaches(await start({ to: 'present', kind: 'follow_up', note: 'Slides' }), { state: 'done', sent: 1 })
  const [started, followUp] = mails()
  assert.deepEqual([started.subject, started.attachments.length], ['We have started: Harbour Summit', 1])
  assert.match(started.text, /can still join/)
  assert.deepEqual([followUp.subject, followUp.attachments.length], ['Follow-up: Harbour Summit', 0])
  assert.doesNotMatch(followUp.text + followUp.html, /join/i)
})
