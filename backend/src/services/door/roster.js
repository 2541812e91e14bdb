// The tickets that changed after a cursor, for a phone's pull and for its stream.
import { readCursor } from '../../../../shared/src/cursors.js'
import { TICKET_COLUMNS } from './tickets.js'

/** The query of an event's ticket rows past `cursor`, in the cursor's order. */
export function ticketsAfter(db, eventId, cursor) {
  const [revision, id] = readCursor(cursor)
  return db('tickets')
    .select(TICKET_COLUMNS)
    .where({ eventId })
    .where('revision', '>=', revision)
    .where((later) => later.where('revision', '>', revision).orWhere('id', '>', id))
    .orderBy(['revision', 'id'])
}
