// The line of cumulative sales by hour.
import { memo, useState } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg'
import { counted } from '@organizer/shared/text.js'
import { formatDateTime } from '@organizer/shared/times.js'
import { COLOR, FONT } from '../../constants/tokens.js'
import { plotSales } from '../../utils/salesPlot.js'

const HEIGHT = 196
const LABEL = { fill: COLOR.secondary, fontFamily: FONT.text, fontSize: 11 }
const ANCHORS = ['start', 'middle', 'end']

function Plot({ byHour, timeZone, zoneName, width }) {
  const box = {
    left: 14 + 7 * byHour.at(-1).cumulative.toLocaleString().length,
    right: width - 6,
    top: 26,
    bottom: HEIGHT - 40,
  }
  const { points, yTicks, xTicks } = plotSales(byHour, timeZone, box)
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`
  return (
    <Svg width={width} height={HEIGHT}>
      <Text {...LABEL} x={0} y={11}>
        Tickets
      </Text>
      {yTicks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={box.left} x2={box.right} y1={y} y2={y} stroke={COLOR.border} />
          <Text {...LABEL} x={box.left - 6} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      <Path d={`${line}V${box.bottom}Z`} fill={COLOR.indigo} fillOpacity={0.08} />
      <Path d={line} fill="none" stroke={COLOR.indigo} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round" />
      <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={4.5} fill={COLOR.pink} />
      {xTicks.map(({ x, label, place }) => (
        <Text key={x} {...LABEL} x={x} y={box.bottom + 17} textAnchor={ANCHORS[place]}>
          {label}
        </Text>
      ))}
      <Text {...LABEL} x={(box.left + box.right) / 2} y={HEIGHT - 4} textAnchor="middle">
        {`Time of sale (${zoneName})`}
      </Text>
    </Svg>
  )
}

/** `byHour` has at least one hour. */
export default memo(function SalesChart({ byHour, timeZone, zoneName }) {
  const [width, setWidth] = useState(0)
  const summary = `Sales chart: ${counted(byHour.at(-1).cumulative, 'ticket')} sold since ${formatDateTime(byHour[0].hour, timeZone)}`
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && <Plot byHour={byHour} timeZone={timeZone} zoneName={zoneName} width={width} />}
    </View>
  )
})
