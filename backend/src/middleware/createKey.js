// Reads the `Idempotency-Key` of a call that creates something.
import { CREATE_KEY_HEADER } from '../../../shared/src/http.js'
import { digest } from '../utils/secrets.js'
import { bearerToken } from './access.js'

/** After a guard, sets `req.createKey`. The same key from another caller or on another path is another key. */
export function createKey(req, _res, next) {
  const key = req.get(CREATE_KEY_HEADER)
  if (key) req.createKey = digest(JSON.stringify([req.user?.id ?? bearerToken(req), req.path, key]))
  next()
}
