// A pastel box that says something about the screen, with an optional action.
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, TONE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import SoftButton from './SoftButton.jsx'

const ICONS = { red: 'alert-circle', amber: 'alert-triangle', green: 'check-circle' }

/** `action` holds a SoftButton's props. Without `title` or `text` it draws nothing, so it can carry a possible error. */
export default function Callout({ tone = 'indigo', icon = ICONS[tone] ?? 'info', title, text, action, children }) {
  if (!title && !text) return null
  const { pale, text: color } = TONE[tone]
  return (
    <View role={tone === 'red' ? 'alert' : undefined} style={[styles.box, { backgroundColor: pale }]}>
      <Icon name={icon} size={19} color={color} />
      <View style={styles.words}>
        {title && (
          <Copy variant="label" color={color}>
            {title}
          </Copy>
        )}
        {text && (
          <Copy variant="small" color={color}>
            {text}
          </Copy>
        )}
        {action && <SoftButton tone={tone} ground="white" style={styles.action} {...action} />}
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: SPACE.snug, padding: SPACE.snug, borderRadius: RADIUS.lg },
  words: { flex: 1, gap: SPACE.hair },
  action: { alignSelf: 'flex-start', marginTop: SPACE.sm },
})
