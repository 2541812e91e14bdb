// One attendee's details from the server, and what can be done to their ticket.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { fullName } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../useAction.js'
import { useDoorState } from './useDoor.js'
import { useStore } from '../useStore.js'

/** Gives the `details` query, the operations still `queued` for the ticket, its `link` if known, and its actions. */
export function useAttendee(ticket) {
  const { api } = useSession()
  const { event, path, door } = useEvent()
  const { entries, history } = useDoorState()
  const queryClient = useQueryClient()
  const confirm = useConfirm()
  const notify = useNotice()
  const ticketPath = `${path}/tickets/${ticket.id}`
  const isAbout = (code) => Boolean(code) && (code === ticket.code || code === ticket.tempCode)
  const queued = entries.flatMap(({ operation, problem }) =>
    !problem && isAbout(operation.code ?? operation.tempCode) ? operation : [],
  )

  const queryKey = ['ticket', ticket.id, event.role]
  const queryFn = ({ signal }) => api.get(ticketPath, { signal })
  const details = useQuery({ queryKey, queryFn, enabled: false })
  const { refetch } = details
  const { online } = useStore(api.connection)
  // A print raises no revision, so a change in the queue's length counts too.
  useEffect(() => {
    if (!ticket.provisional) refetch()
  }, [refetch, ticket.provisional, ticket.revision, queued.length, event.role, online])
  const walkInLink = history.find((row) => row.link && isAbout(row.code))?.link

  const changeStatus = async (verb) => door.takeTickets([await api.post(`${ticketPath}/${verb}`)])

  const undo = useAction(async () => {
    const question = { title: 'Undo this check-in?', text: 'The ticket will scan green again.', yes: 'Undo check-in' }
    if (await confirm(question)) await door.undo(ticket)
  })
  const cancel = useAction(async () => {
    const text = `It will no longer let ${fullName(ticket)} in, and leaves the figures. No money is refunded here. You can restore it.`
    if (await confirm({ title: 'Cancel this ticket?', text, yes: 'Cancel ticket', no: 'Keep it', danger: true }))
      await changeStatus('cancel')
  })
  const restore = useAction(() => changeStatus('restore'))
  const replaceLink = useAction(async () => {
    const text = 'The old link stops working at once. Share the new one with its holder.'
    if (!(await confirm({ title: 'Replace this link?', text, yes: 'Replace link', danger: true }))) return
    const { link } = await api.post(`${ticketPath}/link`)
    queryClient.setQueryData(queryKey, (last) => last && { ...last, link })
    notify('The link was replaced.')
  })

  return { details, queued, link: details.data?.link ?? walkInLink, undo, cancel, restore, replaceLink }
}
