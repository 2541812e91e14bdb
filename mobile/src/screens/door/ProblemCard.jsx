// An operation that the server turned down, with all its data and the ways to settle it.
import { StyleSheet } from 'react-native'
import { fullName } from '@organizer/shared/text.js'
import { formatWhen } from '@organizer/shared/times.js'
import ButtonRow from '../../components/ButtonRow.jsx'
import Callout from '../../components/Callout.jsx'
import { SPACE } from '../../constants/tokens.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { countryName } from '../../utils/countries.js'
import { operationName } from '../../utils/door/doorWords.js'

/** `open(screen, params)` goes to another screen. Without it, the event can no longer be opened. */
export default function ProblemCard({ entry, door, zone, open }) {
  const { doors } = useSession()
  const confirm = useConfirm()
  const { eventId, operation, problem } = entry
  const { id, type, at, code = operation.tempCode } = operation
  const isWalkIn = type === 'walk_in'
  // The roster shows a walk-in with the edits that were made since.
  const walkIn = isWalkIn ? door.find(code) : undefined
  const { email, company, countryCode } = walkIn ?? operation
  const what = `${operationName(type)} of ${walkIn ? fullName(walkIn) : entry.name}`
  const isDouble = problem.reason === 'email_exists' && email === operation.email
  const holder = isDouble && door.find(problem.ticketCode)

  const samePerson = useAction(() => door.admitAsHolder(id))
  const resend = useAction(() => door.resend(id, isDouble ? { allowDuplicateEmail: true } : {}))
  const dismiss = useAction(async () => {
    const loss = isWalkIn ? ' They will not count as present, and a badge printed for them stops working.' : ''
    const text = `${what} will never reach the server, and is removed from this phone.${loss}`
    if (await confirm({ title: 'Dismiss this for good?', text, yes: 'Dismiss', danger: true })) await door.dismiss(id)
  })
  const openAttendee = () => open('Attendee', { eventId, code: problem.ticketCode })
  const buttons = [
    isWalkIn && holder && { label: 'Same person', ...samePerson },
    open && isWalkIn && { label: 'Correct', onPress: () => open('WalkIn', { eventId, correctedId: id }) },
    open && problem.ticketCode && { label: 'Open attendee', onPress: openAttendee },
    { label: !isDouble ? 'Send again' : isWalkIn ? 'Add anyway' : 'Save anyway', ...resend },
    { label: 'Dismiss', ...dismiss },
  ]
  const lines = [
    `${what} at ${formatWhen(at, zone, doors.now())}`,
    [code, email, company, countryName(countryCode)].filter(Boolean).join(' · '),
    holder && `That ticket is in the name of ${fullName(holder)}.`,
  ]

  return (
    <Callout tone="red" title={problem.message} text={lines.filter(Boolean).join('\n')}>
      <ButtonRow buttons={buttons} tone="red" ground="white" style={styles.buttons} />
    </Callout>
  )
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACE.sm } })
