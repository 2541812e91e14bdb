// Creates an event, with the user as its Owner.
import { useEventForm } from '../../hooks/events/useEventForm.js'
import { useEventCreation } from '../../hooks/events/useEventSaving.js'
import EventForm from './EventForm.jsx'

export default function NewEventScreen() {
  const { form } = useEventForm({ save: useEventCreation() })
  return <EventForm form={form} />
}
