// What a screen shows when it has nothing, or has failed. Its children are the way on.
import { StyleSheet, View } from 'react-native'
import { SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import IconTile from './IconTile.jsx'

export default function BlankSlate({ icon, tone, title, text, children }) {
  return (
    <View style={styles.slate}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Copy variant="section" role="heading" center style={styles.title}>
        {title}
      </Copy>
      {text && (
        <Copy quiet center>
          {text}
        </Copy>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  slate: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm },
  title: { marginTop: SPACE.snug },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.md },
})
