// One event's door on this phone: its roster, its queue, and the jobs that keep both in step with the server.
import { difference, throttle } from 'es-toolkit'
import { createStore } from '../../utils/store.js'
import { createJob, createTurns } from '../../utils/turns.js'
import { createActions } from './actions.js'
import { isShutOut } from './healing.js'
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
  const onBehind = () => pulling.run()
  const parts = { ...given, eventId, cache, queue, sent, history, inTurn: createTurns(), onChange, onBehind }
  const sync = createRosterSync(parts)
  let lastFailure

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
      if (queue.all().some((entry) => entry.problem?.shutOut)) await parts.inTurn(queue.readmit).finally(onChange)
      // The server answers, and the roster may have freed operations that waited for a ticket.
      sending.run()
    } catch (error) {
      if (!isShutOut(error)) throw error
      // Someone who is no longer a member keeps their queue, but not the attendees' details.
      state.set({ removed: true })
      history.clear()
      await sync.reset()
    }
  }

  function noteFailure(error) {
    lastFailure = error
    throw error
  }

  const ready = Promise.allSettled([sync.load(), history.load()]).then(onChange)
  const jobOf = (work) => createJob(() => ready.then(work).catch(noteFailure), retryMs)
  const sending = jobOf(createSender({ ...parts, sync }))
  const pulling = jobOf(pullRoster)

  return {
    state,
    ready,
    ...createActions({ ...parts, ready, rosterSync: sync, send: sending.run }),
    roster: sync.roster,
    find: (text) => sync.roster().find(text),
    search: (...query) => sync.roster().search(...query),

    /** Takes in tickets that another call returned. */
    takeTickets: (tickets) => ready.then(() => sync.take(tickets)),

    /** Each gives whether it got through. After a failure it keeps trying by itself. */
    send: sending.run,
    pull: pulling.run,

    /**
     * Sends and pulls. It gives whether both `reached` the server, its `refusal` if it answered with one, and what is
     * left `unsent` or needs `attention`.
     */
    async syncNow() {
      sending.run()
      const reached = (await pulling.run()) && (await sending.run())
      const refused = !reached && lastFailure?.status > 0 && { refusal: lastFailure.message }
      return { reached, ...refused, ...countEntries(queue.all()) }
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
