// Keeps the last of the disk for the doors and sign-in.
import { ApiError } from '../utils/apiError.js'

const DISK_LOW =
  'The server is nearly out of disk space, so it takes no new lists, photos or events. Check-in goes on. Tell whoever runs it.'

/** Refuses a call that can store much, while less than the reserve is free. Put it before the body is read. */
export async function needsRoom(req, _res, next) {
  const { freeBytes, settings } = req.app.locals
  if ((await freeBytes()) < settings.diskReserve) throw new ApiError(507, 'disk_low', DISK_LOW)
  next()
}
