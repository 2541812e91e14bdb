// The event as a calendar file for one attendee.
import ical from 'ical-generator'
import { formatFields, formatOf } from '../../../shared/src/formats.js'
import { MINUTE } from '../../../shared/src/times.js'

/** The file's text. Times are in UTC, which every calendar shows in its owner's zone. */
export function calendarFile({ event, ticket, link, now }) {
  const { joinsByLink, mail } = formatOf(event)
  const calendar = ical({ prodId: { company: 'Event Organizer Check', product: 'Ticket' } })
  calendar.createEvent({
    // With the same id and a higher sequence, adding the file again updates the entry.
    id: ticket.id,
    sequence: Math.floor(event.revision / MINUTE),
    stamp: new Date(now),
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    summary: event.name,
    location: joinsByLink ? link : formatFields(event).venue,
    description: `${mail.lead}\n${link}`,
    url: link,
    status: ticket.status === 'valid' ? 'CONFIRMED' : 'CANCELLED',
  })
  return `${calendar}\r\n`
}
