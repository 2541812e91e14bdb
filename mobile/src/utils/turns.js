// Orders asynchronous work.

/** Gives `inTurn(work)`, which starts each piece of work when the one before has ended. */
export function createTurns() {
  let last = Promise.resolve()
  return (work) => {
    const result = last.then(work)
    last = result.catch(() => {})
    return result
  }
}

/**
 * A job that never runs twice at once. `run()` during a run asks for one more, and resolves when the job rests,
 * with whether it succeeded. After a failure it tries again by itself, waiting each of `retryMs` and then the last.
 */
export function createJob(work, retryMs) {
  let running = null
  let wanted = false
  let stopped = false
  let failures = 0
  let timer

  async function loop() {
    while (wanted && !stopped) {
      wanted = false
      failures = await work().then(
        () => 0,
        () => failures + 1,
      )
    }
    running = null
    if (failures > 0 && !stopped) timer = setTimeout(run, retryMs[failures - 1] ?? retryMs.at(-1))
    return failures === 0
  }

  function run() {
    if (stopped) return Promise.resolve(false)
    clearTimeout(timer)
    wanted = true
    return (running ??= loop())
  }

  function stop() {
    stopped = true
    clearTimeout(timer)
  }

  return { run, stop }
}
