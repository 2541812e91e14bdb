// A phone's stream, moved by hand: the server's real messages go to the door's real feed, each after a wait.
import { unknownCheckpoints } from '../../../../backend/src/services/events/checkpoints.js'
import { loadEvent } from '../../../../backend/src/services/events/events.js'
import { createMessages } from '../../../../backend/src/services/events/liveMessages.js'

/** Gives `move(phone)`, which opens the phone's stream, makes its next message, or delivers the one on its way. */
export function createStreams({ server, event, note }) {
  const parts = server.app.locals

  async function open({ app, role }, row) {
    const feed = app.door.openFeed()
    const { cursor, seen } = feed.params
    const unknown = await unknownCheckpoints(parts.db, row, seen.split(',').filter(Boolean))
    return unknown.length === 0 ? { feed, role, hasCursor: true, told: { checkpoint: null, cursor } } : null
  }

  async function withNextMessage(stream, row) {
    const next = await createMessages(parts, row)(stream)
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
    const row = await loadEvent(parts.db, event.id)
    return stream ? withNextMessage(stream, row) : open(phone, row)
  }

  return async (phone) => {
    if (phone.app.door?.state.get().loaded) phone.app.stream = await nextState(phone)
  }
}
