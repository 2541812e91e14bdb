// Asks before typed text is thrown away.
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useConfirm } from '../context/ConfirmContext.jsx'
import { askBeforeClosing } from '../services/webPage'
import { useHoldUpdate } from './useHoldUpdate.js'

/** Guards the screen while `dirty`. Gives `leave(navigate)`, for going on without the question after a save. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const saved = useRef(false)
  useHoldUpdate(dirty)
  useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty])

  usePreventRemove(dirty, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      text: 'What you typed is not saved.',
      yes: 'Discard',
      no: 'Keep editing',
      danger: true,
    }
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action)
  })

  return (navigate) => {
    saved.current = true
    navigate()
  }
}
