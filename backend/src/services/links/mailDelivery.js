// Writes one queued mail from the event and tickets as they are now, and hands it to the SMTP server.
import { sortBy } from 'es-toolkit'
import { digest } from '../../utils/secrets.js'
import { linkMail } from '../../views/linkMail.js'
import { ticketLink } from './personalLinks.js'
import { firstTicketId, IN_AUDIENCE, ticketsOfAddress } from './recipients.js'
import { readRefusal } from './refusals.js'

// A longer list is more than mail servers and mail programs take.
const TICKETS_PER_MAIL = 1000
// Keeps out-of-office replies away.
const HEADERS = { 'Auto-Submitted': 'auto-generated' }
const COLUMNS = ['tickets.id', 'tickets.position', 'status', 'firstName', 'lastName', 'linkToken', 'checkedInAt']

async function loadTickets({ db, settings }, { eventId, ticketId }, email) {
  const tickets = await ticketsOfAddress(db, eventId, email)
    .where(ticketId ? { 'tickets.id': ticketId } : {})
    .join('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .select(...COLUMNS, { typeName: 'ticketTypes.name' })
    .limit(TICKETS_PER_MAIL + 1)
  // The address counted as unsent when it was queued, and its mail lists all of its tickets.
  return sortBy(tickets, ['position']).map((ticket) => ({
    ...ticket,
    unsent: true,
    link: ticketLink(settings, ticket),
  }))
}

// A mail that goes again after a crash has the same id, by which a mailbox can tell that it has it already.
function messageIdOf({ publicUrl }, { mailingId, email }, { subject, text }) {
  return `<${digest(JSON.stringify([mailingId, email, subject, text]))}@${new URL(publicUrl).hostname}>`
}

/** Gives `{ mail, outcome, cause, tickets }`. The outcome is `sent`, `failed`, `deferred`, `outage` or `needless`. */
export async function deliverMail(parts, { mailer, event, mailing, signal }, mail) {
  const held = await loadTickets(parts, mailing, mail.email)
  const tickets = held.filter(IN_AUDIENCE[mailing.audience])
  if (tickets.length === 0) return { mail, outcome: 'needless' }
  if (held.length > TICKETS_PER_MAIL) return { mail, outcome: 'failed', cause: 'too_many' }
  // An address has one calendar entry, whichever tickets a mail lists, so that a later file replaces it.
  const entryId = (await firstTicketId(parts.db, event.id, mail.email)) ?? tickets[0].id
  const message = linkMail({ event, mailing, tickets, entryId, now: parts.now() })
  const messageId = messageIdOf(parts.settings, mail, message)
  try {
    await mailer.send({ to: mail.email, ...message, messageId, headers: HEADERS, signal })
    return { mail, outcome: 'sent', tickets }
  } catch (error) {
    // The server's own words stay out of the log, since they may quote an address or a link.
    const { code, command, responseCode } = error
    parts.log.warn({ eventId: event.id, code, command, responseCode }, 'A link mail was not accepted')
    return { mail, ...readRefusal(error) }
  }
}
