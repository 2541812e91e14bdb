// Which addresses may hold a personal link.
import { selectIn } from '../../db/bulk.js'

/** Those of `emails` that one of the event's mails has reached, or may have. Ask before their tickets change. */
export async function mailedAddresses(db, eventId, emails) {
  const tried = () =>
    db('mails')
      .select('email')
      .where({ eventId })
      .where((mail) => mail.whereIn('state', ['sent', 'delayed']).orWhereNotNull('claim'))
  const reached = () =>
    db('tickets')
      .join('mailedLinks', 'mailedLinks.ticketId', 'tickets.id')
      .select('mailedLinks.email')
      .where({ eventId })
  const rows = [...(await selectIn(tried, 'email', emails)), ...(await selectIn(reached, 'tickets.email', emails))]
  return new Set(rows.map((row) => row.email))
}
