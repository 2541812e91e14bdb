// The chips that narrow Check-in's list by ticket type and by status.
import { useNavigation } from '@react-navigation/native'
import { ScrollView, StyleSheet } from 'react-native'
import Choices from '../../components/Choices.jsx'
import Picker from '../../components/Picker.jsx'
import { COLOR, RADIUS, SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'

const WIDEST_TYPE = 180

function statusOptions({ valid, present, cancelled }, { words }, chosen) {
  return [
    { value: 'all', name: 'All', count: valid + cancelled },
    { value: 'absent', name: words.absent, count: valid - present },
    { value: 'present', name: words.present, count: present },
    (cancelled > 0 || chosen === 'cancelled') && { value: 'cancelled', name: 'Cancelled', count: cancelled },
  ]
    .filter(Boolean)
    .map(({ value, name, count }) => ({ value, label: `${name} ${count.toLocaleString()}` }))
}

/** `counts` are those of the chosen type. Both choices are the screen's params. */
export default function AttendeeFilters({ counts, filter, ticketTypeId }) {
  const navigation = useNavigation()
  const { event, format } = useEvent()
  const types = event.ticketTypes.map(({ id, name }) => ({ value: id, label: name }))
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {types.length > 1 && (
        <Picker
          label="Ticket type"
          options={[{ value: '', label: 'All types' }, ...types]}
          value={ticketTypeId ?? ''}
          onChange={(chosen) => navigation.setParams({ ticketTypeId: chosen || undefined })}
          style={[styles.type, ticketTypeId && styles.chosenType]}
        />
      )}
      <Choices
        label="Show"
        wrap={false}
        options={statusOptions(counts, format, filter)}
        value={filter}
        onChange={(chosen) => navigation.setParams({ filter: chosen })}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -SPACE.md },
  chips: { paddingHorizontal: SPACE.md, gap: SPACE.sm, alignItems: 'center' },
  type: { minHeight: SIZE.target, maxWidth: WIDEST_TYPE, borderRadius: RADIUS.pill },
  chosenType: { borderColor: COLOR.indigo, backgroundColor: COLOR.tint },
})
