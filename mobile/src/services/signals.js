// Lets a verdict be heard and felt. A phone that cannot do either still shows it, so failures are let go.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { notificationAsync } from 'expo-haptics'
import { mapValues, noop, once } from 'es-toolkit'
import { Platform, Vibration } from 'react-native'
import { SIGNALS } from '../constants/signals.js'

/** Loads the sounds, so that the first verdict does not wait for its own. */
export const loadSounds = once(() => {
  // The app has its own mute switch, and must not stop the music that the phone plays.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(noop)
  return mapValues(SIGNALS, ({ sound }) => createAudioPlayer(sound, { keepAudioSessionActive: true }))
})

/** Plays a colour's sound from its start. */
export function play(colour) {
  const player = loadSounds()[colour]
  player
    .seekTo(0)
    .then(() => player.play())
    .catch(noop)
}

/** An iPhone cannot time its pulses, and Android's ready-made ones are too alike. */
export function vibrate(colour) {
  const { haptic, pulses } = SIGNALS[colour]
  if (Platform.OS === 'ios') notificationAsync(haptic).catch(noop)
  else Vibration.vibrate([0, ...pulses])
}
