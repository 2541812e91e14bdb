// What an Owner does to one member or invite, each after its question.
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useEventListChanges } from '../../queries/events.js'
import { useTeamChanges } from '../../queries/team.js'
import { deliveryNotice, removalQuestion, roleQuestion } from './teamWords.js'

/** Gives `changeRole(role)`, `remove()` and `inviteAgain()` for one of the `members`, with `busy` and the last `failure`. */
export function useMemberActions(member, members) {
  const { user } = useSession()
  const { event } = useEvent()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const notify = useNotice()
  const changes = useTeamChanges()
  const { drop } = useEventListChanges()
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work) => work(),
    // The card of an accepted invite has moved to the members, and cannot show this.
    onError: ({ reason, message }) => reason === 'already_member' && notify(message),
  })
  const isSelf = member.userId === user.id
  const subject = { member, members, isSelf }

  async function changeRole(role) {
    if (role === member.role || isPending) return
    if (await confirm(roleQuestion(subject, role))) mutate(() => changes.changeRole(member, role))
  }

  async function remove() {
    if (!(await confirm({ ...removalQuestion(subject), danger: true }))) return
    mutate(async () => {
      await changes.remove(member)
      if (!isSelf) return
      navigation.popToTop()
      await drop(event.id)
    })
  }

  function inviteAgain() {
    mutate(async () => {
      const [outcome] = await changes.invite({ emails: [member.inviteEmail], role: member.role })
      if (outcome.error) throw outcome.error
      notify(deliveryNotice([outcome]))
    })
  }

  return { isSelf, changeRole, remove, inviteAgain, busy: isPending, failure: error?.message }
}
