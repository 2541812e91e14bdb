// The data folder: what is in it, and that only its owner can read it.
import fs from 'node:fs'
import path from 'node:path'

/** Makes the folder if need be, and gives the paths of its `sqliteFile`, `keyFile` and `photosDir`. */
export function prepareDataDir(dataDir) {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  fs.accessSync(dataDir, fs.constants.W_OK)
  const [sqliteFile, keyFile, photosDir] = ['events.sqlite', 'signing.key', 'photos'].map((name) =>
    path.join(dataDir, name),
  )
  // Files that were copied back from a backup are often open to all. The folder may be shared, so it is left alone.
  for (const file of [sqliteFile, `${sqliteFile}-wal`, `${sqliteFile}-shm`, keyFile, photosDir]) {
    const mode = fs.statSync(file, { throwIfNoEntry: false })?.mode
    if (mode & 0o077) fs.chmodSync(file, mode & 0o700)
  }
  return { sqliteFile, keyFile, photosDir }
}
