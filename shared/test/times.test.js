// Wall times, and how instants read in a zone.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { IANAZone } from 'luxon'
import {
  formatSpan,
  fromWallTime,
  HOUR,
  isTimeZone,
  MINUTE,
  toIso,
  toWallTime,
  zoneLabel,
  formatWhen,
  zoneOffset,
} from '../src/times.js'

// The device is in Auckland, and no result may depend on that.
process.env.TZ = 'Pacific/Auckland'

test('a wall time belongs to the event’s zone and reopens as typed', () => {
  const instant = fromWallTime('2027-06-12T09:00', 'Europe/Berlin')
  assert.equal(toIso(instant), '2027-06-12T07:00:00.000Z')
  assert.equal(toWallTime(toIso(instant), 'Europe/Berlin'), '2027-06-12T09:00')
  assert.equal(toIso(fromWallTime('2027-06-12T09:00', 'Asia/Kolkata')), '2027-06-12T03:30:00.000Z')
})

test('a time that the clocks skip does not exist, but one that only the device’s clock skips does', () => {
  assert.equal(fromWallTime('2027-03-28T02:30', 'Europe/Berlin'), null)
  assert.equal(fromWallTime('2027-02-30T09:00', 'Europe/Berlin'), null)
  assert.equal(toIso(fromWallTime('2027-09-26T02:30', 'Europe/Berlin')), '2027-09-26T00:30:00.000Z')
})

test('every instant’s wall time leads back to it, or to its twin in a repeated hour', () => {
  const minutes = fc.integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2030, 0) / MINUTE })
  const zones = fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'UTC')
  const property = fc.property(minutes, zones, (minute, zone) => {
    const wallTime = toWallTime(minute * MINUTE, zone)
    const back = fromWallTime(wallTime, zone)
    return toWallTime(back, zone) === wallTime && Math.abs(back - minute * MINUTE) <= HOUR
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test('a span gives its date once, unless it passes midnight in that zone', () => {
  const span = { startAt: '2027-06-12T07:00:00.000Z', endAt: '2027-06-12T15:00:00.000Z' }
  assert.equal(formatSpan(span, 'Europe/Berlin'), 'Sat, 12 Jun 2027, 09:00 – 17:00')
  assert.equal(formatSpan(span, 'America/Los_Angeles'), 'Sat, 12 Jun 2027, 00:00 – 08:00')
  assert.equal(formatSpan(span, 'Pacific/Auckland'), 'Sat, 12 Jun 2027, 19:00 – Sun, 13 Jun 2027, 03:00')
})

test('zones are known by name, and called what people call them', () => {
  assert.deepEqual(['Asia/Kolkata', 'UTC', '+02:00', 'Mars/Base'].map(isTimeZone), [true, true, false, false])
  const zones = ['America/Los_Angeles', 'America/Argentina/Buenos_Aires', 'UTC']
  assert.deepEqual(zones.map(zoneLabel), ['Los Angeles time', 'Buenos Aires time', 'UTC'])
})

test('the quick zone offset is the engine’s own, also on the days when the clocks change', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Kolkata')
  const changes = fc.constantFrom('2027-03-28', '2027-10-31', '2027-04-03', '2027-09-05', '2027-10-02').map(Date.parse)
  const property = fc.property(zones, changes, fc.integer({ min: -48, max: 96 }), (zone, day, halfHours) => {
    const instant = day + halfHours * 30 * MINUTE
    assert.equal(zoneOffset(instant, zone), IANAZone.create(zone).offset(instant) * MINUTE)
  })
  fc.assert(property, { seed: 5, numRuns: 1000 })
})

test('a time carries its date unless it is today in that zone', () => {
  const [instant, now] = ['2027-06-12T21:30:00Z', '2027-06-12T22:30:00Z']
  assert.equal(formatWhen(instant, 'UTC', now), '21:30')
  assert.equal(formatWhen(instant, 'Europe/Berlin', now), '23:30 on 12 Jun')
})
