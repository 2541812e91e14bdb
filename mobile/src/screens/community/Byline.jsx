// Who posted a photo or comment, and when.
import { StyleSheet, View } from 'react-native'
import { formatTime } from '@organizer/shared/times.js'
import Copy from '../../components/Copy.jsx'
import { useEvent } from '../../context/EventContext.jsx'

const KINDS = { member: 'Team', attendee: 'Attendee' }

export default function Byline({ name, kind, at }) {
  const { zone } = useEvent()
  return (
    <View style={styles.byline}>
      <Copy variant="strong">{name}</Copy>
      <Copy variant="small" quiet>
        {KINDS[kind]} · {formatTime(at, zone, 'day')}, {formatTime(at, zone)}
      </Copy>
    </View>
  )
}

const styles = StyleSheet.create({ byline: { flex: 1 } })
