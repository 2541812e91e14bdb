// Tells a full disk and an unreachable database from a fault in the code.
import { ApiError } from './apiError.js'

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ER_DISK_FULL|ER_RECORD_FILE_FULL)$/

export const diskFull = () =>
  new ApiError(507, 'disk_full', 'The server’s disk is full, so this was not saved. Tell whoever runs it.')

export const databaseDown = () =>
  new ApiError(503, 'database_down', 'The server cannot reach its database. Try again, or tell whoever runs it.')

/** The reply that names the outage behind this error, if there is one. */
export function outageBehind(error) {
  if (DISK_FULL.test(error.code)) return diskFull()
  // The MySQL driver marks a lost or refused connection as fatal, and Knex times out waiting for one.
  if (error.fatal || error.name === 'KnexTimeoutError') return databaseDown()
  return undefined
}
