// The app's small rules: the sales chart and the server's address.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { HOUR, toIso } from '@organizer/shared/times.js'
import { plotSales } from '../../src/utils/events/salesPlot.js'
import { serverAddress } from '../../src/utils/auth/serverAddress.js'

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106 })

test('the sales line only rises, stays in its box, and has few whole ticks', () => {
  const box = { left: 30, right: 300, top: 20, bottom: 150 }
  const hours = fc.array(fc.tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 9000 })), {
    minLength: 1,
  })
  holds(hours, (steps) => {
    let [time, cumulative] = [Date.UTC(2027, 2, 20), 0]
    const byHour = steps.map(([gap, sold]) => ({ hour: toIso((time += gap * HOUR)), cumulative: (cumulative += sold) }))
    const { points, yTicks } = plotSales(byHour, 'Europe/Berlin', box)
    assert.deepEqual([points[0], points.at(-1).x], [{ x: box.left, y: box.bottom }, box.right])
    assert.ok(
      points.every(
        ({ x, y }, index) => index === 0 || (x >= points[index - 1].x && y <= points[index - 1].y && y >= box.top),
      ),
    )
    assert.ok(yTicks.length >= 2 && yTicks.length <= 5)
  })
})

test('a server’s address is read as people type or paste it', () => {
  const read = {
    'events.example.org': 'https://events.example.org',
    ' https://example.org/events/app/ ': 'https://example.org/events',
    '192.168.1.20:8080': 'http://192.168.1.20:8080',
    'door.local': 'http://door.local',
    'localhost.example.org': 'https://localhost.example.org',
  }
  for (const [typed, address] of Object.entries(read)) assert.equal(serverAddress.parse(typed), address)
  for (const typed of ['', 'ftp://example.org', 'two words'])
    assert.equal(serverAddress.safeParse(typed).success, false)
})
