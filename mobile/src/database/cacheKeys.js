// Names what the phone keeps only as a copy of the server's data, and removes it.

/** The start of every cache key. */
export const CACHE = 'cache/'

/** The start of one user's cache keys. */
export const cacheOf = (userId) => `${CACHE}${userId}/`

/** Removes the stored keys that pass the test. */
export async function removeKeys(storage, test) {
  const keys = (await storage.getAllKeys()).filter(test)
  if (keys.length > 0) await storage.multiRemove(keys)
}
