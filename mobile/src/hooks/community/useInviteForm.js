// The form that invites several addresses with one role.
import { useNavigation } from '@react-navigation/native'
import { partition } from 'es-toolkit'
import { invitesSchema } from '@organizer/shared/schemas/team.js'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useTeamChanges } from '../../queries/team.js'
import { deliveryNotice, notInvitedNote } from './teamWords.js'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useSchemaForm } from '../useSchemaForm.js'

/** Addresses that could not be invited stay in the field, so that another try mails nobody twice. */
export function useInviteForm() {
  const navigation = useNavigation()
  const notify = useNotice()
  const { invite } = useTeamChanges()
  const form = useSchemaForm({
    schema: invitesSchema,
    defaultValues: { emails: '', role: 'checkin_staff' },
    async onValid(fields) {
      const [refused, invited] = partition(await invite(fields), ({ error }) => Boolean(error))
      if (invited.length > 0) notify(deliveryNotice(invited))
      if (refused.length === 0) return leave(() => navigation.goBack())
      form.setValue('emails', refused.map(({ email }) => email).join('\n'))
      throw new Error(notInvitedNote(refused))
    },
  })
  const leave = useLeaveGuard(form.watch('emails') !== '')
  return form
}
