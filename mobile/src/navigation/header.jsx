// The header's look, for the stack and the tabs alike.
import { Platform, StyleSheet } from 'react-native'
import IconButton from '../components/IconButton.jsx'
import { COLOR, FONT, SPACE, TYPE } from '../constants/tokens.js'

export const HEADER = {
  headerTitleAlign: 'left',
  headerTitleStyle: { fontFamily: FONT.bold, fontSize: TYPE.section.fontSize },
  headerTintColor: COLOR.ink,
  headerBackButtonDisplayMode: 'minimal',
  // The title gives way to the phone's status.
  headerTitleContainerStyle: { flexShrink: 1 },
  headerRightContainerStyle: { flexBasis: 'auto', paddingEnd: SPACE.sm },
}

/** The arrow at the start of a header. */
export const backArrow = (label, onPress) => (
  <IconButton icon="arrow-left" label={label} onPress={onPress} style={styles.back} />
)

/** The stack's options. In a browser its own arrow is a picture that may not have been fetched when the network goes. */
export const stackHeader = ({ navigation }) => ({
  ...HEADER,
  ...(Platform.OS === 'web' && {
    headerLeft: ({ canGoBack }) => canGoBack && backArrow('Go back', () => navigation.goBack()),
  }),
})

const styles = StyleSheet.create({ back: { marginLeft: SPACE.xs } })
