// The walk-in form, which registers a new attendee and checks them in.
import { REFUSALS } from '@organizer/shared/schemas/door.js'
import Callout from '../../components/Callout.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useWalkInForm } from '../../hooks/door/useWalkInForm.js'
import ContactFields from './ContactFields.jsx'

export default function WalkInScreen({ route }) {
  const { correctedId } = route.params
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
