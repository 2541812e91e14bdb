// Pulsing blocks that hold the place of content while it loads.
import { useEffect, useState } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { COLOR, RADIUS, SPACE } from '../constants/tokens.js'

export default function Shimmer({ rows = 3, height = 76 }) {
  const [opacity] = useState(() => new Animated.Value(1))
  useEffect(() => {
    const fade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' })
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]))
    pulse.start()
    return pulse.stop
  }, [opacity])
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.list, { opacity }]}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  block: { borderRadius: RADIUS.lg, backgroundColor: COLOR.border },
})
