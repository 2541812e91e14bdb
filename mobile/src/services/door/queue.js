// One event's unsent operations. Each change is stored before it shows.

/** Of queue entries, how many are `unsent` and how many need `attention`. */
export function countEntries(entries) {
  const attention = entries.filter((entry) => entry.problem).length
  return { unsent: entries.length - attention, attention }
}

/**
 * The queue, starting from stored `entries`: `{ eventId, position, operation, name, offline, problem }`, and
 * `again` on one that the server had acknowledged before. `isListed(code)` says whether the server's roster has that ticket.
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
    entries = entries.map((other) => (other.operation.id === entry.operation.id ? next : other))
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
      return entries.filter(
        ({ problem, operation: { code } }) => (!problem || (problem.untilListed && isListed(code))) && !held.has(code),
      )
    },

    async add(operation, details) {
      const entry = { eventId, position: nextPosition++, operation, ...details, problem: null }
      await store.save(entry)
      entries = [...entries, entry]
    },

    /**
     * Puts acknowledged operations, each `{ operation, name }`, in front of the queue. One that is in it keeps its
     * place, so that the order holds wherever this is cut short and begun again.
     */
    async putBack(items) {
      for (const item of [...items].reverse()) {
        const held = find(item.operation.id)
        if (held) await replace(held, { ...item, problem: null })
        else {
          const position = (entries[0]?.position ?? nextPosition) - 1
          const entry = { eventId, position, ...item, problem: null, again: true }
          await store.save(entry)
          entries = [entry, ...entries]
        }
      }
    },

    /** Gives each entry the code that `codeFor(code)` names. */
    async rename(codeFor) {
      for (const { id, code } of entries.map((entry) => entry.operation)) {
        const entry = code && codeFor(code) !== code && find(id)
        if (entry) await replace(entry, { operation: { ...entry.operation, code: codeFor(code) } })
      }
    },

    /**
     * Moves an entry to "Needs attention", unless it only failed along with its walk-in or was dismissed with it.
     * One whose ticket is missing, as after a restore, is sent again by itself when the ticket is back.
     */
    async turnDown(entry, problem) {
      const { code } = entry.operation
      if (!entries.includes(entry) || refusedWalkIns().has(code)) return
      const untilListed = problem.reason === 'not_found' && !isListed(code)
      await replace(entry, { problem: { ...problem, untilListed } })
    },

    /** Puts back all that was turned down only because the user was shut out of the event. */
    async readmit() {
      for (let entry; (entry = entries.find(({ problem }) => problem?.shutOut));)
        await replace(entry, { problem: null })
    },

    /** Corrects a turned-down entry, which stays so. */
    amend: replace,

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
