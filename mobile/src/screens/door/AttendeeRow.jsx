// One person in a list, with their status and a button that checks them in.
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { fullName } from '@organizer/shared/text.js'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import Tag from '../../components/Tag.jsx'
import Tap from '../../components/Tap.jsx'
import { COLOR, RADIUS, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { isExpected, statusTag, typeNameOf } from '../../utils/door/doorWords.js'

export default memo(function AttendeeRow({ ticket, onOpen, onCheckIn }) {
  const { event, format, ended } = useEvent()
  const status = statusTag(ticket, format)
  const name = fullName(ticket)
  return (
    <Row gap={0} style={styles.row}>
      <Tap label={`${name}, ${status.label}`} onPress={() => onOpen(ticket)} style={styles.words}>
        <Copy variant="strong" numberOfLines={4}>
          {name}
        </Copy>
        <Copy variant="small" quiet numberOfLines={1}>
          {[ticket.company, ticket.email ?? ticket.code].filter(Boolean).join(' · ')}
        </Copy>
        <Row wrap style={styles.status}>
          <Tag {...status} />
          <Copy variant="tag" quiet numberOfLines={1} style={styles.type}>
            {typeNameOf(event, ticket)}
          </Copy>
        </Row>
      </Tap>
      {!ended && isExpected(ticket) && (
        <SoftButton
          label={format.words.checkIn}
          name={`${format.words.checkIn}: ${name}`}
          onPress={() => onCheckIn(ticket)}
          style={styles.button}
        />
      )}
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.lg, borderWidth: 1, borderColor: COLOR.border, backgroundColor: COLOR.card },
  words: { flex: 1, paddingVertical: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  status: { marginTop: SPACE.xs, rowGap: 0 },
  type: { flexGrow: 1, flexBasis: '30%' },
  button: { maxWidth: '36%', marginRight: SPACE.sm, paddingHorizontal: SPACE.snug },
})
