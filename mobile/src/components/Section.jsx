// A titled part of a screen, with an optional note beside the title.
import { StyleSheet, View } from 'react-native'
import { SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Row from './Row.jsx'

export default function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <Row spread wrap>
        <Copy variant="section" role="heading">
          {title}
        </Copy>
        {note && (
          <Copy variant="small" quiet>
            {note}
          </Copy>
        )}
      </Row>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: SPACE.snug, marginTop: SPACE.sm } })
