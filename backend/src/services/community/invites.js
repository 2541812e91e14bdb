// Invites: how long one lasts, and how many a user may send.
import { DAY } from '../../../../shared/src/times.js'
import { tooOften } from '../../utils/apiError.js'

export const INVITE_LIFETIME = 7 * DAY
const INVITES_PER_DAY = 100

/** Whether this membership is an invite whose time has run out. */
export const hasExpired = ({ state, invitedAt }, now) => state === 'invited' && now >= invitedAt + INVITE_LIFETIME

/** Counts one invite against the user's day. Throws 429 past the limit. */
export async function countInvite({ trx, now }, userId) {
  await trx('inviteCounts').insert({ userId, dayStart: now, sent: 0 }).onConflict('userId').merge(['userId'])
  const stored = await trx('inviteCounts').where({ userId }).forUpdate().first()
  const { dayStart, sent } = now - stored.dayStart >= DAY ? { dayStart: now, sent: 0 } : stored
  if (sent >= INVITES_PER_DAY) throw tooOften(`You can send ${INVITES_PER_DAY} invites a day. Try again tomorrow.`)
  await trx('inviteCounts')
    .where({ userId })
    .update({ dayStart, sent: sent + 1 })
}
