// The open event's announcements, and what an Owner or Admin does with them.
import { useIsFocused } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { toMillis } from '@organizer/shared/times.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../useAction.js'
import { useRefreshOnFocus } from '../useRefreshOnFocus.js'

const DUE_POLL_MS = 1500
const WAITING_POLL_MS = 15_000

const keyOf = (event) => ['announcements', event.id]

// Sending does not show on the event's stream, so the list is asked for while any is still to go out.
function pollInterval(announcements, now) {
  const waiting = announcements.filter(({ state }) => state === 'scheduled')
  if (waiting.length === 0) return false
  return waiting.some(({ sendAt }) => toMillis(sendAt) <= now + WAITING_POLL_MS) ? DUE_POLL_MS : WAITING_POLL_MS
}

/** The query of `{ announcements, localSender }`. */
export function useAnnouncements() {
  const { api, doors } = useSession()
  const { event, path } = useEvent()
  const focused = useIsFocused()
  const query = useQuery({
    queryKey: keyOf(event),
    queryFn: ({ signal }) => api.get(`${path}/announcements`, { signal }),
    refetchInterval: ({ state }) => focused && pollInterval(state.data?.announcements ?? [], doors.now()),
  })
  return useRefreshOnFocus(query)
}

/** Gives the actions `resend` and `remove`. Either refreshes the list, also when refused because it was out of date. */
export function useAnnouncementActions({ id, title, sentCount }) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const confirm = useConfirm()
  const ownPath = `${path}/announcements/${id}`
  const refresh = () => queryClient.invalidateQueries({ queryKey: keyOf(event) })

  const resend = useAction(() => api.post(`${ownPath}/resend`).finally(refresh))

  const remove = useAction(async () => {
    const text = sentCount > 0 ? 'Phones that already have it keep it. No others will get it.' : 'It will not be sent.'
    if (await confirm({ title: `Delete “${title}”?`, text, yes: 'Delete', danger: true }))
      await api.delete(ownPath).finally(refresh)
  })

  return { resend, remove }
}
