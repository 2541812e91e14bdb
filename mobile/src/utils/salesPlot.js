// Places cumulative sales in a chart's box.
import { DAY, formatTime, HOUR } from '@organizer/shared/times.js'
import { countAxis, timeLabel } from './chartAxes.js'

const WIDTH_FOR_THREE_LABELS = 260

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

  const tick = (time, anchor) => ({
    x: xOf(time),
    anchor,
    label: span > 3 * DAY ? formatTime(time, timeZone, 'day') : timeLabel(time, timeZone, now),
  })
  const hasMiddle = span >= 8 * HOUR && right - left >= WIDTH_FOR_THREE_LABELS
  const middle = hasMiddle ? [tick(from + Math.round(span / HOUR / 2) * HOUR, 'middle')] : []
  return { points, yTicks, xTicks: [tick(from, 'start'), ...middle, tick(from + span, 'end')] }
}
