// An icon on a rounded square, in a tone or on a gradient.
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { COLOR, TONE } from '../constants/tokens.js'
import Icon from './Icon.jsx'

export default function IconTile({ icon, tone = 'indigo', gradient, size = 40 }) {
  const { pale, solid } = TONE[tone]
  return (
    <LinearGradient
      colors={gradient ?? [pale, pale]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <Icon name={icon} size={size / 2} color={gradient ? COLOR.onAccent : solid} />
    </LinearGradient>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
