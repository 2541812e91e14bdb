// The attendee pages' typefaces, as one style sheet: one more request on the connection that a visitor already has.
import fs from 'node:fs'
import { createRequire } from 'node:module'

const { resolve } = createRequire(import.meta.url)
const FACES = [
  ['Outfit', 600, 'outfit/600SemiBold/Outfit_600SemiBold.ttf'],
  ['Plus Jakarta Sans', 400, 'plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf'],
]

export const FONTS_PATH = '/t/fonts.css'

/** The style sheet's text. */
export function fontSheet() {
  return FACES.map(([family, weight, name]) => {
    const bytes = fs.readFileSync(resolve(`@expo-google-fonts/${name}`), 'base64')
    return `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${bytes})}`
  }).join('\n')
}
