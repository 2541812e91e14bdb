// The scanner: the camera with its frame, a box to type a code in, and the result sheet.
import { useState } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconButton from '../../components/IconButton.jsx'
import InputBox from '../../components/InputBox.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { COLOR, RADIUS, SIZE, SPACE, TONE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useCameraAccess } from '../../hooks/door/useCameraAccess.js'
import { useVerdict } from '../../hooks/door/useVerdict.js'
import EndedPage from './EndedPage.jsx'
import ResultSheet, { SHEET_HEIGHT } from './ResultSheet.jsx'
import TicketCamera from './TicketCamera.jsx'

const NO_CAMERA = {
  denied: { title: 'The camera is not allowed', text: 'Allow it in the settings to scan, or type each ticket’s code.' },
  failed: { title: 'The camera did not start', text: 'Another app may be using it. You can type each ticket’s code.' },
}

function CodeEntry({ onCode }) {
  const [text, setText] = useState('')
  function submit(typed) {
    if (!typed.trim()) return
    setText('')
    // The keyboard would cover the verdict.
    Keyboard.dismiss()
    onCode(typed, 'manual')
  }
  return (
    <Row>
      <InputBox
        label="Ticket code"
        placeholder="Ticket code"
        value={text}
        onChangeText={setText}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        style={styles.code}
      />
      <SoftButton label="Check" onPress={() => submit(text)} style={styles.check} />
    </Row>
  )
}

function Scanner() {
  const { bottom } = useSafeAreaInsets()
  const { access, onMountError, openSettings } = useCameraAccess()
  const { verdict, check } = useVerdict()
  const [torch, setTorch] = useState(false)
  const [typing, setTyping] = useState(false)
  const trouble = NO_CAMERA[access]
  const typeCode = { label: 'Type the code', icon: 'type', onPress: () => setTyping(true) }

  return (
    <View style={styles.screen}>
      {access === 'granted' && (
        <TicketCamera torch={torch} onCode={check} onMountError={onMountError} style={styles.camera} />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.stage, { paddingBottom: SHEET_HEIGHT + bottom + SPACE.md }]}
      >
        {typing && <CodeEntry onCode={check} />}
        {trouble ? (
          <Card title={trouble.title}>
            <Copy quiet>{trouble.text}</Copy>
            <SoftButton label="Open settings" icon="settings" {...openSettings} />
            {!typing && <SoftButton {...typeCode} />}
          </Card>
        ) : (
          <>
            <Row spread>
              {typing ? <View /> : <SoftButton ground="white" tone="grey" style={styles.pill} {...typeCode} />}
              <IconButton
                icon={torch ? 'zap' : 'zap-off'}
                label={torch ? 'Turn the torch off' : 'Turn the torch on'}
                color={torch ? COLOR.onAccent : COLOR.ink}
                onPress={() => setTorch(!torch)}
                style={torch ? styles.torchOn : styles.torch}
              />
            </Row>
            <View style={styles.aim}>
              <View
                style={[
                  styles.frame,
                  verdict?.fresh && { borderWidth: SIZE.bar, borderColor: TONE[verdict.tone].solid },
                ]}
              />
            </View>
          </>
        )}
      </ScrollView>
      <ResultSheet verdict={verdict} prompt={trouble ? 'Type its code above.' : 'Hold its QR code inside the frame.'} />
    </View>
  )
}

export default function TicketScannerScreen() {
  return useEvent().ended ? <EndedPage /> : <Scanner />
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.ink },
  // It ends under the sheet's round corners, so that the picture's centre is the frame's.
  camera: { ...StyleSheet.absoluteFill, bottom: SHEET_HEIGHT - SPACE.xl },
  stage: { flexGrow: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center', padding: SPACE.md, gap: SPACE.sm },
  code: { flex: 1, minWidth: 0 },
  check: { alignSelf: 'stretch', borderRadius: RADIUS.lg },
  pill: { borderRadius: RADIUS.pill },
  torch: { backgroundColor: COLOR.card },
  torchOn: { backgroundColor: COLOR.indigo },
  aim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.md },
  frame: {
    flex: 1,
    maxHeight: SIZE.scanFrame,
    width: SIZE.scanFrame,
    borderRadius: RADIUS.xl,
    borderWidth: 3,
    borderColor: COLOR.onAccent,
  },
})
