// A scrolling screen. `top` runs edge to edge above the padded content.
import { createContext, useCallback, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { KEYBOARD_DISMISS, SPACE } from '../constants/tokens.js'
import Frame from './Frame.jsx'
import PullToRefresh from './PullToRefresh.jsx'

/** `reveal(view)`, which scrolls the page to a view inside it. */
export const RevealContext = createContext(() => {})

export default function Page({ top, footer, onRefresh, children }) {
  const scroller = useRef(null)
  const inner = useRef(null)
  const reveal = useCallback(
    (view) => view.measureLayout(inner.current, (_x, y) => scroller.current?.scrollTo({ y: y - SPACE.md })),
    [],
  )
  return (
    <Frame footer={footer}>
      <ScrollView
        ref={scroller}
        innerViewRef={inner}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {top}
        <View style={styles.content}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </Frame>
  )
}

const styles = StyleSheet.create({ content: { padding: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.md } })
