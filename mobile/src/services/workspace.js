// Everything that runs for a signed-in user: the API client, the doors and the cache of server data.
import { createApi } from './api.js'
import { loadDevice } from './device.js'
import { openDoors } from './door/doors.js'
import { onNetworkHint } from './network.js'
import { openQueries } from './queryCache.js'

/** Opens it from what the phone has stored, without the network. */
export async function openWorkspace({ serverUrl, token, getUser, onSessionEnd }) {
  const api = createApi({ serverUrl, token, onSessionEnd })
  const device = await loadDevice()
  const [doors, queries] = await Promise.all([
    openDoors({ ...device, api, getUser }),
    openQueries({ storage: device.storage, userId: getUser().id }),
  ])
  const { queryClient } = queries
  const stopHints = onNetworkHint(() => {
    doors.sendAll()
    queryClient.invalidateQueries()
  })
  // "No network" must not stay on a screen once the server answers again.
  const stopRetries = api.connection.subscribe(({ online }) => {
    const predicate = ({ state }) => state.error?.reason === 'offline'
    if (online) queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false })
  })

  function close() {
    stopHints()
    stopRetries()
    queries.close()
    return doors.close()
  }
  return { api, doors, queryClient, close }
}
