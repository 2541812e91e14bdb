// Stores a user's unsent operations, one key each, so that a scan costs one small write however long the queue is.

/** The stored queue. When storage is full it calls `makeRoom()` and tries once more. */
export function createQueueStore({ storage, userId, makeRoom }) {
  const prefix = `queue/1/${userId}/`
  const keyOf = (entry) => prefix + entry.operation.id

  return {
    /** The entries of all events, in the order in which they were made. */
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : []
      return pairs.flatMap(([, text]) => JSON.parse(text) ?? []).sort((a, b) => a.position - b.position)
    },

    async save(entry) {
      const write = () => storage.setItem(keyOf(entry), JSON.stringify(entry))
      await write().catch(() => makeRoom().then(write))
    },

    async remove(entries) {
      if (entries.length > 0) await storage.multiRemove(entries.map(keyOf))
    },
  }
}
