// Carries a member's changed or removed name to the phones: their rosters, Team and the gallery all show it.
import { changeEvent } from '../events/events.js'

/** Makes the phones of these events fetch again whatever names the user, such as the tickets that they checked in. */
export async function spreadMemberName(parts, userId, eventIds) {
  for (const eventId of eventIds) {
    await changeEvent(parts, eventId, async ({ trx, revision, mark }) => {
      await trx('tickets').where({ eventId, checkedInBy: userId }).update({ revision })
      mark('team')
      mark('gallery')
    })
  }
}
