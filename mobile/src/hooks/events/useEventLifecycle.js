// Ending, reopening and deleting the open event.
import { useNavigation } from '@react-navigation/native'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useEventChanges } from '../../queries/events.js'
import { endQuestion } from '../../utils/events/eventQuestions.js'
import { useAction } from '../useAction.js'

/** Gives the actions `end`, `reopen` and `remove`. A form passes its way out, `leave`, and whether it is `unsaved`. */
export function useEventLifecycle({ leave = (navigate) => navigate(), unsaved = false } = {}) {
  const calls = useEventChanges()
  const { event } = useEvent()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const notify = useNotice()

  const end = useAction(async () => {
    const counts = await calls.scheduled(event.id)
    const answer = await confirm(endQuestion(counts, unsaved))
    if (!answer) return
    await calls.end(event.id, answer === true && counts.announcements > 0 ? 'drop' : 'keep')
    notify('The event has ended.')
    leave(() => navigation.popTo('Event', { eventId: event.id }))
  })

  const reopen = useAction(async () => {
    await calls.reopen(event.id)
    notify('The event is open again, for at least 24 hours.')
  })

  const remove = useAction(async () => {
    const text = 'Its team, announcements, photos and any cancelled tickets are deleted with it. This cannot be undone.'
    if (!(await confirm({ title: `Delete ${event.name}?`, text, yes: 'Delete event', danger: true }))) return
    await calls.remove(event.id, () => leave(() => navigation.popToTop()))
  })

  return { end, reopen, remove }
}
