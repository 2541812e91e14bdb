// A text field of a react-hook-form form.
import { useImperativeHandle, useRef } from 'react'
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
  const whole = useRef(null)
  const input = useRef(null)
  useImperativeHandle(field.ref, () => ({
    focus() {
      input.current?.focus()
      // That alone would leave an error, which stands below the input, out of view.
      if (control.getFieldState(name).invalid) whole.current?.focus()
    },
  }))
  return (
    <Field ref={whole} label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <InputBox
        ref={input}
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
