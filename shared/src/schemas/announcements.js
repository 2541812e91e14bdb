// What an announcement and an attendee's push token accept.
import { z } from 'zod'
import { OVERRUN } from '../eventStatus.js'
import { toMillis } from '../times.js'
import { blankable, instant, line, paragraph } from './fields.js'

export const TOPIC_LABELS = { session: 'Session', speaker: 'Speaker', general: 'General' }
export const TITLE_LENGTH = 60
export const BODY_LENGTH = 500

/** The rules for an announcement of this event, checked at `now`. No `sendAt` means at once. */
export function announcementSchema(event, now) {
  return z.object({
    title: line('Enter a title', TITLE_LENGTH),
    body: paragraph('Enter a message', BODY_LENGTH),
    topic: z.enum(Object.keys(TOPIC_LABELS), 'Choose a topic'),
    sessionName: blankable(line('Enter the session’s name')),
    sendAt: blankable(
      instant
        .refine((at) => at > now, 'Choose a time in the future')
        .refine((at) => at < toMillis(event.endAt) + OVERRUN, 'Choose a time less than 24 hours after the event ends'),
    ),
  })
}

export const pushTokenSchema = z.object({ pushToken: line('Give a pushToken, or null for none', 512).nullable() })
