// The Check-in screen's search, filter and results.
import { useDeferredValue, useMemo, useState } from 'react'
import { asOwnCode } from '@organizer/shared/codes.js'
import { useEvent } from '../context/EventContext.jsx'
import { useDoorState } from './useDoor.js'

const FIRST_FILTER = { scan: 'all', search: 'absent' }
const BARCODE = /^(?=.*[\d/])[^\s@]{6,}$/

/** `chosenFilter` is undefined until the user picks one. `onCode(text)` gets what a hand scanner typed. */
export function useAttendeeSearch(chosenFilter, onCode) {
  const { door, format, ended } = useEvent()
  const state = useDoorState()
  const [query, setQuery] = useState('')
  const searched = useDeferredValue(query)
  const listed = useDeferredValue(state)
  // A search covers everyone, unless the user has narrowed the list themselves.
  const filter = chosenFilter ?? (searched.trim() ? 'all' : FIRST_FILTER[format.doorLeadsWith])
  const results = useMemo(() => (listed.loaded ? door.search(searched, filter) : []), [door, listed, searched, filter])

  // Enter after a name only ends the typing.
  function submit(typed) {
    const text = typed.trim()
    const isCode = door.find(text) || ((asOwnCode(text) || BARCODE.test(text)) && door.search(text).length === 0)
    if (ended || !isCode) return
    setQuery('')
    onCode(text)
  }

  return { state, query, setQuery, submit, filter, results }
}
