// A ring that fills to a percentage, which it also states.
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { COLOR, SIZE } from '../../constants/tokens.js'
import Copy from '../../components/Copy.jsx'

const DIAMETER = 84
const CENTRE = DIAMETER / 2
const RADIUS = (DIAMETER - SIZE.bar) / 2
const LENGTH = 2 * Math.PI * RADIUS
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: SIZE.bar }

/** `percent` may be null, for nothing to measure. */
export default function Ring({ percent }) {
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={COLOR.tint} />
        {percent > 0 && (
          <Circle
            {...CIRCLE}
            stroke={COLOR.indigo}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
          />
        )}
      </Svg>
      <Copy variant="section" maxFontSizeMultiplier={1.3}>
        {percent === null ? '—' : `${percent}%`}
      </Copy>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
