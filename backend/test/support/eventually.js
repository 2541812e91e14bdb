// Waits for something that happens in the background.
import { setTimeout as sleep } from 'node:timers/promises'

/** Runs `check` until it stops throwing and gives its value. After the time limit its error is thrown. */
export async function eventually(check, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await sleep(20)
    }
  }
}
