// Keeps the phone's list in step with the server's and with its stored copy.
import { LIMITS } from '@organizer/shared/limits.js'
import { createRoster } from './roster.js'

const PAGE_TIMEOUT_MS = 30_000
const LOOKUP_MS = 800
const NOT_STARTED = { cursor: '', complete: false, syncedAt: null }

/** The list of one event. `onChange` is called as soon as its tickets or its progress differ. */
export function createList({ eventId, api, clock, cache, onChange }) {
  const path = `/events/${eventId}/roster`
  let roster = createRoster()
  let progress = NOT_STARTED
  let renewalWanted = false
  let renewed = null

  function take(tickets, reached = progress) {
    renewed?.merge(tickets)
    const newer = roster.merge(tickets)
    progress = reached
    onChange()
    return cache.saveList(newer, progress, roster)
  }

  const pageAfter = (cursor) => clock.measure(() => api.get(path, { params: { cursor }, timeout: PAGE_TIMEOUT_MS }))

  async function pullChanges() {
    for (let more = true; more;) {
      const page = await pageAfter(progress.cursor)
      more = page.more
      // While pages are missing, an unknown code may be on one of them.
      await take(page.tickets, {
        cursor: page.cursor,
        complete: !more,
        syncedAt: more ? progress.syncedAt : page.serverTime,
      })
    }
  }

  // The old list serves the door until the new one is whole, and what arrives meanwhile goes into both.
  async function renew() {
    renewalWanted = false
    renewed = createRoster()
    try {
      let page = { cursor: NOT_STARTED.cursor, more: true }
      while (page.more) {
        page = await pageAfter(page.cursor)
        renewed.merge(page.tickets)
      }
      roster = renewed
      progress = { cursor: page.cursor, complete: true, syncedAt: page.serverTime }
    } catch (error) {
      renewalWanted = true
      throw error
    } finally {
      renewed = null
    }
    onChange()
    await cache.replaceList(progress, roster)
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

    /** Pulls what changed after the cursor: at first, everything. Calls must not overlap. */
    pull: () => (renewalWanted ? renew() : pullChanges()),

    /** Makes the next pull replace the whole list. */
    wantRenewal() {
      renewalWanted = true
    },

    /** Asks the server about a code that the list lacks, briefly. Gives whether it answered in time. */
    async lookUp(code) {
      if (code.length > LIMITS.scannedLength) return true
      const reply = await api.get(path, { params: { code }, timeout: LOOKUP_MS }).catch(() => null)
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
