// Finds what an earlier call with the same create key made, among things that their authors can delete.
import { v7 as newId } from 'uuid'
import { madeBefore } from '../createKeys.js'

/** Gives the `earlier` row of `table` if there still is one, and the `id` that it has or that a new row must take. */
export async function madeOnce(change, table, createKey) {
  const fresh = newId()
  const id = await madeBefore(change, createKey, fresh)
  return id ? { id, earlier: await change.trx(table).where({ id }).first() } : { id: fresh }
}
