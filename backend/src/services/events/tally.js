// An event's running counts. They change with each ticket write, so figures and capacity never scan the tickets.

const NO_TICKETS = { tickets: 0, valid: 0, revenueMinor: 0 }

/** The counts of an event without tickets. */
export function emptyTally() {
  return { tickets: 0, valid: 0, byType: {}, byMethod: { scan: 0, manual: 0, walk_in: 0, link: 0 } }
}

/** One ticket type's `tickets` (cancelled ones too), `valid` and `revenueMinor`. */
export function typeTally(tally, ticketTypeId) {
  return tally.byType[ticketTypeId] ?? NO_TICKETS
}

/** Counts a ticket in (`sign` 1) or out (-1). */
export function countTicket(tally, ticket, sign) {
  const type = (tally.byType[ticket.ticketTypeId] ??= { ...NO_TICKETS })
  tally.tickets += sign
  type.tickets += sign
  if (ticket.status !== 'valid') return
  tally.valid += sign
  type.valid += sign
  type.revenueMinor += sign * ticket.pricePaidMinor
  if (ticket.checkedInAt !== null) tally.byMethod[ticket.checkInMethod] += sign
}
