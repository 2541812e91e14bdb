// Picks a list's file, and reads its bytes.
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { LIMITS, MB } from '@organizer/shared/limits.js'

/** Gives `{ name, bytes }` of the file that the user picks, or null if they pick none. */
export async function pickList() {
  // Any type can be picked, since phones label CSV in many ways. Android's file is read in place, through its content URI.
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: Platform.OS === 'ios' })
  if (!assets) return null
  const [{ uri, name, size, file = new File(uri) }] = assets
  try {
    if (size > LIMITS.listBytes) throw new Error(`A list can have at most ${LIMITS.listBytes / MB} MB.`)
    return { name, bytes: await file.arrayBuffer() }
  } finally {
    if (Platform.OS === 'ios') file.delete()
  }
}
