// In a browser the inner screens are fetched after the first screen shows, all at once, so that none is missing
// when the network goes.
import { once } from 'es-toolkit'
import { createStore } from '../utils/store.js'

const RETRY_MS = 2000

/** `screens` is null until they have come. `failed` says that a try has failed. */
export const innerScript = createStore({ screens: null, failed: false })

async function load() {
  try {
    // On a weak link the first screen's fonts go first.
    await document.fonts.ready
    innerScript.set({ screens: await import('./innerScreens.web.js') })
  } catch {
    innerScript.set({ failed: true })
    setTimeout(load, RETRY_MS)
  }
}

/** Starts fetching them, and keeps trying. */
export const loadInnerScript = once(load)
