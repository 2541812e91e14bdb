// What the phone does when it has let people in.
import { useCallback } from 'react'
import { usePrintAfterCheckIn } from './useBadgePrint.js'
import { useSignal } from './useSignal.js'

/** Gives `welcome(tickets)`, which sounds the green and prints their badges if this phone is set to. */
export function useWelcome() {
  const signal = useSignal()
  const printBadges = usePrintAfterCheckIn()
  return useCallback(
    (tickets) => {
      signal('green')
      printBadges(tickets)
    },
    [signal, printBadges],
  )
}
