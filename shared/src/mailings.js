// The one table of the kinds of mailing, and what each says, and while that is true.
import { pick } from 'es-toolkit'
import { formatFields, formatOf } from './formats.js'
import { toMillis } from './times.js'

const PLACE = ['format', 'venue']
const TIMES = ['startAt', 'endAt']

export const AUDIENCES = ['all', 'unsent', 'absent', 'present']

const startOf = (event) => toMillis(event.startAt)
const endOf = (event) => toMillis(event.endAt)

// Only a note can go stale, since the rest of a mail is written from the event as the mail goes. What an organizer's
// note says is unknown, so it may tell of the place, and of the start unless it was written for a later time.
const ownNote = ({ note, later }) => (note ? [...PLACE, ...(later ? [] : ['startAt'])] : [])

const news = (title, fields) => ({ title, isNews: true, tellsOf: () => fields })

/**
 * `tellsOf({ note, later })` names the event's fields that the mailing relies
 * on. `timing` says when it may be set to go, and one that `lapses` is not sent once the event is over.
 */
export const MAILING_KINDS = {
  links: { title: 'Personal links', tellsOf: ownNote },
  reminder: {
    title: 'Reminder',
    tellsOf: ownNote,
    timing: { fits: (event, at) => at < startOf(event), rule: 'A reminder goes before the start' },
    lapses: true,
  },
  started: {
    title: 'We have started',
    tellsOf: ownNote,
    timing: {
      fits: (event, at) => at >= startOf(event) && at < endOf(event),
      rule: 'This mail goes between the start and the end',
    },
    lapses: true,
  },
  follow_up: {
    title: 'Follow-up',
    tellsOf: () => [],
    timing: { fits: (event, at) => at >= startOf(event), rule: 'A follow-up goes after the start' },
  },
  new_place: news('Change of plan', PLACE),
  new_time: news('New date or time', TIMES),
  new_plan: news('Change of plan', [...PLACE, ...TIMES]),
}

/** The event's place and times, as attendees are told them. */
export function planOf(event) {
  return { format: event.format, venue: formatFields(event).venue, startAt: startOf(event), endAt: endOf(event) }
}

/** The part of the event's plan that a mailing of `{ kind, note, later }` relies on. */
export function premisesOf(mailing, event) {
  return pick(planOf(event), MAILING_KINDS[mailing.kind].tellsOf(mailing))
}

/** Why a mailing of this kind cannot be set to go at `at`, or null. */
export function timingFault(kind, event, at) {
  const { timing } = MAILING_KINDS[kind]
  if (at >= toMillis(event.closesAt)) return 'Choose a time while the event is open, up to 24 hours after its end'
  return timing && !timing.fits(event, at) ? timing.rule : null
}

const AFTERWARDS = {
  lead: 'Your personal page has the event’s announcements.',
  action: 'Open your page',
  caution: null,
}

/**
 * A mail's own words at `now`, for an address with this many tickets: `{ subject, lead, action, caution }`, and whether
 * it `leads` to the event, as against following it up.
 */
export function mailWords({ kind, audience }, event, now, tickets = 1) {
  const { item, started, ...words } = formatOf(event).mail
  const leads = kind !== 'follow_up' && audience !== 'present' && now < endOf(event)
  const plain = leads ? `Your ${tickets === 1 ? item : `${tickets} ${item}s`} for` : 'About'
  const subject = `${kind === 'links' ? plain : `${MAILING_KINDS[kind].title}:`} ${event.name}`
  return { ...words, ...(kind === 'started' && { lead: started }), ...(!leads && AFTERWARDS), subject, leads }
}
