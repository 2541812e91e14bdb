// One event's door on this phone: its roster, its queue, and the jobs that keep both in step with the server.
import { difference, throttle } from 'es-toolkit'
import { createStore } from '../../utils/store.js'
import { createJob, createTurns } from '../../utils/turns.js'
import { createActions } from './actions.js'
import { createHistory } from './history.js'
import { countEntries, createQueue } from './queue.js'
import { createRosterSync } from './rosterSync.js'
import { createSender } from './sender.js'

// Verdicts follow other doors at once. Screens are drawn for them only this often, which leaves time for typing.
const NEWS_MS = 1000

/** Opens the door from its stored queue `entries` and cached roster. `state` changes whenever anything shown does. */
export function createDoor({ eventId, entries, queueStore, sentStore, doorCache, getUser, retryMs, ...given }) {
  const state = createStore({
    loaded: false,
    // False once the roster lives only in memory, for lack of storage.
    stored: true,
    complete: false,
    // Whether the server has said that the user is not in the event, or that it is gone.
    removed: false,
    // How many tickets this phone knows to be checked in, though the restored server does not.
    remembered: 0,
    syncedAt: null,
    counts: { valid: 0, present: 0, cancelled: 0 },
    entries,
    history: [],
  })
  const cache = doorCache.forEvent(eventId, () => state.set({ stored: false }))
  const queue = createQueue({ eventId, store: queueStore, entries, isListed: (code) => sync.roster().isListed(code) })
  const history = createHistory(cache)
  const sent = sentStore.forEvent(eventId)
  const parts = { ...given, eventId, cache, queue, sent, history, inTurn: createTurns(), onChange }
  const sync = createRosterSync({ ...parts, onBehind: () => pulling.run() })

  function applyQueue() {
    const sendable = queue.sendable()
    sync.roster().overlay(
      sendable.map((entry) => entry.operation),
      getUser(),
      difference(queue.all(), sendable),
    )
  }

  function publish() {
    const { complete, syncedAt } = sync.progress()
    state.set({
      loaded: true,
      complete,
      remembered: sync.rememberedCount(),
      syncedAt,
      counts: sync.roster().counts(),
      entries: queue.all(),
      history: history.all(),
    })
  }

  const publishNews = throttle(publish, NEWS_MS)

  function onChange() {
    applyQueue()
    publish()
  }

  function onNews() {
    applyQueue()
    publishNews()
    // The ticket that an operation waited for may have come.
    if (queue.all().some((entry) => entry.problem)) sending.run()
  }

  async function pullRoster() {
    try {
      await sync.pull()
      state.set({ removed: false })
      // The server answers, and the roster may have freed operations that waited for a ticket.
      sending.run()
    } catch (error) {
      if (error.status !== 403 && error.status !== 404) throw error
      // Someone who is no longer a member keeps their queue, but not the attendees' details.
      state.set({ removed: true })
      history.clear()
      await sync.reset()
    }
  }

  const ready = Promise.allSettled([sync.load(), history.load()]).then(onChange)
  const sendAll = createSender({ ...parts, sync })
  const sending = createJob(() => ready.then(sendAll), retryMs)
  const pulling = createJob(() => ready.then(pullRoster), retryMs)

  return {
    state,
    ready,
    ...createActions({ ...parts, ready, list: sync, send: sending.run }),
    roster: sync.roster,
    find: (text) => sync.roster().find(text),
    search: (...query) => sync.roster().search(...query),

    /** Takes in tickets that another call returned. */
    takeTickets: (tickets) => ready.then(() => sync.take(tickets)),

    /** Each gives whether it got through. After a failure it keeps trying by itself. */
    send: sending.run,
    pull: pulling.run,

    /** Sends and pulls, and gives whether both `reached` the server, and what is left `unsent` or needs `attention`. */
    async syncNow() {
      sending.run()
      const reached = (await pulling.run()) && (await sending.run())
      return { reached, ...countEntries(queue.all()) }
    },

    /** Where a stream starts, and what takes its messages. Call it once the door is ready. */
    openFeed: () => sync.openFeed(onNews),

    stop() {
      sending.stop()
      pulling.stop()
      history.stop()
      publishNews.cancel()
    },
  }
}
