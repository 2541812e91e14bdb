// A labelled 8 px bar that shows a part of a whole.
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { COLOR, RADIUS, SIZE, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Row from './Row.jsx'

// A verdict holds a bar, and has no frames to spare for it.
const STILL = { animation: { scale: 0 } }

/** `silent` hides it from screen readers, inside a button that says the same. */
export default function Bar({ label, part, whole, text = `${part}/${whole}`, color = COLOR.indigo, silent }) {
  const share = part === 0 ? 0 : Math.min(1, part / whole)
  return (
    <View
      {...(silent ? { 'aria-hidden': true } : { accessible: true, 'aria-label': `${label}: ${text}` })}
      style={styles.bar}
    >
      <Row spread>
        <Copy variant="small" quiet>
          {label}
        </Copy>
        <Copy variant="label" style={styles.amount}>
          {text}
        </Copy>
      </Row>
      <View aria-hidden style={styles.slot}>
        <ProgressBar progress={share} color={color} theme={STILL} style={styles.track} fillStyle={styles.fill} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs },
  amount: { flexShrink: 0 },
  slot: { height: SIZE.bar },
  track: { height: SIZE.bar, borderRadius: RADIUS.pill, backgroundColor: COLOR.tint },
  fill: { borderRadius: RADIUS.pill },
})
