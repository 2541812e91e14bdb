// A button that is only an icon. `label` names it for screen readers.
import { StyleSheet } from 'react-native'
import { IconButton as PaperIconButton } from 'react-native-paper'
import { COLOR, RADIUS, SIZE } from '../constants/tokens.js'

export default function IconButton({ label, color = COLOR.ink, style, ...props }) {
  return (
    <PaperIconButton accessibilityLabel={label} iconColor={color} size={22} style={[styles.button, style]} {...props} />
  )
}

const styles = StyleSheet.create({
  button: { width: SIZE.target, height: SIZE.target, margin: 0, borderRadius: RADIUS.pill },
})
