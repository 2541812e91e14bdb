// Finds the event that a ticket is for, when it is not for this one.
import { useEffect, useState } from 'react'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useEvents } from '../../queries/events.js'

async function eventHolding(text, events, doors) {
  for (const event of events) {
    const door = doors.forEvent(event.id)
    await door.ready
    if (door.find(text)) return event
  }
}

/** The user's other event whose roster on this phone has this code, once it is found. */
export function useOtherEvent(text) {
  const { doors } = useSession()
  const eventId = useEvent().event.id
  const events = useEvents({ refetchOnMount: false }).data?.events
  const [found, setFound] = useState(null)
  useEffect(() => {
    if (!text || !events) return
    const others = events.filter(({ id }) => id !== eventId)
    eventHolding(text, others, doors).then((event) => event && setFound({ text, event }))
  }, [text, events, eventId, doors])
  return text && found?.text === text ? found.event : undefined
}
