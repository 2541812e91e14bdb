// Turns an event into the texts of its form, and those texts back into an event that the shared rules have checked.
import { omit } from 'es-toolkit'
import { z } from 'zod'
import { DEFAULT_JOIN_OPENS_MINUTES, foreignFields } from '@organizer/shared/formats.js'
import { moneyText, parseMoney } from '@organizer/shared/money.js'
import { eventSchema } from '@organizer/shared/schemas/events.js'
import { DAY, fromWallTime, isTimeZone, toIso, toWallTime, zoneLabel } from '@organizer/shared/times.js'
import { likelyCurrency } from './currencies.js'
import { wholeNumber } from '../wholeNumber.js'

/** The form of a new event: tomorrow morning, in person, with one free ticket type. */
export function newEventValues(timeZone, now) {
  const [tomorrow] = toWallTime(now + DAY, timeZone).split('T')
  return {
    format: 'in_person',
    name: '',
    venue: '',
    meetingUrl: '',
    joinOpensMinutes: String(DEFAULT_JOIN_OPENS_MINUTES),
    startAt: `${tomorrow}T10:00`,
    endAt: `${tomorrow}T12:00`,
    timeZone,
    ticketTypes: [{ name: 'General', price: '0', currency: likelyCurrency(timeZone), capacity: '100' }],
  }
}

/** The form of a stored event, which holds the fields of every format. */
export function storedEventValues({ format, name, venue, meetingUrl, joinOpensMinutes, timeZone, ...event }) {
  return {
    format,
    name,
    venue: venue ?? '',
    meetingUrl: meetingUrl ?? '',
    joinOpensMinutes: String(joinOpensMinutes),
    startAt: toWallTime(event.startAt, timeZone),
    endAt: toWallTime(event.endAt, timeZone),
    timeZone,
    ticketTypes: event.ticketTypes.map(({ priceMinor, capacity, ...type }) => ({
      ...type,
      price: moneyText(priceMinor, type.currency),
      capacity: String(capacity),
    })),
  }
}

/** The end's wall time once the start has moved, for an event of the same length. */
export function movedEnd(endAt, { from, to }) {
  const onClock = (wallTime) => fromWallTime(wallTime, 'UTC')
  return toWallTime(onClock(endAt) + onClock(to) - onClock(from), 'UTC')
}

function readTime(values, name, stored, refuse) {
  const { [name]: wallTime, timeZone } = values
  // An untouched time keeps its instant, since a clock shows some times twice in autumn.
  if (stored?.timeZone === timeZone && toWallTime(stored[name], timeZone) === wallTime) return stored[name]
  if (!wallTime) return refuse([name], 'Choose a date and time')
  if (!isTimeZone(timeZone)) return `${wallTime}:00Z`
  const skipped = `This time does not exist in ${zoneLabel(timeZone)}, because the clocks go forward. Choose another.`
  return toIso(fromWallTime(wallTime, timeZone)) ?? refuse([name], skipped)
}

function readType({ price, capacity, ...type }, index, refuse) {
  const { minor = 0, error } = parseMoney(price, type.currency)
  if (error) refuse(['ticketTypes', index, 'price'], error)
  return { ...type, priceMinor: minor, capacity: wholeNumber(capacity) }
}

// The rules compare times and type names only when all else is right, so these are also checked among right values.
function comparedFields({ format, startAt, endAt, ticketTypes }) {
  const typeNamed = ({ name }, index) => ({
    name: name.trim() || `#${index}`,
    priceMinor: 0,
    currency: 'EUR',
    capacity: 0,
  })
  return { name: '#', timeZone: 'UTC', format, startAt, endAt, ticketTypes: ticketTypes.map(typeNamed) }
}

/** Checks the form's values, and gives the API's fields without the other format's. `stored` is the event being edited. */
export function eventFormSchema(stored) {
  return z.any().transform((values, context) => {
    const refuse = (path, message) => void context.addIssue({ code: 'custom', path, message })
    const typed = {
      ...values,
      joinOpensMinutes: wholeNumber(values.joinOpensMinutes),
      startAt: readTime(values, 'startAt', stored, refuse),
      endAt: readTime(values, 'endAt', stored, refuse),
      ticketTypes: values.ticketTypes.map((type, index) => readType(type, index, refuse)),
    }
    const { data, error } = eventSchema.safeParse(omit(typed, foreignFields(values.format)))
    if (data) return { ...data, startAt: toIso(data.startAt), endAt: toIso(data.endAt) }
    const compared = eventSchema.safeParse(comparedFields(typed)).error?.issues ?? []
    for (const { path, message } of [...error.issues, ...compared]) refuse(path, message)
    return z.NEVER
  })
}
