// Changes made by a member, whose role counts as it stands under the event's lock.
import { can } from '../../../../shared/src/permissions.js'
import { forbidden } from '../../utils/apiError.js'
import { changeEvent } from '../events/events.js'

/** `changeEvent` for a user whose role may do `action`. It is read again, as it may have changed while they waited. */
export function changeAsMember(parts, { eventId, userId }, action, work) {
  return changeEvent(parts, eventId, async (change) => {
    const membership = await change.trx('memberships').where({ eventId, userId, state: 'active' }).first()
    if (!membership || !can(membership.role, action)) throw forbidden()
    return work(change)
  })
}
