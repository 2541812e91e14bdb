// The `later` and `sendAt` fields of a react-hook-form form: at once, or at a wall time in the zone.
import { useController, useFormState } from 'react-hook-form'
import { zoneLabel } from '@organizer/shared/times.js'
import Choices from './Choices.jsx'
import DateTimeField from './DateTimeField.jsx'
import Field from './Field.jsx'

const TIMINGS = [
  { value: false, label: 'Now' },
  { value: true, label: 'At a set time' },
]

/** `withSendTime` checks both. `hint` shows while the choice is Now. */
export default function SendTimeField({ control, zone, hint }) {
  const { field } = useController({ control, name: 'later', rules: { deps: 'sendAt' } })
  const { errors } = useFormState({ control, name: 'sendAt' })
  const later = field.value
  return (
    <>
      <Field label="Send" hint={!later && hint} error={later ? undefined : errors.sendAt?.message}>
        <Choices label="Send" options={TIMINGS} value={later} onChange={field.onChange} />
      </Field>
      {later && <DateTimeField control={control} name="sendAt" label="Send at" hint={`In ${zoneLabel(zone)}.`} />}
    </>
  )
}
