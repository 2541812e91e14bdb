// The user's events and invites, and the changes to them. Every screen reads its event from the one query.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { identity, noop } from 'es-toolkit'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

export const EVENTS = ['events']

/** The query of `{ events, invites, expiredInvites }`. */
export function useEvents(options) {
  const { api, doors } = useSession()
  async function queryFn({ signal }) {
    const list = await api.get('/events', { signal })
    doors.keepUpWith(list.events).catch(() => {})
    return list
  }
  return useQuery({ queryKey: EVENTS, queryFn, ...options })
}

/** The event with this id, or undefined once the user is no longer in it. */
export function useListedEvent(eventId) {
  return useEvents({ select: ({ events }) => events.find(({ id }) => id === eventId), refetchOnMount: false }).data
}

/** Gives `put(event)` and `drop(eventId)`, which show a saved change in the list at once. */
export function useEventListChanges() {
  const queryClient = useQueryClient()
  async function change(eventId, replacement) {
    // A list that was asked for before the change would undo it.
    await queryClient.cancelQueries({ queryKey: EVENTS })
    queryClient.setQueryData(EVENTS, (list = { events: [], invites: [] }) => ({
      ...list,
      events: list.events.filter((event) => event.id !== eventId).concat(replacement),
      invites: list.invites.filter((invite) => invite.eventId !== eventId),
    }))
  }
  return { put: (event) => change(event.id, [event]), drop: (eventId) => change(eventId, []) }
}

/** Gives `accept(invite)`, which gives its event once that is in the list. */
export function useAcceptInvite() {
  const { api } = useSession()
  const queryClient = useQueryClient()
  const { put } = useEventListChanges()
  return async ({ id, eventId }) => {
    const failure = await api.post(`/invites/${id}/accept`).then(noop, identity)
    // Only the reply may have been lost, or the user's other phone has accepted. Then the event opens all the same.
    const event = await api.get(`/events/${eventId}`).catch((error) => {
      queryClient.invalidateQueries({ queryKey: EVENTS })
      throw failure ?? error
    })
    await put(event)
    return event
  }
}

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

/** What an Owner does with an event. Each shows in the Event List at once. All but `create` take the event's id first. */
export function useEventChanges() {
  const { api } = useSession()
  const { put, drop } = useEventListChanges()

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
