// Keeps all that the screens show of the open event current.
import { useQueryClient } from '@tanstack/react-query'
import { delay } from 'es-toolkit'
import { fetch } from 'expo/fetch'
import { useEffect } from 'react'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { EVENTS } from '../../queries/events.js'
import { putFigures } from '../../queries/figures.js'
import { followEvent } from '../../services/liveStream.js'
import { onNetworkHint } from '../../services/network.js'
import { createJob } from '../../utils/turns.js'

// A busy gallery or mailing changes many times a second.
const REFETCH_MS = 1000

/** Call it once, in a component that stays mounted while the event is open. */
export function useLiveEvent() {
  const { api } = useSession()
  const { event, door } = useEvent()
  const queryClient = useQueryClient()
  const eventId = event.id

  useEffect(() => {
    const refetches = {}
    const refetchOf = (queryKey) =>
      createJob(() => Promise.all([queryClient.invalidateQueries({ queryKey }), delay(REFETCH_MS)]), [REFETCH_MS])
    const live = followEvent({
      fetch,
      api,
      door,
      eventId,
      onFigures: (figures) => putFigures(queryClient, eventId, figures),
      onStale: (topic) => (refetches[topic] ??= refetchOf(topic === 'event' ? EVENTS : [topic, eventId])).run(),
    })
    const stopHints = onNetworkHint(live.reconnect)
    return () => {
      stopHints()
      live.stop()
      for (const job of Object.values(refetches)) job.stop()
    }
  }, [api, door, eventId, queryClient])
}
