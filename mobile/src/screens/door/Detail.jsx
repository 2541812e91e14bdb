// A label and its value on a card. A long value goes under its label. Without a value it draws nothing.
import { StyleSheet } from 'react-native'
import { SPACE } from '../../constants/tokens.js'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'

export default function Detail({ label, value }) {
  if (!value) return null
  return (
    <Row wrap spread gap={0} style={styles.row}>
      <Copy quiet>{label}</Copy>
      <Copy selectable style={styles.value}>
        {value}
      </Copy>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: SPACE.md },
  value: { maxWidth: '100%' },
})
