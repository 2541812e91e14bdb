// The phones that work an event's doors: who has each, how many it let in, and when it was last heard.
import { sortBy } from 'es-toolkit'
import { toIso } from '../../../../shared/src/times.js'
import { FORMER_MEMBER } from '../account/memberNames.js'
import { changeEvent } from '../events/events.js'

const MOST_LISTED = 250

/** Collects what the phones did inside `changeEvent`, until `save()`. A join by link comes from no phone. */
export function createPhoneCounter({ trx, event, now }) {
  const heard = new Map()
  const undone = new Map()
  return {
    heardFrom({ deviceId, userId }, checkIns) {
      if (deviceId === null) return
      const before = heard.get(deviceId)?.checkIns ?? 0
      heard.set(deviceId, { eventId: event.id, deviceId, userId, heardAt: now, checkIns: before + checkIns })
    },

    undo: (deviceId) => undone.set(deviceId, (undone.get(deviceId) ?? 0) + 1),

    async save() {
      for (const row of heard.values()) {
        await trx('doorPhones')
          .insert(row)
          .onConflict(['eventId', 'deviceId'])
          .merge({ ...row, checkIns: trx.raw('?? + ?', ['checkIns', row.checkIns]) })
      }
      for (const [deviceId, count] of undone) {
        await trx('doorPhones').where({ eventId: event.id, deviceId }).decrement('checkIns', count)
      }
    },
  }
}

/** Notes that these devices are connected now. One that has not worked the door is left out. */
export function notePhonesHeard(parts, eventId, deviceIds) {
  return changeEvent(parts, eventId, async ({ trx, now, touch }) => {
    const count = await trx('doorPhones').where({ eventId }).whereIn('deviceId', deviceIds).update({ heardAt: now })
    if (count > 0) touch()
  })
}

/** The phones that were heard last, in an order that scans do not change. */
export async function listPhones(db, eventId) {
  const rows = await db('doorPhones')
    .leftJoin('users', 'users.id', 'doorPhones.userId')
    .where({ eventId })
    .select('deviceId', 'displayName', 'checkIns', 'heardAt')
    .orderBy('heardAt', 'desc')
    .limit(MOST_LISTED)
  return sortBy(rows, ['deviceId']).map(({ deviceId, displayName, checkIns, heardAt }) => ({
    deviceId,
    name: displayName ?? FORMER_MEMBER,
    checkIns,
    heardAt: toIso(heardAt),
  }))
}
