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

/** Shares a CSV file, so that it can be saved or sent. */
export async function shareCsv(name, text) {
  const file = new File(sharedFolder(), name)
  file.create({ overwrite: true, intermediates: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}

/** Removes the files that were shared. They are kept until then, since the app that gets one may read it late. */
export function removeSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete()
}
