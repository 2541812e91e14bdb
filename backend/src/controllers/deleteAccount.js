// Delete Account.
import { hasEnded } from '../../../shared/src/eventStatus.js'
import { changeEvent, readEvent } from '../services/events/events.js'
import { spreadMemberName } from '../services/account/memberNames.js'
import { isLastOwner, lapseOwnerGrants } from '../services/community/team.js'
import { lockUser } from '../services/account/users.js'
import { noteDeletedSessions } from '../services/auth/sessions.js'
import { conflict } from '../utils/apiError.js'

// Removed members keep their row, so these are all the events that can hold anything of the user.
async function lockEventsOf(trx, user) {
  const eventIds = await trx('memberships').where({ inviteEmail: user.email }).pluck('eventId')
  const rows = await trx('events').whereIn('id', eventIds).orderBy('id').forUpdate()
  return rows.map(readEvent)
}

function wayOut(event, now) {
  const handOver = `${hasEnded(event, now) ? 'Reopen it, then make' : 'Make'} another member an Owner under Team`
  return `You are the only Owner of “${event.name}”. ${handOver}${event.tally.valid > 0 ? '' : ', or delete the event'}.`
}

async function assertNoSoleOwner(trx, user, events, now) {
  const fields = {}
  for (const event of events) {
    const membership = await trx('memberships').where({ inviteEmail: user.email, eventId: event.id }).first()
    if (await isLastOwner(trx, membership)) fields[event.id] = wayOut(event, now)
  }
  const advice = Object.values(fields)
  if (advice.length > 0) throw conflict('sole_owner', advice.join('\n'), fields)
}

async function leaveGalleries(trx, userId) {
  const likes = () => trx('likes').where({ likerId: userId })
  await trx('photos').whereIn('id', likes().select('photoId')).decrement('likeCount')
  await likes().delete()
  await trx('comments').where({ authorId: userId }).delete()
  const photos = await trx('photos').where({ uploaderId: userId }).select('eventId', 'fileKey')
  await trx('photos').where({ uploaderId: userId }).delete()
  return photos
}

/** Removes the user and all that is theirs, but their check-ins. Refused while an event has no other Owner. */
export async function deleteAccount(req, res) {
  const parts = req.app.locals
  const { user } = req
  const photos = await parts.db.transaction(async (trx) => {
    await lockEventsOf(trx, user)
    await lockUser(trx, user.id)
    // Asked again, since the user could gain an event until their row was held.
    const events = await lockEventsOf(trx, user)
    await assertNoSoleOwner(trx, user, events, parts.now())
    const inside = { ...parts, db: trx }
    for (const { id } of events) {
      await changeEvent(inside, id, async (change) => {
        await lapseOwnerGrants(change, user.id, { steppedDown: true })
        await change.trx('memberships').where({ inviteEmail: user.email, eventId: id }).delete()
        change.touch()
      })
      await spreadMemberName(inside, user.id, [id])
    }
    const removed = await leaveGalleries(trx, user.id)
    await noteDeletedSessions(trx, user.id)
    await trx('signInAttempts').where({ email: user.email }).delete()
    await trx('users').where({ id: user.id }).delete()
    return removed
  })
  for (const photo of photos) await parts.files.remove(photo)
  res.sendStatus(204)
}
