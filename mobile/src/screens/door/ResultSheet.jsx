// The scanner's sheet. It stays up, so a verdict shows without waiting for an animation and never blocks the next scan.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Bar from '../../components/Bar.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import { COLOR, RADIUS, SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useDoorState } from '../../hooks/door/useDoor.js'
import DoorVerdict from './DoorVerdict.jsx'

const AT_ONCE = { duration: 0 }

function Waiting({ prompt }) {
  const { format } = useEvent()
  const { counts, complete } = useDoorState()
  return (
    <View style={[styles.verdict, styles.waiting]}>
      <View>
        <Copy variant="title">Ready for the next ticket</Copy>
        <Copy quiet>{prompt}</Copy>
      </View>
      <Bar label={format.words.present} part={counts.present} whole={counts.valid} color={COLOR.green} />
      {!complete && <Fact icon="download-cloud">This phone’s list is incomplete.</Fact>}
    </View>
  )
}

/** Until there is a `verdict` it shows `prompt`. It grows with a long verdict, which scrolls past `maxHeight`. */
export default function ResultSheet({ verdict, prompt, minHeight, maxHeight }) {
  const { bottom } = useSafeAreaInsets()
  // A browser gives a covered screen no height, and a sheet that has shrunk with it never grows back.
  if (!useIsFocused()) return null
  return (
    <BottomSheet
      accessible={false}
      animateOnMount={false}
      animationConfigs={AT_ONCE}
      maxDynamicContentSize={maxHeight}
      handleComponent={null}
      enableContentPanningGesture={false}
      backgroundStyle={styles.sheet}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { minHeight, paddingBottom: SPACE.md + bottom }]}
      >
        {verdict ? <DoorVerdict verdict={verdict} style={styles.verdict} /> : <Waiting prompt={prompt} />}
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  sheet: { borderRadius: 0, borderTopLeftRadius: RADIUS.xl + SPACE.sm, borderTopRightRadius: RADIUS.xl + SPACE.sm },
  content: { padding: SPACE.md, alignItems: 'center' },
  verdict: { flexGrow: 1, width: '100%', maxWidth: SIZE.column },
  waiting: { justifyContent: 'center', gap: SPACE.md, paddingHorizontal: SPACE.sm },
})
