// The rules of an event's team: an Owner always remains, and what an Owner granted can lapse.

/** Whether this membership is an active Owner's. */
export const isOwner = (membership) => membership.role === 'owner' && membership.state === 'active'

/** Whether the event has no active Owner but this one. */
export async function isLastOwner(trx, membership) {
  if (!isOwner(membership)) return false
  const other = await trx('memberships')
    .where({ eventId: membership.eventId, role: 'owner', state: 'active' })
    .whereNot({ id: membership.id })
    .first()
  return !other
}

/** Stops the sales key of a user who is no longer an Owner. Their open invites go too, unless they stepped down. */
export async function lapseOwnerGrants({ trx, event, touch, mark }, userId, { steppedDown }) {
  if (event.salesKeyOwnerId === userId) touch({ salesKeyHash: null, salesKeyOwnerId: null })
  mark('team')
  if (steppedDown) return
  await trx('memberships')
    .where({ eventId: event.id, invitedBy: userId, state: 'invited' })
    .update({ state: 'removed' })
}
