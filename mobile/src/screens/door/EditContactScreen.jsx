// Corrects an attendee's contact fields, with or without a network.
import { REFUSALS } from '@organizer/shared/doorOperations.js'
import Callout from '../../components/Callout.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useContactForm } from '../../hooks/door/useContactForm.js'
import ContactFields from './ContactFields.jsx'
import WithTicket from './WithTicket.jsx'

function ContactForm({ ticket }) {
  const { ended } = useEvent()
  const form = useContactForm(ticket)
  return (
    <Page footer={<MainButton label="Save contact" disabled={ended} busy={form.busy} onPress={form.submit} />}>
      <Callout tone="red" text={form.failure} />
      {ended && <Callout tone="grey" icon="lock" text={REFUSALS.event_ended} />}
      <ContactFields form={form} emailHint="If their link was mailed to this address, changing it replaces the link." />
    </Page>
  )
}

export default function EditContactScreen({ route }) {
  return <WithTicket code={route.params.code}>{(ticket) => <ContactForm ticket={ticket} />}</WithTicket>
}
