// One event in the list: its format, times, place, status, the user's role and its figures.
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { eventTimes, formatOf } from '@organizer/shared/formats.js'
import { ROLE_LABELS } from '@organizer/shared/permissions.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import IconTile from '../../components/IconTile.jsx'
import Row from '../../components/Row.jsx'
import Tag from '../../components/Tag.jsx'
import Tap from '../../components/Tap.jsx'
import { EVENT_STATUS } from '../../constants/messages.js'
import { SPACE } from '../../constants/tokens.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'
import EventFigures from './EventFigures.jsx'

export default function EventSummary({ event, onPress }) {
  const format = formatOf(event)
  const times = eventTimes(event, PHONE_ZONE)
  return (
    <Tap onPress={onPress}>
      <Card style={styles.card}>
        <Row gap={SPACE.snug}>
          <IconTile icon={format.icon} gradient={format.gradient} size={44} />
          <View style={styles.words}>
            <Copy variant="section">{event.name}</Copy>
            <Copy variant="small" quiet>
              {[...new Set([format.label, format.place(event)])].join(' · ')}
            </Copy>
          </View>
        </Row>
        <Fact icon="calendar" note={times.note}>
          {times.main}
        </Fact>
        <Row wrap>
          <Tag {...EVENT_STATUS[event.status]} />
          <Tag label={ROLE_LABELS[event.role]} tone="indigo" />
        </Row>
        <EventFigures event={event} />
        <LinearGradient colors={format.gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.edge} />
      </Card>
    </Tap>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: SPACE.md + SPACE.xs },
  words: { flex: 1 },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACE.xs },
})
