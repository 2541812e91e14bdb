// The one way to create and change tickets. It keeps revisions and the event's counts right.
import { v7 as newId } from 'uuid'
import { newTicketCode } from '../../../../shared/src/codes.js'
import { LIMITS } from '../../../../shared/src/limits.js'
import { fullName, searchWords } from '../../../../shared/src/text.js'
import { insertAll, updateAll } from '../../db/bulk.js'
import { conflict } from '../../utils/apiError.js'
import { digest, newToken, randomBytes } from '../../utils/secrets.js'
import { countTicket } from '../events/tally.js'

export const TOO_MANY_TICKETS = `An event holds at most ${LIMITS.ticketsPerEvent.toLocaleString('en')} tickets`

/** Stands for a name and e-mail, however they are spaced, cased or accented. */
export function personKeyOf(person) {
  return digest(`${searchWords(fullName(person)).join(' ')}\n${person.email ?? ''}`).slice(0, 22)
}

function newTicket({ event, now, revision }, fields) {
  return {
    id: newId(),
    eventId: event.id,
    position: event.tally.tickets,
    revision,
    ticketTypeId: fields.ticketTypeId,
    code: newTicketCode(randomBytes),
    altCode: fields.altCode ?? null,
    tempCode: fields.tempCode ?? null,
    status: fields.status ?? 'valid',
    pricePaidMinor: fields.pricePaidMinor,
    soldAt: fields.soldAt ?? now,
    firstName: fields.firstName,
    lastName: fields.lastName ?? null,
    email: fields.email ?? null,
    company: fields.company ?? null,
    countryCode: fields.countryCode ?? null,
    source: fields.source,
    checkedInAt: null,
    checkedInBy: null,
    checkInMethod: null,
    linkToken: newToken(),
    linkReplacedAt: null,
    pushToken: null,
    externalId: fields.externalId ?? null,
    personKey: personKeyOf(fields),
    shopCopy: fields.shopCopy ?? null,
    imported: fields.imported ? 1 : 0,
  }
}

/** Collects ticket writes inside `changeEvent`. The rows change in memory at once, and on disk at `save()`. */
export function createTicketWriter(change) {
  const { tally } = change.event
  const added = new Set()
  const updated = new Set()
  const columns = new Set(['revision'])
  let salesChanged = false

  return {
    add(fields) {
      if (tally.tickets >= LIMITS.ticketsPerEvent) throw conflict('too_many_tickets', TOO_MANY_TICKETS)
      const ticket = newTicket(change, fields)
      countTicket(tally, ticket, 1)
      added.add(ticket)
      salesChanged = true
      return ticket
    },

    /** `ticket` is a whole row. Its revision grows even when `fields` is empty. */
    update(ticket, fields = {}) {
      countTicket(tally, ticket, -1)
      Object.assign(ticket, fields, { revision: change.revision })
      countTicket(tally, ticket, 1)
      if (added.has(ticket)) return
      updated.add(ticket)
      for (const column in fields) columns.add(column)
      salesChanged ||= 'status' in fields || 'soldAt' in fields
    },

    async save() {
      if (added.size + updated.size === 0) return
      // Updates go first, since one may free a barcode that a new ticket takes.
      await updateAll(change.trx, 'tickets', [...updated], [...columns])
      await insertAll(change.trx, 'tickets', [...added])
      change.touch(salesChanged ? { salesRevision: change.revision } : {})
    },
  }
}
