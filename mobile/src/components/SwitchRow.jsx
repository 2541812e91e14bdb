// A setting that is on or off. The whole row is the switch, since Paper's alone is too small for a thumb.
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { SIZE, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Tap from './Tap.jsx'

export default function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Tap role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <View style={styles.words}>
        <Copy variant="label">{label}</Copy>
        <Copy variant="small" quiet>
          {hint}
        </Copy>
      </View>
      <View aria-hidden style={styles.picture}>
        <Switch value={value} onValueChange={onChange} />
      </View>
    </Tap>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
})
