// A field of a react-hook-form form whose value is a wall time, such as `2027-06-12T09:00`, in no zone.
import { useController } from 'react-hook-form'
import DateTimeInput from './DateTimeInput'
import Field from './Field.jsx'

/** The value is '' while the date or the time is missing. */
export default function DateTimeField({ control, name, label, hint }) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput label={label} value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
    </Field>
  )
}
