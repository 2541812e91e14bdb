// Signing out and deleting the account, neither of which loses unsent work without a word.
import { useNavigation } from '@react-navigation/native'
import { counted } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useProfile } from '../../queries/profile.js'
import { useAction } from '../useAction.js'
import { useQueueCounts } from '../door/useQueueCounts.js'
import { useUploads } from '../community/useUploads.js'

const DELETION = {
  title: 'Delete your account?',
  text: 'You leave every team, and your photos, likes and comments are deleted. Check-ins that you made stay, without your name. This cannot be undone.',
  yes: 'Delete Account',
  danger: true,
}

const notArrived = (count) => `${counted(count, 'door operation has', 'door operations have')} not reached the server.`

function signOutQuestion(operations, photos) {
  const warnings = [
    operations > 0 &&
      `${notArrived(operations)} This phone keeps its queue, and sends it when you or a colleague sign in here.`,
    photos > 0 && `${counted(photos, 'photo is', 'photos are')} not uploaded, and will be deleted from the app.`,
  ]
  const text = warnings.filter(Boolean).join('\n\n')
  return { title: 'Sign out with unsent work?', text, yes: 'Sign out', no: 'Stay signed in', danger: true }
}

/** Gives the actions `signOut` and `deleteAccount`. */
export function useAccount() {
  const session = useSession()
  const { doors } = session
  const profile = useProfile()
  const { unsent, attention } = useQueueCounts()
  const { uploads } = useUploads()
  const navigation = useNavigation()
  const confirm = useConfirm()

  const signOut = useAction(async () => {
    const operations = unsent + attention
    if (operations + uploads.length === 0 || (await confirm(signOutQuestion(operations, uploads.length))))
      await session.signOut()
  })

  async function explainRefusal(text, yes, screen, eventId) {
    if (await confirm({ title: 'Your account cannot be deleted yet', text, yes, no: 'Close' }))
      navigation.navigate(screen, { eventId })
  }

  const deleteAccount = useAction(async () => {
    // Nobody may ever sign in on this phone again, so its queue has to be empty first.
    await doors.sendAll()
    const waiting = Object.values(doors.queues.get()).flat()
    if (waiting.length > 0) {
      const text = `${notArrived(waiting.length)} Without your account they could be lost. Get back online, and fix or dismiss any that need attention.`
      return explainRefusal(text, 'Review', 'DoorHistory', waiting[0].eventId)
    }
    if (!(await confirm(DELETION))) return
    try {
      await profile.remove()
    } catch (error) {
      if (error.reason !== 'sole_owner') throw error
      const eventIds = Object.keys(error.fields)
      const yes = eventIds.length > 1 ? 'Open the first event' : 'Open the event'
      await explainRefusal(Object.values(error.fields).join('\n\n'), yes, 'Event', eventIds[0])
    }
  })

  return { signOut, deleteAccount }
}
