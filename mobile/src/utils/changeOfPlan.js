// Ready-written words for attendees, after an event's format, venue or times have changed.
import { formatOf } from '@organizer/shared/formats.js'
import { planOf } from '@organizer/shared/mailings.js'
import { BODY_LENGTH } from '@organizer/shared/schemas/announcements.js'
import { formatSpan, zoneLabel } from '@organizer/shared/times.js'

function shortened(text, length) {
  const characters = [...text]
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text
}

/** What attendees should hear of an edit, such as `venue` or `format-time`. Empty when there is nothing. */
export function newsBetween(before, after) {
  const [old, plan] = [before, after].map(planOf)
  const differs = (field) => old[field] !== plan[field]
  return [['format', 'venue'].find(differs), ['startAt', 'endAt'].some(differs) && 'time'].filter(Boolean).join('-')
}

/** For that `news` of the event, the `kind` and `note` of a mailing, and the `draft` of an announcement. */
export function changeOfPlan(news, event) {
  const [switched, moved, retimed] = ['format', 'venue', 'time'].map((part) => news.includes(part))
  const { label, fields, mail } = formatOf(event)
  const ofPlace = (switched && `This event is now ${label.toLowerCase()}`) || (moved && 'The venue has changed')
  const title = ofPlace ? `${ofPlace}${retimed ? ', with a new time' : ''}` : 'The date or time has changed'
  const facts = [
    'Your ticket and personal link still work.',
    retimed && `When: ${formatSpan(event, event.timeZone)}, ${zoneLabel(event.timeZone)}`,
    ofPlace && fields.includes('venue') && `Venue: ${event.venue ?? 'to be announced'}`,
  ]
    .filter(Boolean)
    .join('\n')
  return {
    kind: retimed ? (ofPlace ? 'new_plan' : 'new_time') : 'new_place',
    note: `${title}. ${facts}`,
    draft: { title, body: shortened(switched ? `${mail.lead} ${facts}` : facts, BODY_LENGTH), topic: 'general' },
  }
}
