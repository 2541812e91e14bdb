// Keeps an event's stream of figures open, and says when it drops.
import { createParser } from 'eventsource-parser'

// The server sends a heartbeat every ten seconds.
const SILENCE_MS = 25_000
const RETRY_MS = [250, 1000, 2000, 5000]

/** Listens until the returned function is called. `fetch` must be one that streams. */
export function watchFigures({ fetch, api, eventId, onFigures, onAlive, onDrop }) {
  let stopped = false
  let failures = 0
  let attempt
  let timer

  function expectWithin(millis) {
    clearTimeout(timer)
    timer = setTimeout(() => attempt.abort(), millis)
  }

  async function listen() {
    const url = `${api.serverUrl}/events/${eventId}/stream`
    const reply = await fetch(url, { headers: { ...api.headers, Accept: 'text/event-stream' }, signal: attempt.signal })
    if (!reply.headers.get('content-type')?.startsWith('text/event-stream')) return
    const parser = createParser({
      onEvent({ data }) {
        failures = 0
        onFigures(JSON.parse(data))
      },
      onComment: onAlive,
    })
    const decoder = new TextDecoder()
    const reader = reply.body.getReader()
    for (let part = await reader.read(); !part.done && !stopped; part = await reader.read()) {
      expectWithin(SILENCE_MS)
      api.connection.set({ online: true })
      parser.feed(decoder.decode(part.value, { stream: true }))
    }
  }

  async function connect() {
    attempt = new AbortController()
    expectWithin(SILENCE_MS)
    // However it ends, the answer is the same: say so and try again.
    await listen().catch(() => {})
    attempt.abort()
    clearTimeout(timer)
    if (stopped) return
    onDrop({ first: failures === 0 })
    timer = setTimeout(connect, RETRY_MS[failures++] ?? RETRY_MS.at(-1))
  }
  connect()

  return () => {
    stopped = true
    clearTimeout(timer)
    attempt.abort()
  }
}
