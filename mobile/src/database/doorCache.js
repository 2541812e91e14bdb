// A user's cached lists and door histories. They give way to the queue, and then live on in memory alone.
import { createTurns } from '../utils/turns.js'
import { cacheOf, removeKeys } from './cacheKeys.js'
import { createListStore } from './rosterStore.js'

/** The cache of all the user's events. */
export function createDoorCache({ storage, userId, newId }) {
  const prefix = `${cacheOf(userId)}door/1/`
  const inTurn = createTurns()
  const opened = new Map()
  let closed = false

  function forEvent(eventId, onLost) {
    const key = `${prefix}${eventId}/`
    const list = createListStore({ storage, key: `${key}list`, newId })
    let kept = true

    // A list that missed one write must not be read again: it would let a ticket in twice.
    function giveUp() {
      kept = false
      onLost()
      return list.clear()
    }
    opened.set(eventId, giveUp)

    const write = (work) =>
      inTurn(() => {
        if (closed) throw new Error('The cache is closed')
        return kept ? work().catch(giveUp) : list.clear()
      })

    return {
      loadList: () => inTurn(() => list.load().catch(() => list.clear())),
      clearList: () => inTurn(list.clear),
      /** Resolves once no stored list lacks these tickets. */
      saveList: (...change) => write(() => list.save(...change)),
      replaceList: (...whole) => write(() => list.replace(...whole)),
      loadHistory: () =>
        storage
          .getItem(`${key}history`)
          .then(JSON.parse)
          .catch(() => null),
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

    /** Removes the lists of all events but these and the open ones. */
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
