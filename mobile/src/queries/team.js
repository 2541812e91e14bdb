// The open event's members and invites.
import { useIsFocused } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { mapAsync } from 'es-toolkit'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'
import { EVENTS } from './events.js'

// Each invite waits for the mail server, and those allow only a few connections.
const INVITES_AT_ONCE = 3
const INVITE_TIMEOUT_MS = 45_000

const teamKey = (event) => ['team', event.id]

/** The query of `{ members, appUrl }`. */
export function useTeam() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryFn = ({ signal }) => api.get(`${path}/members`, { signal })
  return useQuery({ queryKey: teamKey(event), queryFn, subscribed: useIsFocused() })
}

/** What an Owner does to the team. Each refreshes it, also when refused because it was out of date. */
export function useTeamChanges() {
  const { api, user } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const refresh = (queryKey = teamKey(event)) => queryClient.invalidateQueries({ queryKey })

  return {
    /** Invites or renews each address, and gives `{ email, delivery }` or `{ email, error }` for each. */
    async invite({ emails, role }) {
      let unanswered
      async function inviteOne(email) {
        if (unanswered) return { email, error: unanswered }
        try {
          const { delivery } = await api.post(`${path}/members`, { email, role }, { timeout: INVITE_TIMEOUT_MS })
          return { email, delivery }
        } catch (error) {
          if (error.status === 0) unanswered = error
          return { email, error }
        }
      }
      return mapAsync(emails, inviteOne, { concurrency: INVITES_AT_ONCE }).finally(refresh)
    },

    async changeRole({ id, userId }, role) {
      await api.patch(`${path}/members/${id}`, { role }).finally(refresh)
      if (userId === user.id) await refresh(EVENTS)
    },

    /** Takes the member as the user saw them, so that withdrawing an invite removes nobody who has since accepted. */
    remove: ({ id, state }) =>
      api.delete(`${path}/${state === 'invited' ? 'invites' : 'members'}/${id}`).finally(refresh),
  }
}
