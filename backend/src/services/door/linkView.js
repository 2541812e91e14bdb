// What a personal link shows at this moment.
import { hasEnded } from '../../../../shared/src/eventStatus.js'
import { joinState } from '../../../../shared/src/formats.js'
import { compiledRead } from '../../db/compiled.js'
import { notFound } from '../../utils/apiError.js'
import { readEvent } from '../events/events.js'
import { ticketLink } from './tickets.js'

const SHOWN = ['tickets.id', 'tickets.eventId', 'code', 'status', 'firstName', 'lastName', 'checkedInAt', 'linkToken']

const ticketOfLink = compiledRead((db, { token }) =>
  db('tickets')
    .join('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .where({ linkToken: token })
    .select(...SHOWN, { typeName: 'ticketTypes.name' }),
)
const eventById = compiledRead((db, { id }) => db('events').where({ id }))

function stateOf(event, ticket, now) {
  if (ticket.status === 'cancelled') return 'cancelled'
  if (hasEnded(event, now)) return 'ended'
  const state = joinState(event, now)
  return state === 'no_url' && now > event.endAt ? 'over' : state
}

/** `{ event, ticket, now, link, path, state }` for a link's token. Throws 404 when it names no ticket. */
export async function openLink(parts, token) {
  const { db, settings } = parts
  const [ticket] = await ticketOfLink(db, { token })
  if (!ticket) throw notFound('Ticket')
  const [row] = await eventById(db, { id: ticket.eventId })
  if (!row) throw notFound('Event')
  const event = readEvent(row)
  const now = parts.now()
  const link = ticketLink(settings, ticket)
  return { event, ticket, now, link, path: new URL(link).pathname, state: stateOf(event, ticket, now) }
}
