// Mailing attendees their links: how far it has come, and the form that starts it.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { linkMailSchema } from '@organizer/shared/schemas/links.js'
import { counted } from '@organizer/shared/text.js'
import { MINUTE } from '@organizer/shared/times.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useSchemaForm } from '../useSchemaForm.js'

const SENDING_POLL_MS = 1000
const IDLE_POLL_MS = 5000
// On a big event the server takes a while to count or queue every address.
const CALL = { timeout: 2 * MINUTE }

const againQuestion = ({ sent }) => ({
  title: 'E-mail everyone again?',
  text: `${counted(sent, 'address', 'addresses')} already got a mail, and would get another.`,
  yes: 'Send again',
})

/** Gives the `progress` query, the `form`, and `sendTo('all' | 'unsent')`. `readyNote` tells of a change of plan. */
export function useLinkMails(readyNote) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const confirm = useConfirm()
  const notify = useNotice()
  const queryKey = ['linkMails', event.id]
  const progress = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get(`${path}/link-mails`, { ...CALL, signal }),
    refetchInterval: ({ state }) => (state.data?.waiting > 0 ? SENDING_POLL_MS : IDLE_POLL_MS),
    gcTime: 0,
  })

  const form = useSchemaForm({
    schema: linkMailSchema,
    defaultValues: { to: 'all', note: readyNote ?? '' },
    async onValid(fields) {
      const isNews = readyNote && form.formState.submitCount === 0
      const repeats = fields.to === 'all' && progress.data.sent > 0 && !isNews
      if (repeats && !(await confirm(againQuestion(progress.data)))) return
      const counts = await api.post(`${path}/link-mails`, fields, CALL)
      // A poll that is still under way has older counts.
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData(queryKey, counts)
      form.resetField('note', { defaultValue: form.getValues('note') })
      notify(counts.waiting > 0 ? 'The mails are going out.' : 'Everyone has been sent this mail.')
    },
  })
  useLeaveGuard(Boolean(form.formState.dirtyFields.note))

  function sendTo(to) {
    form.setValue('to', to)
    return form.submit()
  }
  return { progress, form, sendTo }
}
