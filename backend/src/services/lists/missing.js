// The people whom an earlier list had and this one has not.
import { chunk } from 'es-toolkit'
import { fullName } from '../../../../shared/src/text.js'
import { selectIn } from '../../db/bulk.js'
import { eachInTurns, rest } from '../../utils/pacing.js'
import { assertOpen, changeEvent } from '../events/events.js'
import { missingFields } from '../sales/saleChanges.js'
import { createTicketWriter } from '../door/ticketWriter.js'
import { keyword, readCode } from './cells.js'

const TICKETS_PER_CHANGE = 500

// A name's words in any order, so that `López, Ana` is Ana López.
const markOf = (text) => keyword(text).split(' ').sort().join(' ')

// A skipped row's cells may be shifted or wrong, so any of them, or two neighbours, may name its ticket.
async function marksIn(skippedRows) {
  const marks = new Set()
  await eachInTurns(skippedRows, ({ cells, name }) => {
    if (name) marks.add(markOf(name))
    cells.forEach((cell, index) => {
      if (!cell) return
      marks.add(markOf(readCode(cell)))
      if (!name && cells[index + 1]) marks.add(markOf(`${cell} ${cells[index + 1]}`))
    })
  })
  return marks
}

/** The valid, imported `tickets` that no sale has `claimed` and that none of the skipped rows may be about. */
export async function findMissing(tickets, claimed, skippedRows) {
  const unlisted = tickets.filter((ticket) => ticket.imported && ticket.status === 'valid' && !claimed.has(ticket.id))
  if (unlisted.length === 0 || skippedRows.length === 0) return unlisted
  const marks = await marksIn(skippedRows)
  const missing = []
  await eachInTurns(unlisted, (ticket) => {
    const sent = JSON.parse(ticket.shopCopy)
    const texts = [
      ticket.externalId,
      ticket.altCode,
      ticket.code,
      ticket.email,
      fullName(ticket),
      sent.email,
      fullName(sent),
    ]
    if (!texts.some((text) => text && marks.has(markOf(text)))) missing.push(ticket)
  })
  return missing
}

/** Cancels these tickets, some at a time. */
export async function cancelMissing(parts, eventId, tickets) {
  for (const part of chunk(tickets, TICKETS_PER_CHANGE)) {
    await changeEvent(parts, eventId, async (change) => {
      assertOpen(change.event, change.now)
      const writer = createTicketWriter(change)
      const ids = part.map(({ id }) => id)
      for (const ticket of await selectIn(() => change.trx('tickets'), 'id', ids)) {
        if (ticket.status === 'valid') writer.update(ticket, missingFields(ticket))
      }
      await writer.save()
    })
    await rest()
  }
}
