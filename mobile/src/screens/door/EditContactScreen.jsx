// Corrects an attendee's contact fields, with or without a network.
import { mapValues, pick, pickBy } from 'es-toolkit'
import { useState } from 'react'
import { REFUSALS } from '@organizer/shared/schemas/door.js'
import { CONTACT_FIELDS, contactSchema } from '@organizer/shared/schemas/fields.js'
import Callout from '../../components/Callout.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import ContactFields from './ContactFields.jsx'
import WithTicket from './WithTicket.jsx'

function ContactForm({ ticket, navigation }) {
  const { door, ended } = useEvent()
  const [before] = useState(() => pick(ticket, CONTACT_FIELDS))
  const form = useSchemaForm({
    schema: contactSchema,
    defaultValues: mapValues(before, (value) => value ?? ''),
    async onValid(values) {
      // Only what was changed here, so that someone else's change to another field stands.
      const changed = pickBy(values, (value, field) => value !== before[field])
      if (Object.keys(changed).length > 0) await door.edit(ticket, changed)
      leave(navigation.goBack)
    },
  })
  const leave = useLeaveGuard(form.formState.isDirty)
  return (
    <Page footer={<MainButton label="Save contact" disabled={ended} busy={form.busy} onPress={form.submit} />}>
      <Callout tone="red" text={form.failure} />
      {ended && <Callout tone="grey" icon="lock" text={REFUSALS.event_ended} />}
      <ContactFields form={form} />
    </Page>
  )
}

export default function EditContactScreen({ route, navigation }) {
  return (
    <WithTicket code={route.params.code}>
      {(ticket) => <ContactForm ticket={ticket} navigation={navigation} />}
    </WithTicket>
  )
}
