// Checks a code in, and holds the verdict to show.
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { feel } from '../../services/haptics.js'
import { describeVerdict } from '../../utils/doorWords.js'

// After this a verdict pales, so that an old green is not taken for the next person's.
const FRESH_MS = 4000

/** Gives `{ verdict, check, clear }`. A verdict is the door's with its words, and `fresh` while it is new. */
export function useVerdict() {
  const { door, zone } = useEvent()
  const { doors } = useSession()
  const [verdict, setVerdict] = useState(null)
  const latest = useRef(0)

  const show = useCallback(
    (result) => {
      const words = describeVerdict(result, zone, doors.now())
      setVerdict({ ...result, ...words, fresh: true })
      feel(words.tone)
      AccessibilityInfo.announceForAccessibility(words.title)
    },
    [doors, zone],
  )

  const check = useCallback(
    async (text, method) => {
      const turn = ++latest.current
      // An unknown code is asked of the server, and meanwhile the last verdict must not stand for it.
      if (!door.find(text)) setVerdict(null)
      const result = await door.checkIn(text, method)
      if (turn === latest.current) show(result)
    },
    [door, show],
  )

  // A green comes from the phone's list. If the server knows better, staff hear so while the person is still there.
  const { operationId, ticket } = verdict ?? {}
  useEffect(() => {
    if (!operationId) return
    function follow({ entries, history }) {
      const problem = entries.find((entry) => entry.operation.id === operationId)?.problem
      const beaten = history.some((row) => row.id === operationId && row.outcome === 'beaten')
      const current = door.find(ticket.code) ?? ticket
      if (problem) show({ kind: 'turned_down', ticket: current, problem })
      else if (beaten && current.checkedInAt) show({ kind: 'duplicate', ticket: current })
    }
    follow(door.state.get())
    return door.state.subscribe(follow)
  }, [door, show, operationId, ticket])

  // The ticket may be changed on the screen that opens next.
  useFocusEffect(useCallback(() => () => setVerdict(null), []))

  useEffect(() => {
    if (!verdict?.fresh) return
    const timer = setTimeout(() => setVerdict({ ...verdict, fresh: false }), FRESH_MS)
    return () => clearTimeout(timer)
  }, [verdict])

  return { verdict, check, clear: () => setVerdict(null) }
}
