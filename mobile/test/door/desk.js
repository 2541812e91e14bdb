// A server with an Owner, and events with a phone at their door, for the tests of the door's actions.
import { after } from 'node:test'
import { createEvent, sell } from '../../../backend/test/support/fixtures.js'
import { startTestServer } from '../../../backend/test/support/server.js'
import { startPhone } from './phone.js'

export const server = await startTestServer()
after(server.stop)
export const owner = await server.signIn('olga@example.com', 'Olga')

/** A phone that has the event's roster. */
export async function phoneAt(t, event, client = owner, options) {
  const phone = await startPhone(server.url, client, event.id, options)
  t.after(phone.stop)
  await phone.door.pull()
  return phone
}

/** An event with tickets for these people, and the Owner's phone. */
export async function setUp(t, people, fields) {
  const event = await createEvent(owner, fields)
  const tickets = await sell(owner, event, people)
  return { event, tickets, codes: tickets.map((ticket) => ticket.code), phone: await phoneAt(t, event) }
}

export const kindOf = async (phone, text) => (await phone.door.checkIn(text)).kind
export const detail = (event, ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`)
export const problems = (phone) => phone.door.state.get().entries.map((entry) => entry.problem?.reason ?? 'waiting')
export const person = (name) => ({
  firstName: name,
  lastName: 'Walker',
  email: `${name.toLowerCase()}@example.com`,
  countryCode: 'NZ',
})
