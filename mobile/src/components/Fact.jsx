// One line of information behind an icon.
import { StyleSheet, View } from 'react-native'
import { COLOR, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'

export default function Fact({ icon, color = COLOR.secondary, variant = 'small', note, children }) {
  return (
    <View style={styles.fact}>
      <View style={variant === 'small' ? styles.smallIcon : styles.icon}>
        <Icon name={icon} size={15} color={color} />
      </View>
      <View style={styles.words}>
        <Copy variant={variant} color={color}>
          {children}
        </Copy>
        {note && (
          <Copy variant="small" color={color}>
            {note}
          </Copy>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.sm },
  icon: { paddingTop: SPACE.xs },
  smallIcon: { paddingTop: SPACE.hair },
  words: { flex: 1 },
})
