// A text field of a react-hook-form form.
import { useController } from 'react-hook-form'
import Field from './Field.jsx'
import InputBox from './InputBox.jsx'

const KEYBOARDS = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  number: { inputMode: 'numeric' },
  amount: { inputMode: 'decimal' },
}

/** `kind` picks the keyboard. `name` is the form's; `accessibleName` tells apart fields that share a label. */
export default function TextField({ control, name, label, accessibleName = label, hint, kind, style, ...props }) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <InputBox
        ref={field.ref}
        label={accessibleName}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        {...KEYBOARDS[kind]}
        {...props}
      />
    </Field>
  )
}
