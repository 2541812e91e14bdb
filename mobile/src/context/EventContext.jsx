// The event that a screen belongs to.
import { createContext, useContext, useMemo } from 'react'
import { hasEnded } from '@organizer/shared/eventStatus.js'
import { displayZone, formatOf } from '@organizer/shared/formats.js'
import { can } from '@organizer/shared/permissions.js'
import { PHONE_ZONE } from '../utils/phoneZone.js'
import { useSession } from './SessionContext.jsx'

const EventContext = createContext(null)

/**
 * Gives `{ event, path, format, zone, ended, may, door }`: the event, its API path, its row of the format table,
 * the zone that its times show in, whether it is read-only, `may(action)` for this user, and its door.
 */
export const useEvent = () => useContext(EventContext)

export default function EventProvider({ event, now, children }) {
  const { doors } = useSession()
  const ended = event.status === 'ended' || hasEnded(event, now)
  const value = useMemo(
    () => ({
      event,
      ended,
      path: `/events/${event.id}`,
      format: formatOf(event),
      zone: displayZone(event, PHONE_ZONE),
      may: (action) => can(event.role, action),
      door: doors.forEvent(event.id),
    }),
    [event, ended, doors],
  )
  return <EventContext value={value}>{children}</EventContext>
}
