// A row in a card that leads somewhere or does something.
import { StyleSheet } from 'react-native'
import { ActivityIndicator, List } from 'react-native-paper'
import { COLOR, RADIUS, SIZE, SPACE, TONE, TYPE } from '../constants/tokens.js'
import Icon from './Icon.jsx'
import IconTile from './IconTile.jsx'

export default function MenuRow({ icon, label, detail, tone, busy, onPress }) {
  return (
    <List.Item
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      disabled={busy}
      onPress={onPress}
      title={label}
      titleNumberOfLines={0}
      titleStyle={[TYPE.strong, tone === 'red' && styles.danger]}
      description={detail}
      descriptionNumberOfLines={0}
      descriptionStyle={TYPE.small}
      left={() => <IconTile icon={icon} tone={tone} />}
      right={() =>
        busy ? <ActivityIndicator size={18} /> : <Icon name="chevron-right" size={18} color={COLOR.secondary} />
      }
      style={styles.item}
      containerStyle={styles.row}
      contentStyle={styles.words}
    />
  )
}

const styles = StyleSheet.create({
  // The pressed and hovered ground reaches a little past the words.
  item: {
    margin: -SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  row: { alignItems: 'center', gap: SPACE.snug, minHeight: SIZE.target, marginVertical: 0 },
  words: { flex: 1, paddingLeft: 0 },
  danger: { color: TONE.red.text },
})
