// Reads what the phone has stored, where any value may be damaged.

/** The JSON under `key` if it has the shape of `schema`. Null if it is missing or cannot be read. */
export async function readStored(storage, key, schema) {
  try {
    const value = JSON.parse(await storage.getItem(key))
    return schema.safeParse(value).success ? value : null
  } catch {
    return null
  }
}

/** The stored keys that start with `prefix`. */
export async function keysUnder(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
}
