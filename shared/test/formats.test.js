// The format table and the rules that read it.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { eventTimes, foreignFields, formatFields, FORMATS, joinOpensAt, joinState } from '../src/formats.js'
import { DAY, MINUTE } from '../src/times.js'

const START = Date.parse('2027-06-12T07:00:00Z')
const END = Date.parse('2027-06-12T09:00:00Z')
const online = {
  format: 'online',
  startAt: START,
  endAt: END,
  closesAt: END + DAY,
  timeZone: 'Europe/Berlin',
  venue: 'Dock Hall',
  meetingUrl: 'https://meet.example/1',
  joinOpensMinutes: 30,
}
const inPerson = { ...online, format: 'in_person' }

test('every format fills the whole table, and counts each way of arriving once', () => {
  const shape = (format) => [format, format.words, format.mail].map((part) => Object.keys(part).sort())
  for (const format of Object.values(FORMATS)) {
    assert.deepEqual(shape(format), shape(FORMATS.in_person))
    assert.deepEqual(format.arrivals.flatMap(({ methods }) => methods).sort(), ['link', 'manual', 'scan', 'walk_in'])
  }
})

test('an event shows only its own format’s fields', () => {
  assert.deepEqual(formatFields(inPerson), { venue: 'Dock Hall', meetingUrl: null, joinOpensMinutes: null })
  assert.deepEqual(formatFields(online), { venue: null, meetingUrl: online.meetingUrl, joinOpensMinutes: 30 })
  assert.deepEqual(foreignFields('online'), ['venue'])
})

test('joining at the edges of its window', () => {
  const opens = START - 30 * MINUTE
  const edges = [opens - 1, opens, END, END + 1, END + DAY - 1, END + DAY]
  const states = (event) => edges.map((now) => joinState(event, now)).join(' ')
  assert.equal(states(online), 'too_early open open overrun overrun ended')
  assert.equal(states({ ...online, meetingUrl: null }), 'too_early no_url no_url over over ended')
  assert.equal(states({ ...online, closesAt: opens - 1 }), 'ended ended ended ended ended ended')
  assert.equal(states(inPerson), 'none none none none none none')
  assert.equal(joinOpensAt({ ...online, joinOpensMinutes: 0 }), START)
})

test('joining never goes back to an earlier state as time passes', () => {
  const order = ['too_early', 'open', 'overrun', 'ended']
  const instants = fc.integer({ min: START - 2 * DAY, max: END + 2 * DAY })
  const property = fc.property(instants, instants, instants, fc.nat(1440), (one, other, closesAt, joinOpensMinutes) => {
    const rank = (now) => order.indexOf(joinState({ ...online, closesAt, joinOpensMinutes }, now))
    return rank(Math.min(one, other)) <= rank(Math.max(one, other))
  })
  fc.assert(property, { seed: 1, numRuns: 1000 })
})

test('in person, times are the venue’s, and the zone is named for a viewer elsewhere', () => {
  const main = 'Sat, 12 Jun 2027, 09:00 – 11:00'
  assert.deepEqual(eventTimes(inPerson, 'Europe/Paris'), { main, note: null })
  assert.deepEqual(eventTimes(inPerson, 'Pacific/Auckland'), { main, note: 'Berlin time' })
  assert.deepEqual(eventTimes(inPerson, 'America/Los_Angeles'), { main, note: 'Berlin time' })
})

test('online, times are the viewer’s, with the event’s beside them', () => {
  const note = 'Sat, 12 Jun 2027, 09:00 – 11:00 Berlin time'
  const viewers = {
    'Pacific/Auckland': 'Sat, 12 Jun 2027, 19:00 – 21:00 your time',
    'America/Los_Angeles': 'Sat, 12 Jun 2027, 00:00 – 02:00 your time',
    'Asia/Kolkata': 'Sat, 12 Jun 2027, 12:30 – 14:30 your time',
  }
  for (const [zone, main] of Object.entries(viewers)) assert.deepEqual(eventTimes(online, zone), { main, note })
  assert.equal(eventTimes(online, 'Europe/Berlin').note, null)
})

test('zones that agree at the start but part during the event are told apart', () => {
  const night = { ...online, startAt: '2027-10-30T22:00:00.000Z', endAt: '2027-10-31T04:00:00.000Z' }
  assert.deepEqual(eventTimes(night, 'Africa/Johannesburg'), {
    main: 'Sun, 31 Oct 2027, 00:00 – 06:00 your time',
    note: 'Sun, 31 Oct 2027, 00:00 – 05:00 Berlin time',
  })
})
