// One thing that this phone did, as a pastel row.
import { StyleSheet, View } from 'react-native'
import { COLOR, RADIUS, SPACE, TONE } from '../../constants/tokens.js'
import Copy from '../../components/Copy.jsx'
import Icon from '../../components/Icon.jsx'
import Row from '../../components/Row.jsx'
import Tap from '../../components/Tap.jsx'

function Mark({ icon, label }) {
  return (
    <Row gap={SPACE.xs} style={styles.mark}>
      <Icon name={icon} size={12} color={TONE.amber.text} />
      <Copy variant="tag" color={TONE.amber.text}>
        {label}
      </Copy>
    </Row>
  )
}

/** `row` is one of the door's history, with `unsent` while it is in the queue. `words` describe it. */
export default function HistoryRow({ row, words, time, onPress }) {
  const { title, tone, icon } = words
  const { pale, text } = TONE[tone]
  const Box = onPress ? Tap : View
  return (
    <Box onPress={onPress} style={[styles.row, { backgroundColor: pale }]}>
      <Icon name={icon} size={22} color={text} />
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={4}>
          {row.name ?? row.code}
        </Copy>
        <Copy variant="small" color={text}>
          {`${title} · ${time}`}
        </Copy>
      </View>
      <View style={styles.marks}>
        {row.unsent && <Mark icon="upload-cloud" label="Unsent" />}
        {row.offline && <Mark icon="wifi-off" label="Offline" />}
      </View>
    </Box>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1 },
  marks: { gap: SPACE.xs, alignItems: 'flex-end' },
  mark: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.sm, backgroundColor: COLOR.card },
})
