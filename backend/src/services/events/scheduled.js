// What becomes of an event's scheduled announcements and waiting mailings when its plan changes or it is ended.
import { hasEnded } from '../../../../shared/src/eventStatus.js'
import { saveMailing, scheduledFor, stopMailing, waitingMailings, whyOutdated } from '../links/mailings.js'

const scheduledAnnouncements = (db, eventId, now) =>
  db('announcements').where({ eventId, state: 'scheduled', claimId: null }).where('sendAt', '>', now)

const isScheduled = (mailing, now) => mailing.state === 'scheduled' && mailing.sendAt > now

/** How many `announcements` and `mailings` are set for later, and how many mailings are `sending`. */
export async function countScheduled({ db, now }, eventId) {
  const waiting = await waitingMailings(db, eventId)
  const mailings = waiting.filter((mailing) => isScheduled(mailing, now())).length
  const announcements = (await scheduledAnnouncements(db, eventId, now()).pluck('id')).length
  return { announcements, mailings, sending: waiting.length - mailings }
}

// What was set for the end or later follows the end, and all else the start. Null when that time is not to be had.
function movedTime({ event, now }, before, at) {
  const moved = at + (at >= before.endAt ? event.endAt - before.endAt : event.startAt - before.startAt)
  return moved > now && moved < event.closesAt ? moved : null
}

async function settleAnnouncements(change, before, choice) {
  const { trx, event, now } = change
  const rows = choice === 'keep' ? [] : await scheduledAnnouncements(trx, event.id, now).forUpdate()
  let unmoved = 0
  for (const { id, sendAt } of rows) {
    const row = trx('announcements').where({ id })
    const moved = movedTime(change, before, sendAt)
    if (choice === 'drop') await row.delete()
    else if (moved) await row.update({ sendAt: moved })
    else unmoved++
    change.mark('announcements')
  }
  return unmoved
}

// Moves the mailing if that was chosen, and gives the cause for which it has to stop, if there is one.
async function settleMailing(change, before, choice, mailing) {
  const { event, now } = change
  if (isScheduled(mailing, now) && choice === 'move' && !hasEnded(event, now)) {
    const sendAt = movedTime(change, before, mailing.sendAt)
    if (!sendAt) return 'changed'
    await saveMailing(change, mailing, { sendAt, ...scheduledFor(sendAt) })
  }
  return whyOutdated(mailing, event, now) ?? (isScheduled(mailing, now) && choice === 'drop' ? 'asked' : null)
}

/**
 * Call it once the event has changed from `before`. `choice` is `keep`, `move` or `drop`. Gives the mailings that were
 * `takenBack` unasked, and how many announcements stay `unmoved` because their new time has passed.
 */
export async function settleScheduled(change, before, choice) {
  const takenBack = []
  for (const mailing of await waitingMailings(change.trx, change.event.id).orderBy('id')) {
    const cause = await settleMailing(change, before, choice, mailing)
    if (cause) await stopMailing(change, mailing, cause)
    if (cause && cause !== 'asked') takenBack.push({ id: mailing.id, kind: mailing.kind })
  }
  return { takenBack, unmoved: await settleAnnouncements(change, before, choice) }
}
