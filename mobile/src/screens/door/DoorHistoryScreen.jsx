// This phone's door: its roster, what needs attention, what is unsent, and what it did lately.
import { SectionList, StyleSheet, View } from 'react-native'
import { displayZone } from '@organizer/shared/formats.js'
import { counted, formatCount } from '@organizer/shared/text.js'
import { formatWhen } from '@organizer/shared/times.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Card from '../../components/Card.jsx'
import Detail from './Detail.jsx'
import Frame from '../../components/Frame.jsx'
import Section from '../../components/Section.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { SPACE } from '../../constants/tokens.js'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useQueueCounts } from '../../hooks/door/useQueueCounts.js'
import { useStore } from '../../hooks/useStore.js'
import { useListedEvent } from '../../queries/events.js'
import { historyRow } from '../../services/door/history.js'
import { describeHistoryRow, describeSync } from '../../utils/door/doorWords.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'
import HistoryRow from './HistoryRow.jsx'
import RosterNotes from './RosterNotes.jsx'
import ProblemCard from './ProblemCard.jsx'

function Summary({ eventId, door, state, when }) {
  const notify = useNotice()
  const { unsent, online } = useQueueCounts(eventId)
  const sync = useAction(async () => {
    const outcome = await door.syncNow()
    notify(door.state.get().removed ? 'You are no longer in this event.' : describeSync(outcome))
  })
  const size = counted(state.counts.valid + state.counts.cancelled, 'ticket')
  return (
    <View style={styles.list}>
      <Card>
        <Detail label="Server" value={online ? 'Connected' : 'No network'} />
        <Detail label="List" value={state.syncedAt ? `${size}, from ${when(state.syncedAt)}` : size} />
        <Detail label="Unsent" value={unsent > 0 ? counted(unsent, 'action') : 'Nothing'} />
        <SoftButton label="Sync now" icon="upload-cloud" {...sync} />
      </Card>
      <RosterNotes state={state} />
    </View>
  )
}

export default function DoorHistoryScreen({ route, navigation }) {
  const { eventId } = route.params
  const { doors } = useSession()
  const door = doors.forEvent(eventId)
  const state = useStore(door.state)
  const event = useListedEvent(eventId)
  const zone = event ? displayZone(event, PHONE_ZONE) : PHONE_ZONE
  const when = (instant) => formatWhen(instant, zone, doors.now())

  const unsent = state.entries
    .filter((entry) => !entry.problem)
    .map((entry) => ({ ...historyRow(entry), unsent: true }))
  const sections = [
    { title: 'Needs attention', data: state.entries.filter((entry) => entry.problem) },
    { title: 'Waiting to be sent', data: unsent.reverse() },
    { title: 'Recent', data: state.history },
  ]
    .filter((section) => section.data.length > 0)
    .map((section) => ({ ...section, key: section.title }))

  function renderItem({ item }) {
    if (item.problem) return <ProblemCard entry={item} door={door} zone={zone} open={event && navigation.navigate} />
    const ticket = item.name ? door.find(item.code ?? '') : undefined
    const words = describeHistoryRow(item, ticket)
    const open = () => navigation.navigate(words.retries ? 'Badge' : 'Attendee', { eventId, code: item.code })
    return <HistoryRow row={item} words={words} time={when(item.at)} onPress={event && ticket && open} />
  }

  return (
    <Frame>
      <SectionList
        sections={sections}
        keyExtractor={(item) => item.id ?? item.operation.id}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => <Section title={section.title} note={formatCount(section.data.length)} />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, styles.padded]}
        ListHeaderComponent={<Summary eventId={eventId} door={door} state={state} when={when} />}
        ListEmptyComponent={
          <BlankSlate
            icon="clock"
            title="Nothing done here yet"
            text="Check-ins, walk-ins and badge prints from this phone show here, sent or not."
          />
        }
      />
    </Frame>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  padded: { padding: SPACE.md },
})
