// A verdict with the holder's party, and what staff can do next.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import ButtonRow from '../../components/ButtonRow.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useOtherEvent } from '../../hooks/door/useOtherEvent.js'
import { useParty } from '../../hooks/door/useParty.js'
import { useOpener } from '../../hooks/useOpener.js'
import VerdictCard, { colorsOf, VerdictLine } from './VerdictCard.jsx'

const NAMED_IN_PARTY = 4

function Party({ verdict, onDetails }) {
  const { format } = useEvent()
  const { others, expected, admitAll } = useParty(verdict.ticket, onDetails)
  if (others.length === 0) return null
  const named = expected.length > 0 ? expected : others
  const names = named.length > NAMED_IN_PARTY ? `${named.length} others` : named.map((one) => one.firstName).join(', ')
  const allIn = others.every((other) => other.checkedInAt)
  return (
    <Row>
      <VerdictLine icon="users" color={colorsOf(verdict).text} numberOfLines={2} style={styles.names}>
        {`With ${names}${allIn ? `: ${format.words.present.toLowerCase()}` : ''}`}
      </VerdictLine>
      {expected.length > 0 && (
        <SoftButton
          label={`${expected.length} more`}
          name={`${format.words.checkIn}: ${expected.length} more`}
          icon="user-check"
          tone={verdict.tone}
          ground="white"
          {...(admitAll ?? { onPress: onDetails })}
        />
      )}
    </Row>
  )
}

/** With `onDismiss` it can be closed. */
export default function DoorVerdict({ verdict, onDismiss, style }) {
  const navigation = useNavigation()
  const { event, ended } = useEvent()
  const { ticket, tone, text } = verdict
  const openTicket = useOpener({ code: ticket?.code })
  const open = useOpener()
  const otherEvent = useOtherEvent(!ticket && text)
  const isIn = ticket?.checkedInAt && ticket.status === 'valid'
  const isTurnedAway = !ticket || ticket.status === 'cancelled'
  const search = () => navigation.popTo('Event', { eventId: event.id, screen: 'CheckIn', params: { start: 'search' } })
  const buttons = [
    !ended && isIn && { label: 'Print badge', icon: 'printer', onPress: openTicket('Badge') },
    isTurnedAway && { label: 'Search', icon: 'search', onPress: search },
    !ended && isTurnedAway && { label: 'Walk-in', icon: 'user-plus', onPress: open('WalkIn') },
    ticket && { label: ticket.problem ? 'Fix it' : 'Details', onPress: openTicket('Attendee') },
  ]
  const advice = otherEvent ? `This ticket is for ${otherEvent.name}.` : verdict.advice
  return (
    <VerdictCard verdict={{ ...verdict, advice }} onDismiss={onDismiss} style={style}>
      {isIn && <Party verdict={verdict} onDetails={openTicket('Attendee')} />}
      <ButtonRow buttons={buttons} tone={tone} ground="white" />
    </VerdictCard>
  )
}

const styles = StyleSheet.create({ names: { flex: 1 } })
