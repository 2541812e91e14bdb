// A scrolling screen. `top` runs edge to edge above the padded content.
import { ScrollView, StyleSheet, View } from 'react-native'
import { KEYBOARD_DISMISS, SPACE } from '../constants/tokens.js'
import Frame from './Frame.jsx'
import PullToRefresh from './PullToRefresh.jsx'

export default function Page({ top, footer, onRefresh, children }) {
  return (
    <Frame footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {top}
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Frame>
  )
}

const styles = StyleSheet.create({ content: { padding: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.md } })
