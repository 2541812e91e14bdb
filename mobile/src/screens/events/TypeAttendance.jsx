// Attendance by ticket type. Each bar opens the list of who is missing.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import Bar from '../../components/Bar.jsx'
import Card from '../../components/Card.jsx'
import Icon from '../../components/Icon.jsx'
import ShortList from '../../components/ShortList.jsx'
import Tap from '../../components/Tap.jsx'
import { COLOR, SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'

export default function TypeAttendance({ byType }) {
  const { event, format } = useEvent()
  const navigation = useNavigation()
  const { present, absent } = format.words
  const types = event.ticketTypes
    .map(({ id, name }) => ({ name, ...byType.find((type) => type.ticketTypeId === id) }))
    .filter((type) => type.valid > 0)
  if (types.length === 0) return null
  return (
    <Card title={`${present} by ticket type`}>
      <ShortList items={types} what="ticket types" first={8}>
        {({ ticketTypeId, name, valid, checkedIn }) => (
          <Tap
            key={ticketTypeId}
            label={`${name}: ${checkedIn} of ${valid} ${present.toLowerCase()}`}
            accessibilityHint={`Opens the list ${absent}`}
            onPress={() => navigation.navigate('CheckIn', { start: 'list', filter: 'absent', ticketTypeId })}
            style={styles.row}
          >
            <View style={styles.bar}>
              <Bar label={name} part={checkedIn} whole={valid} color={COLOR.green} silent />
            </View>
            <Icon name="chevron-right" size={18} color={COLOR.secondary} />
          </Tap>
        )}
      </ShortList>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: SIZE.target },
  bar: { flex: 1 },
})
