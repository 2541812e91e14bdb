// Buttons that share a line, and wrap where it is too short.
import { StyleSheet } from 'react-native'
import Row from './Row.jsx'
import SoftButton from './SoftButton.jsx'

/** `buttons` holds each SoftButton's props, or something false to leave one out. Other props go to them all. */
export default function ButtonRow({ buttons, style, ...look }) {
  const shown = buttons.filter(Boolean)
  if (shown.length === 0) return null
  return (
    <Row wrap style={style}>
      {shown.map((button) => (
        <SoftButton key={button.label} style={styles.button} {...look} {...button} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
