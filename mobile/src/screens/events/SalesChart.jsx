// The line of cumulative sales by hour.
import { Circle, Path } from 'react-native-svg'
import { counted } from '@organizer/shared/text.js'
import { formatDateTime, zoneLabel } from '@organizer/shared/times.js'
import { COLOR } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { plotSales } from '../../utils/events/salesPlot.js'
import Chart from './Chart.jsx'

function drawLine({ points }, box) {
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`
  return (
    <>
      <Path d={`${line}V${box.bottom}Z`} fill={COLOR.indigo} fillOpacity={0.08} />
      <Path d={line} fill="none" stroke={COLOR.indigo} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round" />
      <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={4.5} fill={COLOR.pink} />
    </>
  )
}

/** `byHour` has at least one hour. */
export default function SalesChart({ byHour }) {
  const { zone } = useEvent()
  const { doors } = useSession()
  const sold = byHour.at(-1).cumulative
  return (
    <Chart
      summary={`Sales chart: ${counted(sold, 'ticket')} sold since ${formatDateTime(byHour[0].hour, zone)}`}
      highest={sold}
      yTitle="Tickets"
      xTitle={`Time of sale (${zoneLabel(zone)})`}
      plot={(box) => plotSales(byHour, zone, box, doors.now())}
      draw={drawLine}
    />
  )
}
