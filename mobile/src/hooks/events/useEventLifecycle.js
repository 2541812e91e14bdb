// Ending, reopening and deleting the open event.
import { useNavigation } from '@react-navigation/native'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../useAction.js'
import { useEventChanges } from './useEvents.js'

/** Gives the actions `end`, `reopen` and `remove`. `leave` is a form's way out, from `useLeaveGuard`. */
export function useEventLifecycle(leave = (navigate) => navigate()) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const { put, drop } = useEventChanges()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const notify = useNotice()

  const end = useAction(async () => {
    const text =
      'Check-in and joining stop, and the event becomes read-only. Scans already made still sync, and you can reopen it.'
    if (!(await confirm({ title: 'End this event?', text, yes: 'End event', danger: true }))) return
    await put(await api.post(`${path}/end`))
    leave(() => navigation.popTo('Event', { eventId: event.id }))
  })

  const reopen = useAction(async () => {
    await put(await api.post(`${path}/reopen`))
    notify('The event is open again, for at least 24 hours.')
  })

  const remove = useAction(async () => {
    const text = 'Its team, announcements and photos are deleted with it. This cannot be undone.'
    if (!(await confirm({ title: `Delete ${event.name}?`, text, yes: 'Delete event', danger: true }))) return
    await api.delete(path)
    leave(() => navigation.popToTop())
    await drop(event.id)
  })

  return { end, reopen, remove }
}
