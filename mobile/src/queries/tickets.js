// One ticket on the server: what the roster lacks of it, and the changes that need a network.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

/** Gives the `details` query (history, prints and, by role, price and link), `cancel`, `restore` and `replaceLink`. */
export function useTicketOnServer({ id, revision, provisional }) {
  const { api } = useSession()
  const { event, path, door } = useEvent()
  const queryClient = useQueryClient()
  const ticketPath = `${path}/tickets/${id}`
  const queryKey = ['ticket', id, event.role]
  const queryFn = ({ signal }) => api.get(ticketPath, { signal })
  const details = useQuery({ queryKey, queryFn, enabled: !provisional })
  const { refetch } = details
  useEffect(() => {
    if (!provisional) refetch()
  }, [refetch, provisional, revision])

  const changeStatus = async (verb) => door.takeTickets([await api.post(`${ticketPath}/${verb}`)])
  return {
    details,
    cancel: () => changeStatus('cancel'),
    restore: () => changeStatus('restore'),
    async replaceLink() {
      const { link } = await api.post(`${ticketPath}/link`)
      queryClient.setQueryData(queryKey, (last) => last && { ...last, link })
      // The ticket may have a new code.
      await door.pull()
    },
  }
}
