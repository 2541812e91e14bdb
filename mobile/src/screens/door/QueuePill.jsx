// Whether this phone is up to date, or how much it has not sent, always in the header. It opens the phone's history.
import { useNavigation } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { StyleSheet } from 'react-native'
import Tag from '../../components/Tag.jsx'
import Tap from '../../components/Tap.jsx'
import { SIZE, SPACE } from '../../constants/tokens.js'
import { useSession } from '../../context/SessionContext.jsx'
import { useQueueCounts } from '../../hooks/door/useQueueCounts.js'

function describe({ unsent, attention, online }, complete) {
  if (attention > 0)
    return {
      label: unsent > 0 ? `${attention} to fix, ${unsent} unsent` : `${attention} to fix`,
      tone: 'red',
      icon: 'alert-circle',
    }
  if (unsent > 0) return { label: `${unsent} unsent`, tone: 'amber', icon: online ? 'upload-cloud' : 'wifi-off' }
  if (!online) return { label: 'Offline', tone: 'grey', icon: 'wifi-off' }
  return complete
    ? { label: 'Up to date', tone: 'green', icon: 'check' }
    : { label: 'Updating', tone: 'grey', icon: 'download-cloud' }
}

export default function QueuePill({ eventId }) {
  const navigation = useNavigation()
  const door = useSession().doors.forEvent(eventId)
  const complete = useSyncExternalStore(door.state.subscribe, () => door.state.get().complete)
  const tag = describe(useQueueCounts(eventId), complete)
  return (
    <Tap
      label={`This phone: ${tag.label}`}
      onPress={() => navigation.navigate('DoorHistory', { eventId })}
      style={styles.pill}
    >
      <Tag {...tag} />
    </Tap>
  )
}

const styles = StyleSheet.create({
  pill: { minHeight: SIZE.target, justifyContent: 'center', paddingHorizontal: SPACE.sm },
})
