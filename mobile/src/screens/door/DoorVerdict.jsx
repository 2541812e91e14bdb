// A verdict with what staff can do next: print the badge, or open the attendee.
import { StyleSheet } from 'react-native'
import SoftButton from '../../components/SoftButton.jsx'
import VerdictCard from '../../components/VerdictCard.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useOpener } from '../../hooks/useOpener.js'
import { typeNameOf } from '../../utils/doorWords.js'

/** With `onDismiss` it can be closed. */
export default function DoorVerdict({ verdict, onDismiss, style }) {
  const { event, ended } = useEvent()
  const { ticket, tone } = verdict
  const open = useOpener({ code: ticket?.code })
  const buttons = [
    !ended &&
      ticket?.checkedInAt &&
      ticket.status === 'valid' && { label: 'Print badge', icon: 'printer', onPress: open('Badge') },
    ticket && { label: 'Details', onPress: open('Attendee') },
    onDismiss && { label: 'Close', onPress: onDismiss },
  ].filter(Boolean)
  return (
    <VerdictCard verdict={verdict} typeName={ticket && typeNameOf(event, ticket)} style={style}>
      {buttons.length > 0
        ? buttons.map((button) => (
            <SoftButton key={button.label} tone={tone} ground="white" style={styles.button} {...button} />
          ))
        : null}
    </VerdictCard>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
