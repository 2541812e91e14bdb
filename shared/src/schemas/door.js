// What the door's operations accept.
import { z } from 'zod'
import { isTempCode } from '../codes.js'
import { OPERATIONS } from '../doorOperations.js'
import { contactSchema, countryCode, email, instant, line, scannedText, ticketTypeId } from './fields.js'

const editSchema = contactSchema.extend({ allowDuplicateEmail: z.boolean().nullish() })
const walkInContactSchema = editSchema.extend({ lastName: line('Enter a last name'), email, countryCode })
const operationId = z.guid('Give each operation a UUID').toLowerCase()
const tempCode = scannedText.toUpperCase().refine(isTempCode, 'Give TMP and 9 code characters')

export const walkInSchema = walkInContactSchema.extend({ ticketTypeId })

/** The rules for this ticket's contact fields. A walk-in keeps those that their form required. */
export function contactSchemaFor(ticket) {
  return ticket.source === 'walk_in' ? walkInContactSchema : editSchema
}

const operation = (type, shape) => z.object({ id: operationId, type: z.literal(type), at: instant, ...shape })

export const operationSchema = z.discriminatedUnion(
  'type',
  [
    operation('check_in', {
      code: scannedText,
      method: z
        .enum(['scan', 'manual'])
        .nullish()
        .transform((method) => method ?? 'scan'),
      tempCode: tempCode.nullish(),
    }),
    operation('undo', {
      code: scannedText,
      checkInIds: z.array(operationId).max(100).nullish(),
      seenRevision: z.int().min(0).nullish(),
    }),
    operation('walk_in', { ...walkInSchema.shape, tempCode }),
    operation('edit', { code: scannedText, ...editSchema.partial().shape }),
    operation('print', { code: scannedText, printResult: z.enum(['ok', 'failed']) }),
  ],
  `Give one of the types ${Object.keys(OPERATIONS).join(', ')}`,
)

export const batchSchema = z.object({
  deviceId: line('Give a deviceId'),
  operations: z.array(z.unknown(), 'Give a list of operations'),
})
