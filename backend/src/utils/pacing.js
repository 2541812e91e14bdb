// Long loops that let other requests run in between.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises'

const TURN_MS = 10
const REST_MS = 3

/** A pause between two transactions. A request takes several turns, and would wait for a transaction in each. */
export const rest = () => sleep(REST_MS)

/** Calls `visit` with each item of an iterable, pausing whenever it has run for a while. */
export async function eachInTurns(items, visit) {
  let pauseAt = performance.now() + TURN_MS
  let count = 0
  for (const item of items) {
    visit(item)
    if (++count % 64 > 0 || performance.now() < pauseAt) continue
    await nextTurn()
    pauseAt = performance.now() + TURN_MS
  }
}

/** The items by `keyOf(item)`, in a Map. Those without a key are left out. */
export async function groupInTurns(items, keyOf) {
  const groups = new Map()
  await eachInTurns(items, (item) => {
    const key = keyOf(item)
    if (groups.has(key)) groups.get(key).push(item)
    else if (key) groups.set(key, [item])
  })
  return groups
}
