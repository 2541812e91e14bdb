// A phone's stream, moved by hand: the server's real messages go to the door's real feed, each after a wait.
import { loadEvent } from '../../../../backend/src/services/events/events.js'
import { createMessages } from '../../../../backend/src/services/events/liveMessages.js'

/** Gives `move(phone)`, which opens the phone's stream, makes its next message, or delivers the one on its way. */
export function createStreams({ server, event, note }) {
  const parts = server.app.locals

  function open({ app, role }) {
    const feed = app.door.openFeed()
    const { cursor, seen } = feed.params
    return { feed, role, hasCursor: true, told: { seen: seen.split(',').filter(Boolean), cursor } }
  }

  async function withNextMessage(stream) {
    const next = await createMessages(parts, await loadEvent(parts.db, event.id))(stream)
    return next && { ...stream, told: next.told, message: JSON.parse(next.bytes.subarray('data:'.length)) }
  }

  function deliver({ message, ...stream }, phone) {
    try {
      stream.feed.take(message)
    } catch {
      return null
    }
    note('stream message', phone)
    return stream
  }

  async function nextState(phone) {
    const { stream } = phone.app
    if (stream?.message) return deliver(stream, phone)
    if (phone.offline || phone.signedOut || !phone.role) return null
    return stream ? withNextMessage(stream) : open(phone)
  }

  return async (phone) => {
    if (phone.app.door?.state.get().loaded) phone.app.stream = await nextState(phone)
  }
}
