// Each status word of a list with its count, and whether it makes a valid ticket.
import { StyleSheet, View } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Picker from '../../components/Picker.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import { COLOR, SIZE, SPACE } from '../../constants/tokens.js'
import { answersTo } from './Question.jsx'

export default function StatusChoices({ statuses, onChange }) {
  if (statuses.length === 0) return null
  return (
    <Section title="Statuses" note="Tap to correct">
      <Card>
        {statuses.map(({ key, header, word, count, status }) => (
          <Row key={key} gap={SPACE.snug}>
            <View style={styles.words}>
              <Copy variant="label" numberOfLines={2} color={status ? undefined : COLOR.red}>
                {word || 'Blank'}
              </Copy>
              <Copy variant="small" quiet numberOfLines={2}>
                {[counted(count, 'line'), header].filter(Boolean).join(' · ')}
              </Copy>
            </View>
            <Picker
              label={`${word || 'Blank'} under ${header}`}
              options={answersTo('statuses')}
              value={status}
              onChange={(chosen) => onChange(key, chosen)}
              style={styles.picker}
            />
          </Row>
        ))}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  picker: { width: '54%', minHeight: SIZE.target, paddingHorizontal: SPACE.snug },
})
