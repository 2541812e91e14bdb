// The chips that narrow Check-in's list by ticket type and by status.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { formatCount } from '@organizer/shared/text.js'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import Icon from '../../components/Icon.jsx'
import OptionList from '../../components/OptionList.jsx'
import Tap from '../../components/Tap.jsx'
import { COLOR, RADIUS, SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'

const WIDEST_TYPE = 150

function statusOptions({ valid, present, cancelled }, { words }, chosen) {
  return [
    { value: 'all', name: 'All', count: valid + cancelled },
    { value: 'absent', name: words.absent, count: valid - present },
    { value: 'present', name: words.present, count: present },
    (cancelled > 0 || chosen === 'cancelled') && { value: 'cancelled', name: 'Cancelled', count: cancelled },
  ]
    .filter(Boolean)
    .map(({ value, name, count }) => ({ value, label: `${name} ${formatCount(count)}` }))
}

function TypeChip({ ticketTypeId = '' }) {
  const navigation = useNavigation()
  const [open, setOpen] = useState(false)
  const types = useEvent().event.ticketTypes.map(({ id, name }) => ({ value: id, label: name }))
  const options = [{ value: '', label: 'All types' }, ...types]
  const { label } = options.find(({ value }) => value === ticketTypeId)
  const color = ticketTypeId ? COLOR.onAccent : COLOR.ink
  function choose(chosen) {
    setOpen(false)
    navigation.setParams({ ticketTypeId: chosen || undefined })
  }
  return (
    <>
      <Tap
        label={`Ticket type: ${label}`}
        onPress={() => setOpen(true)}
        style={[styles.type, ticketTypeId && styles.chosenType]}
      >
        <Copy variant="label" color={color} numberOfLines={1}>
          {label}
        </Copy>
        <Icon name="chevron-down" size={16} color={color} />
      </Tap>
      {open && (
        <OptionList
          title="Ticket type"
          options={options}
          value={ticketTypeId}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

/** `counts` are those of the chosen type. Both choices are the screen's params. */
export default function AttendeeFilters({ counts, filter, ticketTypeId }) {
  const navigation = useNavigation()
  const { event, format } = useEvent()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {(event.ticketTypes.length > 1 || ticketTypeId) && <TypeChip ticketTypeId={ticketTypeId} />}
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
  type: {
    minHeight: SIZE.target,
    maxWidth: WIDEST_TYPE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.snug,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
  chosenType: { borderColor: COLOR.indigo, backgroundColor: COLOR.indigo },
})
