// The frame of a dashboard chart: its size, its grid and its labels.
import { useState } from 'react'
import { View } from 'react-native'
import Svg, { G, Line, Text } from 'react-native-svg'
import { formatCount } from '@organizer/shared/text.js'
import { COLOR, FONT } from '../../constants/tokens.js'

const HEIGHT = 196
const LABEL = { fill: COLOR.secondary, fontFamily: FONT.text, fontSize: 11 }

function Drawing({ width, highest, yTitle, xTitle, plot, draw }) {
  const box = { left: 14 + 7 * formatCount(highest).length, right: width - 6, top: 26, bottom: HEIGHT - 40 }
  const plotted = plot(box)
  return (
    <Svg width={width} height={HEIGHT}>
      <Text {...LABEL} x={0} y={11}>
        {yTitle}
      </Text>
      {plotted.yTicks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={box.left} x2={box.right} y1={y} y2={y} stroke={COLOR.border} />
          <Text {...LABEL} x={box.left - 6} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {draw(plotted, box)}
      {plotted.xTicks.map(({ x, label, anchor }) => (
        <Text key={anchor} {...LABEL} x={x} y={box.bottom + 17} textAnchor={anchor}>
          {label}
        </Text>
      ))}
      <Text {...LABEL} x={(box.left + box.right) / 2} y={HEIGHT - 4} textAnchor="middle">
        {xTitle}
      </Text>
    </Svg>
  )
}

/**
 * `plot(box)` places the data and gives at least `{ xTicks, yTicks }`, and `draw(plotted, box)` gives its shapes.
 * `highest` is the largest count, and `summary` is what a screen reader says instead.
 */
export default function Chart({ summary, ...drawing }) {
  const [width, setWidth] = useState(0)
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && <Drawing width={width} {...drawing} />}
    </View>
  )
}
