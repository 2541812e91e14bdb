// A checkpoint names one state of an event. A restored backup lacks the later ones, whatever has happened since,
// because each holds a random stamp beside its revision.
import { randomUUID } from 'node:crypto'
import { difference } from 'es-toolkit'
import { selectIn } from '../../db/bulk.js'
import { conflict } from '../../utils/apiError.js'

/** The stamp of a new state. */
export const newStamp = () => randomUUID().slice(-12)

/** The checkpoint of an event's row. */
export const checkpointOf = ({ revision, stamp }) => `${revision}_${stamp}`

/** Those of `checkpoints` that the event has never been in. */
export async function unknownCheckpoints(db, event, checkpoints) {
  const earlier = checkpoints.filter((checkpoint) => checkpoint !== checkpointOf(event))
  const revisions = earlier.map((checkpoint) => parseInt(checkpoint))
  const rows = await selectIn(() => db('checkpoints').where({ eventId: event.id }), 'revision', revisions)
  return difference(earlier, rows.map(checkpointOf))
}

/** The 409 for a client that has seen a state which the event's history lacks. */
export const restored = () => conflict('restored', 'The server was restored from a backup. Load the tickets anew.')

/** Throws that, unless the event has been in each state that a client has `seen`. */
export async function assertSameHistory(db, event, seen) {
  if ((await unknownCheckpoints(db, event, seen)).length > 0) throw restored()
}
