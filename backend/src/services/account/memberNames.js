// Carries a member's changed or removed name to the phones, whose rosters say who checked each ticket in.
import { changeEvent } from '../events/events.js'

/** Raises the revision of the tickets that the user checked in at these events, so that phones pull them again. */
export async function resendTicketsCheckedInBy(parts, userId, eventIds) {
  for (const eventId of eventIds) {
    await changeEvent(parts, eventId, async ({ trx, revision, touch }) => {
      if (await trx('tickets').where({ eventId, checkedInBy: userId }).update({ revision })) touch()
    })
  }
}
