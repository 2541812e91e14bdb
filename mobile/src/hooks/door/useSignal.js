// Makes a verdict heard and felt.
import { useCallback, useEffect } from 'react'
import { SIGNALS } from '../../constants/signals.js'
import { loadSounds, play, vibrate } from '../../services/signals'
import { useDoorPreferences } from './useDoorPreferences.js'

/** Gives `signal(tone)`. A tone that is no verdict colour signals as amber, and a muted phone still vibrates. */
export function useSignal() {
  const muted = useDoorPreferences()[0]?.muted
  useEffect(() => void loadSounds(), [])
  return useCallback(
    (tone) => {
      const colour = tone in SIGNALS ? tone : 'amber'
      vibrate(colour)
      if (!muted) play(colour)
    },
    [muted],
  )
}
