// Lays children out side by side, centred on one line.
import { View } from 'react-native'
import { SPACE } from '../constants/tokens.js'

/** `wrap` lets them flow onto more lines, and `spread` pushes them apart. */
export default function Row({ gap = SPACE.sm, wrap, spread, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  }
  return <View style={[layout, style]} {...props} />
}
