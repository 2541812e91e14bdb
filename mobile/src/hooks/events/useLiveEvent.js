// Keeps the open event's figures, list and details current: by the stream, or by polling while that is down.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { throttle } from 'es-toolkit'
import { fetch } from 'expo/fetch'
import { useEffect, useMemo, useState } from 'react'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { watchFigures } from '../../services/liveStream.js'
import { onNetworkHint } from '../../services/network.js'
import { EVENTS } from './useEvents.js'

const POLL_MS = 10_000
// Each scan raises the revision, but the event's own details seldom change.
const DETAILS_MS = 1000

/** The query of the open event's figures. */
export function useFigures(options) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryFn = ({ signal }) => api.get(`${path}/figures`, { signal })
  return useQuery({ queryKey: ['figures', event.id], queryFn, ...options })
}

/** Call it once, in a component that stays mounted while the event is open. */
export function useLiveEvent() {
  const { api } = useSession()
  const { event, door } = useEvent()
  const queryClient = useQueryClient()
  const [streaming, setStreaming] = useState(false)
  const { data: revision } = useFigures({
    select: (figures) => figures.revision,
    refetchInterval: !streaming && POLL_MS,
  })
  const eventId = event.id

  const refreshDetails = useMemo(
    () => throttle(() => queryClient.invalidateQueries({ queryKey: EVENTS }, { cancelRefetch: false }), DETAILS_MS),
    [queryClient],
  )
  useEffect(() => refreshDetails.cancel, [refreshDetails])

  useEffect(() => {
    door.pull()
    refreshDetails()
  }, [revision, streaming, door, refreshDetails])

  useEffect(() => {
    const queryKey = ['figures', eventId]
    const handlers = {
      async onFigures(figures) {
        setStreaming(true)
        // A poll that is still under way has older figures.
        await queryClient.cancelQueries({ queryKey })
        queryClient.setQueryData(queryKey, figures)
      },
      // A heartbeat means that the figures still hold, which moves "Last updated".
      onAlive: () => queryClient.setQueryData(queryKey, (figures) => figures),
      onDrop({ first }) {
        setStreaming(false)
        if (first) queryClient.invalidateQueries({ queryKey })
      },
    }
    const watch = () => watchFigures({ fetch, api, eventId, ...handlers })
    let stop = watch()
    const stopHints = onNetworkHint(() => {
      stop()
      setStreaming(false)
      stop = watch()
    })
    return () => {
      stopHints()
      stop()
    }
  }, [api, eventId, queryClient])
}
