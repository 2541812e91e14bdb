// Keeps the last of the disk for the doors and sign-in, and keeps any one account from using it up.
import { LIMITS } from '../../../shared/src/limits.js'
import { HOUR } from '../../../shared/src/times.js'
import { ApiError } from '../utils/apiError.js'

const FRESH_MS = 1000
// Of the default reserve this is 10 MB, which is some 50,000 scans.
const HOURLY_SHARE = 1 / 50

const diskLow = (consequence) =>
  new ApiError(507, 'disk_low', `The server is nearly out of disk space, so ${consequence}. Tell whoever runs it.`)

/** The reserve. Its calls throw 507 when they would take too much of it. */
export function createDiskReserve({ settings, freeBytes, now, log }) {
  let promised = 0
  let isLow = false
  let readAt = -Infinity
  let hour = { number: null }

  // A scan never waits for the answer.
  async function readAgain() {
    readAt = now()
    isLow = (await freeBytes()) < settings.diskReserve
  }

  return {
    /** Sets room aside outside the reserve for one upload, and gives the function to call when it has ended. */
    async claim() {
      if ((await freeBytes()) - promised < settings.diskReserve)
        throw diskLow('it takes no new lists, photos or events. Check-in goes on')
      promised += LIMITS.photoBytes
      return () => (promised -= LIMITS.photoBytes)
    },

    /** Lets `sender` send these bytes. While the reserve is in use, each has a share of it per hour. */
    spend(sender, bytes) {
      if (Math.abs(now() - readAt) >= FRESH_MS) readAgain().catch((err) => log.warn({ err }, 'Free disk is unknown'))
      if (!isLow) return
      const number = Math.floor(now() / HOUR)
      if (hour.number !== number) hour = { number, spent: new Map() }
      const spent = (hour.spent.get(sender) ?? 0) + bytes
      if (spent > settings.diskReserve * HOURLY_SHARE) throw diskLow('it takes no more for this event in this hour')
      hour.spent.set(sender, spent)
    },
  }
}
