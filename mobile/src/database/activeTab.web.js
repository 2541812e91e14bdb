// Only the tab that was loaded last may use the stored data, so two tabs cannot disagree about a ticket.
// The claim lies in the database itself, which holds for a frozen tab and on plain http, where Web Locks are missing.
import { createStore as openStore, del, promisifyRequest as settled, set } from 'idb-keyval'
import { createStore } from '../utils/store.js'

// A number, so that it is none of the app's keys.
const CLAIM = 0
const tabId = crypto.getRandomValues(new Uint32Array(4)).join()

/** `active` turns false when another tab takes over, and stays so until this one is loaded again. */
export const activeTab = createStore({ active: true })

/**
 * Claims the object store. Gives `transact(mode, work)`, which resolves with `work(store)` once that is committed.
 * After another tab's claim it never settles, as if this tab had been closed.
 * When there is no room for the claim, the keys in the range `spare` give way.
 */
export function openForThisTab(database, name, spare) {
  const withStore = openStore(database, name)
  const otherTabs = new BroadcastChannel(database)
  const claim = () => set(CLAIM, tabId, withStore)
  const claimed = claim().catch(() => del(spare, withStore).then(claim))

  async function ifActive(store, work) {
    if ((await settled(store.get(CLAIM))) === tabId) return work(store)
    activeTab.set({ active: false })
    return new Promise(() => {})
  }

  async function transact(mode, work) {
    await claimed
    const [result] = await withStore(mode, (store) => Promise.all([ifActive(store, work), settled(store.transaction)]))
    return result
  }

  claimed.then(() => otherTabs.postMessage('claimed'))
  otherTabs.onmessage = () => transact('readonly', () => {})
  return transact
}
