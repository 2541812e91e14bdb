// The file that the user chooses to import.
import { useState } from 'react'
import { pickList } from '../../services/listFile.js'
import { useAction } from '../useAction.js'

/** Gives the chosen `file` and the action `choose`. Each choice has a new `key`, also of the same file. */
export function useListFile() {
  const [file, setFile] = useState(null)
  const choose = useAction(async () => {
    const picked = await pickList()
    if (picked) setFile((last) => ({ ...picked, key: (last?.key ?? 0) + 1 }))
  })
  return { file, choose }
}
