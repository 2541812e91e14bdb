// The frame to hold a ticket in. It takes a fresh verdict's colour, and says why a code in view gets no verdict.
import { StyleSheet, View } from 'react-native'
import Callout from '../../components/Callout.jsx'
import { COLOR, RADIUS, SIZE } from '../../constants/tokens.js'

const DOUBTS = {
  several: { icon: 'copy', title: 'More than one ticket is in view', text: 'Cover the others.' },
  stray: { icon: 'help-circle', title: 'This barcode is not on the list', text: 'Cover it, or search for the name.' },
}

export default function Viewfinder({ color, doubt }) {
  return (
    <View style={styles.aim}>
      <View style={[styles.frame, color && { borderWidth: SIZE.bar, borderColor: color }]} />
      <View aria-live="polite" style={styles.doubt}>
        <Callout tone="amber" {...DOUBTS[doubt]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  aim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    flex: 1,
    maxHeight: SIZE.scanFrame,
    width: SIZE.scanFrame,
    borderRadius: RADIUS.xl,
    borderWidth: 3,
    borderColor: COLOR.onAccent,
  },
  // At the top, where a tall verdict does not cover it.
  doubt: { position: 'absolute', left: 0, right: 0, top: 0 },
})
