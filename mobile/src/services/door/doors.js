// All of a user's doors on this phone. Queues are sent whichever screen is open.
import { groupBy } from 'es-toolkit'
import { takesOperation } from '@organizer/shared/eventStatus.js'
import { DAY } from '@organizer/shared/times.js'
import { createDoorCache } from '../../database/doorCache.js'
import { createQueueStore } from '../../database/queueStore.js'
import { createSentStore } from '../../database/sentStore.js'
import { createStore } from '../../utils/store.js'
import { createDoor } from './door.js'
import { createServerClock } from './serverClock.js'

const RETRY_MS = [500, 1000, 2000, 4000]
// The end of an event that this user is not in is unknown, and its member may sign in again.
const KEEP_UNLISTED_MS = 30 * DAY

/**
 * Loads the queues and starts sending the user's. It is handed all that it uses: `storage`, the `api`, `getUser()`,
 * `deviceId`, the clock `phoneNow()`, `newId()` for UUIDs and `randomBytes(count)`. What a colleague left unsent on
 * this phone joins an event's queue when its door opens, so it is neither shown nor sent for events of others.
 */
export async function openDoors({ storage, phoneNow, retryMs = RETRY_MS, ...given }) {
  const userId = given.getUser().id
  const clock = createServerClock({ storage, phoneNow })
  const doorCache = createDoorCache({ storage, userId, newId: given.newId })
  const sentStore = createSentStore({ storage })
  const queueStore = createQueueStore({ storage, userId, waysToMakeRoom: [sentStore.giveWay, doorCache.giveWay] })
  const [stored] = await Promise.all([queueStore.load(), clock.load()])
  const storedByEvent = groupBy(stored, (entry) => entry.eventId)
  const queues = createStore({})
  const doors = new Map()
  let closed = false

  function forEvent(eventId) {
    if (!doors.has(eventId)) {
      const entries = storedByEvent[eventId] ?? []
      const door = createDoor({ ...given, eventId, entries, queueStore, sentStore, doorCache, clock, retryMs })
      door.state.subscribe((state) => queues.set({ [eventId]: state.entries }))
      doors.set(eventId, door)
      if (closed) door.stop()
      if (entries.length > 0) door.send()
    }
    return doors.get(eventId)
  }

  async function isPastRepeating(eventId, event) {
    // The pull comes first, since an event may be over only in a backup from before it was put off.
    if (event)
      return (await forEvent(eventId).pull()) && event.status === 'ended' && !takesOperation(event, 0, clock.now())
    const page = await sentStore.forEvent(eventId).newest()
    return !page || clock.now() - Date.parse(page.operations.at(-1).at) > KEEP_UNLISTED_MS
  }

  for (const { eventId } of stored.filter((entry) => entry.userId === userId)) {
    forEvent(eventId)
    queues.set({ [eventId]: storedByEvent[eventId] })
  }

  return {
    forEvent,
    sendAll: () => Promise.all([...doors.values()].map((door) => door.send())),
    /** Each open door's queue entries, by its event's id. */
    queues,
    now: clock.now,

    /**
     * Takes the user's `events` from the server. It drops what the phone keeps for other events, sends what colleagues
     * left, and has each door that has sent something find out whether the server still has it.
     */
    async keepUpWith(events) {
      const listed = new Map(events.map((event) => [event.id, event]))
      for (const [eventId, door] of doors) if (listed.has(eventId) === door.state.get().removed) door.pull()
      for (const { id } of events) if (storedByEvent[id]) forEvent(id)
      await doorCache.keepOnly([...listed.keys()])
      await Promise.all(
        (await sentStore.eventIds()).map(async (eventId) => {
          if (await isPastRepeating(eventId, listed.get(eventId))) await sentStore.forEvent(eventId).clear()
        }),
      )
    },

    /** Stops all work. The queues stay stored. */
    close() {
      closed = true
      for (const door of doors.values()) door.stop()
      return doorCache.close()
    },
  }
}
