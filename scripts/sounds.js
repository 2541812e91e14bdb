// Writes the three verdict sounds into mobile/assets/sounds. Run it after changing a tune.
import fs from 'node:fs'
import path from 'node:path'
import { ROOT } from './lib/run.js'

const RATE = 16_000
const FADE_MS = 6

// Notes as [hertz, milliseconds]; 0 hertz is a rest. They differ in rhythm as well as pitch, for a noisy foyer.
// prettier-ignore
const TUNES = {
  green: [[1319, 60], [1760, 110]],
  amber: [[880, 90], [0, 60], [880, 90], [0, 60], [880, 90]],
  red: [[392, 180], [294, 380]],
}

function samplesOf([hertz, ms]) {
  return Array.from({ length: (RATE * ms) / 1000 }, (_, index) => {
    const at = (1000 * index) / RATE
    const angle = (2 * Math.PI * hertz * index) / RATE
    // The overtone carries a low note through a phone's small speaker.
    return 26_000 * Math.min(1, at / FADE_MS, (ms - at) / FADE_MS) * (Math.sin(angle) + Math.sin(3 * angle) / 3)
  })
}

// 16-bit mono PCM.
function wav(samples) {
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer)
  const chunk = (name, ...parts) => Buffer.concat([Buffer.from(name), words(Buffer.concat(parts).length), ...parts])
  const format = chunk('fmt ', words(0x10001, RATE, 2 * RATE, 0x100002))
  return chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', Buffer.from(Int16Array.from(samples).buffer)))
}

for (const [tone, notes] of Object.entries(TUNES))
  fs.writeFileSync(path.join(ROOT, `mobile/assets/sounds/${tone}.wav`), wav(notes.flatMap(samplesOf)))
