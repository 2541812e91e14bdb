// Reads one of the services' stores.
import { useSyncExternalStore } from 'react'

/** The store's state. */
export function useStore(store) {
  return useSyncExternalStore(store.subscribe, store.get)
}
