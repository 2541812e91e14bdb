// A checkpoint names one state of an event. A restored backup lacks the later ones, whatever has happened since,
// because each holds a random stamp beside its revision.
import { randomUUID } from 'node:crypto'
import { conflict } from '../../utils/apiError.js'

/** The stamp of a new state. */
export const newStamp = () => randomUUID().slice(-12)

/** The checkpoint of an event's row. */
export const checkpointOf = ({ revision, stamp }) => `${revision}_${stamp}`

/** Those of `checkpoints` that the event has never been in. */
export async function unknownCheckpoints(db, event, checkpoints) {
  const earlier = checkpoints.filter((checkpoint) => checkpoint !== checkpointOf(event))
  if (earlier.length === 0) return []
  const rows = await db('checkpoints')
    .where({ eventId: event.id })
    .whereIn('revision', [...new Set(earlier.map((checkpoint) => parseInt(checkpoint)))])
  const known = new Set(rows.map(checkpointOf))
  return earlier.filter((checkpoint) => !known.has(checkpoint))
}

/** Throws 409 when a client has `seen` a state that the event's history lacks. */
export async function assertSameHistory(db, event, seen) {
  if ((await unknownCheckpoints(db, event, seen)).length > 0)
    throw conflict('restored', 'The server was restored from a backup. Load the tickets anew.')
}
