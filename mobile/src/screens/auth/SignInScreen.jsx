// Sign-in: an e-mail address, then the one-time code.
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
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
import CodeBoxes from './CodeBoxes.jsx'

const ENDINGS = {
  lapse: { tone: 'amber', text: 'Your session has ended. Unsent scans are kept, and go out when you sign in again.' },
  deletion: { text: 'Your account is deleted.' },
}

function AddressStep({ form }) {
  const { endedBy } = useSession()
  const [asksServer, setAsksServer] = useState(form.getValues('serverUrl') === '')
  const editsServer = asksServer || Boolean(form.formState.errors.serverUrl)
  return (
    <>
      <Copy variant="title" role="heading">
        Sign in
      </Copy>
      <Callout {...ENDINGS[endedBy]} />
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
          hint="Your organizer hosts the server and knows its address."
          onFocus={() => setAsksServer(true)}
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
          <SoftButton label="Change" name="Change server" ground="none" onPress={() => setAsksServer(true)} />
        </Row>
      )}
    </>
  )
}

function whereTheCodeIs({ email, delivery, again, waitSeconds }) {
  const to = again && !waitSeconds ? `${email} again` : email
  const where =
    delivery === 'email'
      ? `We e-mailed a code to ${to}.`
      : `This server sends no e-mail. It printed a code for ${to} in its terminal.`
  if (!waitSeconds) return where
  const wait = counted(Math.ceil(waitSeconds / 60), 'minute', 'minutes')
  return `${where} That was a moment ago, and it still works. It can be sent again within ${wait}.`
}

function CodeStep({ sent, code, busy, asking, invalid, failure, typeCode, askAgain, startOver }) {
  return (
    <>
      <Copy variant="title" role="heading">
        Enter your code
      </Copy>
      <Copy quiet>{whereTheCodeIs(sent)}</Copy>
      <CodeBoxes label="Sign-in code" length={sent.codeLength} value={code} invalid={invalid} onChange={typeCode} />
      <Callout tone="red" {...failure} />
      <MainButton label="Sign in" busy={busy} disabled={code.length < sent.codeLength} onPress={() => typeCode(code)} />
      <Row wrap spread gap={0}>
        <SoftButton label="Change e-mail" ground="none" onPress={startOver} />
        <SoftButton label="Send a new code" ground="none" busy={asking} onPress={askAgain} />
      </Row>
    </>
  )
}

export default function SignInScreen({ route }) {
  const signIn = useSignIn(route.params)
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
