// A screen's main action: the gradient pill.
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { BRAND_GRADIENT, COLOR, RADIUS, RAISED, SIZE, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import Tap from './Tap.jsx'

export default function MainButton({ label, icon, busy, disabled, onPress, style }) {
  return (
    <Tap label={label} aria-busy={busy} disabled={disabled || busy} onPress={onPress} style={[styles.button, style]}>
      <LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.face}>
        {busy ? (
          <ActivityIndicator size={20} color={COLOR.onAccent} />
        ) : (
          icon && <Icon name={icon} color={COLOR.onAccent} />
        )}
        <Copy variant="section" color={COLOR.onAccent} center>
          {label}
        </Copy>
      </LinearGradient>
    </Tap>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, ...RAISED },
  face: {
    minHeight: SIZE.control,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
})
