// An event's figures, once or as a stream.
import { can } from '../../../shared/src/permissions.js'

/** The dashboard's figures. Check-in staff get no sales. */
export async function figures(req, res) {
  res.json(await req.app.locals.figuresOf(req.event, can(req.role, 'viewSales')))
}

/** The figures as Server-Sent Events. */
export function stream(req, res) {
  req.app.locals.live.subscribe(res, { eventId: req.event.id, sessionId: req.sessionId, role: req.role })
}
