// Pushes one claimed announcement to its event's tokens. They go in order and in batches, and the last one reached
// is stored, so that carrying on or re-sending tells nobody twice.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { intersection } from 'es-toolkit'
import { z } from 'zod'
import { changeEvent } from '../events/events.js'

const BATCH_TOKENS = 500

export const UNCLAIMED = { claimId: null, claimedAt: null }

const count = z.int().min(0)
const resultSchema = z.object({ sent: count, failed: count, invalidTokens: z.array(z.string()).default([]) })

/**
 * Sends until the announcement is `sent` or `failed`. `send` is the PushSender's, and must settle in time.
 * Once `signal` aborts, the rest is left for the next process.
 */
export async function deliver(parts, announcement, send, signal) {
  const { db, now, log } = parts
  const { id, eventId, claimId, title, body } = announcement
  let { sentCount, failedCount, lastToken } = announcement
  const record = (fields) => db('announcements').where({ id, claimId }).update(fields)
  const holders = (from) => from('tickets').where({ eventId, status: 'valid' })
  const waiting = () => holders(db).where('pushToken', '>', lastToken)

  let { unreachedCount } = await waiting().countDistinct({ unreachedCount: 'pushToken' }).first()
  let worthRetrying = false

  async function sendBatch(tokens) {
    const { sent, failed, invalidTokens } = resultSchema.parse(await send([...tokens], title, body))
    const invalid = intersection(tokens, invalidTokens)
    if (invalid.length > 0)
      await changeEvent(parts, eventId, ({ trx }) =>
        holders(trx).whereIn('pushToken', invalid).update({ pushToken: null }),
      )
    worthRetrying ||= failed > invalid.length
    sentCount += sent
    failedCount += failed
    unreachedCount = Math.max(0, unreachedCount - tokens.length)
    lastToken = tokens.at(-1)
  }

  const progress = () => ({ sentCount, failedCount, unreachedCount, lastToken })
  const finish = (state) => record({ ...progress(), ...UNCLAIMED, state })

  for (;;) {
    const tokens = await waiting().distinct().orderBy('pushToken').limit(BATCH_TOKENS).pluck('pushToken')
    if (tokens.length === 0) break
    if (signal.aborted) return finish('scheduled')
    // The claim is gone if this process stalled for so long that another gave the announcement up.
    if (!(await record({ ...progress(), claimedAt: now() }))) return
    try {
      await sendBatch(tokens)
    } catch (err) {
      log.error({ err }, 'An announcement could not be sent')
      return finish('failed')
    }
    await nextTurn()
  }
  unreachedCount = 0
  return finish(sentCount === 0 && worthRetrying ? 'failed' : 'sent')
}
