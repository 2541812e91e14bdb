// The tokens as React Native Paper and React Navigation take them, and the font files.
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold'
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold'
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular'
import Feather from '@expo/vector-icons/Feather'
import { DefaultTheme } from '@react-navigation/native'
import { configureFonts } from 'react-native-paper'
// By its path, since by name it would bring all of Paper into the web build.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme'
import { COLOR, FONT, TYPE } from './tokens.js'

export const FONT_FILES = { Outfit_600SemiBold, Outfit_700Bold, PlusJakartaSans_400Regular, ...Feather.font }

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: {
      ...TYPE,
      headlineSmall: TYPE.title,
      labelLarge: TYPE.label,
      bodyLarge: TYPE.input,
      bodyMedium: TYPE.body,
    },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: COLOR.indigo,
    background: COLOR.page,
    surface: COLOR.card,
    onSurface: COLOR.ink,
    onSurfaceVariant: COLOR.secondary,
    outline: COLOR.outline,
    outlineVariant: COLOR.border,
    error: COLOR.red,
    inverseSurface: COLOR.ink,
    inverseOnSurface: COLOR.onAccent,
    backdrop: COLOR.veil,
    elevation: { ...MD3LightTheme.colors.elevation, level2: COLOR.card, level3: COLOR.card },
  },
}

const heading = { fontFamily: FONT.semiBold, fontWeight: 'normal' }

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: COLOR.indigo,
    background: COLOR.page,
    card: COLOR.card,
    text: COLOR.ink,
    border: COLOR.border,
  },
  fonts: { regular: heading, medium: heading, bold: heading, heavy: heading },
}
