// All of a user's doors on this phone. Queues are sent whichever screen is open.
import { groupBy } from 'es-toolkit'
import { createDoorCache } from '../../database/doorCache.js'
import { createQueueStore } from '../../database/queueStore.js'
import { createStore } from '../../utils/store.js'
import { createDoor } from './door.js'
import { createServerClock } from './serverClock.js'

const RETRY_MS = [500, 1000, 2000, 4000]

/**
 * Loads the user's queues and starts sending them. It is handed all that it uses: AsyncStorage as `storage`, the
 * `api`, `getUser()`, `deviceId`, the clock `phoneNow()`, `newId()` for UUIDs and `randomBytes(count)`.
 */
export async function openDoors({ storage, phoneNow, retryMs = RETRY_MS, ...given }) {
  const userId = given.getUser().id
  const clock = createServerClock({ storage, phoneNow })
  const doorCache = createDoorCache({ storage, userId, newId: given.newId })
  const queueStore = createQueueStore({ storage, userId, makeRoom: doorCache.giveWay })
  const [stored] = await Promise.all([queueStore.load(), clock.load()])
  const storedByEvent = groupBy(stored, (entry) => entry.eventId)
  const queues = createStore(storedByEvent)
  const doors = new Map()

  function forEvent(eventId) {
    if (!doors.has(eventId)) {
      const entries = storedByEvent[eventId] ?? []
      const door = createDoor({ ...given, eventId, entries, queueStore, doorCache, clock, retryMs })
      door.state.subscribe((state) => queues.set({ [eventId]: state.entries }))
      doors.set(eventId, door)
    }
    return doors.get(eventId)
  }

  const sendAll = () => Promise.all([...doors.values()].map((door) => door.send()))

  Object.keys(storedByEvent).forEach(forEvent)
  sendAll()

  return {
    forEvent,
    sendAll,
    /** Each event's queue entries, by its id. */
    queues,
    now: clock.now,
    keepListsOf: doorCache.keepOnly,

    /** Stops all work. The queues stay stored. */
    close() {
      for (const door of doors.values()) door.stop()
      return doorCache.close()
    },
  }
}
