// The one table of what can be done at the door, and of what the server answers.

/** Each type of operation: its name, the permission it needs, and the results that mean it was applied. */
export const OPERATIONS = {
  check_in: { label: 'Check-in', needs: 'workDoor', results: ['checked_in', 'duplicate'] },
  walk_in: { label: 'Walk-in', needs: 'workDoor', results: ['checked_in'] },
  undo: { label: 'Undone check-in', needs: 'undoCheckIn', results: ['undone'] },
  edit: { label: 'Contact change', needs: 'workDoor', results: ['recorded'] },
  print: { label: 'Badge print', needs: 'workDoor', results: ['recorded'] },
}

/** Each result. An operation that was not `applied` changed nothing, and may be sent again under the same id. */
export const RESULTS = {
  checked_in: { applied: true },
  duplicate: { applied: true },
  undone: { applied: true },
  recorded: { applied: true },
  cancelled: { applied: false },
  not_found: { applied: false },
  refused: { applied: false },
}

/** The words for an operation that was not applied, by its result or by the `reason` of a refusal. */
export const REFUSALS = {
  cancelled: 'Ticket cancelled',
  not_found: 'Not for this event',
  ticket_type_full: 'Ticket type full',
  email_exists: 'This e-mail already holds a ticket',
  forbidden: 'Your role does not allow this',
  event_ended: 'This event has ended',
}
