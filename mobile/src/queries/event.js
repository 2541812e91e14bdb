// One event: creating, reading, editing, ending and deleting it. Each change shows in the Event List at once.
import { useQuery } from '@tanstack/react-query'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'
import { useEventChanges } from './events.js'

/** The query of the open event with the fields of every format. It is read once, as the form's starting point. */
export function useStoredEvent() {
  const { api } = useSession()
  const { event, path, ended } = useEvent()
  async function queryFn({ signal }) {
    const parts = await Promise.all([path, `${path}/format-fields`].map((url) => api.get(url, { signal })))
    return Object.assign(...parts)
  }
  // With `Infinity` it would be read again at each return to the foreground, and others' edits would pass for ours.
  return useQuery({ queryKey: ['storedEvent', event.id], queryFn, staleTime: 'static', gcTime: 0, enabled: !ended })
}

/** Gives the calls. All but `create` take the event's id first. */
export function useEventCalls() {
  const { api } = useSession()
  const { put, drop } = useEventChanges()

  async function shown(call) {
    const reply = await call
    const { repeated, takenBack, unmoved, ...event } = reply
    await put(event)
    return reply
  }

  return {
    create: (fields, createKey) => shown(api.post('/events', fields, { createKey })),
    latest: (id) => api.get(`/events/${id}`),
    scheduled: (id) => api.get(`/events/${id}/scheduled`),
    update: (id, changes) => shown(api.patch(`/events/${id}`, changes)),
    end: (id, scheduled) => shown(api.post(`/events/${id}/end`, { scheduled })),
    reopen: (id) => shown(api.post(`/events/${id}/reopen`)),
    /** `leave()` runs before the event goes from under its screens. */
    async remove(id, leave) {
      // After a lost reply, the second try finds it gone.
      await api.delete(`/events/${id}`).catch((error) => error.reason === 'not_found' || Promise.reject(error))
      leave()
      await drop(id)
    },
  }
}
