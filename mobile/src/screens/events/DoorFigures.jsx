// For Owner and Admin: each phone that checks people in, and the tickets that were used twice.
import { orderBy } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { counted, formatCount } from '@organizer/shared/text.js'
import { formatWhen, MINUTE } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconTile from '../../components/IconTile.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNow } from '../../hooks/useNow.js'

// A phone that has the event open is heard once a minute.
const SILENT_AFTER = 2.5 * MINUTE

function Phone({ name, checkIns, heardAt, now }) {
  const { format, zone } = useEvent()
  const heard = `Last heard ${formatWhen(heardAt, zone, now)}`
  const count = formatCount(checkIns)
  return (
    <Row accessible aria-label={`${name}: ${count} ${format.words.present.toLowerCase()}. ${heard}`}>
      <IconTile icon="smartphone" tone={now - Date.parse(heardAt) < SILENT_AFTER ? 'green' : 'grey'} />
      <View style={styles.words}>
        <Copy variant="label">{name}</Copy>
        <Copy variant="small" quiet>
          {heard}
        </Copy>
      </View>
      <Copy variant="section" style={styles.count}>
        {count}
      </Copy>
    </Row>
  )
}

export default function DoorFigures({ doors: { phones, usedTwice } }) {
  const now = useNow()
  if (phones.length === 0) return null
  return (
    <Section title="Staff phones" note={counted(phones.length, 'phone')}>
      <Card title="Each phone’s count">
        <ShortList items={orderBy(phones, ['checkIns'], ['desc'])} what="phones">
          {(phone) => <Phone key={phone.deviceId} {...phone} now={now} />}
        </ShortList>
      </Card>
      {usedTwice > 0 && (
        <Callout
          tone="amber"
          icon="copy"
          title={`${counted(usedTwice, 'ticket')} used twice`}
          text="A phone let somebody in before it knew that their ticket was used. Each ticket counts once in the attendance."
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ words: { flex: 1 }, count: { flexShrink: 0, fontVariant: ['tabular-nums'] } })
