// Accepting an invite, with the user's name if they have never given one.
import { useNavigation } from '@react-navigation/native'
import { z } from 'zod'
import { can } from '@organizer/shared/permissions.js'
import { profileSchema } from '@organizer/shared/schemas/accounts.js'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAcceptInvite } from '../../queries/events.js'
import { useProfile } from '../../queries/profile.js'
import { useHoldUpdate } from '../useHoldUpdate.js'
import { useSchemaForm } from '../useSchemaForm.js'

const NO_FIELDS = z.object({})

/** The form, with `asksName`. It ends in the invite's event, on Check-in for those who see no sales. */
export function useJoinForm(invite) {
  const navigation = useNavigation()
  const notify = useNotice()
  const { rename } = useProfile()
  const accept = useAcceptInvite()
  const asksName = useSession().user.nameChosen === false

  async function join(profile) {
    if (asksName) await rename(profile)
    const { id, role } = await accept(invite)
    navigation.navigate('Event', { eventId: id, screen: can(role, 'viewSales') ? 'Dashboard' : 'CheckIn' })
  }

  const form = useSchemaForm({
    schema: asksName ? profileSchema : NO_FIELDS,
    defaultValues: { displayName: '' },
    // A notice, since a refused invite leaves the list and takes this form with it.
    onValid: (profile) => join(profile).catch((error) => notify(error.message)),
  })
  useHoldUpdate(form.formState.isDirty || form.busy)
  return { ...form, asksName }
}
