// The time, for screens that change with it.
import { useEffect, useState } from 'react'
import { useSession } from '../context/SessionContext.jsx'

const TICK_MS = 5000

/** The server's time in milliseconds. The caller is drawn again every few seconds. */
export function useNow() {
  const { doors } = useSession()
  const [, setTicks] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), TICK_MS)
    return () => clearInterval(timer)
  }, [])
  return doors.now()
}
