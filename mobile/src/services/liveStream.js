// Keeps an open event's door and figures current: by its stream, or by asking now and then while that is down.
import { createParser } from 'eventsource-parser'
import { patched } from '@organizer/shared/patches.js'

// The server sends a heartbeat every ten seconds.
const SILENCE_MS = 25_000
const RETRY_MS = [250, 1000, 2000, 5000]
const POLL_MS = 10_000
// A pull is also the phone's sign of life, and sets its clock.
const PULL_MS = 60_000
const TOPICS = ['figures', 'event', 'team', 'announcements', 'gallery', 'mailings']

/**
 * Follows the event until `stop()`. `fetch` must be one that streams. `onFigures` gets the whole figures each time
 * that they are known to hold, and `onStale(topic)` is called for what has to be fetched again.
 */
export function followEvent({ fetch, api, door, eventId, onFigures, onStale }) {
  const topics = {}
  let stopped = false
  let failures = 0
  let attempt, timer, polling

  function expectWithin(millis) {
    clearTimeout(timer)
    timer = setTimeout(() => attempt.abort(), millis)
  }

  function poll() {
    door.pull()
    TOPICS.forEach((topic) => onStale(topic))
  }

  function createReader(feed) {
    let figures = null
    return createParser({
      onEvent({ data }) {
        const message = JSON.parse(data)
        feed.take(message)
        failures = 0
        polling = clearInterval(polling)
        onFigures((figures = patched(figures, message.figures)))
        for (const [topic, revision] of Object.entries(message.topics ?? {})) {
          if (topics[topic] !== revision) onStale(topic)
          topics[topic] = revision
        }
      },
      onComment() {
        feed.alive()
        if (figures) onFigures(figures)
      },
    })
  }

  async function listen({ signal }) {
    await door.ready
    const feed = door.openFeed()
    const url = `${api.serverUrl}/events/${eventId}/stream?${new URLSearchParams(feed.params)}`
    const reply = await fetch(url, { headers: { ...api.headers, Accept: 'text/event-stream' }, signal })
    if (!reply.headers.get('content-type')?.startsWith('text/event-stream')) return
    const parser = createReader(feed)
    const decoder = new TextDecoder()
    const reader = reply.body.getReader()
    for (let part = await reader.read(); !part.done && !signal.aborted; part = await reader.read()) {
      expectWithin(SILENCE_MS)
      api.connection.set({ online: true })
      parser.feed(decoder.decode(part.value, { stream: true }))
    }
  }

  async function connect() {
    const own = (attempt = new AbortController())
    polling ??= setInterval(poll, POLL_MS)
    expectWithin(SILENCE_MS)
    // However it ends, the answer is the same: ask for what may have changed, and try again.
    await listen(own).catch(() => {})
    own.abort()
    if (stopped || own !== attempt) return
    clearTimeout(timer)
    if (failures === 0) poll()
    else door.pull()
    timer = setTimeout(connect, RETRY_MS[failures++] ?? RETRY_MS.at(-1))
  }

  const pulling = setInterval(door.pull, PULL_MS)
  door.pull()
  connect()

  return {
    /** Opens the stream anew at once, as is due when the network has changed. */
    reconnect() {
      attempt.abort()
      connect()
    },

    stop() {
      stopped = true
      clearTimeout(timer)
      clearInterval(polling)
      clearInterval(pulling)
      attempt.abort()
    },
  }
}
