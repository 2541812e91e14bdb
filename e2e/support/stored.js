// Reads and writes what the web app has stored, from inside its page.

function inPage(changes) {
  const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
  const opening = indexedDB.open('event-organizer-check')
  opening.onupgradeneeded = () => opening.result.createObjectStore('texts')
  return settled(opening).then(async (database) => {
    const store = database.transaction('texts', 'readwrite').objectStore('texts')
    for (const [key, text] of Object.entries(changes)) store.put(text, key)
    const texts = IDBKeyRange.lowerBound('')
    const [keys, values] = await Promise.all([store.getAllKeys(texts), store.getAll(texts)].map(settled))
    database.close()
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]))
  })
}

/** Stores `changes`, an object of texts by key, and gives all that is stored as such an object. */
export const stored = (page, changes = {}) => page.evaluate(inPage, changes)
