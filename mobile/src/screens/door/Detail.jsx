// A label and its value on one line of a card. Without a value it draws nothing.
import { StyleSheet } from 'react-native'
import { SPACE } from '../../constants/tokens.js'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'

export default function Detail({ label, value }) {
  if (!value) return null
  return (
    <Row spread gap={SPACE.md} style={styles.row}>
      <Copy quiet style={styles.label}>
        {label}
      </Copy>
      <Copy selectable style={styles.value}>
        {value}
      </Copy>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '45%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
})
