// Places cumulative sales in a chart's box, with round ticks on both axes.
import { DAY, formatTime, HOUR } from '@organizer/shared/times.js'

const MOST_STEPS = 4

function roundStep(total) {
  const size = 10 ** Math.max(0, Math.floor(Math.log10(total / MOST_STEPS)))
  return [1, 2, 5, 10].map((factor) => factor * size).find((step) => step * MOST_STEPS >= total)
}

/** `{ points, yTicks, xTicks }`. The line rises during each hour with sales, and is level between them. */
export function plotSales(byHour, timeZone, { left, right, top, bottom }) {
  const total = byHour.at(-1).cumulative
  const step = roundStep(total)
  const steps = Math.ceil(total / step)
  const from = Date.parse(byHour[0].hour)
  const span = Date.parse(byHour.at(-1).hour) + HOUR - from
  const xOf = (time) => left + ((time - from) / span) * (right - left)
  const yOf = (count) => bottom - (count / (step * steps)) * (bottom - top)

  const points = byHour.flatMap(({ hour, cumulative }, index) => [
    { x: xOf(Date.parse(hour)), y: yOf(byHour[index - 1]?.cumulative ?? 0) },
    { x: xOf(Date.parse(hour) + HOUR), y: yOf(cumulative) },
  ])
  const yTicks = Array.from({ length: steps + 1 }, (_, index) => ({
    y: yOf(index * step),
    label: (index * step).toLocaleString(),
  }))

  const labelOf = (time, place) => {
    const [day, clock] = [formatTime(time, timeZone, 'day'), formatTime(time, timeZone)]
    if (span > 3 * DAY) return day
    return place === 1 ? clock : `${day} ${clock}`
  }
  const times = [from, span >= 8 * HOUR && from + Math.round(span / HOUR / 2) * HOUR, from + span]
  const xTicks = times.flatMap((time, place) =>
    time === false ? [] : { x: xOf(time), label: labelOf(time, place), place },
  )
  return { points, yTicks, xTicks }
}
