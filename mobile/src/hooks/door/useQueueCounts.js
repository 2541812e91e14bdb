// How much this phone has not yet got to the server.
import { useSession } from '../../context/SessionContext.jsx'
import { countEntries } from '../../services/door/queue.js'
import { useStore } from '../useStore.js'

/** The counts for one event, or without an id for all, and whether the server is `online`. */
export function useQueueCounts(eventId) {
  const { api, doors } = useSession()
  const queues = useStore(doors.queues)
  const { online } = useStore(api.connection)
  return { ...countEntries(eventId ? (queues[eventId] ?? []) : Object.values(queues).flat()), online }
}
