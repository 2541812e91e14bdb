// The form that corrects an attendee's contact fields, by the rules that they were registered under.
import { useNavigation } from '@react-navigation/native'
import { mapValues, pick, pickBy } from 'es-toolkit'
import { useState } from 'react'
import { contactSchemaFor } from '@organizer/shared/schemas/door.js'
import { CONTACT_FIELDS } from '@organizer/shared/schemas/fields.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useSchemaForm } from '../useSchemaForm.js'
import { useEmailQuestion } from './useEmailQuestion.js'

/** Gives the form. */
export function useContactForm(ticket) {
  const navigation = useNavigation()
  const askAboutEmail = useEmailQuestion()
  const { door } = useEvent()
  const [before] = useState(() => pick(ticket, CONTACT_FIELDS))

  async function save(changed) {
    const { refusal, ticket: holder } = Object.keys(changed).length > 0 ? await door.edit(ticket, changed) : {}
    if (!refusal) leave(navigation.goBack)
    else if (await askAboutEmail(holder, { anyway: 'Save anyway', leave }))
      await save({ ...changed, allowDuplicateEmail: true })
  }

  const form = useSchemaForm({
    schema: contactSchemaFor(ticket),
    defaultValues: mapValues(before, (value) => value ?? ''),
    // Only what was changed here, so that someone else's change to another field stands.
    onValid: (values) => save(pickBy(values, (value, field) => value !== before[field])),
  })
  const leave = useLeaveGuard(form.formState.isDirty)
  return form
}
