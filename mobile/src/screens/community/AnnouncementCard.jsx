// One announcement: its text, when it goes or went out, and how many phones it reached.
import { StyleSheet, View } from 'react-native'
import { TOPIC_LABELS } from '@organizer/shared/schemas/announcements.js'
import { formatCount } from '@organizer/shared/text.js'
import { formatDateTime, zoneLabel } from '@organizer/shared/times.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import Tag from '../../components/Tag.jsx'
import { SPACE, TONE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useAnnouncementActions } from '../../hooks/community/useAnnouncementActions.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'

const STATES = {
  scheduled: { label: 'Scheduled', tone: 'indigo', icon: 'clock' },
  sending: { label: 'Sending', tone: 'cyan', icon: 'send' },
  sent: { label: 'Sent', tone: 'green', icon: 'check' },
  failed: { label: 'Failed', tone: 'red', icon: 'alert-circle' },
}

function Actions({ announcement, onEdit }) {
  const { resend, remove } = useAnnouncementActions(announcement)
  const button = (label, props) => (
    <SoftButton label={label} name={`${label} ${announcement.title}`} style={styles.action} {...props} />
  )
  return (
    <Row wrap>
      {announcement.state === 'failed' && button('Re-send', resend)}
      {announcement.editable && button('Edit', { onPress: onEdit })}
      {button('Delete', { tone: 'red', ...remove })}
    </Row>
  )
}

export default function AnnouncementCard({ announcement, onEdit }) {
  const { zone, ended } = useEvent()
  const { title, body, topic, sessionName, sendAt, state, sending, sentCount, failedCount } = announcement
  return (
    <Card>
      <Row wrap>
        <Tag {...STATES[sending ? 'sending' : state]} />
        <Tag label={TOPIC_LABELS[topic]} />
      </Row>
      <View style={styles.lines}>
        <Copy variant="section" role="heading">
          {title}
        </Copy>
        <Copy>{body}</Copy>
      </View>
      <View style={styles.lines}>
        {sessionName && <Fact icon="mic">{sessionName}</Fact>}
        <Fact icon="calendar" note={zone !== PHONE_ZONE && zoneLabel(zone)}>
          {formatDateTime(sendAt, zone)}
        </Fact>
        <Fact icon="smartphone" color={failedCount > 0 ? TONE.red.text : undefined}>
          {`Sent ${formatCount(sentCount)} · Failed ${formatCount(failedCount)}`}
        </Fact>
        {state === 'failed' && <Fact icon="eye">Attendees can read it on their page.</Fact>}
      </View>
      {!ended && state !== 'sent' && !sending && <Actions announcement={announcement} onEdit={onEdit} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  action: { flexGrow: 1, paddingHorizontal: SPACE.snug },
})
