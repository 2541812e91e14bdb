// A photo that is being uploaded, or that waits for Retry.
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import ButtonRow from '../../components/ButtonRow.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'
import { RADIUS, SIZE, SPACE, TONE } from '../../constants/tokens.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useAction } from '../../hooks/useAction.js'

export default function UploadCard({ upload, onRetry, onDiscard }) {
  const { uri, caption, sending, failure } = upload
  const confirm = useConfirm()
  const discard = useAction(async () => {
    const text = 'The app’s copy and its caption are deleted from this phone.'
    if (await confirm({ title: 'Discard this photo?', text, yes: 'Discard', danger: true })) await onDiscard(upload)
  })
  return (
    <Card>
      <Row gap={SPACE.snug}>
        <Image source={uri} cachePolicy="none" style={styles.preview} />
        <View style={styles.words} aria-live="polite">
          <Copy variant="strong" color={sending ? undefined : TONE.red.text}>
            {sending ? 'Uploading…' : 'Not uploaded'}
          </Copy>
          {caption && (
            <Copy variant="small" numberOfLines={1}>
              {caption}
            </Copy>
          )}
          {!sending && (
            <Copy variant="small" quiet>
              {failure ?? 'It is kept on this phone.'}
            </Copy>
          )}
        </View>
        {sending && <ActivityIndicator size={20} />}
      </Row>
      {!sending && (
        <ButtonRow
          buttons={[
            { label: 'Discard', tone: 'grey', ...discard },
            { label: 'Retry', icon: 'refresh-cw', onPress: () => onRetry(upload) },
          ]}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  preview: { width: SIZE.control, height: SIZE.control, borderRadius: RADIUS.md },
  words: { flex: 1 },
})
