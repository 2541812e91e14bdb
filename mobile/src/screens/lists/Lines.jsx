// A titled list of people or lines in a preview, each with a few words below and perhaps a tag beside.
import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import Tag from '../../components/Tag.jsx'

/** `describe(item)` gives `{ label, details, tag }`. `children` stand above the items. Without items it draws nothing. */
export default function Lines({ title, note, items, describe, children }) {
  if (items.length === 0) return null
  return (
    <Section title={title} note={note}>
      <Card>
        {children}
        <ShortList items={items} what={title.toLowerCase()}>
          {(item, index) => {
            const { label, details, tag } = describe(item)
            return (
              <Row key={index}>
                <View style={styles.words}>
                  <Copy variant="label">{label}</Copy>
                  {details.filter(Boolean).map((detail) => (
                    <Copy key={detail} variant="small" quiet>
                      {detail}
                    </Copy>
                  ))}
                </View>
                {tag && <Tag {...tag} />}
              </Row>
            )
          }}
        </ShortList>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({ words: { flex: 1 } })
