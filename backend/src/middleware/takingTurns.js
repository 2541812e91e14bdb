// Bounds the memory that large requests hold, however many come at once.
import { promisify } from 'node:util'
import pLimit from 'p-limit'

// An upload whose network has gone holds its place for minutes, and must not keep its user from trying again.
const READ_PER_USER = 3
const HANDLED = 2

/** A handler that runs the middleware `read` for a few requests per user, and `handle` for a few in all. */
export function takingTurns(read, handle) {
  const inTurn = pLimit(HANDLED)
  const users = new Map()

  return async (req, res) => {
    const unlessLeft = (step) => () => res.destroyed || step(req, res)
    const { id } = req.user
    const user = users.get(id) ?? { inTurn: pLimit(READ_PER_USER), requests: 0 }
    users.set(id, user)
    user.requests++
    try {
      await user.inTurn(async () => {
        await unlessLeft(promisify(read))()
        await inTurn(unlessLeft(handle))
      })
    } finally {
      if (--user.requests === 0) users.delete(id)
    }
  }
}
