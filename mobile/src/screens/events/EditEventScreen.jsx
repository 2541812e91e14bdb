// Edits, ends or deletes the open event. One that has ended can only be reopened or deleted.
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import Section from '../../components/Section.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useEventForm } from '../../hooks/events/useEventForm.js'
import { useEventLifecycle } from '../../hooks/events/useEventLifecycle.js'
import { useEventUpdate } from '../../hooks/events/useEventSaving.js'
import { useStoredEvent } from '../../queries/events.js'
import { useFigures } from '../../queries/figures.js'
import EventForm from './EventForm.jsx'

// Only these are selected, so that a scan or a sale does not draw the whole form again.
const anySold = ({ sales }) => sales?.sold > 0
const typesInUse = ({ sales }) =>
  sales?.byType.filter(({ sold, cancelled }) => sold > 0 || cancelled > 0).map((type) => type.ticketTypeId)

function DeleteRow({ remove }) {
  if (!useFigures({ select: anySold }).data) {
    return (
      <MenuRow
        icon="trash-2"
        tone="red"
        label="Delete event"
        detail="Possible while it has no valid ticket"
        {...remove}
      />
    )
  }
  return (
    <Copy variant="small" quiet>
      Tickets have been sold, so this event cannot be deleted.
    </Copy>
  )
}

function EndedEvent() {
  const { reopen, remove } = useEventLifecycle()
  return (
    <Page>
      <BlankSlate
        icon="lock"
        tone="grey"
        title="This event has ended"
        text="Reopen it to edit it or to check people in."
      >
        <MainButton label="Reopen event" icon="unlock" {...reopen} />
      </BlankSlate>
      <Card>
        <DeleteRow remove={remove} />
      </Card>
    </Page>
  )
}

function StoredEventForm({ stored, focus }) {
  const { ended } = useEvent()
  const { form, leave } = useEventForm({ stored, save: useEventUpdate(stored) })
  const unsaved = form.formState.isDirty
  const { end, reopen, remove } = useEventLifecycle({ leave, unsaved })
  const usedTypeIds = useFigures({ select: typesInUse }).data
  if (ended && !unsaved) return <EndedEvent />
  const instead = ended && (
    <>
      <Callout tone="amber" title="This event has ended" text="Your edits are still here. Reopen it to save them." />
      <MainButton label="Reopen event" icon="unlock" {...reopen} />
    </>
  )
  return (
    <EventForm form={form} focus={focus} usedTypeIds={usedTypeIds} footer={instead}>
      {!ended && (
        <Section title="End or delete">
          <Card>
            <MenuRow icon="lock" tone="amber" label="End event" detail="Check-in stops. You can reopen it." {...end} />
            <DeleteRow remove={remove} />
          </Card>
        </Section>
      )}
    </EventForm>
  )
}

export default function EditEventScreen({ route }) {
  const { ended } = useEvent()
  const stored = useStoredEvent()
  if (stored.data) return <StoredEventForm stored={stored.data} focus={route.params.focus} />
  if (ended) return <EndedEvent />
  return (
    <Page>
      <Loaded query={stored} what="the event" />
    </Page>
  )
}
