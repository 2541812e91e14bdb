// What the door's tests share.
import { HOUR, MINUTE, toIso } from '../../../shared/src/times.js'
import { createEvent, sell } from './fixtures.js'

/** Each result's word, or its reason if it was refused. */
export const resultsOf = (results) => results.map(({ result, reason }) => reason ?? result)

/** Helpers that act as `owner`. `minute(n)` is an operation's time, counted from an hour ago. */
export function doorHelpers(owner) {
  const start = Date.now() - HOUR
  return {
    minute: (count) => ({ at: toIso(start + count * MINUTE) }),
    detail: (event, ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`),
    figures: (event) => owner.ok.get(`${event.path}/figures`),
    async eventWith(tickets, fields) {
      const event = await createEvent(owner, fields)
      return [event, ...(await sell(owner, event, tickets))]
    },
  }
}
