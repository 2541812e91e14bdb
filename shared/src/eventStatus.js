// When an event is a draft, live or ended, and how long it still takes late door operations.
import { DAY, toMillis } from './times.js'

/** Events overrun, so one stays open this long after its end. */
export const OVERRUN = DAY
const LATE_SYNC = 7 * DAY

/** Whether the event is read-only. */
export function hasEnded(event, now) {
  return now >= toMillis(event.closesAt)
}

/** `draft`, `live` or `ended`. */
export function eventStatus(event, hasTickets, now) {
  if (hasEnded(event, now)) return 'ended'
  return hasTickets || now >= toMillis(event.startAt) ? 'live' : 'draft'
}

/** Whether a door operation made at `at` may still be applied now. */
export function takesOperation(event, at, now) {
  return !hasEnded(event, at) && now < toMillis(event.closesAt) + LATE_SYNC
}
