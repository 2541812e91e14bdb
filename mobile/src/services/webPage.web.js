// What a page must do to behave like an installed app: start offline, update itself, and keep its data.
import { once } from 'es-toolkit'
import { activeTab } from '../database/activeTab'
import { onNetworkHint } from './network.js'
import { isUpdateHeld } from './updateHolds.js'

const CHECK_MS = 60_000
const UNTOUCHED_MS = 3000
const LOOK_MS = 1000

function watchForQuiet() {
  let touchedAt = -Infinity
  for (const type of ['pointerdown', 'keydown', 'scroll']) {
    addEventListener(type, () => (touchedAt = performance.now()), { capture: true, passive: true })
  }
  // A tab that was left must not reload, or it would take the app from the one in use.
  return () => activeTab.get().active && !isUpdateHeld() && performance.now() - touchedAt > UNTOUCHED_MS
}

/** Stores the app on the phone, where the browser allows it, and lets each new version take over at a quiet moment. */
export const keepOffline = once(() => {
  const { serviceWorker } = navigator
  if (!serviceWorker || process.env.NODE_ENV !== 'production') return
  const isQuiet = watchForQuiet()
  let registration = null
  let next = null

  async function check() {
    registration = await serviceWorker.register('/app/sw.js', { scope: '/' })
    await registration.update()
  }
  // It fails offline and under a certificate that the phone does not trust. The app runs all the same.
  const reachServer = () =>
    check().then(
      () => true,
      () => false,
    )

  // A new version may have to download its roster again, so it also waits for the server.
  async function takeOverIfQuiet() {
    if (registration?.active) next = registration.waiting ?? next
    if (next && isQuiet() && (await reachServer()) && isQuiet()) {
      if (next.state === 'activated') location.reload()
      else next.postMessage({ type: 'SKIP_WAITING' })
    }
    setTimeout(takeOverIfQuiet, LOOK_MS)
  }

  reachServer()
  onNetworkHint(reachServer)
  setInterval(reachServer, CHECK_MS)
  takeOverIfQuiet()
})

/** Asks the browser not to clear the queue and the rosters when the phone runs short of room. */
export function keepStoredData() {
  navigator.storage?.persist?.().catch(() => {})
}

/** Has the browser ask before the page is closed or reloaded, until the function that it gives is called. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault()
  addEventListener('beforeunload', ask)
  return () => removeEventListener('beforeunload', ask)
}
