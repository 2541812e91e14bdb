// A box that shows the chosen option and opens the list of them.
import { useState } from 'react'
import OptionList from './OptionList.jsx'
import SelectBox from './SelectBox.jsx'

/** Options are `{ value, label, detail, keywords }`. */
export default function Picker({ label, options, value, onChange, placeholder = 'Choose', ...props }) {
  const [open, setOpen] = useState(false)
  function choose(chosen) {
    setOpen(false)
    onChange(chosen)
  }
  const text = options.find((option) => option.value === value)?.label
  return (
    <>
      <SelectBox label={label} text={text} placeholder={placeholder} onPress={() => setOpen(true)} {...props} />
      {open && (
        <OptionList title={label} options={options} value={value} onChoose={choose} onClose={() => setOpen(false)} />
      )}
    </>
  )
}
