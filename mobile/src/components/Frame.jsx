// A screen's outer layout: clear of the keyboard and the home bar, with an optional footer that stays in view.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { HeaderHeightContext } from '@react-navigation/elements'
import { useContext } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLOR, SIZE, SPACE } from '../constants/tokens.js'

/** Use it around a list. Other screens use Page, which also scrolls. */
export default function Frame({ footer, children }) {
  const headerHeight = useContext(HeaderHeightContext)
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.frame}>
      <View style={[styles.column, !aboveTabs && { paddingBottom: bottom }]}>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLOR.page },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.snug,
    borderTopWidth: 1,
    borderTopColor: COLOR.border,
  },
})
