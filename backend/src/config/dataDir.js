// The data folder: what is in it, that only its owner can read it, and how much room is left.
import fs from 'node:fs'
import path from 'node:path'
import { mapValues } from 'es-toolkit'

const NAMES = { sqliteFile: 'events.sqlite', keyFile: 'signing.key', certificateFile: 'lan.pem', photosDir: 'photos' }

/** The paths of a data folder's `sqliteFile`, `keyFile`, `certificateFile` and `photosDir`. */
export const dataPaths = (dataDir) => mapValues(NAMES, (name) => path.join(dataDir, name))

// A backup's file has never had a write-ahead log, as byte 18 says. So a log beside it is of the file that it was
// copied over, and SQLite would wreck the backup by applying it.
function setForeignLogAside(sqliteFile) {
  const log = `${sqliteFile}-wal`
  if (![sqliteFile, log].every(fs.existsSync)) return
  const file = fs.openSync(sqliteFile)
  const header = Buffer.alloc(19)
  fs.readSync(file, header)
  fs.closeSync(file)
  if (header[18] === 1) fs.renameSync(log, `${log}.replaced`)
}

/** Makes the folder if need be, and gives its paths. */
export function prepareDataDir(dataDir) {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  fs.accessSync(dataDir, fs.constants.W_OK)
  const paths = dataPaths(dataDir)
  // Files that were copied back from a backup are often open to all. The folder may be shared, so it is left alone.
  for (const file of [...Object.values(paths), `${paths.sqliteFile}-wal`, `${paths.sqliteFile}-shm`]) {
    const mode = fs.statSync(file, { throwIfNoEntry: false })?.mode
    if (mode & 0o077) fs.chmodSync(file, mode & 0o700)
  }
  setForeignLogAside(paths.sqliteFile)
  return paths
}

/** How many bytes can still be written to the folder's disk. */
export async function freeBytesIn(dataDir) {
  const { bavail, bsize } = await fs.promises.statfs(dataDir)
  return bavail * bsize
}
