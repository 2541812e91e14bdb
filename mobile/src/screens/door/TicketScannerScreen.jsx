// The scanner: the camera with its frame, a box to type a code in, and the result sheet.
import { useHeaderHeight } from '@react-navigation/elements'
import { clamp, debounce } from 'es-toolkit'
import { useCallback, useEffect, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { verdictColors } from '@organizer/shared/palette.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconButton from '../../components/IconButton.jsx'
import InputBox from '../../components/InputBox.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { COLOR, RADIUS, SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useCameraAccess } from '../../hooks/door/useCameraAccess.js'
import { useDoorPreferences } from '../../hooks/door/useDoorPreferences.js'
import { useVerdict } from '../../hooks/door/useVerdict.js'
import EndedPage from './EndedPage.jsx'
import ResultSheet from './ResultSheet.jsx'
import TicketCamera from './TicketCamera.jsx'
import Viewfinder from './Viewfinder.jsx'

// A doubt stays for this long after the last frame that raised it.
const DOUBT_MS = 1000
// The sheet leaves this much free for the controls and a strip of the picture.
const ABOVE_SHEET = 128

function CodeEntry({ onCode }) {
  const { door } = useEvent()
  const [text, setText] = useState('')
  function submit(typed) {
    if (!typed.trim()) return
    setText('')
    // The keyboard would cover the verdict.
    Keyboard.dismiss()
    onCode(door.roster().codeTypedAs(typed), 'manual')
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

function Toggle({ lit, ...props }) {
  return <IconButton color={lit ? COLOR.onAccent : COLOR.ink} style={lit ? styles.lit : styles.unlit} {...props} />
}

function useDoubt() {
  const [doubt, setDoubt] = useState()
  const [drop] = useState(() => debounce(() => setDoubt(), DOUBT_MS))
  useEffect(() => drop.cancel, [drop])
  const raise = useCallback(
    (reason) => {
      setDoubt(reason)
      drop()
    },
    [drop],
  )
  return [doubt, raise]
}

function Scanner() {
  const { door } = useEvent()
  const { bottom } = useSafeAreaInsets()
  const room = useWindowDimensions().height - useHeaderHeight()
  const { granted, trouble, onMountError } = useCameraAccess()
  const { verdict, check } = useVerdict()
  const [{ muted } = {}, change] = useDoorPreferences()
  const [doubt, onDoubt] = useDoubt()
  const [torch, setTorch] = useState(false)
  const [typing, setTyping] = useState(false)
  // Most verdicts fit the sheet at rest, so it seldom moves.
  const rest = clamp(room * 0.4, 200, 320) + bottom

  return (
    <View style={styles.screen}>
      {granted && (
        // It ends under the sheet's round corners, so that the picture's centre is the frame's.
        <View style={[StyleSheet.absoluteFill, { bottom: rest - SPACE.xl }]}>
          <TicketCamera door={door} torch={torch} onCode={check} onDoubt={onDoubt} onMountError={onMountError} />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.stage, { paddingBottom: rest + SPACE.md }]}
      >
        {typing && <CodeEntry onCode={check} />}
        <Row>
          <View style={styles.start}>
            {!typing && (
              <SoftButton
                label="Type the code"
                icon="type"
                ground="white"
                tone="grey"
                onPress={() => setTyping(true)}
                style={styles.pill}
              />
            )}
          </View>
          <Toggle
            icon={muted ? 'volume-x' : 'volume-2'}
            label={muted ? 'Turn the sound on' : 'Turn the sound off'}
            lit={muted}
            onPress={() => change({ muted: !muted })}
          />
          {!trouble && (
            <Toggle
              icon={torch ? 'zap' : 'zap-off'}
              label={torch ? 'Turn the torch off' : 'Turn the torch on'}
              lit={torch}
              onPress={() => setTorch(!torch)}
            />
          )}
        </Row>
        {trouble ? (
          <Card title={trouble.title}>
            <Copy quiet>{trouble.text}</Copy>
            {trouble.remedy && <SoftButton {...trouble.remedy} />}
          </Card>
        ) : (
          <Viewfinder color={verdict?.fresh && verdictColors(verdict.tone).ground} doubt={doubt} />
        )}
      </ScrollView>
      <ResultSheet
        verdict={verdict}
        prompt={trouble ? 'Type its code above.' : 'Hold its code inside the frame.'}
        minHeight={rest}
        maxHeight={Math.max(rest, room - ABOVE_SHEET)}
      />
    </View>
  )
}

export default function TicketScannerScreen() {
  return useEvent().ended ? <EndedPage /> : <Scanner />
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.ink },
  stage: { flexGrow: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center', padding: SPACE.md, gap: SPACE.sm },
  code: { flex: 1, minWidth: 0 },
  check: { alignSelf: 'stretch', borderRadius: RADIUS.lg },
  pill: { borderRadius: RADIUS.pill },
  start: { flex: 1, alignItems: 'flex-start' },
  unlit: { backgroundColor: COLOR.card },
  lit: { backgroundColor: COLOR.indigo },
})
