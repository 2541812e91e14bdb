// One event's unsent operations. Each change is stored before it shows.

/**
 * The queue, starting from stored `entries`: `{ eventId, position, operation, name, offline, problem }`.
 * `isListed(code)` says whether the server's list has that ticket.
 */
export function createQueue({ eventId, store, entries: loaded, isListed }) {
  let entries = loaded
  let nextPosition = (entries.at(-1)?.position ?? 0) + 1

  // A walk-in can be turned down after the server made its ticket, if that reply was lost. Then it holds nothing up.
  const refusedWalkIns = () =>
    new Set(
      entries.flatMap(({ problem, operation: { tempCode } }) =>
        problem && tempCode && !isListed(tempCode) ? tempCode : [],
      ),
    )
  const find = (id) => entries.find((entry) => entry.operation.id === id)

  async function replace(entry, fields) {
    const next = { ...entry, ...fields }
    await store.save(next)
    entries = entries.map((other) => (other === entry ? next : other))
  }

  async function remove(gone) {
    await store.remove(gone)
    const ids = new Set(gone.map((entry) => entry.operation.id))
    entries = entries.filter((entry) => !ids.has(entry.operation.id))
  }

  return {
    find,
    remove,
    all: () => entries,

    /** The entries to send, in order. Operations on a refused walk-in wait with it. */
    sendable() {
      const held = refusedWalkIns()
      return entries.filter(({ problem, operation }) => !problem && !held.has(operation.code))
    },

    async add(operation, details) {
      const entry = { eventId, position: nextPosition++, operation, ...details, problem: null }
      await store.save(entry)
      entries = [...entries, entry]
    },

    /** Moves an entry to "Needs attention", unless it only failed along with its walk-in or was dismissed with it. */
    async turnDown(entry, problem) {
      if (entries.includes(entry) && !refusedWalkIns().has(entry.operation.code)) await replace(entry, { problem })
    },

    /** Puts a turned-down entry back in its place in the queue, with corrections. */
    retry: (entry, fields) => replace(entry, { ...fields, problem: null }),

    /** Drops a turned-down entry, after those that wait with it. */
    async dismiss(entry) {
      const { tempCode } = entry.operation
      if (refusedWalkIns().has(tempCode)) await remove(entries.filter((other) => other.operation.code === tempCode))
      await remove([entry])
    },
  }
}
