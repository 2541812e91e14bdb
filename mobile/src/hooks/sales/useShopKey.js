// Making and revoking the sales key, each with its question.
import { useState } from 'react'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useSalesKey } from '../../queries/salesKey.js'
import { useAction } from '../useAction.js'
import { useHoldUpdate } from '../useHoldUpdate.js'

const REPLACE = {
  title: 'Replace the sales key?',
  text: 'A shop that uses the present key stops sending sales until it has the new one.',
  yes: 'Replace key',
}
const REVOKE = {
  title: 'Revoke the sales key?',
  text: 'The shop can send no more sales or refunds. The tickets that it has sent stay.',
  yes: 'Revoke key',
  danger: true,
}

/** Gives the key's `query`, the actions `make` and `revoke`, and a `key` just made, which is kept only on this screen. */
export function useShopKey() {
  const { query, ...calls } = useSalesKey()
  const confirm = useConfirm()
  const [key, setKey] = useState(null)
  useHoldUpdate(Boolean(key))
  const make = useAction(async () => {
    // Another Owner may have made a key a moment ago.
    const { data } = await query.refetch({ throwOnError: true })
    if (data.exists && !(await confirm(REPLACE))) return
    setKey(null)
    setKey(await calls.make())
  })
  const revoke = useAction(async () => {
    if (!(await confirm(REVOKE))) return
    setKey(null)
    await calls.revoke()
  })
  return { query, key, make, revoke }
}
