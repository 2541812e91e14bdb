// A labelled 8 px bar that shows a part of a whole.
import { StyleSheet, View } from 'react-native'
import { COLOR, RADIUS, SIZE, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Row from './Row.jsx'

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
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs },
  amount: { flexShrink: 0 },
  track: { height: SIZE.bar, borderRadius: RADIUS.pill, backgroundColor: COLOR.tint, overflow: 'hidden' },
  fill: { height: SIZE.bar, borderRadius: RADIUS.pill },
})
