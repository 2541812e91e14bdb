// What a personal link shows at this moment.
import { LRUCache } from 'lru-cache'
import { hasEnded } from '../../../../shared/src/eventStatus.js'
import { joinState } from '../../../../shared/src/formats.js'
import { compiledRead } from '../../db/compiled.js'
import { notFound } from '../../utils/apiError.js'
import { announcementsOf, isPublished } from '../community/announcements.js'
import { loadEvent } from '../events/events.js'
import { ticketLink } from './personalLinks.js'

const SHOWN = ['tickets.id', 'tickets.eventId', 'code', 'status', 'firstName', 'lastName', 'checkedInAt', 'linkToken']

const ticketOfLink = compiledRead((db, { token }) =>
  db('tickets')
    .join('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .join('events', 'events.id', 'tickets.eventId')
    .where({ linkToken: token })
    .select(...SHOWN, { typeName: 'ticketTypes.name', eventStamp: 'events.stamp' }),
)

// What all of an event's pages share is read again only after a change.
const shared = new LRUCache({ max: 100 })

async function sharedBy(db, { eventId, eventStamp }) {
  const kept = shared.get(eventId)
  if (kept?.event.stamp === eventStamp) return kept
  const read = { event: await loadEvent(db, eventId), announcements: await announcementsOf(db, eventId) }
  shared.set(eventId, read)
  return read
}

function stateOf(event, ticket, now) {
  if (ticket.status === 'cancelled') return 'cancelled'
  return hasEnded(event, now) ? 'ended' : joinState(event, now)
}

/** `{ event, ticket, now, link, path, state, announcements }` for a link's token. Throws 404 when it names no ticket. */
export async function openLink(parts, token) {
  const { db, settings } = parts
  const [ticket] = await ticketOfLink(db, { token })
  if (!ticket) throw notFound('Ticket')
  const { event, announcements } = await sharedBy(db, ticket)
  const now = parts.now()
  const link = ticketLink(settings, ticket)
  const state = stateOf(event, ticket, now)
  const published = state === 'cancelled' ? [] : announcements.filter((row) => isPublished(row, now))
  return { event, ticket, now, link, path: new URL(link).pathname, state, announcements: published }
}
