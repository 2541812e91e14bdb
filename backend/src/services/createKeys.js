// Makes a repeated create make one thing.
import { v7 as newId } from 'uuid'
import { DAY } from '../../../shared/src/times.js'

const KEPT = 7 * DAY

/**
 * Call it in the transaction that makes the thing with this `id`, with the request's `createKey` if it has one. Gives
 * the id of what that key made before, and then nothing is to be made.
 */
export async function madeBefore({ trx, now }, createKey, id) {
  if (!createKey) return undefined
  await trx('createKeys')
    .where('madeAt', '<', now - KEPT)
    .delete()
  // A second request waits here for the first one's transaction.
  await trx('createKeys').insert({ hash: createKey, madeId: id, madeAt: now }).onConflict('hash').merge(['hash'])
  const { madeId } = await trx('createKeys').where({ hash: createKey }).first()
  return madeId === id ? undefined : madeId
}

/**
 * `madeBefore` for things that can be deleted. Gives the `earlier` row of `table` if there still is one, and the `id`
 * that it has or that a new row must take.
 */
export async function madeOnce(change, table, createKey) {
  const fresh = newId()
  const id = await madeBefore(change, createKey, fresh)
  return id ? { id, earlier: await change.trx(table).where({ id }).first() } : { id: fresh }
}
