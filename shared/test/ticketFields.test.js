// The description of a ticket's fields.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { packTicket, TICKET_FIELDS, ticketFrom, unpackTicket } from '../src/ticketFields.js'

test('every field comes back from storage', () => {
  const ticket = Object.fromEntries(Object.keys(TICKET_FIELDS).map((name) => [name, `its ${name}`]))
  assert.deepEqual(unpackTicket(JSON.parse(JSON.stringify(packTicket(ticket)))), ticket)
})

test('a ticket is made whole from a few values, and takes no others', () => {
  const ticket = ticketFrom({ firstName: 'Ana', company: undefined, allowDuplicateEmail: true })
  assert.deepEqual(Object.keys(ticket), Object.keys(TICKET_FIELDS))
  assert.deepEqual([ticket.firstName, ticket.company, ticket.status, ticket.checkInIds], ['Ana', null, 'valid', []])
})
