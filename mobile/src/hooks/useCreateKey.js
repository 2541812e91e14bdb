// Makes a form's repeated saves one create, so that a lost reply and a second tap make one thing.
import { useRef } from 'react'
import { newId } from '../services/device.js'

/** Gives `once(create)`, which calls `create(createKey)` with the same key until a call has succeeded. */
export function useCreateKey() {
  const key = useRef(null)
  return async (create) => {
    const made = await create((key.current ??= newId()))
    key.current = null
    return made
  }
}
