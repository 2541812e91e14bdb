// The phone's or the browser's clipboard.
import { setStringAsync } from 'expo-clipboard'

/** Copies a text. Throws when that is refused. */
export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Error('Copying failed. Select the text instead.')
}
