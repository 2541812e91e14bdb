// A Feather icon. It is decoration, so screen readers pass over it.
import Feather from '@expo/vector-icons/Feather'
import { COLOR } from '../constants/tokens.js'

export default function Icon({ name, size = 20, color = COLOR.ink }) {
  return <Feather name={name} size={size} color={color} aria-hidden />
}
