// Counts the addresses in each of an event's audiences. Phones ask often, so only tickets that changed are read again.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { mapValues } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { MINUTE } from '../../../../shared/src/times.js'
import { IN_AUDIENCE, recipientsAfter, START } from './recipients.js'

// Gives a function that brings the counts up to date, one caller at a time.
function followTickets(db, eventId) {
  const tickets = new Map()
  // For each audience, how many tickets each of its addresses has in it.
  const audiences = mapValues(IN_AUDIENCE, () => new Map())
  let withoutEmail = 0
  let after = START
  const inTurn = pLimit(1)

  function count(ticket, sign) {
    if (ticket.lacksAddress) withoutEmail += sign
    for (const [name, addresses] of Object.entries(audiences)) {
      if (!ticket.address || !IN_AUDIENCE[name](ticket)) continue
      const held = (addresses.get(ticket.address) ?? 0) + sign
      if (held > 0) addresses.set(ticket.address, held)
      else addresses.delete(ticket.address)
    }
  }

  async function catchUp() {
    for (let page; (page = await recipientsAfter(db, eventId, after)).length > 0; await nextTurn()) {
      for (const ticket of page) {
        if (tickets.has(ticket.id)) count(tickets.get(ticket.id), -1)
        tickets.set(ticket.id, ticket)
        count(ticket, 1)
      }
      after = page.at(-1)
    }
    return { audiences: mapValues(audiences, (addresses) => addresses.size), withoutEmail }
  }

  return () => inTurn(catchUp)
}

/** Gives `surveyOf(eventId)`: `{ audiences, withoutEmail }`. */
export function createSurvey(db) {
  const followed = new LRUCache({ max: 20, ttl: 5 * MINUTE, ttlAutopurge: true, updateAgeOnGet: true })

  return async function surveyOf(eventId) {
    // Who is unsent changes with the tickets, and when a mailing starts, stops or ends.
    const { version } = await db('mailings').where({ eventId }).max({ version: 'revision' }).first()
    if (followed.get(eventId)?.version !== version)
      followed.set(eventId, { version, count: followTickets(db, eventId) })
    return followed.get(eventId).count()
  }
}
