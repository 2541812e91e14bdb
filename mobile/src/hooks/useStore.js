// Reads one of the services' stores.
import { useSyncExternalStore } from 'react'

/** The store's state, or what `select` picks from it, which must be the same value while the state is. */
export function useStore(store, select = (state) => state) {
  return useSyncExternalStore(store.subscribe, () => select(store.get()))
}
