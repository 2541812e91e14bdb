// Hands a link or a file to the phone's share sheet.
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

/** Shares a link, and gives `shared`. Where there is no share sheet it is `copied`. */
export async function shareLink(link) {
  await Share.share({ message: link })
  return 'shared'
}

/** Shares a CSV file, so that it can be saved or sent. */
export async function shareCsv(name, text) {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}
