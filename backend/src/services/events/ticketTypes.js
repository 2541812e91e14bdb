// Replaces an event's list of ticket types, keeping what sold tickets rely on.
import { v7 as newId } from 'uuid'
import { counted } from '../../../../shared/src/text.js'
import { insertAll } from '../../db/bulk.js'
import { conflict, invalidField } from '../../utils/apiError.js'
import { typeTally } from './tally.js'

const inUse = (field, message) => conflict('ticket_type_in_use', message, { [field]: message })

function checkChanges(tally, stored, wanted) {
  for (const old of stored) {
    const { tickets, valid } = typeTally(tally, old.id)
    const index = wanted.findIndex((type) => type.id === old.id)
    if (tickets === 0) continue
    if (index < 0) throw inUse('ticketTypes', `${old.name} has tickets, so it cannot be removed`)
    if (wanted[index].currency !== old.currency) {
      throw inUse(`ticketTypes.${index}.currency`, `${old.name} has tickets, so it stays in ${old.currency}`)
    }
    if (wanted[index].capacity < Math.min(valid, old.capacity)) {
      throw inUse(`ticketTypes.${index}.capacity`, `${old.name} already has ${counted(valid, 'valid ticket')}`)
    }
  }
}

/**
 * Makes `wanted` the event's ticket types in place of `stored`, and gives the rows. New ones have no `id`. The event
 * keeps its currency while a type has it.
 */
export async function saveTicketTypes({ trx, event, touch, mark }, stored, wanted) {
  const unknown = wanted.findIndex(({ id }) => id && !stored.some((type) => type.id === id))
  if (unknown >= 0) throw invalidField(`ticketTypes.${unknown}.id`, 'This ticket type is not in the event')
  checkChanges(event.tally, stored, wanted)
  const rows = wanted.map((type, position) => ({ ...type, id: type.id ?? newId(), eventId: event.id, position }))
  if (stored.length > 0) await trx('ticketTypes').where({ eventId: event.id }).delete()
  await insertAll(trx, 'ticketTypes', rows)
  if (!rows.some((type) => type.currency === event.currency)) touch({ currency: rows[0].currency })
  mark('event')
  return rows
}
