// What an event and its ticket types accept.
import { z } from 'zod'
import { FORMATS } from '../formats.js'
import { LIMITS } from '../limits.js'
import { isCurrency } from '../money.js'
import { isTimeZone } from '../times.js'
import { blankable, instant, line, priceMinor, ticketTypeId, withoutInvisibles } from './fields.js'

const URL_LENGTH = 2000
// A colon before digits is a port, as in `meet.example:8443/room`.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i
const HTTPS_URL = /^https:\/\/[^\s/?#@\\]+(?:[/?#]\S*)?$/i
// The host as typed is a name or a whole IP address. A URL parser would also take a meeting's number for one.
const HOST =
  /^https:\/\/(?:localhost|(?:[^./?#:]+\.)+[^./?#:\d][^./?#:]+\.?|\d{1,3}(?:\.\d{1,3}){3}|\[[^\]]+\])(?:[:/?#]|$)/i
const NOT_A_LINK = 'Enter the meeting’s link, such as zoom.us/j/123'

const meetingUrl = line(NOT_A_LINK, URL_LENGTH)
  .transform(withoutInvisibles)
  .transform((text) => (SCHEME.test(text) ? text : `https://${text.replace(/^\/\//, '')}`))
  .refine((url) => /^https:/i.test(url), { error: 'Use a link that starts with https://', abort: true })
  .refine((url) => HTTPS_URL.test(url) && HOST.test(url), { error: NOT_A_LINK, abort: true })
  .pipe(z.url(NOT_A_LINK).max(URL_LENGTH, `Use at most ${URL_LENGTH} characters`))

export const capacity = z
  .int('Enter the capacity as a whole number')
  .min(0, 'A capacity cannot be negative')
  .max(LIMITS.capacity, `Use at most ${LIMITS.capacity}`)

const ticketTypeSchema = z.object({
  id: ticketTypeId.nullish(),
  name: line('Enter a name'),
  priceMinor,
  currency: z.string('Choose a currency').trim().toUpperCase().refine(isCurrency, 'Choose a currency'),
  capacity,
})

function noRepeatedTypes(types, context) {
  types.forEach((type, index) => {
    const repeats = (other) => other.name.toLowerCase() === type.name.toLowerCase() || (type.id && other.id === type.id)
    if (types.slice(0, index).some(repeats)) {
      context.addIssue({ code: 'custom', path: [index, 'name'], message: 'This ticket type is listed twice' })
    }
  })
}

export const eventSchema = z
  .object({
    name: line('Enter the event’s name'),
    startAt: instant,
    endAt: instant,
    timeZone: line('Choose a time zone', 64).refine(isTimeZone, 'Choose a time zone'),
    format: z.enum(Object.keys(FORMATS), 'Choose in person or online'),
    venue: blankable(line('Enter the venue', 500)),
    meetingUrl: blankable(meetingUrl),
    joinOpensMinutes: blankable(
      z.int('Enter a whole number of minutes').min(0, 'Enter 0 or more minutes').max(1440, 'Use at most 1440 minutes'),
    ),
    ticketTypes: z
      .array(z.unknown(), 'Add a ticket type')
      .min(1, 'Add a ticket type')
      .max(LIMITS.ticketTypesPerEvent, `Use at most ${LIMITS.ticketTypesPerEvent} ticket types`)
      .pipe(z.array(ticketTypeSchema))
      .superRefine(noRepeatedTypes),
  })
  // Written so that an unreadable time, which has its own message, passes here.
  .refine((event) => !(event.endAt <= event.startAt), { path: ['endAt'], error: 'The end must be after the start' })

/** What an edit or an end does with the announcements and mailings that are scheduled. */
export const scheduledSchema = z.object({
  scheduled: z.enum(['keep', 'move', 'drop'], 'Choose keep, move or drop').default('keep'),
})
