// How the door's verdicts, statuses and history are put into words. None speaks of scanning, which online events lack.
import { OPERATIONS, REFUSALS } from '@organizer/shared/doorOperations.js'
import { counted } from '@organizer/shared/text.js'
import { formatWhen } from '@organizer/shared/times.js'

export const VERDICTS = {
  checked_in: { title: 'Checked in', tone: 'green', icon: 'check-circle' },
  duplicate: { title: 'Already checked in', tone: 'amber', icon: 'alert-triangle' },
  needs_attention: { title: 'Needs attention', tone: 'amber', icon: 'alert-circle' },
  cancelled: { title: REFUSALS.cancelled, tone: 'red', icon: 'slash' },
  not_found: { title: REFUSALS.not_found, tone: 'red', icon: 'x-circle' },
  incomplete: { title: 'The list is incomplete', tone: 'grey', icon: 'download-cloud' },
  not_saved: { title: 'Not checked in', tone: 'red', icon: 'hard-drive' },
}

/** Who or what made a check-in. */
export const byText = (method, name) => (method === 'link' ? 'by join link' : `by ${name}`)

/** When and by whom a ticket was checked in, as `at 09:12 by Sam`. */
export function arrivalText({ checkedInAt, checkInMethod, checkedInByName }, zone, now) {
  return `at ${formatWhen(checkedInAt, zone, now)} ${byText(checkInMethod, checkedInByName)}`
}

function adviceOn({ kind, ticket, rosterAt, asking }, when) {
  if (asking) return 'This phone does not have the code, and is asking the server.'
  switch (kind) {
    case 'not_found':
      return rosterAt
        ? `The server did not answer. This phone’s list is from ${when(rosterAt)}, so a ticket sold since then is missing.`
        : 'No ticket here has this code.'
    case 'incomplete':
      return 'This phone has not downloaded every ticket yet, so this one may be valid. Find a network and try it again.'
    case 'needs_attention':
      return `The server turned this walk-in down: ${ticket.problem.message}`
    case 'not_saved':
      return 'The ticket is valid, but this phone’s storage is full. Free some space and try it again.'
  }
}

/** A verdict's `{ title, tone, icon, advice }`. One with a `problem` is a green that the server turned down. */
export function describeVerdict(verdict, zone, now) {
  const { kind, ticket, problem } = verdict
  if (problem) {
    const advice = 'The server turned this check-in down. It is under Needs attention.'
    return { ...VERDICTS.not_found, title: problem.message, advice }
  }
  const words = VERDICTS[kind]
  const title = kind === 'duplicate' ? `${words.title} ${arrivalText(ticket, zone, now)}` : words.title
  return { ...words, title, advice: adviceOn(verdict, (instant) => formatWhen(instant, zone, now)) }
}

/** A ticket's status as a Tag's props, in the words of the event's format. */
export function statusTag(ticket, format) {
  if (ticket.problem) return { label: VERDICTS.needs_attention.title, tone: 'amber', icon: 'alert-circle' }
  if (ticket.status === 'cancelled') return { label: 'Cancelled', tone: 'red', icon: 'slash' }
  return ticket.checkedInAt
    ? { label: format.words.present, tone: 'green', icon: 'check' }
    : { label: format.words.absent, tone: 'grey' }
}

/** Whether a ticket would be green now. */
export const isExpected = (ticket) => ticket.status === 'valid' && !ticket.checkedInAt && !ticket.problem

/** Whether two doors let a ticket in. */
export const isUsedTwice = (ticket) => ticket.checkInIds.length > 1

/** The name of a ticket's type. */
export const typeNameOf = (event, ticket) => event.ticketTypes.find((type) => type.id === ticket.ticketTypeId)?.name

/** The name of a type of operation. One that is not known was stored by a newer version of the app. */
export const operationName = (type) => OPERATIONS[type]?.label ?? 'Unknown action'

/** A history row's words by its type. Android and browsers do not say whether a print came out. */
export const DONE = {
  check_in: VERDICTS.checked_in,
  walk_in: { ...VERDICTS.checked_in, title: 'Walk-in', icon: 'user-plus' },
  undo: { title: 'Check-in undone', tone: 'grey', icon: 'rotate-ccw' },
  edit: { title: 'Contact changed', tone: 'indigo', icon: 'edit-2' },
  print: { title: 'Badge print started', tone: 'indigo', icon: 'printer' },
}
const UNKNOWN = { title: operationName(), tone: 'grey', icon: 'help-circle' }
const USED_TWICE = { title: 'Also checked in at another door', tone: 'amber', icon: 'copy' }
const OUTLASTED = { ...USED_TWICE, title: 'Undone, but another door’s check-in still counts', icon: 'rotate-ccw' }
const PRINT_FAILED = { title: 'Print failed: tap to retry', tone: 'red', icon: 'printer', retries: true }
const PRINT_RETRIED = { title: 'Print failed, then retried', tone: 'grey', icon: 'printer' }

/** The `{ title, tone, icon }` of a row in the phone's history, given its `ticket` as it stands now, if it has one. */
export function describeHistoryRow({ id, type, at, outcome }, ticket) {
  if (outcome === 'print_failed') return ticket?.printedAt >= at ? PRINT_RETRIED : PRINT_FAILED
  if (outcome === 'beaten' || (ticket?.checkInIds.includes(id) && isUsedTwice(ticket))) return USED_TWICE
  if (type === 'undo' && ticket?.checkedInAt < at) return OUTLASTED
  return (outcome !== 'checked_in' && VERDICTS[outcome]) || DONE[type] || UNKNOWN
}

/** What "Sync now" achieved. */
export function describeSync({ reached, refusal = 'The server did not answer', unsent, attention }) {
  const left = [
    unsent > 0 && `${counted(unsent, 'action is', 'actions are')} still unsent.`,
    attention > 0 && `${counted(attention, 'action needs', 'actions need')} attention.`,
  ].filter(Boolean)
  if (!reached) return [refusal.replace(/\.?$/, '.'), ...left, 'This phone keeps trying by itself.'].join(' ')
  return left.join(' ') || 'This phone is up to date.'
}
