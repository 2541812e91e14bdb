// Places the arrivals of each span of time as bars in a chart's box.
import { minBy } from 'es-toolkit'
import { MINUTE } from '@organizer/shared/times.js'
import { countAxis, timeAxis, timeLabel } from './chartAxes.js'

// A longer pause, such as a night or the days after a trial scan, is cut short and marked.
const LONGEST_PAUSE = 4
const CUT_PAUSE = 2
const FEWEST_SLOTS = 8
const BAR_SHARE = 0.75

/** `{ bars, cuts, yTicks, xTicks }`, where `cuts` are the places at which time is left out. */
export function plotArrivals({ arrivals, arrivalMinutes }, timeZone, box, now) {
  const span = arrivalMinutes * MINUTE
  const starts = arrivals.map(({ from }) => Date.parse(from))
  const slots = [0]
  const cutSlots = []
  for (let index = 1; index < starts.length; index++) {
    const pause = (starts[index] - starts[index - 1]) / span - 1
    if (pause > LONGEST_PAUSE) cutSlots.push(slots.at(-1) + 1 + CUT_PAUSE / 2)
    slots.push(slots.at(-1) + 1 + (pause > LONGEST_PAUSE ? CUT_PAUSE : pause))
  }
  const slotCount = Math.max(slots.at(-1) + 1, FEWEST_SLOTS)
  const xOf = (slot) => box.left + (slot / slotCount) * (box.right - box.left)
  const { yOf, yTicks } = countAxis(Math.max(...arrivals.map(({ count }) => count)), box)

  const bars = arrivals.map(({ count }, index) => ({
    x: xOf(slots[index] + (1 - BAR_SHARE) / 2),
    width: xOf(BAR_SHARE) - box.left,
    y: yOf(count),
    height: box.bottom - yOf(count),
  }))
  const end = starts.at(-1) + (slotCount - slots.at(-1)) * span
  const middle = slots.indexOf(minBy(slots, (slot) => Math.abs(slot - slotCount / 2)))
  const tick = (slot, time) => ({ x: xOf(slot), label: timeLabel(time, timeZone, now) })
  const xTicks = timeAxis(tick(0, starts[0]), tick(slots[middle], starts[middle]), tick(slotCount, end))
  return { bars, cuts: cutSlots.map(xOf), yTicks, xTicks }
}
