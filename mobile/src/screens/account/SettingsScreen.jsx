// The user's profile, this phone's badge settings, signing out and Delete Account.
import { profileSchema } from '@organizer/shared/schemas/accounts.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Fact from '../../components/Fact.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import Section from '../../components/Section.jsx'
import TextField from '../../components/TextField.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAccount } from '../../hooks/account/useAccount.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { useProfile, useProfileUpdates } from '../../queries/profile.js'
import BadgeSettings from '../door/BadgeSettings.jsx'

function Profile() {
  const { user } = useSession()
  const { rename } = useProfile()
  useProfileUpdates()
  const notify = useNotice()
  const form = useSchemaForm({
    schema: profileSchema,
    values: { displayName: user.displayName },
    resetOptions: { keepDirtyValues: true },
    async onValid(fields) {
      const saved = await rename(fields)
      form.reset({ displayName: saved.displayName }, { keepDirtyValues: false })
      notify('Your name is saved.')
    },
  })
  useLeaveGuard(form.formState.isDirty)
  return (
    <Card>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        kind="name"
        autoComplete="name"
        hint="Shown to your teams, and to attendees in the gallery."
        onSubmitEditing={form.submit}
      />
      <Callout tone="red" text={form.failure} />
      <MainButton label="Save name" busy={form.busy} onPress={form.submit} />
    </Card>
  )
}

export default function SettingsScreen() {
  const { user, serverUrl } = useSession()
  const { signOut, deleteAccount } = useAccount()
  return (
    <Page>
      <Section title="Profile">
        <Profile />
      </Section>
      <Section title="Badges">
        <BadgeSettings />
      </Section>
      <Section title="Account">
        <Card>
          <Fact icon="mail">{user.email}</Fact>
          <Fact icon="server" note="Sign out to use another server.">
            {serverUrl}
          </Fact>
          <MenuRow icon="log-out" label="Sign out" detail="Clears attendees and photos from this phone" {...signOut} />
          <MenuRow
            icon="trash-2"
            tone="red"
            label="Delete Account"
            detail="Removes you from the server"
            {...deleteAccount}
          />
        </Card>
      </Section>
    </Page>
  )
}
