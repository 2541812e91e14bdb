// What the phone does about all that a restored backup took back.
import { difference, pick } from 'es-toolkit'
import { fullName } from '@organizer/shared/text.js'

const PRESENCE = ['checkedInAt', 'checkedInBy', 'checkedInByName', 'checkInMethod']

/** Whether a call failed because the server no longer has all that the phone had seen. */
export const wasRestored = (error) => error.reason === 'restored'

/** Whether it failed because the user is not in the event, or the event is gone. A restore can cause either. */
export const isShutOut = (error) => error.status === 403 || error.status === 404

/**
 * The server's `ticket`, still checked in if the copy that the phone `held` has a check-in that no undo has named.
 * Such a ticket is marked as `remembered`: the door that admitted it has yet to tell the restored server.
 */
export function withLostCheckIns(ticket, held) {
  if (ticket.checkedInAt || !held?.checkedInAt) return ticket
  const checkInIds = difference(held.checkInIds, ticket.undoneIds)
  return checkInIds.length > 0 ? { ...ticket, ...pick(held, PRESENCE), checkInIds, remembered: true } : ticket
}

/** Queues the acknowledged operations again, and makes all name their tickets as the `fresh` roster will know them. */
export async function sendAgain({ queue, sent }, old, fresh) {
  // A code that was given after the backup is gone. The shop's barcode or the temporary code comes back with its ticket.
  function codeFor(code) {
    const held = !fresh.isListed(code) && old.isListed(code) && old.find(code)
    return held ? (fresh.listed(held.id)?.code ?? held.tempCode ?? held.altCode ?? code) : code
  }

  function itemOf(operation) {
    const person = operation.type === 'walk_in' ? operation : old.find(operation.code)
    return {
      // Its address was accepted once, whatever the order in which phones now repeat their changes.
      operation: operation.email ? { ...operation, allowDuplicateEmail: true } : operation,
      name: person ? fullName(person) : operation.code,
    }
  }

  await sent.drain((operations) => queue.putBack(operations.map(itemOf)))
  await queue.rename(codeFor)
}
