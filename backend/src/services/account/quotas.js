// How much one account may store. All that is in an event counts for the account that created the event.
import { sumBy } from 'es-toolkit'
import { conflict } from '../../utils/apiError.js'

const eventsOf = (db, userId) => db('events').where({ createdBy: userId })
const countOf = async (query) => (await query.count({ count: '*' }).first()).count

const USED = {
  events: (db, userId) => countOf(eventsOf(db, userId)),
  tickets: async (db, userId) => sumBy(await eventsOf(db, userId).pluck('tally'), (tally) => JSON.parse(tally).tickets),
  photos: (db, userId) => countOf(db('photos').whereIn('eventId', eventsOf(db, userId).select('id'))),
}

/**
 * Throws 409 unless the event's creator has room for `adding` more `events`, `tickets` or `photos`. Inside a
 * transaction, pass it as `db`.
 */
export async function assertQuota({ db, settings }, { createdBy }, kind, adding = 1) {
  const quota = settings.quotas[kind]
  if (adding === 0 || (await USED[kind](db, createdBy)) + adding <= quota) return
  throw conflict(
    'quota_reached',
    `This server keeps at most ${quota.toLocaleString('en')} ${kind} for the account that creates an event, and this would pass that. Whoever runs it can raise QUOTA_${kind.toUpperCase()}.`,
  )
}
