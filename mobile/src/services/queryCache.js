// The cache of server data that screens read. Events and figures are also stored, so that the app opens offline.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { cacheOf } from '../database/cacheKeys.js'

// The stored queries. Raising a number drops what older versions stored, for when screens need a field that it lacks.
// No door opens offline without the events, so screens rather make do with older ones.
const SHAPES = { events: 1, figures: 2 }

const serialize = (client) => JSON.stringify({ ...client, shapes: SHAPES })

// Only the data is taken back. A failure belongs to the last run, and JSON does not keep its message.
function deserialize(text) {
  const { shapes = {}, clientState, ...client } = JSON.parse(text)
  const queries = clientState.queries
    .filter(({ queryKey: [name] }) => (shapes[name] ?? 1) === SHAPES[name])
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
  return { ...client, clientState: { queries } }
}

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
    serialize,
    deserialize,
    storage: {
      getItem: storage.getItem,
      removeItem: storage.removeItem,
      setItem: (key, text) => open && storage.setItem(key, text),
    },
  })
  const persisting = {
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] in SHAPES && state.data !== undefined,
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
