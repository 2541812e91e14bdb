// Invites people to the team by e-mail, with a role.
import Callout from '../../components/Callout.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import TextField from '../../components/TextField.jsx'
import { ROLE_MEANINGS, ROLE_OPTIONS } from '../../constants/roles.js'
import { useInviteForm } from '../../hooks/community/useInviteForm.js'

export default function InviteScreen() {
  const form = useInviteForm()
  const footer = (
    <>
      <Callout tone="red" text={form.failure} />
      <MainButton label="Send invites" icon="send" busy={form.busy} onPress={form.submit} />
    </>
  )
  return (
    <Page footer={footer}>
      <TextField
        control={form.control}
        name="emails"
        label="E-mail addresses"
        kind="email"
        placeholder="jo@example.com, sam@example.com"
        multiline
        hint="One or several, with commas, spaces or new lines. Each signs in with their address within 7 days."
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
