// In a browser the phone's storage is IndexedDB, which has room for the largest roster, behind AsyncStorage's interface.
import { promisifyRequest as settled } from 'idb-keyval'
import { openForThisTab } from './activeTab.web.js'
import { CACHE } from './cacheKeys.js'

const RELEASED_KEYS = /^(queue|cache|device|photos|session)[/.]/

const transact = openForThisTab('event-organizer-check', 'texts', IDBKeyRange.bound(CACHE, `${CACHE}\uffff`))

// Version 0.1 used localStorage. It is looked at on every start, since a tab of that version may have stayed open.
async function carryOver() {
  const pairs = Object.entries(localStorage).filter(([key]) => RELEASED_KEYS.test(key))
  if (pairs.length === 0) return
  await transact('readwrite', (store) => pairs.forEach(([key, text]) => store.put(text, key)))
  for (const [key] of pairs) localStorage.removeItem(key)
}

// What could not be moved stays where it is until the next start.
const carried = carryOver().catch(() => {})
const read = (work) => carried.then(() => transact('readonly', work))
const write = (work) => carried.then(() => transact('readwrite', work))

export const storage = {
  getItem: (key) => read(async (store) => (await settled(store.get(key))) ?? null),
  getAllKeys: () => read((store) => settled(store.getAllKeys(IDBKeyRange.lowerBound('')))),
  setItem: (key, text) => write((store) => void store.put(text, key)),
  removeItem: (key) => storage.multiRemove([key]),
  multiRemove: (keys) => write((store) => keys.forEach((key) => store.delete(key))),
}
