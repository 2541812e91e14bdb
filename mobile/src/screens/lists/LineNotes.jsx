// What the import says about single lines of a file.
import { View } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'

export default function LineNotes({ title, lines }) {
  if (lines.length === 0) return null
  return (
    <Section title={title} note={counted(lines.length, 'line')}>
      <Card>
        <ShortList items={lines} what={title.toLowerCase()}>
          {({ line, message }, index) => (
            <View key={index}>
              <Copy variant="label">{`Line ${line}`}</Copy>
              <Copy variant="small" quiet>
                {message}
              </Copy>
            </View>
          )}
        </ShortList>
      </Card>
    </Section>
  )
}
