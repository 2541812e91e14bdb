// Ready-written words for attendees, after an event's format or venue has changed.
import { formatOf } from '@organizer/shared/formats.js'
import { BODY_LENGTH } from '@organizer/shared/schemas/announcements.js'

function shortened(text, length) {
  const characters = [...text]
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text
}

/** Gives a `note` for the link mail and the `draft` of an announcement, or null when neither has changed. */
export function changeOfPlan(before, after) {
  const switched = before.format !== after.format
  if (!switched && before.venue === after.venue) return null
  const { label, fields, mail } = formatOf(after)
  const title = switched ? `This event is now ${label.toLowerCase()}` : 'The venue has changed'
  const venue = fields.includes('venue') ? `\nVenue: ${after.venue ?? 'to be announced'}` : ''
  const unchanged = 'Your ticket and personal link still work.'
  return {
    note: `${title}. ${unchanged}${venue}`,
    draft: { title, body: shortened(`${mail.lead} ${unchanged}${venue}`, BODY_LENGTH), topic: 'general' },
  }
}
