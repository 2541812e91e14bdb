// Keeps the operations that the server has acknowledged, to send them again if it is restored from a backup.
// They belong to the phone and not to a user, since a restore can take an account back too.
import { chunk, uniq } from 'es-toolkit'
import { z } from 'zod'
import { removeKeys } from './cacheKeys.js'
import { storedOperation } from './queueStore.js'
import { keysUnder, readStored } from './stored.js'

const PREFIX = 'sent/1/'
const PAGE_OPERATIONS = 40

const storedPage = z.object({ seen: z.array(z.string()), operations: z.array(storedOperation).min(1) })

/** All events' acknowledged operations, in numbered pages of which only the last is ever written again. */
export function createSentStore({ storage }) {
  function forEvent(eventId) {
    const prefix = `${PREFIX}${eventId}/`
    let last = { number: 0, operations: [] }

    async function* newestFirst() {
      const numbers = (await keysUnder(storage, prefix)).map((key) => Number(key.slice(prefix.length)))
      for (const number of numbers.sort((a, b) => b - a)) {
        const page = await readStored(storage, prefix + number, storedPage)
        if (page) yield { ...page, number }
      }
    }

    const newest = async () => (await newestFirst().next()).value

    return {
      newest,

      /** Gives the checkpoints that were `seen` when the last operation was acknowledged. */
      async load() {
        last = (await newest()) ?? last
        return last.seen ?? []
      },

      /** With storage full they are not kept. */
      async add(added, seen) {
        const from = last.number
        const pages = added.length > 0 ? chunk(last.operations.concat(added), PAGE_OPERATIONS) : []
        for (const [index, operations] of pages.entries()) {
          last = { number: from + index, operations }
          await storage.setItem(prefix + last.number, JSON.stringify({ seen, operations })).catch(() => {})
        }
      },

      /** Hands the pages to `take(operations)`, newest first, and removes each once it is taken. */
      async drain(take) {
        for await (const { number, operations } of newestFirst()) {
          await take(operations)
          await storage.removeItem(prefix + number)
        }
        last = { number: 0, operations: [] }
      },

      clear: () => removeKeys(storage, (key) => key.startsWith(prefix)),
    }
  }

  return {
    forEvent,
    eventIds: async () => uniq((await keysUnder(storage, PREFIX)).map((key) => key.split('/')[2])),
    giveWay: () => removeKeys(storage, (key) => key.startsWith(PREFIX)),
  }
}
