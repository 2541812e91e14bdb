// The open event's announcements.
import { useIsFocused } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

const announcementsKey = (event) => ['announcements', event.id]

/** The query of `{ announcements, localSender }`. */
export function useAnnouncements() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryFn = ({ signal }) => api.get(`${path}/announcements`, { signal })
  return useQuery({ queryKey: announcementsKey(event), queryFn, subscribed: useIsFocused() })
}

/** What an Owner or Admin does with them. Each refreshes the list, also when refused because it was out of date. */
export function useAnnouncementChanges() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const list = `${path}/announcements`
  const refresh = () => queryClient.invalidateQueries({ queryKey: announcementsKey(event) })
  return {
    create: (fields, createKey) => api.post(list, fields, { createKey }).finally(refresh),
    update: ({ id }, fields) => api.patch(`${list}/${id}`, fields).finally(refresh),
    resend: ({ id }) => api.post(`${list}/${id}/resend`).finally(refresh),
    remove: ({ id }) => api.delete(`${list}/${id}`).finally(refresh),
  }
}
