// What a mailing to an event's attendees accepts.
import { z } from 'zod'
import { AUDIENCES, MAILING_KINDS, timingFault } from '../mailings.js'
import { blankable, instant, paragraph } from './fields.js'

export const MAILING_NOTE_LENGTH = 1000

/** The rules for a mailing of this event, checked at `now`. No `sendAt` means at once. */
export function mailingSchema(event, now) {
  return z
    .object({
      to: z.enum(AUDIENCES, 'Choose all, unsent, absent or present'),
      kind: z.enum(Object.keys(MAILING_KINDS), 'Choose a kind of mailing').default('links'),
      note: blankable(paragraph('Write the note as text', MAILING_NOTE_LENGTH)),
      sendAt: blankable(instant.refine((at) => at > now, 'Choose a time in the future')),
    })
    .superRefine(({ kind, sendAt }, context) => {
      const message = timingFault(kind, event, sendAt ?? now)
      if (message) context.addIssue({ code: 'custom', path: ['sendAt'], message })
    })
}
