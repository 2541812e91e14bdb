// The open event's figures. Its stream keeps them current.
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

const figuresKey = (eventId) => ['figures', eventId]

/** The query of the figures. A screen that lies under another is not drawn again when they change. */
export function useFigures(options) {
  const { api } = useSession()
  const { event, path } = useEvent()
  return useQuery({
    queryKey: figuresKey(event.id),
    queryFn: ({ signal }) => api.get(`${path}/figures`, { signal }),
    subscribed: useIsFocused(),
    // They are fetched when the stream has not brought them, or has said that they are stale.
    staleTime: Infinity,
    // The stream's figures already share their unchanged parts, and comparing months of sales costs time.
    structuralSharing: false,
    ...options,
  })
}

/** Shows figures that the stream brought. */
export async function putFigures(queryClient, eventId, figures) {
  const queryKey = figuresKey(eventId)
  // A request that is still under way has older figures.
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, figures)
}
