// The two steps of signing in: asking for a code, and trading it for a session.
import { useState } from 'react'
import { codeRequestSchema, SIGN_IN_CODE_LENGTH } from '@organizer/shared/schemas/accounts.js'
import { useSession } from '../../context/SessionContext.jsx'
import { createApi } from '../../services/api.js'
import { serverAddress } from '../../utils/serverAddress.js'
import { useSchemaForm } from '../useSchemaForm.js'

const schema = codeRequestSchema.extend({ serverUrl: serverAddress })
const TITLES = { wrong_code: 'Wrong code', code_expired: 'Code expired', refused: 'Sign-in refused' }

/** Gives the e-mail `form`, and once a code is `sent`, the state of its boxes. */
export function useSignIn() {
  const session = useSession()
  const [sent, setSent] = useState(null)
  const [entry, setEntry] = useState({ code: '' })

  const form = useSchemaForm({
    schema,
    defaultValues: { email: '', serverUrl: session.serverUrl },
    async onValid({ email, serverUrl }) {
      // A slow mail server keeps this call waiting.
      const options = { timeout: 45_000 }
      const { delivery } = await createApi({ serverUrl }).post('/auth/code', { email }, options)
      setSent({ email, serverUrl, delivery, again: sent !== null })
      setEntry({ code: '' })
    },
  })

  async function typeCode(code) {
    if (entry.busy) return
    const busy = code.length === SIGN_IN_CODE_LENGTH
    setEntry({ code, busy })
    if (!busy) return
    const { email, serverUrl } = sent
    try {
      const { token, user } = await createApi({ serverUrl }).post('/auth/verify', { email, code })
      await session.signIn({ serverUrl, token, user })
    } catch ({ reason, message }) {
      // A code that never reached the server is kept, to be tried again.
      setEntry({ code: TITLES[reason] ? '' : code, failure: { title: TITLES[reason], text: message } })
    }
  }

  return { form, sent, ...entry, typeCode, startOver: () => setSent(null) }
}
