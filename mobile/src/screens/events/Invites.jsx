// The user's invites on the Event List, and the footer that accepts one.
import { StyleSheet, View } from 'react-native'
import { ROLE_LABELS } from '@organizer/shared/permissions.js'
import { codeRequestSchema } from '@organizer/shared/schemas/accounts.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Icon from '../../components/Icon.jsx'
import IconTile from '../../components/IconTile.jsx'
import MainButton from '../../components/MainButton.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import Tap from '../../components/Tap.jsx'
import TextField from '../../components/TextField.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useSession } from '../../context/SessionContext.jsx'
import { useJoinForm } from '../../hooks/community/useJoinForm.js'
import { serverAddress } from '../../utils/auth/serverAddress.js'

const inviteLink = codeRequestSchema.extend({ server: serverAddress.optional() })

function InviteCard({ invite, chosen, mark }) {
  const { eventName, role, inviterEmail } = invite
  return (
    <Card style={[styles.card, chosen && styles.chosen]}>
      <Row gap={SPACE.snug}>
        <IconTile icon="mail" tone="indigo" size={44} />
        <View style={styles.words}>
          <Copy variant="section">{eventName}</Copy>
          <Copy variant="small" quiet>
            As {ROLE_LABELS[role]}
            {inviterEmail && `, from ${inviterEmail}`}
          </Copy>
        </View>
        {mark && <Icon name={chosen ? 'check-circle' : 'circle'} color={chosen ? COLOR.indigo : COLOR.secondary} />}
      </Row>
    </Card>
  )
}

/** Among several, the user picks the `chosen` one that the footer accepts. */
export function OpenInvites({ invites, chosen, onChoose }) {
  if (!chosen) return null
  const choice = (invite) => (
    <Tap
      key={invite.id}
      role="radio"
      label={`${invite.eventName}, as ${ROLE_LABELS[invite.role]}`}
      aria-checked={invite === chosen}
      onPress={() => onChoose(invite.id)}
    >
      <InviteCard invite={invite} chosen={invite === chosen} mark />
    </Tap>
  )
  return (
    <Section title="You are invited">
      {invites.length > 1 ? invites.map(choice) : <InviteCard invite={chosen} chosen />}
    </Section>
  )
}

export function ExpiredInvites({ invites = [] }) {
  return invites.map(({ id, eventName, inviterEmail }) => (
    <Callout
      key={id}
      tone="amber"
      icon="clock"
      title={`Your invite to ${eventName} has expired`}
      text={`Ask ${inviterEmail ?? 'its Owner'} to invite you again.`}
    />
  ))
}

/** Says why an invite's `link`, with its `email` and `server`, did not lead to that invite. */
export function OthersInvite({ link, onSettings }) {
  const { user, serverUrl } = useSession()
  const { email = user.email, server = serverUrl } = inviteLink.safeParse(link).data ?? {}
  if (email === user.email && server === serverUrl) return null
  const named = (address, url) => (server === serverUrl ? address : `${address} at ${url}`)
  return (
    <Callout
      tone="amber"
      icon="mail"
      title={`This invite is for ${named(email, server)}`}
      text={`You are signed in as ${named(user.email, serverUrl)}. To accept it, sign out and open its link again.`}
      action={{ label: 'Open Settings', onPress: onSettings }}
    />
  )
}

export function AcceptFooter({ invite }) {
  const form = useJoinForm(invite)
  return (
    <>
      {form.asksName && (
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          kind="name"
          autoComplete="name"
          hint="Colleagues see it on your check-ins."
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      )}
      <MainButton label="Accept invite" icon="check" busy={form.busy} onPress={form.submit} />
    </>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: COLOR.card },
  chosen: { borderColor: COLOR.indigo },
  words: { flex: 1 },
})
