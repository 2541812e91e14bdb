// Limits sign-in calls per IP address, loosely, since a whole venue shares one.
import { rateLimit } from 'express-rate-limit'
import { MINUTE } from '../../../shared/src/times.js'
import { tooOften } from '../utils/apiError.js'

/** A limiter with counts of its own. */
export function createSignInLimit() {
  return rateLimit({
    windowMs: 10 * MINUTE,
    limit: 1000,
    legacyHeaders: false,
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_req, _res, next) =>
      next(tooOften('Too many sign-in attempts from this network. Try again in ten minutes.')),
  })
}
