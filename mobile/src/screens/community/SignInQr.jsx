// A QR code that opens the app on this server, for invited people who stand beside the user.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'

const SIDE = 220

function Code({ url }) {
  if (!useEvent().event.linksReachOthers) {
    return (
      <Callout
        tone="amber"
        title="Other phones cannot reach this server"
        text="Whoever runs it can start it with “npm run lan”, or set its PUBLIC_URL."
      />
    )
  }
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`QR code of ${url}`}>
        <QRCode value={url} size={SIDE} quietZone={SPACE.md} />
      </View>
      <Copy variant="label" center selectable>
        {url}
      </Copy>
      <Copy variant="small" quiet center>
        Invited people scan this with their phone’s camera, and sign in with the address that was invited.
      </Copy>
    </Card>
  )
}

export default function SignInQr({ url }) {
  const [shown, setShown] = useState(false)
  return (
    <>
      <SoftButton
        label={shown ? 'Hide QR code' : 'Show QR code to sign in'}
        icon="smartphone"
        onPress={() => setShown(!shown)}
      />
      {shown && <Code url={url} />}
    </>
  )
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } })
