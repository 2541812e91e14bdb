// Which of a list's columns feeds which field, each with a picker to correct it.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { LIST_FIELDS } from '@organizer/shared/lists.js'
import { counted } from '@organizer/shared/text.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Picker from '../../components/Picker.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { SIZE, SPACE } from '../../constants/tokens.js'

const OPTIONS = [
  { value: null, label: 'Leave out' },
  ...Object.entries(LIST_FIELDS).map(([value, label]) => ({ value, label })),
]

function Column({ column: { index, header, sample, field }, onChange }) {
  const name = `Column ${header || index + 1}`
  return (
    <Row gap={SPACE.snug}>
      <View style={styles.words}>
        <Copy variant="label" numberOfLines={2}>
          {header || name}
        </Copy>
        <Copy variant="small" quiet numberOfLines={1}>
          {sample || 'Empty'}
        </Copy>
      </View>
      <Picker
        label={name}
        options={OPTIONS}
        value={field ?? undefined}
        placeholder="Left out"
        onChange={(chosen) => onChange(index, chosen)}
        style={styles.picker}
      />
    </Row>
  )
}

/** Columns that feed nothing are folded away, unless `showAll` says that one of them may be needed. */
export default function ColumnChoices({ columns, showAll, onChange }) {
  const [unfolded, setUnfolded] = useState(false)
  if (columns.length === 0) return null
  const shown = columns.filter(({ field, corrected }) => field || corrected || showAll || unfolded)
  const folded = columns.length - shown.length
  function change(index, field) {
    // The columns stay where they are once the list can be read.
    if (showAll) setUnfolded(true)
    onChange(index, field)
  }
  return (
    <Section title="Columns" note="Tap to correct">
      <Card>
        <ShortList items={shown} what="columns" first={40}>
          {(column) => <Column key={column.index} column={column} onChange={change} />}
        </ShortList>
        {folded > 0 && (
          <SoftButton
            label={`Show ${counted(folded, 'other column')}`}
            icon="chevron-down"
            tone="grey"
            onPress={() => setUnfolded(true)}
          />
        )}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  picker: { width: '54%', minHeight: SIZE.target, paddingHorizontal: SPACE.snug },
})
