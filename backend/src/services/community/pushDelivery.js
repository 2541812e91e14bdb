// Pushes one claimed announcement to its event's tokens. They go in order and in batches. The last one tried is stored,
// and so are those that failed, so that carrying on or re-sending leaves out all who are known to have it.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { difference, intersection } from 'es-toolkit'
import { v7 as newId } from 'uuid'
import { z } from 'zod'
import { changeEvent } from '../events/events.js'

const BATCH_TOKENS = 500

export const UNCLAIMED = { claimId: null, claimedAt: null }

const count = z.int().min(0)
const tokenList = z.array(z.string()).default([])
const resultSchema = z.object({ sent: count, failed: count, invalidTokens: tokenList, failedTokens: tokenList })
const NOTHING = resultSchema.parse({ sent: 0, failed: 0 })

// A batch is `{ tokens, sent, failed }`: what an earlier try counted for these tokens, without saying which were which.
// Gives the counts after this try, the `invalid` tokens, and the batch that is `left` to re-send, if any.
function outcomeOf(batch, result) {
  const invalid = intersection(batch.tokens, result.invalidTokens)
  const valid = difference(batch.tokens, invalid)
  const sent = Math.max(batch.sent, result.sent)
  const failed = Math.max(invalid.length, result.failed - (sent - result.sent))
  const missed = failed - invalid.length
  if (missed === 0 || valid.length === 0) return { sent, failed, invalid }
  const named = intersection(valid, result.failedTokens)
  const tokens = named.length >= missed ? named : valid
  return { sent, failed, invalid, left: { tokens, sent: Math.max(0, tokens.length - missed), failed: missed } }
}

/**
 * Sends until the announcement is `sent` or `failed`. `send` is the PushSender's, and must settle in time.
 * Once `signal` aborts, the rest is left for the next process.
 */
export async function deliverPush(parts, announcement, send, signal) {
  const { db, log } = parts
  const { id, eventId, claimId, title, body } = announcement
  let { sentCount, failedCount, lastToken, mayRepeat } = announcement
  const holders = (from) => from('tickets').where({ eventId, status: 'valid' })
  const waiting = () => holders(db).where('pushToken', '>', lastToken)
  const failures = (from) => from('failedPushes').where({ announcementId: id })

  let { unreachedCount } = await waiting().countDistinct({ unreachedCount: 'pushToken' }).first()

  // Gives false if this process stalled for so long that another gave the announcement up.
  const record = (fields, alongside) =>
    changeEvent(parts, eventId, async ({ trx, now, mark }) => {
      const progress = { sentCount, failedCount, unreachedCount, lastToken, mayRepeat, claimedAt: now, ...fields }
      if (!(await trx('announcements').where({ id, claimId }).update(progress))) return false
      await alongside?.(trx)
      mark('announcements')
      return true
    })
  const finish = (state) => record({ ...UNCLAIMED, state })

  async function nextBatch() {
    const again = await failures(db).where({ due: true }).first()
    const query = again ? holders(db).whereIn('pushToken', JSON.parse(again.tokens)) : waiting()
    const tokens = await query.distinct().orderBy('pushToken').limit(BATCH_TOKENS).pluck('pushToken')
    return again || tokens.length > 0 ? { sent: 0, failed: 0, ...again, tokens } : null
  }

  function recordBatch(batch, { sent, failed, invalid, left }) {
    sentCount += sent - batch.sent
    failedCount += failed - batch.failed
    mayRepeat ||= left?.sent > 0
    if (!batch.id) {
      unreachedCount = Math.max(0, unreachedCount - batch.tokens.length)
      lastToken = batch.tokens.at(-1)
    }
    return record({}, async (trx) => {
      if (invalid.length > 0) await holders(trx).whereIn('pushToken', invalid).update({ pushToken: null })
      if (batch.id) await failures(trx).where({ id: batch.id }).delete()
      if (!left) return
      const tokens = JSON.stringify(left.tokens)
      await trx('failedPushes').insert({ ...left, tokens, id: newId(), announcementId: id, due: false })
    })
  }

  if (!(await record())) return
  for (let batch; (batch = await nextBatch());) {
    if (signal.aborted) return finish('scheduled')
    let result = NOTHING
    try {
      if (batch.tokens.length > 0) result = resultSchema.parse(await send([...batch.tokens], title, body))
    } catch (err) {
      log.error({ err }, 'An announcement could not be sent')
      mayRepeat = true
      return finish('failed')
    }
    if (!(await recordBatch(batch, outcomeOf(batch, result)))) return
    await nextTurn()
  }
  unreachedCount = 0
  return finish((await failures(db).first('id')) ? 'failed' : 'sent')
}
