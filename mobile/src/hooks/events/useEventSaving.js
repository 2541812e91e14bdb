// Saves a new event, or the changes to the open one, and leads on to its Dashboard.
import { useNavigation } from '@react-navigation/native'
import { pick } from 'es-toolkit'
import { useRef } from 'react'
import { DEFAULT_JOIN_OPENS_MINUTES, foreignFields, joinState } from '@organizer/shared/formats.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useEventChanges } from '../../queries/events.js'
import { newsBetween } from '../../utils/changeOfPlan.js'
import { changedFields, mergeTicketTypes } from '../../utils/events/eventEdits.js'
import {
  moveQuestion,
  overtakenQuestion,
  sideEffects,
  switchQuestion,
  tellQuestion,
} from '../../utils/events/eventQuestions.js'
import { useCreateKey } from '../useCreateKey.js'

const LINK_WANTED = 'Enter the link that Join leads to'

/** Gives `save` for the form of a new event. */
export function useEventCreation() {
  const calls = useEventChanges()
  const once = useCreateKey()
  const navigation = useNavigation()
  const notify = useNotice()

  async function create(fields, createKey) {
    const event = await calls.create(fields, createKey)
    if (!event.repeated) return event
    // The form may have been corrected since the save whose reply was lost.
    if (event.status !== 'ended') await calls.update(event.id, fields)
    notify('Your first save had gone through, so there is just one event.')
    return event
  }

  return async (fields, leave) => {
    const { id } = await once((createKey) => create(fields, createKey))
    leave(() => navigation.replace('Event', { eventId: id }))
  }
}

/** Gives `save` for the form that was opened on `stored`. */
export function useEventUpdate(stored) {
  const calls = useEventChanges()
  const { doors } = useSession()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const notify = useNotice()
  const eventId = stored.id

  async function agreesToSwitch(fields) {
    const joinOpensMinutes = fields.joinOpensMinutes ?? DEFAULT_JOIN_OPENS_MINUTES
    const needsLink = joinState({ ...stored, ...fields, joinOpensMinutes }, doors.now()) === 'no_url'
    const answer = await confirm(switchQuestion(fields, needsLink))
    if (needsLink && answer === true)
      throw Object.assign(new Error(LINK_WANTED), { fields: { meetingUrl: LINK_WANTED } })
    return answer
  }

  // Gives `move` or `keep`, or undefined to go on editing.
  async function choiceForScheduled(changes) {
    if (!changes.startAt && !changes.endAt) return 'keep'
    const counts = await calls.scheduled(eventId)
    if (counts.announcements + counts.mailings === 0) return 'keep'
    return { true: 'move', other: 'keep' }[await confirm(moveQuestion(counts))]
  }

  async function send(before, changes) {
    const lists = { opened: stored.ticketTypes, edited: changes.ticketTypes, latest: before.ticketTypes }
    const ticketTypes = lists.edited && mergeTicketTypes(lists)
    try {
      return await calls.update(eventId, { ...changes, ticketTypes })
    } catch (error) {
      // With a type removed elsewhere, the server's positions are not the form's. Its message names the type.
      if (lists.edited?.some(({ name }, index) => ticketTypes[index]?.name !== name)) error.fields = {}
      throw error
    }
  }

  // The server ignores the fields of a format that the event no longer has.
  async function saveOvertaken(saved, fields, changes) {
    const lost = foreignFields(saved.format).filter((name) => name in changes)
    if (lost.length === 0 || !(await confirm(overtakenQuestion(saved, fields, lost)))) return saved
    const again = await calls.update(eventId, pick(fields, ['format', ...lost]))
    return { ...again, takenBack: [...saved.takenBack, ...again.takenBack], unmoved: saved.unmoved }
  }

  async function report(before, after) {
    const effects = sideEffects(after)
    const news = after.status !== 'ended' && after.figures.valid > 0 && newsBetween(before, after)
    if (!news) return effects && notify(effects)
    const answer = await confirm(tellQuestion(effects))
    if (answer)
      navigation.navigate(answer === 'other' ? 'Compose' : 'NewMailing', { eventId, news, since: `${after.revision}` })
  }

  // Kept through a failed try, which may have been saved all the same.
  const firstBefore = useRef(null)

  return async (fields, leave) => {
    const toDashboard = () => leave(() => navigation.popTo('Event', { eventId }))
    const changes = changedFields(stored, fields)
    if (Object.keys(changes).length === 0) return toDashboard()
    if (changes.format && !(await agreesToSwitch(fields))) return
    const scheduled = await choiceForScheduled(changes)
    if (!scheduled) return
    const before = await calls.latest(eventId)
    firstBefore.current ??= before
    const after = await saveOvertaken(await send(before, { ...changes, scheduled }), fields, changes)
    toDashboard()
    report(firstBefore.current, after)
  }
}
