// Shapes an event for replies.
import { pick } from 'es-toolkit'
import { eventStatus } from '../../../../shared/src/eventStatus.js'
import { formatFields } from '../../../../shared/src/formats.js'
import { toIso } from '../../../../shared/src/times.js'
import { linksReachOthers } from '../links/personalLinks.js'
import { headlineFigures } from './tally.js'

/** The event with its ticket `types`, as the API gives it to a member of this role. */
export function presentEvent({ settings, now }, event, types, role) {
  return {
    ...pick(event, ['id', 'name', 'timeZone', 'format', 'currency', 'createdBy', 'revision']),
    ...formatFields(event),
    startAt: toIso(event.startAt),
    endAt: toIso(event.endAt),
    closesAt: toIso(event.closesAt),
    status: eventStatus(event, event.tally.tickets > 0, now()),
    role,
    figures: headlineFigures(event, role),
    ticketTypes: types.map((type) => pick(type, ['id', 'name', 'priceMinor', 'currency', 'capacity'])),
    linksReachOthers: linksReachOthers(settings),
  }
}
