// What the dashboard's charts share: a count axis with round ticks, and short labels for times.
import { formatCount } from '@organizer/shared/text.js'
import { formatTime, isSameDay } from '@organizer/shared/times.js'

const MOST_STEPS = 4
const LETTER_WIDTH = 6

function roundStep(highest) {
  const size = 10 ** Math.max(0, Math.floor(Math.log10(highest / MOST_STEPS)))
  return [1, 2, 5, 10].map((factor) => factor * size).find((step) => step * MOST_STEPS >= highest)
}

/** `yOf(count)` and the `yTicks` for counts from 0 to `highest`. */
export function countAxis(highest, { top, bottom }) {
  const step = roundStep(highest)
  const steps = Math.ceil(highest / step)
  const yOf = (count) => bottom - (count / (step * steps)) * (bottom - top)
  const yTicks = Array.from({ length: steps + 1 }, (_, index) => ({
    y: yOf(index * step),
    label: formatCount(index * step),
  }))
  return { yOf, yTicks }
}

/** `09:00` on the day of `now`, and `12 Jun, 09:00` on any other. */
export function timeLabel(time, timeZone, now) {
  const clock = formatTime(time, timeZone)
  return isSameDay(time, now, timeZone) ? clock : `${formatTime(time, timeZone, 'day')}, ${clock}`
}

/** The `xTicks` for a first, a middle and a last `{ x, label }`. The middle one is left out where it would touch another. */
export function timeAxis(first, middle, last) {
  const widthOf = ({ label }) => (label.length + 1) * LETTER_WIDTH
  const half = widthOf(middle) / 2
  const fits = middle.x - half > first.x + widthOf(first) && middle.x + half < last.x - widthOf(last)
  return [{ ...first, anchor: 'start' }, ...(fits ? [{ ...middle, anchor: 'middle' }] : []), { ...last, anchor: 'end' }]
}
