// Sign-in: an e-mail address, then the one-time code.
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIGN_IN_CODE_LENGTH } from '@organizer/shared/schemas/accounts.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import CodeBoxes from './CodeBoxes.jsx'
import Copy from '../../components/Copy.jsx'
import Hero from '../../components/Hero.jsx'
import Icon from '../../components/Icon.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import TextField from '../../components/TextField.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useSession } from '../../context/SessionContext.jsx'
import { useSignIn } from '../../hooks/auth/useSignIn.js'

function AddressStep({ form }) {
  const { serverUrl, lapsed } = useSession()
  const [editsServer, setEditsServer] = useState(serverUrl === '')
  return (
    <>
      <Copy variant="title" role="heading">
        Sign in
      </Copy>
      {lapsed && (
        <Callout
          tone="amber"
          text="Your session has ended. Unsent scans are kept, and go out when you sign in again."
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="email"
        placeholder="you@example.com"
        hint="No password: you get a one-time code."
        onSubmitEditing={form.submit}
      />
      {editsServer && (
        <TextField
          control={form.control}
          name="serverUrl"
          label="Server"
          kind="url"
          placeholder="events.example.org"
          hint="Your organizer hosts the server and knows its address. An installed Android app needs it to have https."
          onSubmitEditing={form.submit}
        />
      )}
      <Callout tone="red" text={form.failure} />
      <MainButton label="Send code" busy={form.busy} onPress={form.submit} />
      {!editsServer && (
        <Row spread>
          <Copy variant="small" quiet>
            Server: {form.getValues('serverUrl')}
          </Copy>
          <SoftButton label="Change" name="Change server" ground="none" onPress={() => setEditsServer(true)} />
        </Row>
      )}
    </>
  )
}

function CodeStep({ form, sent, code, busy, failure, typeCode, startOver }) {
  const what = sent.again ? 'a new code' : 'a code'
  return (
    <>
      <Copy variant="title" role="heading">
        Enter your code
      </Copy>
      <Copy quiet>
        {sent.delivery === 'email'
          ? `We e-mailed ${what} to ${sent.email}.`
          : `This server sends no e-mail. It printed ${what} for ${sent.email} in its terminal.`}
      </Copy>
      <CodeBoxes
        label="Sign-in code"
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        invalid={Boolean(failure?.title)}
        onChange={typeCode}
      />
      <Callout tone="red" {...(form.failure ? { text: form.failure } : failure)} />
      <MainButton
        label="Sign in"
        busy={busy}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => typeCode(code)}
      />
      <Row wrap spread gap={0}>
        <SoftButton label="Change e-mail" ground="none" onPress={startOver} />
        <SoftButton label="Send a new code" ground="none" busy={form.busy} onPress={form.submit} />
      </Row>
    </>
  )
}

export default function SignInScreen() {
  const signIn = useSignIn()
  const { top } = useSafeAreaInsets()
  const hero = (
    <Hero overlapped style={{ paddingTop: top + SPACE.xxl + SPACE.md }}>
      <StatusBar style="light" />
      <Icon name="check-circle" size={40} color={COLOR.onAccent} />
      <Copy variant="hero" color={COLOR.onAccent}>
        Event Organizer Check
      </Copy>
      <Copy color={COLOR.onAccent}>Run the door from your phone, with or without a network.</Copy>
    </Hero>
  )
  return (
    <Page top={hero}>
      <Card style={styles.card}>{signIn.sent ? <CodeStep {...signIn} /> : <AddressStep form={signIn.form} />}</Card>
    </Page>
  )
}

const styles = StyleSheet.create({ card: { gap: SPACE.md, paddingVertical: SPACE.lg } })
