// Keeps photo files on disk, in a folder per event. Names come from the server, never from a request.
import fs from 'node:fs/promises'
import path from 'node:path'

/** A file store under `root`. */
export function createFiles(root) {
  return {
    async write(eventId, name, bytes) {
      await fs.mkdir(path.join(root, eventId), { recursive: true, mode: 0o700 })
      await fs.writeFile(path.join(root, eventId, name), bytes, { mode: 0o600, flush: true })
    },
    /** Gives undefined for a file that is gone. */
    read: (eventId, name) =>
      fs.readFile(path.join(root, eventId, name)).catch((error) => {
        if (error.code !== 'ENOENT') throw error
      }),
    remove: (eventId, name) => fs.rm(path.join(root, eventId, name), { force: true }),
    removeEvent: (eventId) => fs.rm(path.join(root, eventId), { recursive: true, force: true }),
  }
}
