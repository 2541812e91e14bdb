// Adds to each event's running counts: check-ins by ticket type and by time, and the tickets that were used twice.
import { countBy } from 'es-toolkit'

const SPAN_MINUTES = [1, 5, 15, 30, 60, 180, 360, 720, 1440]
const MOST_SPANS = 48

function arrivalsOf(present, arrivalMinutes = SPAN_MINUTES[0]) {
  const spans = countBy(
    present,
    ({ checkedInAt }) => Math.floor(checkedInAt / 60_000 / arrivalMinutes) * arrivalMinutes,
  )
  const arrivals = Object.entries(spans).map(([minute, count]) => [Number(minute), count])
  if (arrivals.length <= MOST_SPANS) return { arrivalMinutes, arrivals: arrivals.sort(([a], [b]) => a - b) }
  return arrivalsOf(present, SPAN_MINUTES.find((minutes) => minutes > arrivalMinutes) ?? arrivalMinutes * 2)
}

export async function up(db) {
  for (const event of await db('events').select('id', 'tally')) {
    const present = await db('tickets')
      .where({ eventId: event.id, status: 'valid' })
      .whereNotNull('checkedInAt')
      .select('ticketTypeId', 'checkedInAt', 'checkInIdList')
    const usedTwice = present.filter((ticket) => ticket.checkInIdList?.includes(',')).length
    const tally = { ...JSON.parse(event.tally), usedTwice, ...arrivalsOf(present) }
    const byType = countBy(present, (ticket) => ticket.ticketTypeId)
    for (const [id, type] of Object.entries(tally.byType)) type.checkedIn = byType[id] ?? 0
    await db('events')
      .where({ id: event.id })
      .update({ tally: JSON.stringify(tally) })
  }
}

// The earlier counts are all still there.
export async function down() {}
