// The one way to create and change tickets. It keeps revisions and the event's counts right.
import { v7 as newId } from 'uuid'
import { newTicketCode } from '../../../../shared/src/codes.js'
import { LIMITS } from '../../../../shared/src/limits.js'
import { fullName, searchWords } from '../../../../shared/src/text.js'
import { TICKET_FIELDS } from '../../../../shared/src/ticketFields.js'
import { insertAll, updateAll } from '../../db/bulk.js'
import { listIn, listText } from '../../db/listColumn.js'
import { conflict } from '../../utils/apiError.js'
import { digest, newToken, randomBytes } from '../../utils/secrets.js'
import { countTicket } from '../events/tally.js'
import { forwardMails } from '../links/audience.js'
import { mailedAddresses } from '../links/mailedAddresses.js'
import { TICKET_COLUMNS } from './tickets.js'

export const TOO_MANY_TICKETS = `An event holds at most ${LIMITS.ticketsPerEvent.toLocaleString('en')} tickets`

/** The 409 for tickets past that limit. */
export const tooManyTickets = () => conflict('too_many_tickets', TOO_MANY_TICKETS)

/** Stands for a name and e-mail, however they are spaced, cased or accented. */
export function personKeyOf(person) {
  return digest(`${searchWords(fullName(person)).join(' ')}\n${person.email ?? ''}`).slice(0, 22)
}

// Every column of a new ticket, so that all rows have one shape.
const BLANK_ROW = {
  ...Object.fromEntries(TICKET_COLUMNS.map((column) => [column, TICKET_FIELDS[column]?.initial ?? null])),
  eventId: null,
  position: null,
  pricePaidMinor: null,
  soldAt: null,
  linkToken: null,
  pushToken: null,
  externalId: null,
  personKey: null,
  passedOnAt: null,
  shopCopy: null,
  imported: null,
}
const COLUMNS = Object.keys(BLANK_ROW)

function newTicket({ event, now, revision }, fields) {
  const ticket = { ...BLANK_ROW }
  for (const column of COLUMNS) ticket[column] = fields[column] ?? BLANK_ROW[column]
  ticket.id ??= newId()
  ticket.code ??= newTicketCode(randomBytes)
  ticket.linkToken ??= newToken()
  ticket.soldAt ??= now
  return Object.assign(ticket, {
    eventId: event.id,
    position: event.tally.tickets,
    revision,
    personKey: personKeyOf(fields),
    imported: fields.imported ? 1 : 0,
  })
}

/** Collects ticket writes inside `changeEvent`. The rows change in memory at once, and on disk at `save()`. */
export function createTicketWriter(change) {
  const { tally } = change.event
  const added = new Set()
  const updated = new Set()
  const columns = new Set(['revision'])
  const furtherCodes = []
  const formerEmails = new Map()
  let salesChanged = false

  const keepCode = (ticket, code, retiredAt) =>
    furtherCodes.push({ eventId: ticket.eventId, code, ticketId: ticket.id, retiredAt })

  // A link that was mailed to a mistyped address is in a stranger's hands, and mail that waits for it must follow.
  async function followNewAddresses() {
    const moved = [...formerEmails].filter(([ticket, email]) => email && ticket.email !== email)
    if (moved.length === 0) return
    const mailed = await mailedAddresses(
      change.trx,
      change.event.id,
      moved.map(([, email]) => email),
    )
    for (const [ticket, email] of moved) if (mailed.has(email)) writer.replaceLink(ticket)
    await forwardMails(
      change,
      moved.map(([ticket, from]) => ({ from, to: ticket.email })),
    )
  }

  const writer = {
    add(fields) {
      if (tally.tickets >= LIMITS.ticketsPerEvent) throw tooManyTickets()
      const ticket = newTicket(change, fields)
      countTicket(tally, ticket, 1)
      added.add(ticket)
      salesChanged = true
      return ticket
    },

    /** `ticket` is a whole row. Its revision grows even when `fields` is empty. */
    update(ticket, fields = {}) {
      if ('email' in fields && !added.has(ticket) && !formerEmails.has(ticket)) formerEmails.set(ticket, ticket.email)
      countTicket(tally, ticket, -1)
      Object.assign(ticket, fields, { revision: change.revision })
      countTicket(tally, ticket, 1)
      if (added.has(ticket)) return
      updated.add(ticket)
      for (const column in fields) columns.add(column)
      salesChanged ||= 'status' in fields || 'soldAt' in fields
    },

    /** Lets one more temporary code scan as the ticket. */
    addCode(ticket, tempCode) {
      keepCode(ticket, tempCode, null)
      writer.update(ticket, { extraCodeList: listText([...listIn(ticket.extraCodeList), tempCode]) })
    },

    /**
     * Shuts out whoever holds the ticket's link: the link and its announcements stop, and so does the code on its
     * page. Somebody who is checked in keeps the code, since it is on their badge.
     */
    replaceLink(ticket) {
      formerEmails.set(ticket, null)
      writer.update(ticket, { linkToken: newToken(), linkReplacedAt: change.now, pushToken: null })
      if (ticket.checkedInAt !== null) return
      keepCode(ticket, ticket.code, change.now)
      writer.update(ticket, { code: newTicketCode(randomBytes) })
    },

    /** Says that the ticket is another person's from now on, who has neither its link nor a badge yet. */
    passOn(ticket) {
      writer.update(ticket, { passedOnAt: change.now, printedAt: null })
      writer.replaceLink(ticket)
    },

    async save() {
      if (added.size + updated.size === 0) return
      await followNewAddresses()
      // Updates go first, since one may free a barcode that a new ticket takes.
      await updateAll(change.trx, 'tickets', [...updated], [...columns])
      await insertAll(change.trx, 'tickets', [...added])
      await insertAll(change.trx, 'ticketCodes', furtherCodes)
      change.touch(salesChanged ? { salesRevision: change.revision } : {})
    },
  }
  return writer
}
