// The others on an attendee's order or with their address, to check in one by one or all at once.
import { useNavigation } from '@react-navigation/native'
import { counted } from '@organizer/shared/text.js'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useParty } from '../../hooks/door/useParty.js'
import AttendeeRow from './AttendeeRow.jsx'

export default function PartyList({ ticket }) {
  const navigation = useNavigation()
  const { event, format } = useEvent()
  const { others, expected, admit, admitAll } = useParty(ticket)
  if (others.length === 0) return null
  const open = ({ code }) => navigation.push('Attendee', { eventId: event.id, code })
  const onOrder = ticket.orderId && others[0].orderId === ticket.orderId
  return (
    <Section title={onOrder ? 'On the same order' : 'With the same e-mail'} note={counted(others.length, 'other')}>
      <ShortList items={others} what="of the party">
        {(other) => (
          <AttendeeRow key={other.id} ticket={other} onOpen={open} onCheckIn={() => admit.onPress([other])} />
        )}
      </ShortList>
      {admitAll && expected.length > 1 && (
        <SoftButton label={`${format.words.checkIn}: ${expected.length} more`} icon="users" {...admitAll} />
      )}
    </Section>
  )
}
