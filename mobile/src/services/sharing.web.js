// In a browser, a link is copied and a file is downloaded.
import { setStringAsync } from 'expo-clipboard'

/** Copies a link, and gives `copied`. */
export async function shareLink(link) {
  await setStringAsync(link)
  return 'copied'
}

/** Downloads a CSV file. */
export async function shareCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}

/** A download leaves no copy behind. */
export function removeSharedFiles() {}
