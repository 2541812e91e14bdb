// Which code before the camera gets a verdict, and where things lie on a badge.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { BADGE_SIZES } from '../../src/constants/badgeSizes.js'
import { layOutBadge } from '../../src/utils/door/badgeLayout.js'
import { badgePages } from '../../src/utils/door/badgePage.js'
import { createSightings } from '../../src/utils/door/sightings.js'

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106 })

const FRAME_MS = 40
// A letter is a code. A and B are tickets, and "a" is A's second barcode. X and Y are unknown, and G is on goods.
const TICKETS = { A: 'A', a: 'A', B: 'B' }

/** `show(letters, ms)` holds codes in view for a time, and gives those that were checked. */
function camera(togetherMs = 0) {
  const sightings = createSightings({ ticketOf: (text) => TICKETS[text], togetherMs })
  let now = 0
  function show(letters, ms = FRAME_MS) {
    const codes = [...letters].map((text) => ({ text, onGoods: text === 'G' }))
    return Array.from({ length: ms / FRAME_MS }, () => sightings.see(codes, (now += FRAME_MS)).text).join('')
  }
  return { show, lookAway: (ms) => sightings.resume((now += ms)) }
}

const frames = (...kinds) => fc.array(fc.constantFrom(...kinds), { minLength: 1, maxLength: 200, size: 'max' })

test('a ticket counts once while it is held, however it flickers and whatever lies beside it', () => {
  holds(frames('A', 'a', 'Aa', 'XA', 'GA', 'GXa'), fc.integer({ min: 0, max: 45 }), (views, missed) => {
    const { show } = camera()
    assert.equal(views.map((view) => show(view) + show('', missed * FRAME_MS)).join('').length, 1)
    assert.equal(show('', 2040) + show('A'), 'A')
  })
})

test('a code that replaces the one on screen is checked in its first frame', () => {
  holds(frames('A', 'B', 'X', 'Y'), (views) => {
    const { show } = camera()
    for (const [index, view] of views.entries()) assert.equal(show(view), view === views[index - 1] ? '' : view)
  })
})

test('of two tickets in view neither is checked, nor the one that leaves the picture last', () => {
  const { show } = camera()
  assert.equal(show('AB', 5000) + show('B', 400) + show('', 400), '')
  assert.equal(show('BA', 400) + show('B', 800), 'B')
  assert.equal(show('AB', 5000) + show('B', 800), '')
})

test('where each frame names only one of two tickets, the first verdict stays', () => {
  holds(frames('AB', 'AAB', 'ABB', 'AAABBB'), (runs) => {
    const { show } = camera(250)
    assert.equal([...runs.join('')].map((view) => show(view)).join(''), 'A')
  })
})

test('a barcode on goods is never checked, and never holds a ticket up', () => {
  const { show } = camera()
  assert.equal(show('G', 5000) + show('GA') + show('G', 5000) + show('GX'), 'AX')
})

test('an advert gets no red as its ticket leaves, and a poster gets only one', () => {
  const { show } = camera()
  assert.equal(show('XA', 400) + show('X', 400) + show('', 2400), 'A')
  assert.equal(show('Y') + show('YA', 400) + show('Y', 5000) + show('YB', 400) + show('Y', 5000), 'YAB')
})

test('a foreign ticket that comes while the last one is leaving still gets its red', () => {
  const { show } = camera()
  assert.equal(show('A', 400) + show('AX', 200) + show('X', 800), 'AX')
})

test('a ticket left in view while its badge prints gets no second verdict, and the next does not wait', () => {
  for (const [next, checked] of [
    ['A', ''],
    ['B', 'B'],
  ]) {
    const { show, lookAway } = camera(250)
    show('A')
    lookAway(30_000)
    assert.equal(show(next), checked)
  }
})

test('on every size a badge’s words stay clear of the QR code, with the name the largest', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200 })
  holds(text, text, fc.constantFrom(...Object.values(BADGE_SIZES)), (firstName, company, size) => {
    const { words, qr, caption, lines } = layOutBadge({ firstName, company, code: 'ABCD2345EFGH' }, 'General', size)
    assert.ok(words.left + words.width < qr.left || words.top + words.height < qr.top)
    assert.ok(qr.left + qr.side < size.width && caption.top + caption.fontSize < size.height)
    assert.ok(lines.slice(1).every((line) => line.fontSize < lines[0].fontSize))
  })
})

test('a badge ends 2% short of its page, or WebKit adds a blank label, and nothing on it is cut off', async () => {
  for (const size of Object.values(BADGE_SIZES)) {
    const layout = layOutBadge({ firstName: 'Ada', code: 'ABCD2345EFGH' }, 'General', size)
    const height = Number(/section \{.* height: ([\d.]+)pt/.exec(await badgePages([layout]))[1])
    assert.ok(height < size.height * 0.981)
    const { caption, words } = layout
    assert.ok(Math.max(caption.top + caption.fontSize * 1.2, words.top + words.height) < height)
  }
})
