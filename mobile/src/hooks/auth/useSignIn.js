// The two steps of signing in: asking for a code, and trading it for a session.
import { useState } from 'react'
import { Platform } from 'react-native'
import { codeRequestSchema, SIGN_IN_CODE_LENGTH } from '@organizer/shared/schemas/accounts.js'
import { useSession } from '../../context/SessionContext.jsx'
import { requestCode, verifyCode } from '../../queries/signIn.js'
import { serverAddress } from '../../utils/auth/serverAddress.js'
import { useCreateKey } from '../useCreateKey.js'
import { useSchemaForm } from '../useSchemaForm.js'

const TITLES = { wrong_code: 'Wrong code', code_expired: 'Code expired', refused: 'Sign-in refused' }
const NEEDS_HTTPS = 'On Android the address needs https. For a server without it, open the address in the browser.'

// A release build on Android refuses plain http, which would look like no network.
const isReachable = (url) => url.startsWith('https:') || Platform.OS !== 'android' || globalThis.__DEV__
const schema = codeRequestSchema.extend({ serverUrl: serverAddress.refine(isReachable, NEEDS_HTTPS) })

/** Gives the e-mail `form`, and once a code is `sent`, the state of its boxes. `invite` holds a link's params. */
export function useSignIn(invite) {
  const session = useSession()
  const once = useCreateKey()
  const [sent, setSent] = useState(null)
  const [entry, setEntry] = useState({ code: '' })

  // The web app came from its server, so a link cannot send it to another.
  const linkedServer = Platform.OS === 'web' ? undefined : invite?.server
  const values = { email: invite?.email ?? '', serverUrl: linkedServer ?? session.serverUrl }
  const form = useSchemaForm({ schema, values, onValid: ask })

  async function ask(address) {
    const { delivery, waitSeconds, codeLength = SIGN_IN_CODE_LENGTH } = await requestCode(address)
    setSent({ ...address, delivery, waitSeconds, codeLength, again: sent !== null })
    setEntry({ code: '' })
  }

  async function askAgain() {
    if (entry.asking) return
    setEntry({ code: entry.code, asking: true })
    await ask(sent).catch(({ message }) =>
      setEntry({ code: entry.code, failure: { title: 'Could not send a code', text: message } }),
    )
  }

  async function typeCode(code) {
    if (entry.busy) return
    const busy = code.length === sent.codeLength
    setEntry({ code, busy })
    if (!busy) return
    try {
      await once(async (createKey) => {
        const { token, user } = await verifyCode(sent, code, createKey)
        await session.signIn({ serverUrl: sent.serverUrl, token, user })
      })
    } catch ({ reason, message }) {
      // A code that got no answer is kept, to be tried again.
      const title = TITLES[reason]
      setEntry({ code: title ? '' : code, invalid: Boolean(title), failure: { title, text: message } })
    }
  }

  return { form, sent, ...entry, typeCode, askAgain, startOver: () => setSent(null) }
}
