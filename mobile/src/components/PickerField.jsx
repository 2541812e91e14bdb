// A field of a react-hook-form form whose value is picked from a list.
import { useController } from 'react-hook-form'
import Field from './Field.jsx'
import Picker from './Picker.jsx'

export default function PickerField({ control, name, label, accessibleName = label, hint, style, ...props }) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Picker
        label={accessibleName}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        {...props}
      />
    </Field>
  )
}
