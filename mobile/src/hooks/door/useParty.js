// The people who come with a ticket's holder, and checking them in together.
import { partition } from 'es-toolkit'
import { useMemo } from 'react'
import { counted, fullName } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { isExpected, typeNameOf, VERDICTS } from '../../utils/door/doorWords.js'
import { useAction } from '../useAction.js'
import { useDoorState } from './useDoor.js'
import { useWelcome } from './useWelcome.js'

// Nobody can see at a glance that more than these are all there.
const LARGEST_AT_ONCE = 12

/**
 * Gives the `others` of the party, those of them who are `expected`, and the action `admit(tickets)`. While they are
 * few enough, the action `admitAll` asks first, and with `onChoose` it also offers to pick some of them.
 */
export function useParty(ticket, onChoose) {
  const { event, format, ended, door } = useEvent()
  const { counts } = useDoorState()
  const confirm = useConfirm()
  const notify = useNotice()
  const welcome = useWelcome()
  const roster = door.roster()
  const { id, orderId, email } = ticket
  // Finding them reads every ticket, so it is not done again at each scan of another door.
  const found = useMemo(
    () => (counts.valid > 0 ? roster.partyOf({ id, orderId, email }) : []),
    [roster, id, orderId, email, counts.valid],
  )
  const others = found.map((other) => roster.shown(other.id) ?? roster.find(other.code) ?? other)
  const expected = ended ? [] : others.filter(isExpected)

  async function checkIn(tickets) {
    const verdicts = await Promise.all(tickets.map(({ code }) => door.checkIn(code, 'manual')))
    const [green, rest] = partition(verdicts, ({ kind }) => kind === 'checked_in')
    if (green.length > 0) welcome(green.map((verdict) => verdict.ticket))
    const reasons = rest.map(
      (verdict) => `${fullName(tickets[verdicts.indexOf(verdict)])}: ${VERDICTS[verdict.kind].title}.`,
    )
    if (reasons.length > 0) notify(reasons.join(' '))
  }

  const admitAll = useAction(async () => {
    const lineOf = (other) => [fullName(other), typeNameOf(event, other), other.note].filter(Boolean).join(' · ')
    const answer = await confirm({
      title: `${counted(expected.length, 'more person', 'more people')} with ${ticket.firstName}`,
      text: expected.map((other) => `• ${lineOf(other)}`).join('\n'),
      yes: format.words.checkIn + ({ 1: '', 2: ': both' }[expected.length] ?? `: all ${expected.length}`),
      other: expected.length > 1 && onChoose ? 'Only some' : undefined,
    })
    if (answer === 'other') onChoose()
    else if (answer) await checkIn(expected)
  })

  const fitsAtOnce = expected.length > 0 && expected.length <= LARGEST_AT_ONCE
  return { others, expected, admit: useAction(checkIn), admitAll: fitsAtOnce ? admitAll : undefined }
}
