// Invites someone to the team by e-mail, with a role.
import { inviteSchema } from '@organizer/shared/schemas/team.js'
import Callout from '../../components/Callout.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import TextField from '../../components/TextField.jsx'
import { ROLE_MEANINGS, ROLE_OPTIONS } from '../../constants/roles.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { useInvite } from '../../hooks/community/useTeam.js'

export default function InviteScreen({ navigation }) {
  const invite = useInvite()
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { email: '', role: 'checkin_staff' },
    async onValid(fields) {
      await invite(fields)
      leave(() => navigation.goBack())
    },
  })
  const leave = useLeaveGuard(form.watch('email') !== '')

  const footer = (
    <>
      <Callout tone="red" text={form.failure} />
      <MainButton label="Send invite" icon="send" busy={form.busy} onPress={form.submit} />
    </>
  )
  return (
    <Page footer={footer}>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="name@example.com"
        hint="They sign in with this address to accept. The invite lasts 7 days."
        autoFocus
      />
      <ChoiceField
        control={form.control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_MEANINGS[form.watch('role')]}
      />
    </Page>
  )
}
