// The key with which a shop sends the open event its sales.
import { useState } from 'react'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../useAction.js'

const REPLACES = {
  title: 'Make a sales key?',
  text: 'It replaces the last one. A shop that uses an earlier key stops sending sales until it has the new one.',
  yes: 'Make key',
}

/** Gives the action `make`, and then the `key`, which is kept nowhere but on this screen. */
export function useSalesKey() {
  const { api } = useSession()
  const { path } = useEvent()
  const confirm = useConfirm()
  const [key, setKey] = useState(null)
  const make = useAction(async () => {
    if (!(await confirm(REPLACES))) return
    // Even a call whose reply is lost may have replaced the key on show.
    setKey(null)
    setKey((await api.post(`${path}/sales-key`)).key)
  })
  return { key, make }
}
