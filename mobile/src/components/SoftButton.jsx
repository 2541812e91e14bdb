// Any action but a screen's main one. Paper's Button would cut a long label off, where this one wraps it.
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { COLOR, RADIUS, SIZE, SPACE, TONE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import Tap from './Tap.jsx'

/** `ground` is `pale` (the tone's), `white` (on a coloured card) or `none`. `name` replaces the label for screen readers. */
export default function SoftButton({
  label,
  name = label,
  icon,
  tone = 'indigo',
  ground = 'pale',
  busy,
  disabled,
  onPress,
  style,
}) {
  const { pale, text } = TONE[tone]
  const backgroundColor = { pale, white: COLOR.card, none: 'transparent' }[ground]
  return (
    <Tap
      label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {busy ? <ActivityIndicator size={16} color={text} /> : icon && <Icon name={icon} size={16} color={text} />}
      <Copy variant="label" color={text} center>
        {label}
      </Copy>
    </Tap>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
})
