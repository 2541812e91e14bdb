// One thing that this phone did, as a pastel row.
import { StyleSheet, View } from 'react-native'
import { COLOR, RADIUS, SPACE, TONE } from '../../constants/tokens.js'
import Copy from '../../components/Copy.jsx'
import Icon from '../../components/Icon.jsx'
import Row from '../../components/Row.jsx'
import Tap from '../../components/Tap.jsx'

function Mark({ icon, label, tone }) {
  return (
    <Row gap={SPACE.xs} style={styles.mark}>
      <Icon name={icon} size={12} color={TONE[tone].text} />
      <Copy variant="tag" color={TONE[tone].text}>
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
        <Row spread wrap gap={SPACE.xs}>
          <Copy variant="small" color={text}>
            {`${title} · ${time}`}
          </Copy>
          {row.unsent && <Mark icon="upload-cloud" label="Unsent" tone="amber" />}
          {!row.unsent && row.offline && <Mark icon="wifi-off" label="Was offline" tone="grey" />}
        </Row>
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
  mark: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.sm, backgroundColor: COLOR.card },
})
