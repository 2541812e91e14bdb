// Whether the server could store a scan right now.
import { withTimeout } from 'es-toolkit'
import { MB } from '../../../shared/src/limits.js'
import { databaseDown, diskFull, outageBehind } from '../utils/outages.js'

const ANSWER_MS = 3000
const FRESH_MS = 1000
// SQLite reuses its log, so a small write can still succeed on a disk that would refuse the next scan.
const LAST_BYTES = MB

/** Gives `checkHealth()`, which rejects with the outage. Anybody may ask, so it writes at most once a second. */
export function createHealthCheck({ db, now, freeBytes }) {
  let last = { at: -Infinity }

  async function probe() {
    if ((await freeBytes()) < LAST_BYTES) throw diskFull()
    await withTimeout(() => db('health').update({ checkedAt: now() }), ANSWER_MS).catch((error) => {
      throw outageBehind(error) ?? databaseDown()
    })
  }

  return function checkHealth() {
    if (Math.abs(now() - last.at) >= FRESH_MS) last = { at: now(), outcome: probe() }
    return last.outcome
  }
}
