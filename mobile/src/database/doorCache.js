// A user's cached rosters and door histories. They give way to the queue, and then live on in memory alone.
import { z } from 'zod'
import { createTurns } from '../utils/turns.js'
import { cacheOf, removeKeys } from './cacheKeys.js'
import { createRosterStore } from './rosterStore.js'
import { readStored } from './stored.js'

const storedHistory = z.array(z.object({ id: z.string(), type: z.string(), at: z.string() }))

/** The cache of all the user's events. */
export function createDoorCache({ storage, userId, newId }) {
  const prefix = `${cacheOf(userId)}door/1/`
  const inTurn = createTurns()
  const opened = new Map()
  let closed = false

  function forEvent(eventId, onLost) {
    const key = `${prefix}${eventId}/`
    const store = createRosterStore({ storage, key: `${key}list`, newId })
    let kept = true
    let cleared = false

    // A roster that missed one write must not be read again: it would let a ticket in twice.
    async function giveUp() {
      kept = false
      onLost()
      if (!cleared) await store.clear()
      cleared = true
    }
    opened.set(eventId, giveUp)

    return {
      loadRoster: () => inTurn(store.load),
      clearRoster: () => inTurn(store.clear),

      /**
       * Stores what `takeUnsaved()` gives when its turn comes, if anything, so changes that wait share one write.
       * It resolves once no stored roster lacks them.
       */
      saveRoster: (takeUnsaved) =>
        inTurn(() => {
          if (closed) throw new Error('The cache is closed')
          const unsaved = takeUnsaved()
          return kept ? unsaved && store.save(unsaved).catch(giveUp) : giveUp()
        }),

      loadHistory: () => readStored(storage, `${key}history`, storedHistory),
      saveHistory: (rows) => inTurn(() => kept && !closed && storage.setItem(`${key}history`, JSON.stringify(rows))),
    }
  }

  return {
    forEvent,

    /** Frees all the room that the cache takes. */
    giveWay: () =>
      inTurn(async () => {
        for (const giveUp of opened.values()) await giveUp()
        await removeKeys(storage, (key) => key.startsWith(prefix))
      }),

    /** Removes the rosters of all events but these and the open ones. */
    keepOnly(eventIds) {
      const isWanted = (eventId) => eventIds.includes(eventId) || opened.has(eventId)
      return inTurn(() =>
        removeKeys(storage, (key) => key.startsWith(prefix) && !isWanted(key.slice(prefix.length).split('/')[0])),
      )
    },

    /** Resolves when the write under way has ended. None follows. */
    close() {
      closed = true
      return inTurn(() => {})
    },
  }
}
