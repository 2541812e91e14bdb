// Holds requests to the disk's reserve.
import { finished } from 'node:stream'

/** Refuses a call that can store much, while less than the reserve is free. Put it before the body is read. */
export async function needsRoom(req, res, next) {
  finished(res, await req.app.locals.diskReserve.claim())
  next()
}

/** Counts a JSON body for the account that created its event. Attendees count apart, so they cannot stop its doors. */
export function withinShare({ app, event, ticket, bodyBytes }, _res, next) {
  if (event && bodyBytes) app.locals.diskReserve.spend(`${event.createdBy} ${Boolean(ticket)}`, bodyBytes)
  next()
}
