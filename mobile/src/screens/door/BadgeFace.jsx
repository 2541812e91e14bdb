// A badge's layout drawn on screen, as it will print.
import { useState } from 'react'
import { Platform, StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { COLOR, RADIUS, RAISED } from '../../constants/tokens.js'
import { LINE_HEIGHT } from '../../utils/door/badgeLayout.js'

const SHARE_OF_SCREEN = 0.45

export default function BadgeFace({ layout }) {
  const screen = useWindowDimensions()
  const [room, setRoom] = useState(screen.width)
  const { width, height, code, words, lines, qr, caption } = layout
  const scale = Math.min(room / width, (screen.height * SHARE_OF_SCREEN) / height)
  const at = (box, boxWidth = box.width) => ({
    position: 'absolute',
    left: box.left * scale,
    top: box.top * scale,
    width: boxWidth * scale,
  })
  const ink = (fontSize, textAlign) => [
    styles.ink,
    { textAlign, fontSize: fontSize * scale, lineHeight: fontSize * scale * LINE_HEIGHT },
  ]

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View aria-label="Badge preview" style={[styles.paper, { width: width * scale, height: height * scale }]}>
        <View style={[at(words), styles.words, { height: words.height * scale, gap: words.gap * scale }]}>
          {lines.map(({ text, bold, fontSize }, index) => (
            <Text key={index} allowFontScaling={false} style={[ink(fontSize, words.align), bold && styles.bold]}>
              {text}
            </Text>
          ))}
        </View>
        <View accessible role="img" aria-label={`QR code of ${code}`} style={at(qr, qr.side)}>
          <QRCode value={code} size={qr.side * scale} />
        </View>
        <Text allowFontScaling={false} style={[at(caption), ink(caption.fontSize, 'center')]}>
          {code}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: COLOR.card, borderRadius: RADIUS.sm, ...RAISED },
  words: { justifyContent: 'center' },
  // The printed page's own typeface, so that lines break in the same places.
  ink: {
    color: COLOR.black,
    fontFamily: Platform.select({ ios: 'Helvetica', android: 'sans-serif', web: 'Helvetica, Arial, sans-serif' }),
  },
  bold: { fontWeight: 'bold' },
})
