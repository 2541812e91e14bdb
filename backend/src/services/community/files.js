// Keeps each photo's two files on disk, in a folder per event. Names come from the server, never from a request.
import fs from 'node:fs/promises'
import path from 'node:path'

const PREFIXES = { full: '', thumbnail: 'small-' }
const SIZES = Object.keys(PREFIXES)

/** The store under `root`. A photo is its row, and a size is `full` or `thumbnail`. */
export function createFiles(root) {
  const fileOf = ({ eventId, fileKey }, size) => path.join(root, eventId, PREFIXES[size] + fileKey)
  return {
    /** `images` holds the bytes of each size. */
    async write(photo, images) {
      await fs.mkdir(path.join(root, photo.eventId), { recursive: true, mode: 0o700 })
      for (const size of SIZES) await fs.writeFile(fileOf(photo, size), images[size], { mode: 0o600, flush: true })
    },
    /** Gives undefined for a file that is gone. */
    read: (photo, size) =>
      fs.readFile(fileOf(photo, size)).catch((error) => {
        if (error.code !== 'ENOENT') throw error
      }),
    async remove(photo) {
      for (const size of SIZES) await fs.rm(fileOf(photo, size), { force: true })
    },
    removeEvent: (eventId) => fs.rm(path.join(root, eventId), { recursive: true, force: true }),
  }
}
