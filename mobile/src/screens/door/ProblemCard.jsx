// An operation that the server turned down, with all its data and the ways to settle it.
import { StyleSheet } from 'react-native'
import Callout from '../../components/Callout.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { SPACE } from '../../constants/tokens.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { countryName } from '../../utils/countries.js'
import { OPERATION_NAMES, whenText } from '../../utils/doorWords.js'

/** `open(screen, params)` goes to another screen. Without it, the event can no longer be opened. */
export default function ProblemCard({ entry, door, zone, open }) {
  const { doors } = useSession()
  const confirm = useConfirm()
  const { eventId, operation, name, problem } = entry
  const { id, type, at, email, company, countryCode, code = operation.tempCode } = operation
  const isWalkIn = type === 'walk_in'
  const isDouble = problem.reason === 'email_exists'

  const resend = useAction(() => door.resend(id, isDouble ? { allowDuplicateEmail: true } : {}))
  const dismiss = useAction(async () => {
    const text = `${OPERATION_NAMES[type]} of ${name} will never reach the server, and is removed from this phone.`
    if (await confirm({ title: 'Dismiss this for good?', text, yes: 'Dismiss', danger: true })) await door.dismiss(id)
  })
  const buttons = [
    open && isWalkIn && { label: 'Correct', onPress: () => open('WalkIn', { eventId, correctedId: id }) },
    open &&
      problem.ticketCode && {
        label: 'Open attendee',
        onPress: () => open('Attendee', { eventId, code: problem.ticketCode }),
      },
    { label: isDouble ? 'Add anyway' : 'Send again', ...resend },
    { label: 'Dismiss', ...dismiss },
  ].filter(Boolean)
  const data = [code, email, company, countryName(countryCode)].filter(Boolean).join(' · ')

  return (
    <Callout
      tone="red"
      title={problem.message}
      text={`${OPERATION_NAMES[type]} of ${name} at ${whenText(at, zone, doors.now())}\n${data}`}
    >
      <Row wrap style={styles.buttons}>
        {buttons.map((button) => (
          <SoftButton key={button.label} tone="red" ground="white" {...button} />
        ))}
      </Row>
    </Callout>
  )
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACE.sm } })
