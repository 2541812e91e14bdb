// A box that looks like an input and opens a picker.
import { StyleSheet } from 'react-native'
import { COLOR, RADIUS, SIZE, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import Tap from './Tap.jsx'

export default function SelectBox({ label, text, placeholder, icon = 'chevron-down', invalid, style, ...props }) {
  return (
    <Tap label={`${label}: ${text ?? placeholder}`} style={[styles.box, invalid && styles.invalid, style]} {...props}>
      <Copy variant="input" quiet={!text} style={styles.text}>
        {text ?? placeholder}
      </Copy>
      <Icon name={icon} size={18} color={COLOR.secondary} />
    </Tap>
  )
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
  invalid: { borderWidth: 2, borderColor: COLOR.red },
  text: { flex: 1 },
})
