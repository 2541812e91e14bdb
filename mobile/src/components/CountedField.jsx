// A text field that shows how much of its length limit is used. Longer text is kept, and the form's rules refuse it.
import { useWatch } from 'react-hook-form'
import TextField from './TextField.jsx'

export default function CountedField({ control, name, limit, ...props }) {
  // Counted as the rules do, with an emoji as one character.
  const { length } = [...useWatch({ control, name }).trim()]
  const hint = `${length}/${limit}${length > limit ? ` · ${length - limit} too many` : ''}`
  return <TextField control={control} name={name} hint={hint} {...props} />
}
