// A white card, with an optional title.
import { StyleSheet, View } from 'react-native'
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'

export default function Card({ title, style, children, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title && (
        <Copy variant="strong" role="heading">
          {title}
        </Copy>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLOR.card, borderRadius: RADIUS.lg, padding: SPACE.md, gap: SPACE.snug, ...SHADOW },
})
