// The user's events and invites. Every screen reads its event from this one list.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { identity, noop } from 'es-toolkit'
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
export function useEventChanges() {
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
  const { put } = useEventChanges()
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
