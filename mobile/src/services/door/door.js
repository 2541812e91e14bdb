// One event's door on this phone: its list, its queue, and the jobs that keep both in step with the server.
import { createStore } from '../../utils/store.js'
import { createJob } from '../../utils/turns.js'
import { createActions } from './actions.js'
import { createHistory } from './history.js'
import { createList } from './rosterSync.js'
import { createQueue } from './queue.js'
import { createSender } from './sender.js'

/** Opens the door from its stored queue `entries` and cached list. `state` changes whenever anything shown does. */
export function createDoor({ eventId, entries, queueStore, doorCache, getUser, retryMs, ...given }) {
  const state = createStore({
    loaded: false,
    // False once the list lives only in memory, for lack of storage.
    stored: true,
    complete: false,
    syncedAt: null,
    counts: { valid: 0, present: 0, cancelled: 0 },
    entries,
    history: [],
  })
  const cache = doorCache.forEvent(eventId, () => state.set({ stored: false }))
  const queue = createQueue({ eventId, store: queueStore, entries, isListed: (code) => list.roster().isListed(code) })
  const history = createHistory(cache)
  const parts = { ...given, eventId, cache, queue, history, onChange }
  const list = createList(parts)

  function onChange() {
    const roster = list.roster()
    roster.overlay(
      queue.sendable().map((entry) => entry.operation),
      getUser(),
    )
    const { complete, syncedAt } = list.progress()
    state.set({
      loaded: true,
      complete,
      syncedAt,
      counts: roster.counts(),
      entries: queue.all(),
      history: history.all(),
    })
  }

  async function pullList() {
    try {
      await list.pull()
      // The server answers, and the list may have freed operations that waited with a walk-in.
      sending.run()
    } catch (error) {
      // Someone who is no longer a member keeps their queue, but not the attendees' details.
      if (error.status === 403 || error.status === 404) await list.reset()
      else throw error
    }
  }

  // A cache that cannot be read is downloaded again.
  const ready = Promise.allSettled([list.load(), history.load()]).then(onChange)
  const sendAll = createSender({ ...parts, takeTickets: list.take })
  const sending = createJob(() => ready.then(sendAll), retryMs)
  const pulling = createJob(() => ready.then(pullList), retryMs)

  return {
    state,
    ready,
    ...createActions({ ...parts, ready, list, send: sending.run }),
    find: (text) => list.roster().find(text),
    search: (query, filter) => list.roster().search(query, filter),
    soldByType: () => list.roster().soldByType(),

    /** Takes in tickets that another call returned. */
    takeTickets: (tickets) => ready.then(() => list.take(tickets)),

    /** Each gives whether it got through. After a failure it keeps trying by itself. */
    send: sending.run,
    pull: pulling.run,

    /** Downloads the list anew, as is needed after the server was restored from a backup. */
    downloadAgain() {
      list.wantRenewal()
      return pulling.run()
    },

    stop() {
      sending.stop()
      pulling.stop()
      history.stop()
    },
  }
}
