// What the door's operations accept, and the words for the ones that are turned down.
import { z } from 'zod'
import { isTempCode } from '../codes.js'
import { contactSchema, countryCode, email, instant, line, scannedText, ticketTypeId } from './fields.js'

export const REFUSALS = {
  ticket_type_full: 'Ticket type full',
  email_exists: 'This e-mail already holds a ticket',
  forbidden: 'Your role does not allow this',
  event_ended: 'This event has ended',
  not_found: 'Not for this event',
  cancelled: 'Ticket cancelled',
}

export const walkInSchema = contactSchema.extend({
  lastName: line('Enter a last name'),
  email,
  ticketTypeId,
  countryCode,
  allowDuplicateEmail: z.boolean().nullish(),
})

const operation = (type, shape) =>
  z.object({ id: z.guid('Give each operation a UUID').toLowerCase(), type: z.literal(type), at: instant, ...shape })

export const operationSchema = z.discriminatedUnion(
  'type',
  [
    operation('check_in', {
      code: scannedText,
      method: z
        .enum(['scan', 'manual'])
        .nullish()
        .transform((method) => method ?? 'scan'),
    }),
    operation('undo', { code: scannedText, seenRevision: z.int().min(0).nullish() }),
    operation('walk_in', {
      ...walkInSchema.shape,
      tempCode: scannedText.toUpperCase().refine(isTempCode, 'Give TMP and 9 code characters'),
    }),
    operation('edit', { code: scannedText, ...contactSchema.partial().shape }),
    operation('print', { code: scannedText, printResult: z.enum(['ok', 'failed']) }),
  ],
  'Give an operation of type check_in, undo, walk_in, edit or print',
)

export const batchSchema = z.object({
  deviceId: line('Give a deviceId'),
  operations: z.array(z.unknown(), 'Give a list of operations'),
})
