// Stores the phone's unsent operations, one key each, so that a scan never writes the rest of the queue again.
// On iOS, AsyncStorage itself keeps all small values in one file, which each write rewrites.
import { z } from 'zod'
import { keysUnder, readStored } from './stored.js'

const PREFIX = 'queue/1/'

/** The least that a stored operation must have to be shown and sent. */
export const storedOperation = z
  .object({ id: z.string(), type: z.string(), at: z.string() })
  .and(z.union([z.object({ code: z.string() }), z.object({ tempCode: z.string() })]))

const storedEntry = z.object({ eventId: z.string(), position: z.number(), operation: storedOperation })

/**
 * The stored queue of all who used this phone. An entry without a `userId` is stored as this user's. When storage is
 * full, each of `waysToMakeRoom` is tried in turn.
 */
export function createQueueStore({ storage, userId, waysToMakeRoom }) {
  const keyOf = (entry) => `${PREFIX}${entry.userId ?? userId}/${entry.operation.id}`

  async function read(key) {
    const entry = await readStored(storage, key, storedEntry)
    return entry ? { ...entry, userId: key.slice(PREFIX.length).split('/')[0] } : []
  }

  return {
    /** The entries of all events, in the order in which they were made. One that cannot be read is left where it is. */
    async load() {
      const entries = await Promise.all((await keysUnder(storage, PREFIX)).map(read))
      return entries.flat().sort((a, b) => a.position - b.position)
    },

    save(entry) {
      const write = () => storage.setItem(keyOf(entry), JSON.stringify(entry))
      return waysToMakeRoom.reduce((written, makeRoom) => written.catch(() => makeRoom().then(write)), write())
    },

    async remove(entries) {
      if (entries.length > 0) await storage.multiRemove(entries.map(keyOf))
    },
  }
}
