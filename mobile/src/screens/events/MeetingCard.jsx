// An online event's meeting: whether people can join, and its link.
import { useNavigation } from '@react-navigation/native'
import { Linking } from 'react-native'
import { joinOpensAt, joinState } from '@organizer/shared/formats.js'
import { formatDateTime, formatWhen } from '@organizer/shared/times.js'
import ButtonRow from '../../components/ButtonRow.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Row from '../../components/Row.jsx'
import Tag from '../../components/Tag.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useNow } from '../../hooks/useNow.js'
import { copyText } from '../../services/clipboard.js'

const STATES = {
  too_early: {
    label: 'Not open yet',
    tone: 'amber',
    icon: 'clock',
    text: (event, zone) => `Joining opens ${formatDateTime(joinOpensAt(event), zone)}.`,
  },
  no_url: {
    label: 'Nobody can join',
    tone: 'red',
    icon: 'alert-circle',
    text: () => 'Joining is due to be open, but there is no meeting to go to.',
  },
  open: {
    label: 'Joining is open',
    tone: 'green',
    icon: 'radio',
    text: (event, zone, now) => `Pressing Join checks people in until ${formatWhen(event.endAt, zone, now)}.`,
  },
  overrun: {
    label: 'Past the end',
    tone: 'grey',
    icon: 'clock',
    text: () => 'Join still leads to the meeting, but no longer checks people in.',
  },
  over: { label: 'Past the end', tone: 'grey', icon: 'clock', text: () => 'Personal links say that the time is over.' },
  ended: { label: 'Closed', tone: 'grey', icon: 'lock', text: () => 'Personal links say that the event has ended.' },
}

function MeetingLink({ url }) {
  const notify = useNotice()
  const open = useAction(() => Linking.openURL(url))
  const copy = useAction(async () => {
    await copyText(url)
    notify('Meeting link copied. People who use it instead of their own link are not checked in.')
  })
  return (
    <>
      <Fact icon="link">{url}</Fact>
      <ButtonRow
        tone="cyan"
        buttons={[
          { label: 'Open', name: 'Open meeting', icon: 'external-link', ...open },
          { label: 'Copy', name: 'Copy meeting link', icon: 'copy', ...copy },
        ]}
      />
    </>
  )
}

export default function MeetingCard() {
  const navigation = useNavigation()
  const { event, zone, ended, may } = useEvent()
  const now = useNow()
  const state = ended ? 'ended' : joinState(event, now)
  const { text, ...tag } = STATES[state]
  const add = may('editEvent') && {
    label: 'Add meeting link',
    onPress: () => navigation.navigate('EditEvent', { eventId: event.id, focus: 'meetingUrl' }),
  }
  return (
    <Card>
      <Row spread wrap>
        <Copy variant="strong" role="heading">
          Meeting
        </Copy>
        <Tag {...tag} />
      </Row>
      <Copy variant="small" quiet>
        {text(event, zone, now)}
      </Copy>
      {event.meetingUrl && <MeetingLink url={event.meetingUrl} />}
      {!event.meetingUrl && ['too_early', 'no_url'].includes(state) && (
        <Callout
          tone="amber"
          title="No meeting link yet"
          text={add ? 'Personal links already work, and lead there once you add it.' : 'The Owner has yet to add it.'}
          action={add}
        />
      )}
    </Card>
  )
}
