// Times on a phone whose operating system lacks a newer time zone.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { eventTimes } from '../src/formats.js'
import { fromWallTime, isTimeZone } from '../src/times.js'

const UNKNOWN = ['Europe/Kyiv', 'America/Ciudad_Juarez']
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(Real, [locale, options]) {
    if (UNKNOWN.includes(options?.timeZone)) throw new RangeError('Invalid time zone')
    return new Real(locale, options)
  },
})

const timesIn = (timeZone) =>
  eventTimes(
    { format: 'in_person', timeZone, startAt: '2027-06-12T07:00:00Z', endAt: '2027-06-12T08:00:00Z' },
    'Europe/Berlin',
  )

test('a renamed zone works under its older name', () => {
  assert.match(timesIn('Europe/Kyiv').main, /10:00 – 11:00$/)
  assert.equal(timesIn('Europe/Kyiv').note, 'Kyiv time')
  assert.equal(fromWallTime('2027-06-12T10:00', 'Europe/Kyiv'), Date.parse('2027-06-12T07:00:00Z'))
})

test('any other unknown zone reads as UTC, says so, and cannot be chosen', () => {
  assert.match(timesIn('America/Ciudad_Juarez').main, /07:00 – 08:00$/)
  assert.deepEqual([timesIn('America/Ciudad_Juarez').note, isTimeZone('America/Ciudad_Juarez')], ['UTC', false])
})
