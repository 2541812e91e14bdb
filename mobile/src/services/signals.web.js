// A verdict's sound and vibration in a browser. Web Audio needs one tap for good, where Safari wants one per <audio>.
import { mapValues, noop, once } from 'es-toolkit'
import { Asset } from 'expo-asset'
import { SIGNALS } from '../constants/signals.js'

/** Loads the sounds, so that the first verdict does not wait for its own. */
export const loadSounds = once(() => {
  const context = new AudioContext()
  document.addEventListener('click', () => context.resume().catch(noop), { capture: true })
  const decode = async (sound) =>
    context.decodeAudioData(await (await fetch(Asset.fromModule(sound).uri)).arrayBuffer())
  return { context, buffers: mapValues(SIGNALS, ({ sound }) => decode(sound).catch(noop)) }
})

/** Plays a colour's sound from its start. */
export async function play(colour) {
  const { context, buffers } = loadSounds()
  const source = new AudioBufferSourceNode(context, { buffer: await buffers[colour] })
  source.connect(context.destination)
  // A sound that the browser holds back is dropped, or it would come with a later ticket.
  if (context.state === 'running') source.start()
  else context.resume().catch(noop)
}

/** Safari cannot vibrate. */
export function vibrate(colour) {
  navigator.vibrate?.(SIGNALS[colour].pulses)
}
