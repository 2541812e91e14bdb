// Creates an event, with the user as its Owner.
import { useEventForm } from '../../hooks/useEventForm.js'
import { useEventCreation } from '../../hooks/useEventSaving.js'
import EventForm from './EventForm.jsx'

export default function NewEventScreen() {
  const { form } = useEventForm({ save: useEventCreation() })
  return <EventForm form={form} />
}
