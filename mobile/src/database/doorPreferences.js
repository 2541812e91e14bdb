// How this phone works the door: its badge size and printer, whether a check-in prints, and whether verdicts sound.
import { z } from 'zod'
import { BADGE_SIZES, DEFAULT_BADGE_SIZE } from '../constants/badgeSizes.js'
import { storage } from './storage'

const KEY = 'device/badge'

const schema = z.object({
  size: z.enum(Object.keys(BADGE_SIZES)).catch(DEFAULT_BADGE_SIZE),
  printer: z.object({ name: z.string(), url: z.string() }).nullable().catch(null),
  printAfterCheckIn: z.boolean().catch(false),
  muted: z.boolean().catch(false),
})

/** `{ size, printer, printAfterCheckIn, muted }`, with the default for whatever cannot be read. */
export function loadDoorPreferences() {
  return storage
    .getItem(KEY)
    .then((text) => schema.parse(JSON.parse(text)))
    .catch(() => schema.parse({}))
}

/** Stores all of them. */
export function saveDoorPreferences(preferences) {
  return storage.setItem(KEY, JSON.stringify(preferences))
}
