// What the team's screens ask, and what they say of invites.
import { groupBy } from 'es-toolkit'
import { ROLE_LABELS } from '@organizer/shared/permissions.js'
import { ROLE_MEANINGS } from '../../constants/roles.js'

const NAMED_AT_MOST = 3
const ASK_TO_SIGN_IN = 'to sign in: the invite is on their list of events.'

const DELIVERIES = {
  email: (who) => `Invite e-mailed to ${who}.`,
  console: (who) => `This server sends no e-mail. Ask ${who} ${ASK_TO_SIGN_IN}`,
  limited: (who) => `No e-mail went out, after five in one day. Ask ${who} ${ASK_TO_SIGN_IN}`,
  failed: (who) => `The e-mail could not be sent. Ask ${who} ${ASK_TO_SIGN_IN}`,
}

function named(outcomes) {
  const emails = outcomes.slice(0, NAMED_AT_MOST).map(({ email }) => email)
  const others = outcomes.length - emails.length
  return `${emails.join(', ')}${others > 0 ? ` and ${others} more` : ''}`
}

/** What to call a member, who has no name until they accept. */
export const memberName = (member) => member.displayName ?? member.inviteEmail

/** How these invitees, each `{ email, delivery }`, were told. */
export function deliveryNotice(outcomes) {
  return Object.entries(groupBy(outcomes, ({ delivery }) => delivery))
    .map(([delivery, group]) => DELIVERIES[delivery](named(group)))
    .join('\n')
}

/** Why these addresses, each `{ email, error }`, were not invited. */
export function notInvitedNote(outcomes) {
  return Object.entries(groupBy(outcomes, ({ error }) => error.message))
    .map(([message, group]) => `${named(group)}: ${message}`)
    .join('\n')
}

// What goes with this member's being an Owner.
function whatLapses({ member, members, isSelf }) {
  if (member.role !== 'owner' || member.state !== 'active') return []
  const shop = `A shop that ${isSelf ? 'you' : 'they'} connected needs a new key.`
  const invites = members.filter(
    ({ state, expired, invitedBy }) => state === 'invited' && !expired && invitedBy === member.userId,
  )
  if (invites.length === 0) return [shop]
  const emails = invites.map(({ inviteEmail }) => inviteEmail).join(', ')
  return [isSelf ? 'Your open invites stand.' : `Their open invites lapse: ${emails}.`, shop]
}

/** The question before one of the `members` gets another role. */
export function roleQuestion(subject, role) {
  const whose = subject.isSelf ? 'your role' : `the role of ${memberName(subject.member)}`
  const text = [ROLE_MEANINGS[role], ...whatLapses(subject)].join('\n\n')
  return { title: `Change ${whose} to ${ROLE_LABELS[role]}?`, text, yes: 'Change role' }
}

/** The question before one of the `members` is removed, or their invite withdrawn. */
export function removalQuestion(subject) {
  const { member, isSelf } = subject
  const withLapses = (text) => [text, ...whatLapses(subject)].join('\n\n')
  if (isSelf)
    return { title: 'Leave this team?', text: withLapses('You lose access to the event at once.'), yes: 'Leave' }
  if (member.state === 'invited')
    return { title: 'Withdraw this invite?', text: `${member.inviteEmail} can no longer accept it.`, yes: 'Withdraw' }
  const text = withLapses('They lose access to the event at once, and their phone can no longer send its check-ins.')
  return { title: `Remove ${memberName(member)}?`, text, yes: 'Remove' }
}
