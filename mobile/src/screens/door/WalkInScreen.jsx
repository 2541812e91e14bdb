// The walk-in form, which registers a new attendee and checks them in.
import { useState } from 'react'
import { REFUSALS } from '@organizer/shared/doorOperations.js'
import { joinOpensAt, joinState } from '@organizer/shared/formats.js'
import { formatWhen } from '@organizer/shared/times.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useDoorState } from '../../hooks/door/useDoor.js'
import { useWalkInForm } from '../../hooks/door/useWalkInForm.js'
import ContactFields from './ContactFields.jsx'

function TooEarly({ onAddGuests, onGoOn }) {
  const { event, zone, may } = useEvent()
  const opensAt = formatWhen(joinOpensAt(event), zone, useSession().doors.now())
  const mayAdd = may('transferLists')
  const way = mayAdd ? 'use Add guests' : 'ask an Owner or Admin to use Add guests'
  return (
    <Page>
      <BlankSlate
        icon="clock"
        title={`Joining opens at ${opensAt}`}
        text={`A walk-in counts as joined at once. To put somebody on the list in advance, ${way}.`}
      >
        {mayAdd && <MainButton label="Add guests" icon="user-plus" onPress={onAddGuests} />}
        <SoftButton label="Mark somebody as joined anyway" ground="none" onPress={onGoOn} />
      </BlankSlate>
    </Page>
  )
}

function WalkInForm({ correctedId }) {
  // A walk-in from before the end can still be corrected.
  const closed = useEvent().ended && !correctedId
  const { form, typeOptions } = useWalkInForm(correctedId)
  const wrong = Object.keys(form.formState.errors).length > 0
  const footer = (
    <>
      <Callout tone="red" text={form.failure ?? (wrong ? 'Not saved yet. See the marked fields.' : undefined)} />
      {closed && <Callout tone="grey" icon="lock" text={REFUSALS.event_ended} />}
      <MainButton label="Save and check in" disabled={closed} icon="check" busy={form.busy} onPress={form.submit} />
    </>
  )
  return (
    <Page footer={footer}>
      <ContactFields form={form}>
        <ChoiceField control={form.control} name="ticketTypeId" label="Ticket type" options={typeOptions} />
      </ContactFields>
    </Page>
  )
}

export default function WalkInScreen({ route, navigation }) {
  const { eventId, correctedId } = route.params
  const { event } = useEvent()
  const { doors } = useSession()
  const { loaded } = useDoorState()
  const [tooEarly, setTooEarly] = useState(() => !correctedId && joinState(event, doors.now()) === 'too_early')
  if (tooEarly)
    return (
      <TooEarly onAddGuests={() => navigation.replace('AddGuests', { eventId })} onGoOn={() => setTooEarly(false)} />
    )
  if (loaded) return <WalkInForm correctedId={correctedId} />
  return (
    <Page>
      <Shimmer rows={4} height={82} />
    </Page>
  )
}
