// The cursor of a paged list: the number that the list is ordered by, and the id that breaks ties.
import { z } from 'zod'

const UNREADABLE = 'This cursor cannot be read'

/** A query's `cursor`, which is absent or empty for the first page. */
export const cursorField = z
  .string(UNREADABLE)
  .regex(/^(\d{1,15}_[\da-f-]{1,36})?$/, UNREADABLE)
  .optional()

/** A query's `seen`: the checkpoints of an event that the caller was given, with commas between them. */
export const seenField = z
  .string()
  .regex(/^(\d{1,15}_[\da-f]{1,12}(,|$)){0,100}$/, 'These checkpoints cannot be read')
  .optional()
  .transform((text) => text?.split(',').filter(Boolean) ?? [])
