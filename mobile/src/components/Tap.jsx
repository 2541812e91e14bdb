// Anything that can be tapped: a button that shows when it is pressed or disabled.
import { Pressable, StyleSheet } from 'react-native'

export default function Tap({ label, style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
})
