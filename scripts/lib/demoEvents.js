// The demo's invented events: a conference in a hall and a webinar, both under way.
import { randomUUID } from 'node:crypto'
import { HOUR, MINUTE, toIso } from '../../shared/src/times.js'

const FIRST = ['Ana', 'Łukasz', 'Priya', 'Søren', 'Nia', 'Mateo', 'Yuki', 'Siobhán', 'Omar', 'Mei', 'Jonas']
const LAST = [
  'López',
  'Wrona',
  'Nair',
  'Holm',
  'Okafor',
  'Strauß',
  'Tanaka',
  'O’Brien',
  'Haddad',
  'Chen',
  'Diallo',
  'Rossi',
  'Silva',
]
const COMPANIES = ['Olmo Studio', 'Kite', null, 'Nordlys', 'R&D Labs']
const COUNTRIES = ['ES', 'PL', 'IN', 'DK', 'NG', 'JP', 'IE']

const type = (name, priceMinor, capacity) => ({ name, priceMinor, currency: 'EUR', capacity })

async function addEvent(call, fields, { sold, present }) {
  const start = Math.floor(Date.now() / (15 * MINUTE)) * 15 * MINUTE
  const timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone
  const event = await call('/events', { startAt: toIso(start), endAt: toIso(start + 6 * HOUR), timeZone, ...fields })
  const registrations = Array.from({ length: sold }, (_, index) => ({
    externalId: `demo-${index}`,
    ticketTypeId: event.ticketTypes.at(index % 6 === 5 ? -1 : 0).id,
    firstName: FIRST[index % FIRST.length],
    lastName: LAST[index % LAST.length],
    email: `guest${index + 1}@example.com`,
    company: COMPANIES[index % COMPANIES.length],
    countryCode: COUNTRIES[index % COUNTRIES.length],
    soldAt: toIso(start - Math.round(index ** 1.7 * 4) * MINUTE),
  }))
  const { tickets } = await call(`/events/${event.id}/registrations`, { registrations })
  const operations = tickets.slice(sold - present).map(({ code }, index) => {
    return {
      id: randomUUID(),
      type: 'check_in',
      // Two cycles add up to a rush in the middle.
      at: toIso(Date.now() - ((index % 7) * 3 + (index % 5) * 4) * MINUTE),
      code,
      method: index % 7 ? 'scan' : 'manual',
    }
  })
  await call(`/events/${event.id}/checkins`, { deviceId: 'Demo door', operations })
  return { event, waiting: tickets.slice(0, sold - present) }
}

/** Creates both through `call(path, body)`, a signed-in POST. Gives each `event` with its tickets still `waiting`. */
export async function addDemoEvents(call) {
  const hall = {
    name: 'Harbour Summit',
    format: 'in_person',
    venue: 'Dock Hall, Pier 4',
    ticketTypes: [type('General', 2500, 150), type('VIP', 12_000, 25)],
  }
  const webinar = {
    name: 'Designing for bad Wi-Fi',
    format: 'online',
    meetingUrl: 'https://meet.example/bad-wifi',
    ticketTypes: [type('Seat', 0, 100)],
  }
  return {
    hall: await addEvent(call, hall, { sold: 120, present: 47 }),
    webinar: await addEvent(call, webinar, { sold: 40, present: 3 }),
  }
}
