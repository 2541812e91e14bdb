// The open event's team, and what an Owner does to it.
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { ROLE_LABELS } from '@organizer/shared/permissions.js'
import { ROLE_MEANINGS } from '../../constants/roles.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { EVENTS, useEventChanges } from '../events/useEvents.js'
import { useRefreshOnFocus } from '../useRefreshOnFocus.js'

const teamKey = (event) => ['team', event.id]

const askToSignIn = (email) => `Ask ${email} to sign in: the invite is on their list of events.`
const DELIVERIES = {
  email: (email) => `Invite e-mailed to ${email}.`,
  console: (email) => `This server sends no e-mail. ${askToSignIn(email)}`,
  failed: (email) => `The e-mail could not be sent. ${askToSignIn(email)}`,
}

/** What to call a member, who has no name until they accept. */
export const memberName = (member) => member.displayName ?? member.inviteEmail

/** The query of `{ members }`. */
export function useTeam() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryFn = ({ signal }) => api.get(`${path}/members`, { signal })
  return useRefreshOnFocus(useQuery({ queryKey: teamKey(event), queryFn }))
}

/** Gives `invite({ email, role })`, which also renews an invite, and says how it was delivered. */
export function useInvite() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const notify = useNotice()
  return async (fields) => {
    // A slow mail server keeps this call waiting.
    const { delivery, inviteEmail } = await api.post(`${path}/members`, fields, { timeout: 45_000 })
    await queryClient.invalidateQueries({ queryKey: teamKey(event) })
    notify(DELIVERIES[delivery](inviteEmail))
  }
}

function removalQuestion(member, isSelf) {
  if (isSelf) return { title: 'Leave this team?', text: 'You lose access to the event at once.', yes: 'Leave' }
  if (member.state === 'invited')
    return { title: 'Withdraw this invite?', text: `${member.inviteEmail} can no longer accept it.`, yes: 'Withdraw' }
  const text = 'They lose access to the event at once, and their phone can no longer send its scans.'
  return { title: `Remove ${memberName(member)}?`, text, yes: 'Remove' }
}

/** Gives `changeRole(role)`, `remove()` and `inviteAgain()` for one member, with `busy` and the last `failure`. */
export function useMemberChanges(member) {
  const { api, user } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const invite = useInvite()
  const { drop } = useEventChanges()
  const { mutate, isPending, error } = useMutation({ mutationFn: (work) => work() })
  const memberPath = `${path}/members/${member.id}`
  const isSelf = member.userId === user.id
  const refresh = (queryKey) => queryClient.invalidateQueries({ queryKey })

  async function changeRole(role) {
    if (role === member.role || isPending) return
    const title = `Change ${isSelf ? 'your role' : `the role of ${memberName(member)}`} to ${ROLE_LABELS[role]}?`
    if (!(await confirm({ title, text: ROLE_MEANINGS[role], yes: 'Change role' }))) return
    mutate(async () => {
      await api.patch(memberPath, { role })
      if (isSelf) await refresh(EVENTS)
      await refresh(teamKey(event))
    })
  }

  async function remove() {
    if (!(await confirm({ ...removalQuestion(member, isSelf), danger: true }))) return
    mutate(async () => {
      await api.delete(memberPath)
      if (!isSelf) return refresh(teamKey(event))
      navigation.popToTop()
      await drop(event.id)
    })
  }

  const inviteAgain = () => mutate(() => invite({ email: member.inviteEmail, role: member.role }))

  return { isSelf, changeRole, remove, inviteAgain, busy: isPending, failure: error?.message }
}
