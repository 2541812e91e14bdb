// Saves a new event, or the changes to the open one, and leads on to its Dashboard.
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { formatOf } from '@organizer/shared/formats.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { changeOfPlan } from '../../utils/changeOfPlan.js'
import { changedFields, mergeTicketTypes } from '../../utils/eventEdits.js'
import { useEventChanges } from './useEvents.js'
import { useFigures } from './useLiveEvent.js'

/** Gives `save` for the form of a new event. */
export function useEventCreation() {
  const { api } = useSession()
  const { put } = useEventChanges()
  const navigation = useNavigation()
  return async (fields, leave) => {
    const event = await api.post('/events', fields)
    await put(event)
    leave(() => navigation.replace('Event', { eventId: event.id }))
  }
}

/** The query of the open event with the fields of every format. It is read once, as the form's starting point. */
export function useStoredEvent() {
  const { api } = useSession()
  const { event, path } = useEvent()
  async function queryFn({ signal }) {
    const parts = await Promise.all([path, `${path}/format-fields`].map((url) => api.get(url, { signal })))
    return Object.assign(...parts)
  }
  return useQuery({ queryKey: ['storedEvent', event.id], queryFn, staleTime: Infinity, gcTime: 0 })
}

function switchQuestion(fields) {
  const { label, onSwitch } = formatOf(fields)
  const effects = [...onSwitch, 'Tickets, check-ins and personal links all stay, and you can switch back.']
  return {
    title: `Make this event ${label.toLowerCase()}?`,
    text: effects.join('\n\n'),
    yes: 'Switch format',
    no: 'Keep editing',
  }
}

const TELL_ATTENDEES = {
  title: 'Tell attendees about the change?',
  text: 'It is saved, and their links already show it. You can read the message before it goes out.',
  yes: 'E-mail links',
  other: 'Announce it',
  no: 'Not now',
}

/** Gives `save` for the form that was opened on `stored`. */
export function useEventUpdate(stored) {
  const { api } = useSession()
  const { path } = useEvent()
  const { put } = useEventChanges()
  const { data: figures } = useFigures({ refetchOnMount: false })
  const navigation = useNavigation()
  const confirm = useConfirm()
  const eventId = stored.id

  async function send(changes) {
    const before = await api.get(path)
    const lists = { opened: stored.ticketTypes, edited: changes.ticketTypes, latest: before.ticketTypes }
    const ticketTypes = lists.edited && mergeTicketTypes(lists)
    try {
      return { before, after: await api.patch(path, { ...changes, ticketTypes }) }
    } catch (error) {
      // With a type removed elsewhere, the server's positions are not the form's. Its message names the type.
      if (lists.edited?.some(({ name }, index) => ticketTypes[index]?.name !== name)) error.fields = {}
      throw error
    }
  }

  async function offerToTell({ note, draft }) {
    const answer = await confirm(TELL_ATTENDEES)
    if (answer === 'other') navigation.navigate('Compose', { eventId, draft })
    else if (answer) navigation.navigate('LinkMails', { eventId, note, draft })
  }

  return async (fields, leave) => {
    const toDashboard = () => leave(() => navigation.popTo('Event', { eventId }))
    const changes = changedFields(stored, fields)
    if (Object.keys(changes).length === 0) return toDashboard()
    if (changes.format && !(await confirm(switchQuestion(fields)))) return
    const { before, after } = await send(changes)
    await put(after)
    toDashboard()
    const words = changeOfPlan(before, after)
    if (words && after.status !== 'ended' && figures?.attendance.valid !== 0) offerToTell(words)
  }
}
