// The app's text input: a white, rounded, 56 px box.
import { StyleSheet } from 'react-native'
import { TextInput } from 'react-native-paper'
import { COLOR, RADIUS, SIZE, SPACE } from '../constants/tokens.js'

/** `label` names it for screen readers. */
export default function InputBox({ label, multiline, style, ...props }) {
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      multiline={multiline}
      placeholderTextColor={COLOR.secondary}
      outlineStyle={styles.outline}
      style={[styles.input, style]}
      contentStyle={multiline && styles.lines}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: { backgroundColor: COLOR.card, minHeight: SIZE.control },
  outline: { borderRadius: RADIUS.lg },
  lines: { minHeight: 2 * SIZE.control, paddingTop: SPACE.md, paddingBottom: SPACE.md },
})
