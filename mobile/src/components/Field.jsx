// A form field's label above, and its hint or error below.
import { useContext, useImperativeHandle, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLOR, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import { RevealContext } from './Page.jsx'

/** A form focuses its first field in error. One that has no input to focus takes the form's `ref`, and scrolls into view. */
export default function Field({ ref, label, hint, error, style, children }) {
  const reveal = useContext(RevealContext)
  const view = useRef(null)
  useImperativeHandle(ref, () => ({ focus: () => view.current && reveal(view.current) }))
  return (
    <View ref={view} style={[styles.field, style]}>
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
