// Check-in: search the list, see who is in, and go to the scanner or the walk-in form.
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useDeferredValue, useRef } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import Frame from '../../components/Frame.jsx'
import MainButton from '../../components/MainButton.jsx'
import Row from '../../components/Row.jsx'
import SearchBox from '../../components/SearchBox.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { RADIUS, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useSearchBox } from '../../hooks/door/useAttendeeSearch.js'
import { useVerdict } from '../../hooks/door/useVerdict.js'
import { useOpener } from '../../hooks/useOpener.js'
import AttendeeList from './AttendeeList.jsx'
import DoorVerdict from './DoorVerdict.jsx'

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

/** Its params are the list's `filter` and `ticketTypeId`, and `start`, which empties the box for a `list` or a `search`. */
export default function CheckInScreen({ route, navigation }) {
  const { filter, ticketTypeId, start } = route.params ?? {}
  const { event, ended } = useEvent()
  const { verdict, check, clear } = useVerdict()
  const { query, type, submit } = useSearchBox(check)
  const searched = useDeferredValue(query)
  const box = useRef(null)

  const search = useCallback(
    (text) => {
      clear()
      type(text)
    },
    [clear, type],
  )
  const checkIn = useCallback(
    ({ code }) => {
      // The keyboard would leave no room for the verdict.
      Keyboard.dismiss()
      check(code, 'manual')
    },
    [check],
  )
  useFocusEffect(
    useCallback(() => {
      if (!start) return
      search('')
      if (start === 'search') box.current.focus()
      navigation.setParams({ start: undefined })
    }, [start, search, navigation]),
  )

  return (
    <Frame footer={!ended && <DoorButtons />}>
      <View style={styles.head}>
        <SearchBox
          ref={box}
          label="Name, e-mail or code"
          value={query}
          onChangeText={search}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
          // The focus stays, for a hand scanner's next ticket.
          blurOnSubmit={false}
        />
      </View>
      <AttendeeList
        query={searched}
        filter={filter}
        ticketTypeId={event.ticketTypes.find(({ id }) => id === ticketTypeId)?.id}
        onCheckIn={checkIn}
      />
      {verdict && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.verdict}>
          <DoorVerdict verdict={verdict} onDismiss={clear} />
        </ScrollView>
      )}
    </Frame>
  )
}

const styles = StyleSheet.create({
  head: { padding: SPACE.md, paddingBottom: SPACE.sm },
  verdict: { flexGrow: 0, marginTop: SPACE.sm, marginHorizontal: SPACE.md, borderRadius: RADIUS.xl },
  side: { flexGrow: 1, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  main: { flexGrow: 3 },
})
