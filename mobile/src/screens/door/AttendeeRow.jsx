// One person in the Check-in list, with their status.
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { fullName } from '@organizer/shared/text.js'
import { COLOR, RADIUS, SPACE } from '../../constants/tokens.js'
import { statusTag, typeNameOf } from '../../utils/doorWords.js'
import Copy from '../../components/Copy.jsx'
import Tag from '../../components/Tag.jsx'
import Tap from '../../components/Tap.jsx'

export default memo(function AttendeeRow({ ticket, event, format, onOpen }) {
  const status = statusTag(ticket, format)
  return (
    <Tap label={`${fullName(ticket)}, ${status.label}`} onPress={() => onOpen(ticket)} style={styles.row}>
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={2}>
          {fullName(ticket)}
        </Copy>
        <Copy variant="small" quiet numberOfLines={1}>
          {[typeNameOf(event, ticket), ticket.email ?? ticket.code].filter(Boolean).join(' · ')}
        </Copy>
      </View>
      <Tag {...status} />
    </Tap>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 12,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: COLOR.border,
    backgroundColor: COLOR.card,
  },
  words: { flex: 1 },
})
