// Stops reading a list that is plainly too long, before it fills the memory.
import { LIMITS } from '../../../../shared/src/limits.js'
import { conflict } from '../../utils/apiError.js'
import { TOO_MANY_TICKETS } from '../door/ticketWriter.js'

// Some rows become no ticket, so the exact limit is applied when the sales are matched.
const MARGIN = 1.2

/** Throws 409 for a count of rows or tickets that is well past an event's limit. */
export function assertMayFit(count) {
  if (count > LIMITS.ticketsPerEvent * MARGIN) throw conflict('too_many_tickets', TOO_MANY_TICKETS)
}
