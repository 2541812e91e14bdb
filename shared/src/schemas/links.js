// What the form that mails attendees their links accepts.
import { z } from 'zod'
import { blankable, paragraph } from './fields.js'

export const NOTE_LENGTH = 1000

export const linkMailSchema = z.object({
  to: z.enum(['unsent', 'all'], 'Choose everyone, or only those not yet sent'),
  note: blankable(paragraph('Write the note as text', NOTE_LENGTH)),
})
