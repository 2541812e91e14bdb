// Check-in's list: its filters, the people who match, and what to do when nobody does.
import { useNavigation } from '@react-navigation/native'
import { memo, useCallback } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import PullToRefresh from '../../components/PullToRefresh.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { KEYBOARD_DISMISS, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useAttendeeSearch } from '../../hooks/door/useAttendeeSearch.js'
import { useOpener } from '../../hooks/useOpener.js'
import AttendeeFilters from './AttendeeFilters.jsx'
import AttendeeRow from './AttendeeRow.jsx'
import RosterNotes from './RosterNotes.jsx'

function NoTickets() {
  const { ended, may } = useEvent()
  const open = useOpener()
  const mayAdd = may('transferLists') && !ended
  const text = mayAdd ? 'Type or paste your guests, or import your shop’s list.' : 'An Owner or Admin adds the guests.'
  return (
    <BlankSlate icon="users" title="No tickets yet" text={text}>
      {mayAdd && <SoftButton label="Add guests" icon="user-plus" onPress={open('AddGuests')} />}
      {mayAdd && <SoftButton label="Import a list" icon="upload" tone="grey" onPress={open('Import')} />}
    </BlankSlate>
  )
}

function NoRows({ search: { state, query, hidden, isNarrowed } }) {
  const navigation = useNavigation()
  const size = state.counts.valid + state.counts.cancelled
  if (state.removed) return null
  if (!state.loaded || (size === 0 && !state.complete)) return <Shimmer rows={4} height={86} />
  if (size === 0) return <NoTickets />
  const showAll = () => navigation.setParams({ filter: 'all', ticketTypeId: undefined })
  const advice =
    hidden > 0
      ? `The filter hides ${counted(hidden, 'match', 'matches')}.`
      : 'Try part of the name, the company, the buyer or the order number, or add a walk-in.'
  return (
    <BlankSlate icon="search" title={query ? 'Nobody matches' : 'Nobody here'} text={query ? advice : undefined}>
      {isNarrowed && <SoftButton label="Show everyone" onPress={showAll} />}
    </BlankSlate>
  )
}

export default memo(function AttendeeList({ query, filter, ticketTypeId, onCheckIn }) {
  const navigation = useNavigation()
  const { event, ended, door } = useEvent()
  const search = useAttendeeSearch(query, filter, ticketTypeId)
  const { keep } = search

  const open = useCallback(
    ({ code }) => navigation.navigate('Attendee', { eventId: event.id, code }),
    [navigation, event.id],
  )
  const checkIn = useCallback(
    (ticket) => {
      keep(ticket)
      onCheckIn(ticket)
    },
    [keep, onCheckIn],
  )
  const renderItem = useCallback(
    ({ item }) => <AttendeeRow ticket={item} onOpen={open} onCheckIn={checkIn} />,
    [open, checkIn],
  )

  return (
    <FlatList
      data={search.tickets}
      renderItem={renderItem}
      initialNumToRender={7}
      windowSize={3}
      keyboardDismissMode={KEYBOARD_DISMISS}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.rows}
      refreshControl={<PullToRefresh onRefresh={door.pull} />}
      ListHeaderComponent={
        <View style={styles.head}>
          <AttendeeFilters counts={search.counts} filter={search.filter} ticketTypeId={ticketTypeId} />
          {ended && <Callout tone="grey" icon="lock" text="This event has ended, so the list is read-only." />}
          <RosterNotes state={search.state} />
          {search.near && search.tickets.length > 0 && (
            <Callout tone="amber" icon="search" title="No exact match" text="These names are spelled nearly like it." />
          )}
        </View>
      }
      ListEmptyComponent={<NoRows search={search} />}
    />
  )
})

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { paddingHorizontal: SPACE.md, gap: SPACE.sm },
  head: { gap: SPACE.sm },
})
