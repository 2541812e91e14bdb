// Random choices that follow from a seed alone.
import { createHash } from 'node:crypto'
import { v4 } from 'uuid'

/** The choices of one seed. */
export function createRandom(seed) {
  let count = 0
  const bytes = (length) => createHash('sha256').update(`${seed} ${count++}`).digest().subarray(0, length)
  const fraction = () => bytes(4).readUInt32BE() / 2 ** 32
  const below = (limit) => Math.floor(fraction() * limit)
  return {
    bytes,
    below,
    uuid: () => v4({ random: bytes(16) }),
    chance: (probability) => fraction() < probability,
    pick: (items) => items[below(items.length)],
    shuffled: (items) =>
      items
        .map((item) => [fraction(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),

    /** A name of `weights`, each as often as its weight says. */
    weighted(weights) {
      let left = fraction() * Object.values(weights).reduce((sum, weight) => sum + weight)
      return Object.keys(weights).find((name) => (left -= weights[name]) < 0)
    },
  }
}
