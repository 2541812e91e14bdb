// Sessions: a signed token names a stored row, so that deleting the row ends it at once.
import jwt from 'jsonwebtoken'
import { LRUCache } from 'lru-cache'
import { v7 as newId } from 'uuid'
import { DAY, HOUR } from '../../../../shared/src/times.js'
import { insertAll } from '../../db/bulk.js'
import { ApiError, unauthorized } from '../../utils/apiError.js'

const IDLE_LIMIT = 30 * DAY

/** Stores a session for the user and gives its token. */
export async function openSession({ db, now, signingKey }, userId) {
  const id = newId()
  await db('sessions')
    .where({ userId })
    .where('lastSeenAt', '<=', now() - IDLE_LIMIT)
    .delete()
  await db('sessions').insert({ id, userId, lastSeenAt: now() })
  return jwt.sign({ sid: id }, signingKey, { algorithm: 'HS256' })
}

/**
 * Gives `sessionIdOf(token)`: the session that a token names, or undefined when we did not sign it. A signature is
 * checked once, not at each scan. Whether the session still holds is read at every request.
 */
export function createTokenReader(signingKey) {
  function verify(token) {
    try {
      return jwt.verify(token, signingKey, { algorithms: ['HS256'] }).sid
    } catch {
      return undefined
    }
  }
  const verified = new LRUCache({ max: 2000, memoMethod: verify })
  return (token) => verified.memo(token)
}

/** Whether a session that was last seen then still holds. Notes its use, at most once an hour. */
export async function keepAlive({ db, now, log }, id, lastSeenAt) {
  const idle = now() - lastSeenAt
  if (idle >= IDLE_LIMIT) return false
  if (idle < HOUR) return true
  // A read must not fail with this write, as on a full disk.
  await db('sessions')
    .where({ id })
    .update({ lastSeenAt: now() })
    .catch((err) => log.warn({ err }, 'A session’s use could not be noted'))
  return true
}

/** Remembers the sessions of an account that is being deleted, so that its other phones can be told to forget it. */
export async function noteDeletedSessions(trx, userId) {
  const sessions = await trx('sessions').where({ userId }).select('id')
  await insertAll(trx, 'deletedSessions', sessions)
}

/** The 401 for a session that no longer holds. */
export async function sessionEnded({ db }, id) {
  if (!(await db('deletedSessions').where({ id }).first())) return unauthorized()
  return new ApiError(401, 'unauthorized', 'This account was deleted', undefined, { accountDeleted: true })
}
