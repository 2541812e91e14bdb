// Places cumulative sales in a chart's box.
import { DAY, formatTime, HOUR } from '@organizer/shared/times.js'
import { countAxis, timeAxis, timeLabel } from './chartAxes.js'

/** `{ points, yTicks, xTicks }`. The line rises during each hour with sales, and is level between them. */
export function plotSales(byHour, timeZone, box, now = Date.now()) {
  const { left, right } = box
  const { yOf, yTicks } = countAxis(byHour.at(-1).cumulative, box)
  const from = Date.parse(byHour[0].hour)
  const span = Date.parse(byHour.at(-1).hour) + HOUR - from
  const xOf = (time) => left + ((time - from) / span) * (right - left)

  const points = byHour.flatMap(({ hour, cumulative }, index) => [
    { x: xOf(Date.parse(hour)), y: yOf(byHour[index - 1]?.cumulative ?? 0) },
    { x: xOf(Date.parse(hour) + HOUR), y: yOf(cumulative) },
  ])

  const tick = (time) => ({
    x: xOf(time),
    label: span > 3 * DAY ? formatTime(time, timeZone, 'day') : timeLabel(time, timeZone, now),
  })
  const middle = from + Math.round(span / HOUR / 2) * HOUR
  return { points, yTicks, xTicks: timeAxis(tick(from), tick(middle), tick(from + span)) }
}
