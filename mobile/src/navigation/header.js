// The header's look, for the stack and the tabs alike.
import { COLOR, FONT, SPACE, TYPE } from '../constants/tokens.js'

export const HEADER = {
  headerTitleAlign: 'left',
  headerTitleStyle: { fontFamily: FONT.bold, fontSize: TYPE.section.fontSize },
  headerTintColor: COLOR.ink,
  headerBackButtonDisplayMode: 'minimal',
  headerRightContainerStyle: { paddingEnd: SPACE.sm },
}
