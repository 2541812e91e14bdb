// The gradient head of a screen. The first card of the content may overlap it.
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { BRAND_GRADIENT, SPACE } from '../constants/tokens.js'

export default function Hero({ gradient = BRAND_GRADIENT, overlapped, style, children }) {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, overlapped && styles.overlapped, style]}
    >
      {children}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  hero: { padding: SPACE.lg, gap: SPACE.sm },
  overlapped: { paddingBottom: SPACE.lg + SPACE.lg, marginBottom: -SPACE.xxl },
})
