// Boxes for a sign-in code. One unseen input lies over them, so pasting and the keyboard's suggestion work.
import { chunk, range } from 'es-toolkit'
import { StyleSheet, TextInput, View } from 'react-native'
import { SIGN_IN_CODE_LENGTH } from '@organizer/shared/schemas/accounts.js'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'
import { COLOR, RADIUS, SIZE, SPACE } from '../../constants/tokens.js'

export default function CodeBoxes({ label, length, value, invalid, onChange }) {
  return (
    <View style={styles.rows}>
      {chunk(range(length), SIGN_IN_CODE_LENGTH).map((row) => (
        <Row key={row[0]} gap={SPACE.sm} aria-hidden>
          {row.map((index) => (
            <View key={index} style={[styles.box, invalid && styles.invalid, index === value.length && styles.next]}>
              <Copy variant="title">{value[index]}</Copy>
            </View>
          ))}
        </Row>
      ))}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  box: {
    flex: 1,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.page,
  },
  invalid: { borderColor: COLOR.red },
  next: { borderWidth: 2, borderColor: COLOR.indigo, backgroundColor: COLOR.card },
  // iOS sends no touches to a view that is fully clear.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: SPACE.md },
})
