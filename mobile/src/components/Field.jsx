// A form field's label above, and its hint or error below.
import { StyleSheet, View } from 'react-native'
import { COLOR, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'

export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Copy variant="label">{label}</Copy>
      {children}
      {error ? (
        <Copy variant="small" color={COLOR.red} role="alert">
          {error}
        </Copy>
      ) : (
        hint && (
          <Copy variant="small" quiet>
            {hint}
          </Copy>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: SPACE.close } })
