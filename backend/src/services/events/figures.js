// The dashboard's figures, from the event's running counts.
import { sum, sumBy, uniq } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import { HOUR, MINUTE, toIso, zoneOffset } from '../../../../shared/src/times.js'
import { loadTicketTypes } from './events.js'
import { typeTally } from './tally.js'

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

/** Gives `figuresOf(event, withSales)`. The hourly sums are kept until a sale changes, so scans cost none. */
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

  async function salesOf(event) {
    const byType = (await loadTicketTypes(db, event.id)).map(({ id, capacity, currency }) => {
      const { valid, revenueMinor } = typeTally(event.tally, id)
      return { ticketTypeId: id, sold: valid, capacity, currency, revenueMinor }
    })
    const currencies = uniq(byType.filter((type, index) => index === 0 || type.sold > 0).map((type) => type.currency))
    const [revenue, ...otherRevenue] = currencies.map((currency) => ({
      currency,
      minor: sumBy(byType, (type) => (type.currency === currency ? type.revenueMinor : 0)),
    }))
    return { sold: event.tally.valid, revenue, otherRevenue, byType, byHour: await hoursOf(event) }
  }

  return async function figuresOf(event, withSales) {
    const { valid, byMethod } = event.tally
    const checkedIn = sum(Object.values(byMethod))
    const percent = valid > 0 ? Math.round((checkedIn * 100) / valid) : null
    return {
      revision: event.revision,
      attendance: { valid, checkedIn, yetToArrive: valid - checkedIn, percent, byMethod },
      sales: withSales ? await salesOf(event) : null,
    }
  }
}
