// The one table of what each event format has and does, and the rules that read it.
import { hasEnded } from './eventStatus.js'
import { PALETTE } from './palette.js'
import { DAY, formatSpan, HOUR, MINUTE, toMillis, zoneLabel, zoneOffset } from './times.js'

export const DEFAULT_JOIN_OPENS_MINUTES = 30

export const FORMATS = {
  in_person: {
    label: 'In person',
    meaning: 'People come to a venue, and you scan their tickets at the door.',
    icon: 'map-pin',
    gradient: [PALETTE.indigo, PALETTE.pink],
    fields: ['venue'],
    place: (event) => event.venue ?? 'Venue not set',
    timesIn: 'event',
    joinsByLink: false,
    doorLeadsWith: 'scan',
    handout: 'badge',
    remindsBefore: DAY,
    arrivals: [
      { label: 'Scanned', methods: ['scan'] },
      { label: 'By hand', methods: ['manual'] },
      { label: 'Walk-ins', methods: ['walk_in'] },
      { label: 'Joined by link', methods: ['link'], onlyIfAny: true },
    ],
    words: { present: 'Checked in', absent: 'Yet to arrive', checkIn: 'Check in', link: 'ticket link' },
    mail: {
      item: 'ticket',
      lead: 'This event takes place in person. Open your ticket and show its QR code at the door.',
      started: 'We have started, and you can still come. Open your ticket and show its QR code at the door.',
      action: 'Open ticket',
      caution: 'Each ticket lets one person in, so pass a link on only to the person it names.',
    },
    onSwitch: [
      'Each personal link shows the venue and a QR code instead of a Join button.',
      'People are checked in at the door, by scan or search.',
    ],
  },
  online: {
    label: 'Online',
    meaning: 'People join a meeting from their personal link, which checks them in.',
    icon: 'video',
    gradient: [PALETTE.indigo, PALETTE.cyan],
    fields: ['meetingUrl', 'joinOpensMinutes'],
    place: () => 'Online',
    timesIn: 'viewer',
    joinsByLink: true,
    doorLeadsWith: 'search',
    handout: 'link',
    remindsBefore: HOUR,
    arrivals: [
      { label: 'Joined by link', methods: ['link'] },
      { label: 'Marked by staff', methods: ['scan', 'manual', 'walk_in'] },
    ],
    words: { present: 'Joined', absent: 'Not joined', checkIn: 'Mark as joined', link: 'join link' },
    mail: {
      item: 'join link',
      lead: 'This event takes place online. When it is time, open your link and press Join.',
      started: 'We have started, and you can still join. Open your link and press Join.',
      action: 'Open join link',
      caution: 'Joining marks the person named as present, so pass a link on only to them.',
    },
    onSwitch: [
      'Each personal link shows a Join button instead of the venue and QR code.',
      'Pressing Join checks a person in. Staff can still mark people by hand.',
    ],
  },
}

const OWN_FIELDS = Object.values(FORMATS).flatMap((format) => format.fields)

/** The event's row of the table. */
export function formatOf(event) {
  return FORMATS[event.format]
}

/** Every format's own fields, with the values of this format's and null for the others. */
export function formatFields(event) {
  const { fields } = formatOf(event)
  return Object.fromEntries(OWN_FIELDS.map((field) => [field, fields.includes(field) ? event[field] : null]))
}

/** The names of the fields that belong to other formats than this one. */
export function foreignFields(format) {
  return OWN_FIELDS.filter((field) => !FORMATS[format].fields.includes(field))
}

/** When joining opens, in milliseconds. */
export function joinOpensAt(event) {
  return toMillis(event.startAt) - event.joinOpensMinutes * MINUTE
}

/**
 * Whether people can join now: `none` (not this format), `ended`, `too_early`, `no_url`, `open`,
 * and past the end `overrun`, in which Join still leads to the meeting but no longer counts, or `over` with no meeting.
 */
export function joinState(event, now) {
  if (!formatOf(event).joinsByLink) return 'none'
  if (hasEnded(event, now)) return 'ended'
  if (now < joinOpensAt(event)) return 'too_early'
  if (now > toMillis(event.endAt)) return event.meetingUrl ? 'overrun' : 'over'
  return event.meetingUrl ? 'open' : 'no_url'
}

/** The zone in which a viewer reads this event's times. */
export function displayZone(event, viewerZone) {
  return formatOf(event).timesIn === 'event' ? event.timeZone : viewerZone
}

/** The event's times for a viewer: `main`, and a `note` when the two zones' clocks differ. */
export function eventTimes(event, viewerZone) {
  const main = formatSpan(event, displayZone(event, viewerZone))
  const sameClock = [event.startAt, event.endAt].every(
    (instant) => zoneOffset(instant, event.timeZone) === zoneOffset(instant, viewerZone),
  )
  if (sameClock) return { main, note: null }
  const zone = zoneLabel(event.timeZone)
  if (formatOf(event).timesIn === 'event') return { main, note: zone }
  return { main: `${main} your time`, note: `${formatSpan(event, event.timeZone)} ${zone}` }
}
