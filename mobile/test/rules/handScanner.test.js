// What counts as a hand scanner's burst in the search box.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createHandScanner } from '../../src/utils/door/handScanner.js'

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106 })
const KNOWN = ['ABCD2345EFGH', '123456', 'pk=a b']
const roster = { find: (text) => KNOWN.includes(text), search: (text) => ('ana lopez'.includes(text) ? [{}] : []) }
const codes = fc.constantFrom(...KNOWN, 'a stray code', '54321')

// Each step adds its text to the box after that many milliseconds. Enter follows the last.
function enter(steps, enterAfter = 10) {
  const scanner = createHandScanner()
  let [text, now] = ['', 0]
  for (const [added, after] of steps) scanner.typed((text += added), (now += after))
  return scanner.codeIn(text, now + enterAfter, roster)
}
const keys = (text, gap, pause = 400) => Array.from(text, (key, index) => [key, index === 0 ? pause : gap])

test('a burst is the code, whatever a person left in the box', () => {
  holds(fc.string(), codes, fc.integer({ min: 0, max: 50 }), (left, code, gap) =>
    assert.equal(enter([...keys(left, 150), ...keys(code, gap)]), code),
  )
})

test('a burst holds when a busy phone reports it late and in lumps', () => {
  const lumps = ['A', 'BCD2', '345E', 'FGH'].map((lump) => [lump, 180])
  assert.equal(enter(lumps, 100), 'ABCD2345EFGH')
})

test('a code or a name that is typed by hand or pasted is a search', () => {
  holds(codes, fc.integer({ min: 80, max: 2000 }), fc.nat(2000), (text, gap, enterAfter) => {
    assert.equal(enter(keys(text, gap), enterAfter), undefined)
    assert.equal(enter([[text, gap]], enterAfter), undefined)
  })
})

test('a burst that only a search matches stays a search', () => {
  assert.equal(enter(keys('lopez', 10)), undefined)
})
