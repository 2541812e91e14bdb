// The rules of an event's team: a role counts as it stands under the event's lock, and an Owner always remains.
import { can } from '../../../../shared/src/permissions.js'
import { forbidden } from '../../utils/apiError.js'
import { changeEvent } from '../events/events.js'

/** `changeEvent` for the request's member, whose role is read again since it may have changed while they waited. */
export function changeAsMember(req, action, work) {
  return changeEvent(req.app.locals, req.event.id, async (change) => {
    const membership = await change
      .trx('memberships')
      .where({ eventId: req.event.id, userId: req.user.id, state: 'active' })
      .first()
    if (!membership || !can(membership.role, action)) throw forbidden()
    return work(change)
  })
}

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

/** Withdraws the open invites and the sales key of a user who is no longer an Owner. */
export async function lapseOwnerGrants({ trx, event, touch }, userId) {
  await trx('memberships')
    .where({ eventId: event.id, invitedBy: userId, state: 'invited' })
    .update({ state: 'removed' })
  if (event.salesKeyOwnerId === userId) touch({ salesKeyHash: null, salesKeyOwnerId: null })
}
