// Says how to get tickets into an event that has none.
import { useNavigation } from '@react-navigation/native'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import MainButton from '../../components/MainButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'

export default function FirstTickets() {
  const navigation = useNavigation()
  const { event, may } = useEvent()
  const imports = may('transferLists')
  return (
    <Card title="No tickets yet">
      <Copy quiet>
        {imports
          ? 'Import the CSV list from your ticket shop, or connect the shop so that sales arrive as they happen. Walk-ins can be added at any time.'
          : 'They show here once an organizer imports the list. Walk-ins can be added at any time.'}
      </Copy>
      {imports && (
        <MainButton
          label="Import tickets"
          icon="upload"
          onPress={() => navigation.navigate('Import', { eventId: event.id })}
        />
      )}
    </Card>
  )
}
