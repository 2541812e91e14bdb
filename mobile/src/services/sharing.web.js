// In a browser, a link is copied and a file is downloaded.
import { copyText } from './clipboard.js'

/** Copies a link, and gives `copied`. */
export async function shareLink(link) {
  await copyText(link)
  return 'copied'
}

/** Downloads a file. */
export async function shareFile(name, bytes, { mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}

/** A download leaves no copy behind. */
export function removeSharedFiles() {}
