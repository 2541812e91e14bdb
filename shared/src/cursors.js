// A roster's cursor is a revision and a ticket id, since the tickets of one transaction share their revision.

/** The cursor that lies past every ticket of this revision. */
export const cursorPast = (revision) => `${revision + 1}_0`

/** A cursor's `[revision, id]`. The empty one lies before all tickets. */
export function readCursor(cursor) {
  const [revision, id = ''] = cursor.split('_')
  return [Number(revision), id]
}

/** Whether `cursor` lies before `other`. */
export function isBefore(cursor, other) {
  const [[revision, id], [otherRevision, otherId]] = [readCursor(cursor), readCursor(other)]
  return revision === otherRevision ? id < otherId : revision < otherRevision
}
