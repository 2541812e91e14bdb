// Asks what to do when an address that staff typed already holds a ticket.
import { useNavigation } from '@react-navigation/native'
import { fullName } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'

/** Gives `ask(holder, { anyway, leave })`, which resolves with whether the user chose the button labelled `anyway`. */
export function useEmailQuestion() {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const eventId = useEvent().event.id
  return async (holder, { anyway, leave }) => {
    const text = `${fullName(holder)} already holds a ticket with ${holder.email}.`
    const answer = await confirm({ title: 'Open existing attendee?', text, yes: 'Open attendee', other: anyway })
    if (answer === true) leave(() => navigation.replace('Attendee', { eventId, code: holder.code }))
    return answer === 'other'
  }
}
