// The ready-made mails that an event's timeline offers, and the words for audiences.
import { formatOf } from '@organizer/shared/formats.js'
import { HOUR, MINUTE, toMillis } from '@organizer/shared/times.js'

// Time to read the form before it is sent.
const MARGIN = 10 * MINUTE
const LATECOMERS = 5 * MINUTE
const WAITING = ['scheduled', 'sending', 'paused']

/**
 * Those that fit the event at `now` and are not among its waiting `mailings`: `{ kind, icon, label, to, note, at }`.
 * Without `at`, it is for now.
 */
export function mailOffers({ event, mailings, now }) {
  const [start, end] = [event.startAt, event.endAt].map(toMillis)
  const waiting = mailings.filter(({ state }) => WAITING.includes(state))
  const waits = (kind) => waiting.some((mailing) => mailing.kind === kind)
  // A later reminder can follow one that is scheduled.
  const reminded = waiting.flatMap(({ kind, sendAt }) => (kind === 'reminder' ? toMillis(sendAt) : []))
  const before = [start - formatOf(event).remindsBefore, start - HOUR].find(
    (at) => at > Math.max(now, ...reminded) + MARGIN,
  )
  const ifAhead = (moment, after) => (now < moment ? moment + after : undefined)
  return [
    now < start &&
      (before || !waits('reminder')) && {
        kind: 'reminder',
        icon: 'bell',
        label: 'Remind everyone',
        to: 'all',
        at: before,
      },
    now < end &&
      !waits('started') && {
        kind: 'started',
        icon: 'play-circle',
        label: 'Say “we have started”',
        to: 'absent',
        at: ifAhead(start, Math.min(LATECOMERS, (end - start) / 2)),
      },
    !waits('follow_up') && {
      kind: 'follow_up',
      icon: 'heart',
      label: 'Follow up',
      to: 'present',
      note: 'Thank you for taking part.',
      at: ifAhead(end, HOUR),
    },
  ].filter(Boolean)
}

/** Each audience's name, in the format's words. */
export function audienceLabels({ words }) {
  return { all: 'Everyone', unsent: 'Not yet sent', absent: words.absent, present: words.present }
}
