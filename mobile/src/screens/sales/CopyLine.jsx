// A labelled value that another program needs, with a button that copies it.
import { StyleSheet, View } from 'react-native'
import Copy from '../../components/Copy.jsx'
import IconButton from '../../components/IconButton.jsx'
import Row from '../../components/Row.jsx'
import { COLOR, RADIUS, SPACE } from '../../constants/tokens.js'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { copyText } from '../../services/clipboard.js'

/** `what` names the value in the button's name and in the notice. */
export default function CopyLine({ label, what = label.toLowerCase(), value }) {
  const notify = useNotice()
  const copy = useAction(async () => {
    await copyText(value)
    notify(`Copied the ${what}.`)
  })
  return (
    <Row style={styles.line}>
      <View style={styles.words}>
        <Copy variant="label">{label}</Copy>
        <Copy variant="small" selectable>
          {value}
        </Copy>
      </View>
      <IconButton icon="copy" label={`Copy ${what}`} color={COLOR.indigo} onPress={copy.onPress} />
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { backgroundColor: COLOR.tint, borderRadius: RADIUS.md, paddingLeft: SPACE.snug, paddingVertical: SPACE.sm },
  words: { flex: 1 },
})
