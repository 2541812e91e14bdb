// Checks a code in, and holds the verdict to show.
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { describeVerdict } from '../../utils/door/doorWords.js'
import { useSignal } from './useSignal.js'
import { useWelcome } from './useWelcome.js'

// After this a verdict pales, so that an old green is not taken for the next person's.
const FRESH_MS = 4000
// A server on a good network answers about an unknown code this soon, which spares its holder a moment of red.
const ANSWER_MS = 60

/** Gives `{ verdict, check, clear }`. A verdict is the door's with its words and `text`, and `fresh` while it is new. */
export function useVerdict() {
  const { door, zone } = useEvent()
  const { doors } = useSession()
  const signal = useSignal()
  const welcome = useWelcome()
  const [verdict, setVerdict] = useState(null)
  // The check whose verdict is, or is about to be, on the screen.
  const current = useRef(null)
  // Taps that come before a green share it, and must not print its badge twice.
  const welcomedId = useRef(null)

  const show = useCallback(
    (turn, result) => {
      const words = describeVerdict(result, zone, doors.now())
      const isNews = words.title !== turn.title
      if (result.operationId) {
        if (result.operationId !== welcomedId.current) welcome([result.ticket])
        welcomedId.current = result.operationId
      } else if (turn === current.current && isNews) signal(words.tone)
      if (turn !== current.current) return
      turn.title = words.title
      setVerdict({ ...result, ...words, text: turn.text, fresh: true })
      if (isNews) AccessibilityInfo.announceForAccessibility(words.title)
    },
    [doors, zone, signal, welcome],
  )

  const check = useCallback(
    async (text, method) => {
      const turn = (current.current = { text, method })
      let timer
      function meanwhile(result) {
        setVerdict(null)
        timer = setTimeout(() => show(turn, { ...result, asking: true }), ANSWER_MS)
      }
      const result = await door.checkIn(text, method, { meanwhile, isAwaited: () => turn === current.current })
      clearTimeout(timer)
      show(turn, result)
    },
    [door, show],
  )

  const clear = useCallback(() => {
    current.current = null
    setVerdict(null)
  }, [])

  // A verdict comes from the roster. If the server knows better, staff hear so while the person is still there.
  useEffect(() => {
    if (!verdict || verdict.asking) return
    const { operationId, ticket, text, fresh } = verdict
    const turn = current.current
    function follow({ entries, history }) {
      if (turn !== current.current) return
      if (!ticket && fresh && door.find(text)) return check(text, turn.method)
      if (!operationId) return
      const problem = entries.find((entry) => entry.operation.id === operationId)?.problem
      const beaten = history.some((row) => row.id === operationId && row.outcome === 'beaten')
      const latest = door.find(ticket.code) ?? ticket
      if (problem) show(turn, { ticket: latest, problem })
      else if (beaten && latest.checkedInAt) show(turn, { kind: 'duplicate', ticket: latest })
    }
    follow(door.state.get())
    return door.state.subscribe(follow)
  }, [door, check, show, verdict])

  // The ticket may be changed on the screen that opens next.
  useFocusEffect(useCallback(() => clear, [clear]))

  useEffect(() => {
    if (!verdict?.fresh || verdict.asking) return
    const timer = setTimeout(() => setVerdict({ ...verdict, fresh: false }), FRESH_MS)
    return () => clearTimeout(timer)
  }, [verdict])

  return { verdict, check, clear }
}
