// When people came: a bar for each span of time, and the busiest of them in words.
import { maxBy } from 'es-toolkit'
import { Line, Rect } from 'react-native-svg'
import { counted, formatCount } from '@organizer/shared/text.js'
import { formatWhen, zoneLabel } from '@organizer/shared/times.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import { COLOR } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { plotArrivals } from '../../utils/events/arrivalsPlot.js'
import Chart from './Chart.jsx'

function spanText(minutes) {
  const [unit, length] = [
    ['day', 1440],
    ['hour', 60],
    ['minute', 1],
  ].find(([, each]) => minutes >= each)
  return minutes === length ? unit : counted(minutes / length, unit)
}

function drawBars({ bars, cuts }, { top, bottom }) {
  return (
    <>
      {cuts.map((x) => (
        <Line key={x} x1={x} x2={x} y1={top} y2={bottom} stroke={COLOR.outline} strokeDasharray={[3, 4]} />
      ))}
      {bars.map((bar, index) => (
        <Rect key={index} {...bar} rx={Math.min(2, bar.width / 2)} fill={COLOR.green} />
      ))}
    </>
  )
}

/** `attendance` has at least one arrival. */
export default function ArrivalsCard({ attendance }) {
  const { format, zone } = useEvent()
  const now = useSession().doors.now()
  const span = spanText(attendance.arrivalMinutes)
  const busiest = maxBy(attendance.arrivals, ({ count }) => count)
  const title = `${format.words.present} over time`
  return (
    <Card title={title}>
      <Chart
        summary={`${title}: ${attendance.checkedIn} since ${formatWhen(attendance.arrivals[0].from, zone, now)}`}
        highest={busiest.count}
        yTitle={`People per ${span}`}
        xTitle={zoneLabel(zone)}
        plot={(box) => plotArrivals(attendance, zone, box, now)}
        draw={drawBars}
      />
      <Copy variant="small" quiet>
        {`Busiest: ${formatCount(busiest.count)} in the ${span} from ${formatWhen(busiest.from, zone, now)}`}
      </Copy>
    </Card>
  )
}
