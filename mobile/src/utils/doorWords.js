// How the door's verdicts, statuses and check-ins are put into words.
import { REFUSALS } from '@organizer/shared/schemas/door.js'
import { formatTime } from '@organizer/shared/times.js'

export const VERDICTS = {
  checked_in: { title: 'Checked in', tone: 'green', icon: 'check-circle' },
  duplicate: { title: 'Already checked in', tone: 'amber', icon: 'alert-triangle' },
  cancelled: { title: REFUSALS.cancelled, tone: 'red', icon: 'slash' },
  not_found: { title: REFUSALS.not_found, tone: 'red', icon: 'x-circle' },
  incomplete: { title: 'The list is incomplete', tone: 'grey', icon: 'download-cloud' },
  not_saved: { title: 'Not checked in', tone: 'red', icon: 'hard-drive' },
}

/** The clock time, with the day when that is not today. */
export function whenText(instant, zone, now) {
  const isToday = formatTime(instant, zone, 'date') === formatTime(now, zone, 'date')
  return isToday ? formatTime(instant, zone) : `${formatTime(instant, zone)} on ${formatTime(instant, zone, 'day')}`
}

/** Who or what made a check-in. */
export const byText = (method, name) => (method === 'link' ? 'by join link' : `by ${name}`)

/** When and by whom a ticket was checked in, as `at 09:12 by Sam`. */
export function arrivalText({ checkedInAt, checkInMethod, checkedInByName }, zone, now) {
  return `at ${whenText(checkedInAt, zone, now)} ${byText(checkInMethod, checkedInByName)}`
}

/** A verdict's `{ title, tone, icon, note }`. */
export function describeVerdict({ kind, ticket, listAt, problem }, zone, now) {
  const words = VERDICTS[kind]
  switch (kind) {
    case 'duplicate':
      return { ...words, title: `${words.title} ${arrivalText(ticket, zone, now)}` }
    case 'not_found':
      return {
        ...words,
        note: listAt
          ? `The server did not answer. This phone’s list is from ${whenText(listAt, zone, now)}, so a ticket sold since then is missing.`
          : 'No ticket here has this code. Try searching for the name.',
      }
    case 'incomplete':
      return {
        ...words,
        note: 'This phone has not downloaded every ticket yet, so this one may be valid. Find a network and scan it again.',
      }
    case 'turned_down':
      return {
        ...VERDICTS.not_found,
        title: problem.message,
        note: 'The server turned this scan down. It is under Needs attention.',
      }
    case 'not_saved':
      return {
        ...words,
        note: 'The ticket is valid, but this phone’s storage is full. Free some space and scan it again.',
      }
    default:
      return words
  }
}

/** A ticket's status as a Tag's props, in the words of the event's format. */
export function statusTag(ticket, format) {
  if (ticket.status === 'cancelled') return { label: 'Cancelled', tone: 'red', icon: 'slash' }
  return ticket.checkedInAt
    ? { label: format.words.present, tone: 'green', icon: 'check' }
    : { label: format.words.absent, tone: 'grey' }
}

/** The name of a ticket's type. */
export const typeNameOf = (event, ticket) => event.ticketTypes.find((type) => type.id === ticket.ticketTypeId)?.name

export const OPERATION_NAMES = {
  check_in: 'Check-in',
  walk_in: 'Walk-in',
  undo: 'Undone check-in',
  edit: 'Contact change',
  print: 'Badge print',
}

const OUTCOMES = {
  ...VERDICTS,
  beaten: { title: 'Also scanned at another door', tone: 'amber', icon: 'copy' },
  print_failed: { title: 'Print failed: tap to retry', tone: 'red', icon: 'printer' },
}
const DONE = {
  check_in: VERDICTS.checked_in,
  walk_in: { ...VERDICTS.checked_in, title: 'Walk-in', icon: 'user-plus' },
  undo: { title: 'Check-in undone', tone: 'grey', icon: 'rotate-ccw' },
  edit: { title: 'Contact changed', tone: 'indigo', icon: 'edit-2' },
  print: { title: 'Badge printed', tone: 'indigo', icon: 'printer' },
}

/** The `{ title, tone, icon }` of a row in the phone's history. */
export function describeHistoryRow({ type, outcome }) {
  return (outcome !== 'checked_in' && OUTCOMES[outcome]) || DONE[type]
}
