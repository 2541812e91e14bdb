// An attendee's contact fields, for the walk-in and edit forms. Children stand between the e-mail and the country.
import PickerField from '../../components/PickerField.jsx'
import TextField from '../../components/TextField.jsx'
import { COUNTRY_OPTIONS } from '../../utils/countries.js'

// These are someone else's details, so the phone must not offer its owner's.
const NOT_MINE = { autoComplete: 'off' }

export default function ContactFields({ form, emailHint, children }) {
  const { control, setFocus } = form
  const next = (name) => ({ enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: () => setFocus(name) })
  return (
    <>
      <TextField
        control={control}
        name="firstName"
        label="First name"
        kind="name"
        {...NOT_MINE}
        {...next('lastName')}
      />
      <TextField control={control} name="lastName" label="Last name" kind="name" {...NOT_MINE} {...next('email')} />
      <TextField control={control} name="email" label="E-mail" kind="email" hint={emailHint} {...NOT_MINE} />
      {children}
      <PickerField
        control={control}
        name="countryCode"
        label="Country"
        placeholder="Choose a country"
        options={COUNTRY_OPTIONS}
      />
      <TextField control={control} name="company" label="Company (optional)" kind="name" {...NOT_MINE} />
    </>
  )
}
