// Reads an event's tickets together with what their addresses have been mailed, and says who is in an audience.

const PAGE_ROWS = 500

/** The place before an event's first ticket. */
export const START = { revision: 0, id: '' }

/** Whether a valid ticket is in each audience. */
export const IN_AUDIENCE = {
  all: () => true,
  unsent: (ticket) => ticket.unsent,
  absent: (ticket) => ticket.checkedInAt === null,
  present: (ticket) => ticket.checkedInAt !== null,
}

// One statement, so a mail that is being recorded shows as queued or as sent and never as neither.
const PAGE = `
  SELECT tickets.id, tickets.revision, tickets.status, tickets.email, tickets.checkedInAt,
    mailedLinks.ticketId AS mailed,
    (SELECT mails.state FROM mails
      WHERE mails.eventId = tickets.eventId AND mails.email = tickets.email AND mails.state <> 'stopped'
      ORDER BY mails.id DESC LIMIT 1) AS latest
  FROM tickets
  LEFT JOIN mailedLinks ON mailedLinks.ticketId = tickets.id
    AND mailedLinks.linkToken = tickets.linkToken AND mailedLinks.email = tickets.email
  WHERE tickets.eventId = :eventId
    AND tickets.revision >= :revision AND (tickets.revision > :revision OR tickets.id > :id)
  ORDER BY tickets.revision, tickets.id
  LIMIT ${PAGE_ROWS}`

/**
 * The next tickets in order of change after the ticket `after`; none at the end. `address` is null unless a ticket
 * is valid and has one. It is `unsent` when no mail is on its way and the last one failed or lacked its present link.
 */
export async function recipientsAfter(db, eventId, after) {
  const rows = await db
    .from(db.raw(`(${PAGE}) AS page`, { eventId, revision: after.revision, id: after.id }))
    .orderBy(['revision', 'id'])
  return rows.map(({ id, revision, status, email, checkedInAt, latest, mailed }) => ({
    id,
    revision,
    checkedInAt,
    address: status === 'valid' ? email : null,
    lacksAddress: status === 'valid' && !email,
    hasLink: Boolean(mailed),
    unsent: latest === 'failed' || (!mailed && latest !== 'waiting' && latest !== 'delayed'),
  }))
}

/** A query for the valid tickets of one address. Written so that the index on the address is the only one that fits. */
export function ticketsOfAddress(db, eventId, email) {
  return db('tickets').where({ 'tickets.eventId': eventId, 'tickets.email': email }).whereNot({ status: 'cancelled' })
}

/** The id of the first ticket that the address got, cancelled or not. */
export async function firstTicketId(db, eventId, email) {
  // Sorting by a sum keeps the database to the index on the address.
  return (await db('tickets').where({ eventId, email }).orderByRaw('position + 0').first('id'))?.id
}
