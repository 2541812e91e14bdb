// The Check-in screen's search, filters and results.
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react'
import { useEvent } from '../../context/EventContext.jsx'
import { createHandScanner } from '../../utils/door/handScanner.js'
import { useDoorState } from './useDoor.js'

const FIRST_FILTER = { scan: 'all', search: 'absent' }
const NEAR_SPELLINGS = 20

/** The query in the box. `onCode(text)` gets what a hand scanner typed. For a person, Enter only ends the typing. */
export function useSearchBox(onCode) {
  const { door, ended } = useEvent()
  const [query, setQuery] = useState('')
  const [scanner] = useState(createHandScanner)

  const type = useCallback(
    (text) => {
      scanner.typed(text, performance.now())
      setQuery(text)
    },
    [scanner],
  )

  function submit(text) {
    const code = !ended && scanner.codeIn(text, performance.now(), door.roster())
    if (!code) return
    type('')
    onCode(code)
  }

  return { query, type, submit }
}

/**
 * The `tickets` to list, which are `near` spellings if nothing matches. `chosenFilter` is undefined until the user
 * picks one. `keep(ticket)` holds a row in its place, so that the next person's does not slide under a finger.
 */
export function useAttendeeSearch(query, chosenFilter, ticketTypeId) {
  const { door, format } = useEvent()
  const state = useDeferredValue(useDoorState())
  // A search covers everyone, unless the user has narrowed the list themselves.
  const filter = chosenFilter ?? (query.trim() ? 'all' : FIRST_FILTER[format.doorLeadsWith])
  const narrowing = useMemo(() => ({ query, filter, ticketTypeId, keep: new Set() }), [query, filter, ticketTypeId])

  const found = useMemo(() => {
    const roster = door.roster()
    const tickets = state.loaded ? roster.search(query, filter, narrowing) : []
    const isNarrowed = filter !== 'all' || Boolean(ticketTypeId)
    const hidden = tickets.length === 0 && isNarrowed && query.trim() ? roster.search(query, 'all').length : 0
    const near = tickets.length === 0 && hidden === 0
    return {
      tickets: near ? roster.near(query, 'all').slice(0, NEAR_SPELLINGS) : tickets,
      counts: roster.counts(ticketTypeId),
      near,
      hidden,
      isNarrowed,
    }
  }, [door, state, query, filter, ticketTypeId, narrowing])

  // The list shows first. Its texts are read in the idle moments before the first key.
  useEffect(() => {
    let timer = setTimeout(function step() {
      if (door.roster().prepareSearch()) timer = setTimeout(step)
    })
    return () => clearTimeout(timer)
  }, [door, state])

  const keep = useCallback((ticket) => narrowing.keep.add(ticket.id), [narrowing])
  return { ...found, state, query, filter, keep }
}
