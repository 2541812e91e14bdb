// The Check-in screen's search, filter and results.
import { useDeferredValue, useMemo, useState } from 'react'
import { useEvent } from '../../context/EventContext.jsx'
import { createTypedCode } from '../../utils/typedCode.js'
import { useDoorState } from './useDoor.js'

const FIRST_FILTER = { scan: 'all', search: 'absent' }

/** `chosenFilter` is undefined until the user picks one. `onCode(text)` gets what a hand scanner typed. */
export function useAttendeeSearch(chosenFilter, onCode) {
  const { door, format, ended } = useEvent()
  const state = useDoorState()
  const [query, setQuery] = useState('')
  const [typedCode] = useState(createTypedCode)
  const searched = useDeferredValue(query)
  const listed = useDeferredValue(state)
  // A search covers everyone, unless the user has narrowed the list themselves.
  const filter = chosenFilter ?? (searched.trim() ? 'all' : FIRST_FILTER[format.doorLeadsWith])
  const results = useMemo(() => (listed.loaded ? door.search(searched, filter) : []), [door, listed, searched, filter])

  function type(text) {
    typedCode.typed(text, performance.now())
    setQuery(text)
  }

  // Enter after a name only ends the typing.
  function submit(text) {
    const code = typedCode.codeIn(text, door)
    if (ended || !code) return
    type('')
    onCode(code)
  }

  return { state, query, type, submit, filter, results }
}
