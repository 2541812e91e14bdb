// The dashboard's figures, from the event's running counts.
import { pick, sumBy, uniq } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import { HOUR, MINUTE, toIso, zoneOffset } from '../../../../shared/src/times.js'
import { listPhones } from '../door/doorPhones.js'
import { loadTicketTypes } from './events.js'
import { attendanceTotals, typeTally } from './tally.js'

// Every zone's hours start on a quarter of an hour, so the database can group without knowing zones.
const QUARTER = 15 * MINUTE

async function salesByHour(db, event) {
  const quarters = await db('tickets')
    .select(db.raw(`?? - ?? % ${QUARTER} as ??`, ['soldAt', 'soldAt', 'quarter']))
    .count({ sold: '*' })
    .where({ eventId: event.id, status: 'valid' })
    .groupBy('quarter')
    .orderBy('quarter')
  const hours = new Map()
  let cumulative = 0
  for (const { quarter, sold } of quarters) {
    const intoHour = (((quarter + zoneOffset(quarter, event.timeZone)) % HOUR) + HOUR) % HOUR
    hours.set(quarter - intoHour, (cumulative += sold))
  }
  return Array.from(hours, ([hour, total]) => ({ hour: toIso(hour), cumulative: total }))
}

function attendanceOf({ tally }, types) {
  const { valid, checkedIn } = attendanceTotals(tally)
  return {
    valid,
    checkedIn,
    yetToArrive: valid - checkedIn,
    percent: valid > 0 ? Math.round((checkedIn * 100) / valid) : null,
    byMethod: tally.byMethod,
    byType: types.map(({ id }) => ({ ticketTypeId: id, ...pick(typeTally(tally, id), ['valid', 'checkedIn']) })),
    arrivalMinutes: tally.arrivalMinutes,
    arrivals: tally.arrivals.map(([minute, count]) => ({ from: toIso(minute * MINUTE), count })),
  }
}

/** Gives `figuresOf(event, forManager)`. The hourly sums are kept until a sale changes, so scans cost none. */
export function createFigures(db) {
  const hourly = new LRUCache({ max: 200 })

  async function hoursOf(event) {
    const version = `${event.salesRevision} ${event.timeZone}`
    const kept = hourly.get(event.id)
    if (kept?.version === version) return kept.hours
    const hours = await salesByHour(db, event)
    hourly.set(event.id, { version, hours })
    return hours
  }

  async function salesOf(event, types) {
    const byType = types.map(({ id, capacity, currency }) => {
      const { tickets, valid, revenueMinor } = typeTally(event.tally, id)
      return { ticketTypeId: id, sold: valid, cancelled: tickets - valid, capacity, currency, revenueMinor }
    })
    const currencies = uniq([event.currency, ...byType.filter((type) => type.sold > 0).map((type) => type.currency)])
    const [revenue, ...otherRevenue] = currencies.map((currency) => ({
      currency,
      minor: sumBy(byType, (type) => (type.currency === currency ? type.revenueMinor : 0)),
    }))
    return { sold: event.tally.valid, revenue, otherRevenue, byType, byHour: await hoursOf(event) }
  }

  return async function figuresOf(event, forManager) {
    const types = await loadTicketTypes(db, event.id)
    return {
      revision: event.revision,
      attendance: attendanceOf(event, types),
      sales: forManager ? await salesOf(event, types) : null,
      doors: forManager ? { usedTwice: event.tally.usedTwice, phones: await listPhones(db, event.id) } : null,
    }
  }
}
