// Members' names: how they read once an account is gone, and how a change reaches rosters, Team and the gallery.
import { selectIn } from '../../db/bulk.js'
import { changeEvent } from '../events/events.js'

export const FORMER_MEMBER = 'Former member'

/** A function that gives the name of each of these users, and null for no user. */
export async function nameLookup(db, userIds) {
  const users = await selectIn(() => db('users').select('id', 'displayName'), 'id', userIds.filter(Boolean))
  const names = new Map(users.map((user) => [user.id, user.displayName]))
  return (id) => (id ? (names.get(id) ?? FORMER_MEMBER) : null)
}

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
