// The event as a calendar file for one attendee.
import ical from 'ical-generator'
import { formatFields, formatOf } from '../../../shared/src/formats.js'

const EPOCH = Date.UTC(2020, 0)

// It grows with every second in which a ticket changed and with every edit, and stays within the 32 bits allowed.
const sequenceOf = ({ revision, edits }) => Math.floor((revision - EPOCH) / 1000) + edits

/** The file's text. Times are in UTC, which every calendar shows in its owner's zone. */
export function calendarFile({ event, ticket, link, now }, entryId = ticket.id) {
  const { joinsByLink, mail } = formatOf(event)
  const calendar = ical({ prodId: { company: 'Event Organizer Check', product: 'Ticket' } })
  calendar.createEvent({
    // With the same id and a higher sequence, adding the file again updates the entry.
    id: entryId,
    sequence: sequenceOf(event),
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
