// Check-in: search the list, see who is in, and go to the scanner or the walk-in form.
import { useCallback } from 'react'
import { FlatList, ScrollView, StyleSheet, View } from 'react-native'
import AttendeeRow from './AttendeeRow.jsx'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Choices from '../../components/Choices.jsx'
import Frame from '../../components/Frame.jsx'
import MainButton from '../../components/MainButton.jsx'
import PullToRefresh from '../../components/PullToRefresh.jsx'
import Row from '../../components/Row.jsx'
import SearchBox from '../../components/SearchBox.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { KEYBOARD_DISMISS, RADIUS, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useAttendeeSearch } from '../../hooks/door/useAttendeeSearch.js'
import { useOpener } from '../../hooks/useOpener.js'
import { useVerdict } from '../../hooks/door/useVerdict.js'
import DoorVerdict from './DoorVerdict.jsx'
import ListNotes from './ListNotes.jsx'

function filterOptions({ valid, present, cancelled }, { words }, chosen) {
  return [
    { value: 'all', name: 'All', count: valid + cancelled },
    { value: 'absent', name: words.absent, count: valid - present },
    { value: 'present', name: words.present, count: present },
    (cancelled > 0 || chosen === 'cancelled') && { value: 'cancelled', name: 'Cancelled', count: cancelled },
  ]
    .filter(Boolean)
    .map(({ value, name, count }) => ({ value, label: `${name} ${count.toLocaleString()}` }))
}

function NoRows({ search, showAll }) {
  const { state, query, filter } = search
  const size = state.counts.valid + state.counts.cancelled
  if (!state.loaded || (size === 0 && !state.complete)) return <Shimmer rows={4} height={66} />
  if (size === 0)
    return <BlankSlate icon="users" title="No tickets yet" text="Import a list from the Dashboard, or add a walk-in." />
  const advice = filter === 'all' ? 'Try part of the name or the e-mail, or add a walk-in.' : 'A filter is on.'
  return (
    <BlankSlate icon="search" title={query ? 'Nobody matches' : 'Nobody here'} text={query ? advice : undefined}>
      {filter !== 'all' && <SoftButton label="Show everyone" onPress={showAll} />}
    </BlankSlate>
  )
}

function DoorButtons() {
  const { format } = useEvent()
  const open = useOpener()
  const scan = { label: 'Scan', icon: 'maximize', onPress: open('Scanner') }
  return (
    <Row>
      <SoftButton label="Walk-in" icon="user-plus" onPress={open('WalkIn')} style={styles.side} />
      {format.doorLeadsWith === 'scan' ? (
        <MainButton {...scan} style={styles.main} />
      ) : (
        <SoftButton {...scan} style={styles.side} />
      )}
    </Row>
  )
}

export default function CheckInScreen({ route, navigation }) {
  const { event, format, ended, door } = useEvent()
  const { verdict, check, clear } = useVerdict()
  const search = useAttendeeSearch(route.params?.filter, check)
  const setFilter = (filter) => navigation.setParams({ filter })
  const onOpen = useCallback(
    ({ code }) => navigation.navigate('Attendee', { eventId: event.id, code }),
    [navigation, event.id],
  )
  const renderItem = useCallback(
    ({ item }) => <AttendeeRow ticket={item} event={event} format={format} onOpen={onOpen} />,
    [event, format, onOpen],
  )

  return (
    <Frame footer={!ended && <DoorButtons />}>
      <View style={styles.head}>
        <SearchBox
          label="Name, e-mail or code"
          value={search.query}
          onChangeText={search.type}
          onSubmitEditing={({ nativeEvent }) => search.submit(nativeEvent.text)}
          // The focus stays, for a hand scanner's next ticket.
          blurOnSubmit={false}
        />
        {verdict && !search.query && <DoorVerdict verdict={verdict} onDismiss={clear} />}
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          <Choices
            label="Show"
            wrap={false}
            options={filterOptions(search.state.counts, format, search.filter)}
            value={search.filter}
            onChange={setFilter}
          />
        </ScrollView>
      </View>
      <FlatList
        data={search.results}
        renderItem={renderItem}
        initialNumToRender={10}
        windowSize={5}
        keyboardDismissMode={KEYBOARD_DISMISS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        refreshControl={<PullToRefresh onRefresh={door.pull} />}
        ListHeaderComponent={
          <View style={styles.notes}>
            {ended && <Callout tone="grey" icon="lock" text="This event has ended, so the list is read-only." />}
            <ListNotes state={search.state} />
            <View />
          </View>
        }
        ListEmptyComponent={<NoRows search={search} showAll={() => setFilter('all')} />}
      />
    </Frame>
  )
}

const styles = StyleSheet.create({
  head: { padding: SPACE.md, paddingBottom: 0, gap: 12 },
  filters: { paddingHorizontal: SPACE.md, paddingVertical: 12 },
  list: { paddingHorizontal: SPACE.md },
  notes: { gap: SPACE.sm },
  side: { flexGrow: 1, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  main: { flexGrow: 3 },
})
