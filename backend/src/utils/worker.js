// A background job that runs now and then, and sooner when it is woken.
import { setTimeout as sleep } from 'node:timers/promises'

/**
 * Runs `work(signal)` every `everyMs`, one run at a time and at least `restMs` apart. A failed run is logged
 * and the job goes on. `stop()` aborts the signal and waits for the run under way.
 */
export function startWorker(work, { everyMs, restMs = 0, log }) {
  const stopping = new AbortController()
  let woken = false
  let interrupt = () => {}

  const idle = () =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, everyMs - restMs)
      interrupt = () => resolve(clearTimeout(timer))
    })

  async function loop() {
    while (!stopping.signal.aborted) {
      woken = false
      await work(stopping.signal).catch((err) => log.error({ err }, 'A background job failed'))
      await sleep(restMs)
      if (!woken) await idle()
    }
  }
  const running = loop()

  function wake() {
    woken = true
    interrupt()
  }

  function stop() {
    stopping.abort()
    wake()
    return running
  }

  return { wake, stop }
}
