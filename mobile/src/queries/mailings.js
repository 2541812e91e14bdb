// The open event's mailings, and the mail of one ticket's link.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { MINUTE } from '@organizer/shared/times.js'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

// The stream tells when a mailing starts or ends, but not of each mail, nor of who is in an audience.
const SENDING_POLL_MS = 1000
const IDLE_POLL_MS = 5000
// On a big event the server takes a while to count or queue every address.
const CALL = { timeout: 2 * MINUTE }

const keyOf = (event) => ['mailings', event.id]
const isSending = ({ state }) => state === 'sending'

/** The query of `{ mailings, audiences, withoutEmail, blocked }`. */
export function useMailings() {
  const { api } = useSession()
  const { event, path } = useEvent()
  return useQuery({
    queryKey: keyOf(event),
    queryFn: ({ signal }) => api.get(`${path}/mailings`, { ...CALL, signal }),
    refetchInterval: ({ state }) => (state.data?.mailings.some(isSending) ? SENDING_POLL_MS : IDLE_POLL_MS),
    gcTime: 0,
  })
}

/** Gives `create(fields, createKey)`, `stop(mailing)` and `retry(mailing)`. The list has followed by the time that they end. */
export function useMailingChanges() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()

  async function post(url, body, options) {
    const reply = await api.post(`${path}${url}`, body, { ...CALL, ...options })
    await queryClient.invalidateQueries({ queryKey: keyOf(event) })
    return reply
  }
  return {
    create: (fields, createKey) => post('/link-mails', fields, { createKey }),
    stop: ({ id }) => post(`/mailings/${id}/stop`),
    retry: ({ id }) => post(`/mailings/${id}/retry`),
  }
}

/** Gives `mailLink(ticketId, createKey)`. Its reply has a `message` that says what became of the mail. */
export function useTicketMailCall() {
  const { api } = useSession()
  const { path } = useEvent()
  return (ticketId, createKey) => api.post(`${path}/tickets/${ticketId}/link-mail`, undefined, { createKey })
}
