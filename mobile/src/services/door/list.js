// Keeps the phone's list in step with the server's and with its stored copy.
import { LIMITS } from '@organizer/shared/limits.js'
import { createRoster } from './roster.js'

const PAGE_TIMEOUT_MS = 30_000
const LOOKUP_MS = 800
const NOT_STARTED = { cursor: '', complete: false, syncedAt: null }

const accepts = (reply) => Array.isArray(reply.tickets)

/** The list of one event. `onChange` is called as soon as its tickets or its progress differ. */
export function createList({ eventId, api, clock, cache, onChange }) {
  const path = `/events/${eventId}/roster`
  let roster = createRoster()
  let progress = NOT_STARTED

  function take(tickets, reached = progress) {
    const newer = roster.merge(tickets)
    progress = reached
    onChange()
    return cache.saveList(newer, progress, roster)
  }

  return {
    take,
    roster: () => roster,
    progress: () => progress,

    async load() {
      const stored = await cache.loadList()
      if (!stored) return
      roster.merge(stored.tickets)
      progress = stored.progress
    },

    /** Pulls what changed after the cursor: at first, everything. */
    async pull() {
      for (let more = true; more;) {
        const params = { cursor: progress.cursor }
        const page = await clock.measure(() => api.get(path, { params, accepts, timeout: PAGE_TIMEOUT_MS }))
        if (params.cursor !== progress.cursor) continue
        more = page.more
        // While pages are missing, an unknown code may be on one of them.
        await take(page.tickets, {
          cursor: page.cursor,
          complete: !more,
          syncedAt: more ? progress.syncedAt : page.serverTime,
        })
      }
    },

    /** Asks the server about a code that the list lacks, briefly. Gives whether it answered in time. */
    async lookUp(code) {
      if (code.length > LIMITS.scannedLength) return true
      const reply = await api.get(path, { params: { code }, accepts, timeout: LOOKUP_MS }).catch(() => null)
      // The next pull brings the ticket again, so its verdict need not wait for it to be stored.
      if (reply?.tickets.length > 0) take(reply.tickets).catch(() => {})
      return reply !== null
    },

    /** Forgets the list, so that the next pull starts over. */
    reset() {
      roster = createRoster()
      progress = NOT_STARTED
      onChange()
      return cache.clearList()
    },
  }
}
