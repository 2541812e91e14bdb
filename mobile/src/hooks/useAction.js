// Runs what a button does, and says so when it fails.
import { useRef, useState } from 'react'
import { useNotice } from '../context/NoticeContext.jsx'
import { useHoldUpdate } from './useHoldUpdate.js'

/** Gives `{ onPress, busy }` for an async `work`. Taps while it runs are ignored, and its error becomes a notice. */
export function useAction(work) {
  const notify = useNotice()
  const [busy, setBusy] = useState(false)
  const running = useRef(false)
  useHoldUpdate(busy)

  async function onPress(...args) {
    if (running.current) return
    running.current = true
    setBusy(true)
    try {
      await work(...args)
    } catch (error) {
      notify(error.message)
    } finally {
      running.current = false
      setBusy(false)
    }
  }
  return { onPress, busy }
}
