// A field of a react-hook-form form whose value is one of a few chips.
import { useController } from 'react-hook-form'
import Choices from './Choices.jsx'
import Field from './Field.jsx'

export default function ChoiceField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Choices label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  )
}
