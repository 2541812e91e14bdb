// An event's times as its page and its mails give them: in the event's zone, which is named.
import { uniq } from 'es-toolkit'
import { FixedOffsetZone } from 'luxon'
import { MINUTE, zoneLabel, zoneOffset } from '../../../shared/src/times.js'

/** `Berlin time (UTC+2)`, or `Berlin time (UTC+2, then UTC+1)` when the clocks change between the instants. */
export function zoneCaption(timeZone, instants) {
  const offsetName = (instant) => FixedOffsetZone.instance(zoneOffset(instant, timeZone) / MINUTE).name
  const offsets = uniq(instants.map(offsetName)).join(', then ')
  const label = zoneLabel(timeZone)
  return label === offsets ? label : `${label} (${offsets})`
}
