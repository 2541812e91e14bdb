// One member or invite, with its role and state. For the Owner it opens to show what can be changed.
import { StyleSheet, View } from 'react-native'
import { ROLE_LABELS } from '@organizer/shared/permissions.js'
import { formatTime } from '@organizer/shared/times.js'
import ButtonRow from '../../components/ButtonRow.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import Icon from '../../components/Icon.jsx'
import IconTile from '../../components/IconTile.jsx'
import Row from '../../components/Row.jsx'
import Tag from '../../components/Tag.jsx'
import Tap from '../../components/Tap.jsx'
import { ROLE_OPTIONS } from '../../constants/roles.js'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { memberName } from '../../hooks/community/teamWords.js'
import { useMemberActions } from '../../hooks/community/useMemberActions.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'

function stateOf({ state, expired, expiresAt }) {
  if (state === 'active') return { label: 'Active', tone: 'green', icon: 'user' }
  if (state === 'removed') return { label: 'Removed', tone: 'grey', icon: 'user-x' }
  if (expired) return { label: 'Invite expired', tone: 'red', icon: 'mail' }
  return { label: `Invited until ${formatTime(expiresAt, PHONE_ZONE, 'day')}`, tone: 'amber', icon: 'mail' }
}

function MemberActions({ member, changes }) {
  const { isSelf, changeRole, remove, inviteAgain, busy, failure } = changes
  const removal = isSelf ? 'Leave the team' : member.state === 'invited' ? 'Withdraw invite' : 'Remove from team'
  return (
    <View style={styles.actions}>
      {member.state !== 'removed' && (
        <Field label="Role">
          <Choices label="Role" options={ROLE_OPTIONS} value={member.role} onChange={changeRole} />
        </Field>
      )}
      <Callout tone="red" text={failure} />
      <ButtonRow
        disabled={busy}
        buttons={[
          member.state !== 'active' && { label: 'Invite again', icon: 'send', onPress: inviteAgain },
          member.state !== 'removed' && { label: removal, tone: 'red', onPress: remove },
        ]}
      />
    </View>
  )
}

/** Without `onToggle` it is read-only. */
export default function MemberCard({ member, members, open, onToggle }) {
  const changes = useMemberActions(member, members)
  const { label, tone, icon } = stateOf(member)
  const name = `${memberName(member)}${changes.isSelf ? ' (you)' : ''}`
  const spoken = `${name}, ${ROLE_LABELS[member.role]}, ${label}`
  const summary = (
    <Row gap={SPACE.snug}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <Copy variant="strong">{name}</Copy>
        {member.displayName && (
          <Copy variant="small" quiet>
            {member.inviteEmail}
          </Copy>
        )}
        <Row wrap gap={SPACE.close} style={styles.tags}>
          <Tag label={ROLE_LABELS[member.role]} tone="indigo" />
          <Tag label={label} tone={tone} />
        </Row>
      </View>
      {onToggle && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={COLOR.secondary} />}
    </Row>
  )
  if (!onToggle) {
    return (
      <Card accessible aria-label={spoken}>
        {summary}
      </Card>
    )
  }
  return (
    <Card>
      <Tap label={spoken} aria-expanded={open} onPress={onToggle}>
        {summary}
      </Tap>
      {open && <MemberActions member={member} changes={changes} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  tags: { marginTop: SPACE.xs },
  actions: { gap: SPACE.snug, paddingTop: SPACE.snug, borderTopWidth: 1, borderTopColor: COLOR.border },
})
