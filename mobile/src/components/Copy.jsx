// Text in one of the app's type styles.
import { Text } from 'react-native-paper'
import { COLOR } from '../constants/tokens.js'

/** `variant` is a key of TYPE. `quiet` gives the secondary colour. */
export default function Copy({
  variant = 'body',
  quiet,
  color = quiet ? COLOR.secondary : COLOR.ink,
  center,
  style,
  ...props
}) {
  return (
    <Text
      variant={variant}
      style={[{ color, flexShrink: 1, textAlign: center ? 'center' : 'left' }, style]}
      {...props}
    />
  )
}
