// The cache of server data that screens read. Events and figures are also stored, so that the app opens offline.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { cacheOf } from '../database/cacheKeys.js'

const STORED = ['events', 'figures']
// Raise it when screens come to need a field that stored replies lack. Those are then fetched again.
const SHAPE = '2'

/** Gives `{ queryClient, close }` once the stored data is read back. */
export async function openQueries({ storage, userId }) {
  const queryClient = new QueryClient({
    // The platform's idea of being online is only a hint, so calls are always tried.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })

  // A delayed write must not put data back after sign-out has cleared it.
  let open = true
  const persister = createAsyncStoragePersister({
    key: `${cacheOf(userId)}queries/1`,
    storage: {
      getItem: storage.getItem,
      removeItem: storage.removeItem,
      setItem: (key, text) => open && storage.setItem(key, text),
    },
  })
  const persisting = {
    queryClient,
    persister,
    buster: SHAPE,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => STORED.includes(queryKey[0]) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  }
  // Stored data that cannot be read is fetched and stored again.
  await persistQueryClientRestore(persisting).catch(() => {})
  const unsubscribe = persistQueryClientSubscribe(persisting)

  function close() {
    open = false
    unsubscribe()
    queryClient.clear()
  }
  return { queryClient, close }
}
