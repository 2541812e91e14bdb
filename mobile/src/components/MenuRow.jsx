// A row in a card that leads somewhere or does something.
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { COLOR, SIZE, TONE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import IconTile from './IconTile.jsx'
import Tap from './Tap.jsx'

export default function MenuRow({ icon, label, detail, tone, busy, onPress }) {
  return (
    <Tap label={label} accessibilityHint={detail} disabled={busy} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <Copy variant="strong" color={tone === 'red' ? TONE.red.text : undefined}>
          {label}
        </Copy>
        {detail && (
          <Copy variant="small" quiet>
            {detail}
          </Copy>
        )}
      </View>
      {busy ? <ActivityIndicator size={18} /> : <Icon name="chevron-right" size={18} color={COLOR.secondary} />}
    </Tap>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: SIZE.target },
  words: { flex: 1 },
})
