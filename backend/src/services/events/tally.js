// An event's running counts. They change with each ticket write, so figures and capacity never scan the tickets.
import { sum } from 'es-toolkit'
import { can } from '../../../../shared/src/permissions.js'
import { MINUTE } from '../../../../shared/src/times.js'
import { listIn } from '../../db/listColumn.js'

const NO_TICKETS = { tickets: 0, valid: 0, checkedIn: 0, revenueMinor: 0 }
// Each length is a multiple of the one before, so that short spans add up to longer ones. Past a day they double.
const SPAN_MINUTES = [1, 5, 15, 30, 60, 180, 360, 720, 1440]
const MOST_SPANS = 48

/** The counts of an event without tickets. `arrivals` holds `[first minute, check-ins]` for each span that has any. */
export function emptyTally() {
  return {
    tickets: 0,
    valid: 0,
    usedTwice: 0,
    byType: {},
    byMethod: { scan: 0, manual: 0, walk_in: 0, link: 0 },
    arrivalMinutes: SPAN_MINUTES[0],
    arrivals: [],
  }
}

/** One ticket type's `tickets` (cancelled ones too), `valid`, `checkedIn` and `revenueMinor`. */
export function typeTally(tally, ticketTypeId) {
  return tally.byType[ticketTypeId] ?? NO_TICKETS
}

/** How many tickets are `valid`, and how many of those are `checkedIn`. */
export function attendanceTotals({ valid, byMethod }) {
  return { valid, checkedIn: sum(Object.values(byMethod)) }
}

/** The figures that sum an event up for a member of this role. */
export function headlineFigures({ tally }, role) {
  return { ...attendanceTotals(tally), sold: can(role, 'viewSales') ? tally.valid : null }
}

function addArrivals({ arrivals, arrivalMinutes }, minute, count) {
  const first = minute - (minute % arrivalMinutes)
  const index = arrivals.findLastIndex(([start]) => start <= first)
  if (arrivals[index]?.[0] !== first) arrivals.splice(index + 1, 0, [first, count])
  else if ((arrivals[index][1] += count) === 0) arrivals.splice(index, 1)
}

function countArrival(tally, instant, sign) {
  addArrivals(tally, Math.floor(instant / MINUTE), sign)
  while (tally.arrivals.length > MOST_SPANS) {
    const shorter = tally.arrivals.splice(0)
    tally.arrivalMinutes = SPAN_MINUTES.find((minutes) => minutes > tally.arrivalMinutes) ?? tally.arrivalMinutes * 2
    for (const [minute, count] of shorter) addArrivals(tally, minute, count)
  }
}

/** Counts a ticket in (`sign` 1) or out (-1). */
export function countTicket(tally, ticket, sign) {
  const type = (tally.byType[ticket.ticketTypeId] ??= { ...NO_TICKETS })
  tally.tickets += sign
  type.tickets += sign
  if (ticket.status !== 'valid') return
  tally.valid += sign
  type.valid += sign
  type.revenueMinor += sign * ticket.pricePaidMinor
  if (ticket.checkedInAt === null) return
  type.checkedIn += sign
  tally.byMethod[ticket.checkInMethod] += sign
  if (listIn(ticket.checkInIdList).length > 1) tally.usedTwice += sign
  countArrival(tally, ticket.checkedInAt, sign)
}
