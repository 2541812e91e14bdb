// Keeps the phone's roster in step with the server's and with its stored copy.
import { difference, union } from 'es-toolkit'
import { isBefore } from '@organizer/shared/cursors.js'
import { LIMITS } from '@organizer/shared/limits.js'
import { toIso } from '@organizer/shared/times.js'
import { sendAgain, wasRestored, withLostCheckIns } from './healing.js'
import { createRoster } from './roster.js'

const PAGE_TIMEOUT_MS = 30_000
const LOOKUP_MS = 8000
// `seen` holds the checkpoints of the replies that no later reply is known to follow. An `outdated` roster has to be
// downloaded anew, since the server lacks one of them or tickets have other fields now.
const NOT_STARTED = { cursor: '', complete: false, syncedAt: null, seen: [], outdated: false }

/**
 * The roster of one event. `onChange` is called as soon as its tickets or its progress differ, and `onBehind` when
 * it needs a pull. `inTurn` keeps the sender's replies apart from the swap to a new roster.
 */
export function createRosterSync({ eventId, deviceId, api, clock, cache, queue, sent, inTurn, onChange, onBehind }) {
  const path = `/events/${eventId}/roster`
  let roster = createRoster()
  let progress = NOT_STARTED
  let remembered = new Set()
  let renewal = null
  // The tickets that wait to be stored. Null stands for the whole roster.
  let unsaved = []
  let savedProgress = progress

  function takeUnsaved() {
    if (unsaved?.length === 0 && progress === savedProgress) return null
    const changed = unsaved
    unsaved = []
    savedProgress = progress
    return { changed, progress, roster }
  }

  function merge(tickets) {
    const newer = roster.merge(tickets)
    for (const { id, remembered: isLost } of newer) remembered[isLost ? 'add' : 'delete'](id)
    return newer
  }

  const keepingCheckIns = (ticket) => withLostCheckIns(ticket, roster.listed(ticket.id))

  function take(tickets, reached, onTaken = onChange) {
    const newer = merge(tickets.map((ticket) => (remembered.has(ticket.id) ? keepingCheckIns(ticket) : ticket)))
    unsaved &&= unsaved.concat(newer)
    progress = { ...progress, ...reached }
    onTaken()
    return cache.saveRoster(takeUnsaved)
  }

  function startOver(tickets, reached) {
    roster = createRoster()
    remembered = new Set()
    renewal = null
    unsaved = []
    merge(tickets)
    progress = { ...NOT_STARTED, ...reached }
  }

  // A reply moves the cursor only if it leaves no gap. While pages are missing, an unknown code may be on one of them.
  function reachedBy({ after, cursor, more = false }) {
    if (!cursor || isBefore(progress.cursor, after) || isBefore(cursor, progress.cursor)) return {}
    return { cursor, complete: !more, syncedAt: more ? progress.syncedAt : toIso(clock.now()) }
  }

  // One request, or one stream. The server checks what the phone had seen, so its checkpoint then stands for those.
  function contact(onTaken) {
    const started = roster
    let { seen } = progress
    const params = { seen: seen.join() }
    const isOvertaken = () => roster !== started
    return {
      params,
      isOvertaken,

      async ask(call) {
        try {
          return await clock.measure(() => call(params))
        } catch (error) {
          if (wasRestored(error) && !isOvertaken()) {
            progress = { ...progress, outdated: true }
            onBehind()
          }
          throw error
        }
      },

      /** Takes in a reply's tickets at once, and resolves when they are stored. */
      take(reply) {
        if (isOvertaken()) throw new Error('The roster was replaced since this was asked for')
        const replaced = reply.checkpoint ? seen : []
        seen = reply.checkpoint ? [reply.checkpoint] : []
        const reached = { ...reachedBy(reply), seen: union(difference(progress.seen, replaced), seen) }
        return take(reply.tickets, reached, onTaken)
      },
    }
  }

  const getPage = (params) => api.get(path, { params: { ...params, deviceId }, timeout: PAGE_TIMEOUT_MS })

  async function pullChanges() {
    for (let more = true; more;) {
      const asking = contact()
      const after = progress.cursor
      const page = await asking.ask((params) => getPage({ ...params, cursor: after }))
      await asking.take({ ...page, after })
      more = page.more
    }
  }

  // The old roster serves the door until the new one is whole. After a failure the download goes on where it was.
  async function renew() {
    renewal ??= { fresh: createRoster(), page: { cursor: '', more: true } }
    try {
      do {
        const { cursor, checkpoint } = renewal.page
        renewal.page = await clock.measure(() => getPage({ cursor, seen: checkpoint }))
        renewal.fresh.merge(renewal.page.tickets)
      } while (renewal.page.more)
    } catch (error) {
      if (wasRestored(error)) renewal = null
      throw error
    }
    await inTurn(async () => {
      const { fresh, page } = renewal
      await sendAgain({ queue, sent }, roster, fresh)
      const tickets = fresh.all().map(keepingCheckIns)
      startOver(tickets, { cursor: page.cursor, seen: [page.checkpoint] })
      unsaved = null
      await take([], reachedBy({ ...page, after: page.cursor }))
    })
  }

  return {
    contact,
    roster: () => roster,
    progress: () => progress,
    rememberedCount: () => remembered.size,

    /** Takes in tickets that came with no checkpoint. */
    take: (tickets) => take(tickets),

    async load() {
      const [stored, seenAtLastSend] = await Promise.all([cache.loadRoster().catch(() => null), sent.load()])
      const seen = union(stored?.progress.seen ?? [], seenAtLastSend)
      startOver(stored?.tickets ?? [], { ...stored?.progress, seen })
    },

    /** Pulls what changed after the cursor: at first, everything. Calls must not overlap. */
    pull: () => (progress.outdated ? renew() : pullChanges()),

    /**
     * What a stream needs: its `params`, `take(message)`, which throws if it has to be opened anew, and `alive()`.
     * Its changes call `onNews` in place of `onChange`.
     */
    openFeed(onNews) {
      const feed = contact(onNews)
      let { cursor } = progress
      return {
        params: { ...feed.params, cursor },
        take(message) {
          feed.take(message).catch(() => {})
          cursor = message.cursor
          if (isBefore(progress.cursor, cursor)) onBehind()
        },
        alive() {
          if (!progress.complete || isBefore(progress.cursor, cursor)) return
          progress = { ...progress, syncedAt: toIso(clock.now()) }
          onNews()
        },
      }
    },

    /** Asks the server about a code that the roster lacks. Gives whether it answered in time. */
    async lookUp(code) {
      if (code.length > LIMITS.scannedLength) return true
      const asking = contact()
      try {
        const reply = await asking.ask((params) => api.get(path, { params: { ...params, code }, timeout: LOOKUP_MS }))
        // The next pull brings the ticket again, so its verdict need not wait for it to be stored.
        if (reply.tickets.length > 0) asking.take(reply).catch(() => {})
        return true
      } catch {
        return false
      }
    },

    /** Forgets the tickets, so that the next pull starts over. */
    reset() {
      startOver([], { seen: progress.seen })
      onChange()
      return cache.clearRoster()
    },
  }
}
