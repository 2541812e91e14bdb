// A button that is only an icon. `label` names it for screen readers.
import { StyleSheet } from 'react-native'
import { RADIUS, SIZE } from '../constants/tokens.js'
import Icon from './Icon.jsx'
import Tap from './Tap.jsx'

export default function IconButton({ icon, color, style, ...props }) {
  return (
    <Tap style={[styles.button, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Tap>
  )
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
