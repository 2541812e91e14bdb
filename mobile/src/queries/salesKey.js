// The key with which a shop sends the open event its sales.
import { useQuery } from '@tanstack/react-query'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

const REFRESH_MS = 5000

/** Gives the `query` of `{ exists, lastSaleAt }`, `make()`, which resolves with a new key, and `revoke()`. */
export function useSalesKey() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const url = `${path}/sales-key`
  // Whoever sets a shop up waits here for its first sale.
  const query = useQuery({
    queryKey: ['salesKey', event.id],
    queryFn: ({ signal }) => api.get(url, { signal }),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  })
  // Even a call whose reply is lost may have changed the key.
  const change = (call) => () => call(url).finally(() => query.refetch())
  return { query, make: change(async () => (await api.post(url)).key), revoke: change(api.delete) }
}
