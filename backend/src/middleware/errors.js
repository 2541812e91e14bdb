// Turns every failure into a `{ reason, message, fields }` reply.
import { ApiError, invalid, notFound, tooLarge } from '../utils/apiError.js'
import { outageBehind } from '../utils/outages.js'

function asApiError(error) {
  if (error instanceof ApiError) return error
  if (error.status === 413) return tooLarge('The request is too large')
  if (error.type === 'entity.parse.failed') return invalid('The body is not a JSON object')
  if (error.status >= 400 && error.status < 500) return invalid('The request could not be read')
  return null
}

/** Answers a path that no route has. */
export function unknownPath() {
  throw notFound('Path')
}

/** Express's error handler. The log gets the route's pattern, since a path may hold a personal token. */
export function sendError(error, req, res, _next) {
  const known = asApiError(error)
  if (!known) req.app.locals.log.error({ err: error, method: req.method, route: req.route?.path }, 'A request failed')
  if (res.headersSent) return res.destroy()
  const { status, reason, message, fields, details } =
    known ?? outageBehind(error) ?? new ApiError(500, 'server_error', 'Something went wrong on the server')
  res.status(status).json({ reason, message, fields, ...details })
}
