// How the dashboard's charts place their data.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { HOUR, MINUTE, toIso } from '@organizer/shared/times.js'
import { plotArrivals } from '../../src/utils/events/arrivalsPlot.js'
import { plotSales } from '../../src/utils/events/salesPlot.js'

const box = { left: 30, right: 330, top: 20, bottom: 150 }
const noon = Date.parse('2027-06-12T12:00:00Z')
const labelsOf = ({ xTicks }) => xTicks.map((tick) => tick.label)
const arrivalsAt = (spans) => ({
  arrivalMinutes: 5,
  arrivals: spans.map(([span, count]) => ({ from: toIso(noon + span * 5 * MINUTE), count })),
})

test('arrivals stand in order inside the box, as tall as their counts, however far apart they are', () => {
  const span = fc.tuple(fc.oneof(fc.nat(60), fc.nat(100_000)), fc.integer({ min: 1, max: 50_000 }))
  const spans = fc.uniqueArray(span, { minLength: 1, maxLength: 48, selector: ([start]) => start })
  const property = fc.property(spans, (unsorted) => {
    const sorted = unsorted.toSorted(([a], [b]) => a - b)
    const { bars } = plotArrivals(arrivalsAt(sorted), 'UTC', box, noon)
    bars.forEach(({ x, width, y, height }, index) => {
      assert.ok(x > box.left && x + width < (bars[index + 1]?.x ?? box.right) && y >= box.top && width > 0.9)
      assert.ok(Math.abs(height / bars[0].height / (sorted[index][1] / sorted[0][1]) - 1) < 1e-6)
    })
  })
  fc.assert(property, { seed: 5 })
})

test('a short pause keeps its place, and a night is cut and marked', () => {
  const plot = plotArrivals(
    arrivalsAt([
      [-288, 1],
      [0, 9],
      [2, 4],
    ]),
    'UTC',
    box,
    noon,
  )
  assert.deepEqual(
    plot.bars.map(({ x }) => Math.floor(((x - box.left) / 300) * 8)),
    [0, 3, 5],
  )
  assert.equal(plot.cuts.length, 1)
  assert.deepEqual(labelsOf(plot), ['11 Jun, 12:00', '12:00', '12:25'])
})

test('each label on another day carries its date, and the middle one gives way on a narrow chart', () => {
  const byHour = [-47, 0].map((hours, index) => ({ hour: toIso(noon + hours * HOUR), cumulative: index + 1 }))
  assert.deepEqual(labelsOf(plotSales(byHour, 'UTC', box, noon)), ['10 Jun, 13:00', '11 Jun, 13:00', '13:00'])
  assert.deepEqual(labelsOf(plotSales(byHour, 'UTC', { ...box, right: 230 }, noon)), ['10 Jun, 13:00', '13:00'])
})
