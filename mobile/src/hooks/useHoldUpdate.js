// Keeps a new version of the web app from reloading the page in the middle of something.
import { useEffect } from 'react'
import { holdUpdate } from '../services/updateHolds.js'

/** Holds an update back while `busy`. Only the Event List and the Dashboard need it: all other screens always hold. */
export function useHoldUpdate(busy) {
  useEffect(() => (busy ? holdUpdate() : undefined), [busy])
}
