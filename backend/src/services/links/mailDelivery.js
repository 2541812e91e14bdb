// Writes one queued mail from the event and tickets as they are now, and hands it to the SMTP server.
import { hasEnded } from '../../../../shared/src/eventStatus.js'
import { linkMail } from '../../views/linkMail.js'
import { loadEvent } from '../events/events.js'
import { ticketLink } from '../door/tickets.js'
import { ticketsOfAddress } from './recipients.js'
import { missingSetting } from './setup.js'

// A longer list is more than mail servers and mail programs take.
const TICKETS_PER_MAIL = 1000
const SHUTTING_DOWN = 421
// Keeps out-of-office replies away.
const HEADERS = { 'Auto-Submitted': 'auto-generated' }

// Only a reply to this recipient or this message says anything about this mail. All else would hit the next one too.
function outcomeOf({ code, command, responseCode }) {
  if (code === 'EENVELOPE' && command === 'API') return 'failed'
  if (!['RCPT TO', 'DATA'].includes(command) || responseCode === SHUTTING_DOWN) return 'outage'
  return responseCode >= 500 ? 'failed' : 'deferred'
}

/** Gives `{ mail, outcome, tickets }`. The outcome is `sent`, `failed`, `deferred`, `outage` or `needless`. */
export async function deliver(parts, mailer, mail, signal) {
  const { db, settings, now, log } = parts
  const event = await loadEvent(db, mail.eventId)
  const tickets = await ticketsOfAddress(db, event.id, mail.email)
    .join('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .select('tickets.id', 'tickets.position', 'firstName', 'lastName', 'linkToken', { typeName: 'ticketTypes.name' })
    .limit(TICKETS_PER_MAIL + 1)
  if (tickets.length === 0) return { mail, outcome: 'needless' }
  if (tickets.length > TICKETS_PER_MAIL || hasEnded(event, now()) || (await missingSetting(parts, event.id))) {
    return { mail, outcome: 'failed' }
  }
  const listed = tickets
    .sort((one, other) => one.position - other.position)
    .map((ticket) => ({ ...ticket, link: ticketLink(settings, ticket) }))
  const message = linkMail(event, listed, mail.note)
  try {
    await mailer.send({ to: mail.email, ...message, headers: HEADERS, signal })
    return { mail, outcome: 'sent', tickets }
  } catch (error) {
    // The server's own words stay out of the log, since they may quote an address or a link.
    const { code, command, responseCode } = error
    log.warn({ eventId: event.id, code, command, responseCode }, 'A link mail was not accepted')
    return { mail, outcome: outcomeOf(error) }
  }
}
