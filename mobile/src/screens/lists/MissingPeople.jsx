// The people of earlier lists whom this one lacks, with the offer to cancel their tickets.
import { StyleSheet, View } from 'react-native'
import { counted, fullName } from '@organizer/shared/text.js'
import Card from '../../components/Card.jsx'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import Tag from '../../components/Tag.jsx'
import { useEvent } from '../../context/EventContext.jsx'

const CHOICES = [
  { value: false, label: 'Keep their tickets' },
  { value: true, label: 'Cancel their tickets' },
]

export default function MissingPeople({ people, cancels, onChange }) {
  const { format } = useEvent()
  if (people.length === 0) return null
  return (
    <Section title="Missing from this list" note={counted(people.length, 'ticket')}>
      <Card>
        <Copy variant="small" quiet>
          An earlier list had these people. Some shops leave refunds out of an export. If this list is from another
          shop, keep them.
        </Copy>
        <Choices label="Missing people" options={CHOICES} value={cancels} onChange={onChange} />
        <ShortList items={people} what="missing people">
          {(person) => (
            <Row key={person.id}>
              <View style={styles.words}>
                <Copy variant="label">{fullName(person)}</Copy>
                {person.email && (
                  <Copy variant="small" quiet>
                    {person.email}
                  </Copy>
                )}
              </View>
              {person.checkedInAt && <Tag label={format.words.present} tone="green" icon="check" />}
            </Row>
          )}
        </ShortList>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({ words: { flex: 1 } })
