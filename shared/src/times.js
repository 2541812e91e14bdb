// Instants, and how they read in a time zone. An instant is milliseconds or an ISO 8601 text.
import { memoize } from 'es-toolkit'
import { DateTime, IANAZone } from 'luxon'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

const KEPT_DAYS = 2000
const WALL_TIME = "yyyy-MM-dd'T'HH:mm"
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
const STYLES = {
  clock: CLOCK,
  day: { day: 'numeric', month: 'short' },
  date: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
}

/** An instant in milliseconds. */
export function toMillis(instant) {
  return typeof instant === 'number' ? instant : Date.parse(instant)
}

/** An instant as the API writes it; null stays null. */
export function toIso(millis) {
  return millis === null ? null : new Date(millis).toISOString()
}

// Zones that a phone may know only by their other name, since its list comes from its operating system.
const RENAMED = [
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
]

const knownName = (name) => [name, ...(RENAMED.find((names) => names.includes(name)) ?? [])].find(IANAZone.isValidZone)

// A zone that this engine does not know at all reads as UTC, and is labelled so.
const usable = memoize((name) => knownName(name) ?? 'UTC')

/** Whether this names an IANA time zone that is known here. */
export function isTimeZone(name) {
  return /^[A-Za-z]/.test(name) && knownName(name) !== undefined
}

const offsetIn = (timeZone, millis) => IANAZone.create(usable(timeZone)).offset(millis) * MINUTE
const offsetsByDay = memoize(() => new Map())

function offsetAtStartOf(day, timeZone) {
  const known = offsetsByDay(timeZone)
  if (known.size > KEPT_DAYS) known.clear()
  if (!known.has(day)) known.set(day, offsetIn(timeZone, day * DAY))
  return known.get(day)
}

/** A zone's offset from UTC at an instant, in milliseconds. It is quick enough to ask for every ticket. */
export function zoneOffset(instant, timeZone) {
  const millis = toMillis(instant)
  const day = Math.floor(millis / DAY)
  // Asking the engine is slow, and the answer is the same all day on all but two days a year.
  const offset = offsetAtStartOf(day, timeZone)
  return offset === offsetAtStartOf(day + 1, timeZone) ? offset : offsetIn(timeZone, millis)
}

const formattersFor = memoize((timeZone) =>
  memoize((style) => new Intl.DateTimeFormat('en-GB', { ...STYLES[style], timeZone: usable(timeZone) })),
)

/** An instant in a zone, as `clock` (09:00), `day` (12 Jun) or `date` (Sat, 12 Jun 2027). */
export function formatTime(instant, timeZone, style = 'clock') {
  return formattersFor(timeZone)(style).format(toMillis(instant))
}

/** An instant's date and clock time in a zone. */
export function formatDateTime(instant, timeZone) {
  return `${formatTime(instant, timeZone, 'date')}, ${formatTime(instant, timeZone)}`
}

/** Whether two instants fall on one day in a zone. */
export function isSameDay(first, second, timeZone) {
  const dayOf = (instant) => Math.floor((toMillis(instant) + zoneOffset(instant, timeZone)) / DAY)
  return dayOf(first) === dayOf(second)
}

/** The clock time, with the date when that is not the day of `now`: `09:00`, or `09:00 on 12 Jun`. */
export function formatWhen(instant, timeZone, now) {
  const clock = formatTime(instant, timeZone)
  return isSameDay(instant, now, timeZone) ? clock : `${clock} on ${formatTime(instant, timeZone, 'day')}`
}

/** An event's start and end in a zone, with the date once when both fall on one day. */
export function formatSpan({ startAt, endAt }, timeZone) {
  const end = isSameDay(startAt, endAt, timeZone) ? formatTime(endAt, timeZone) : formatDateTime(endAt, timeZone)
  return `${formatDateTime(startAt, timeZone)} – ${end}`
}

/** A zone as people say it: `Los Angeles time`, or `UTC`. */
export function zoneLabel(timeZone) {
  if (usable(timeZone) === 'UTC') return 'UTC'
  const place = timeZone.split('/').pop().replaceAll('_', ' ')
  if (!timeZone.includes('/')) return place
  return timeZone.startsWith('Etc/') ? timeZone : `${place} time`
}

/** What a clock in the zone shows at an instant, as `2027-06-12T09:00`. */
export function toWallTime(instant, timeZone) {
  return DateTime.fromMillis(toMillis(instant), { zone: usable(timeZone) }).toFormat(WALL_TIME, { locale: 'en' })
}

/** The instant at which a clock in the zone shows this time, or null when the clocks skip it. */
export function fromWallTime(wallTime, timeZone) {
  const time = DateTime.fromISO(wallTime, { zone: usable(timeZone) })
  return time.isValid && toWallTime(time.toMillis(), timeZone) === wallTime ? time.toMillis() : null
}
