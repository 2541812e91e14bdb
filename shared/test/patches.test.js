// A patch turns one set of figures into the next, and a cursor keeps its order.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { cursorPast, isBefore } from '../src/cursors.js'
import { patchBetween, patched } from '../src/patches.js'

const count = fc.nat(2)
const figures = fc
  .record({
    percent: fc.option(count),
    sales: fc.option(fc.record({ sold: count, byHour: fc.array(fc.record({ hour: count, parts: fc.array(count) })) })),
  })
  .map((value) => JSON.parse(JSON.stringify(value)))

test('a patch that went through JSON gives the new figures, and leaves the old ones alone', () => {
  const property = fc.property(fc.option(figures), figures, (before, after) => {
    const copy = structuredClone(before)
    const { patch } = JSON.parse(JSON.stringify({ patch: patchBetween(before, after) }))
    assert.deepEqual([patched(before, patch), before], [after, copy])
    assert.equal(patchBetween(after, structuredClone(after)), undefined)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test('a patch holds only what changed, and the rest stays the same objects', () => {
  const before = { sales: { sold: 3 }, hours: [{ n: 1 }, { n: 2 }] }
  const patch = patchBetween(before, { sales: { sold: 3 }, hours: [{ n: 1 }, { n: 3 }, { n: 4 }] })
  assert.deepEqual(patch, { hours: { length: 3, 1: { n: 3 }, 2: { n: 4 } } })
  assert.equal(patched(before, patch).sales, before.sales)
})

test('cursors are ordered by revision, then by id', () => {
  const cursors = ['', '9_0', '9_0a', '9_f0', cursorPast(9), '10_0a', '100_0']
  for (const [i, a] of cursors.entries()) for (const [j, b] of cursors.entries()) assert.equal(isBefore(a, b), i < j)
})
