// Every value of the app's look. LOOK.md says how they are used.
import { Platform } from 'react-native'
import { PALETTE, TONES } from '@organizer/shared/palette.js'

export const COLOR = {
  ...PALETTE,
  outline: '#CBD5E1',
  onAccent: '#FFFFFF',
  veil: 'rgba(15, 23, 42, 0.6)',
  lightVeil: 'rgba(15, 23, 42, 0.22)',
  black: '#000000',
}
export const TONE = TONES
export const BRAND_GRADIENT = [COLOR.indigo, COLOR.pink]

export const SPACE = { hair: 2, xs: 4, close: 6, sm: 8, snug: 12, md: 16, lg: 24, xl: 32, xxl: 40 }
export const RADIUS = { sm: 6, md: 10, lg: 14, xl: 20, pill: 999 }
export const SIZE = { target: 44, control: 56, bar: 8, scanFrame: 250, column: 640 }
export const SHADOW = { boxShadow: '0 2px 8px rgba(88, 91, 240, 0.08)' }
export const RAISED = { boxShadow: '0 6px 18px rgba(88, 91, 240, 0.22)' }

// An iPhone has no back button to close its keyboard with, so dragging a list does.
export const KEYBOARD_DISMISS = Platform.OS === 'ios' ? 'on-drag' : 'none'

export const FONT = {
  bold: 'Outfit_700Bold',
  semiBold: 'Outfit_600SemiBold',
  text: 'PlusJakartaSans_400Regular',
}

const style = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: 'normal',
  letterSpacing: 0,
})

export const TYPE = {
  hero: style(FONT.bold, 32, 38),
  figure: style(FONT.bold, 26, 32),
  title: style(FONT.bold, 22, 28),
  section: style(FONT.semiBold, 18, 24),
  strong: style(FONT.semiBold, 16, 22),
  label: style(FONT.semiBold, 14, 20),
  tag: style(FONT.semiBold, 13, 18),
  input: style(FONT.text, 16, 22),
  body: style(FONT.text, 15, 22),
  small: style(FONT.text, 13, 19),
}
