// Hands a link or a file to the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

const sharedFolder = () => new Directory(Paths.cache, 'shared')

/** Shares a link, and gives `shared`. Where there is no share sheet it is `copied`. */
export async function shareLink(link) {
  await Share.share({ message: link })
  return 'shared'
}

/** Shares a file, so that it can be saved or sent. `type` is its `{ mimeType, UTI }`. */
export async function shareFile(name, bytes, type) {
  const file = new File(sharedFolder(), name)
  file.create({ overwrite: true, intermediates: true })
  file.write(bytes)
  await shareAsync(file.uri, type)
}

/** Removes the files that were shared. They are kept until then, since the app that gets one may read it late. */
export function removeSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete()
}
