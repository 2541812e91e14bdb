// The secret that signs sessions and hashes sign-in codes, made once and kept in the data folder.
import { createSecretKey, randomBytes, randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

/** The key in `dataDir`. Processes that start together end up with the same one. */
export function loadSigningKey(dataDir) {
  const file = path.join(dataDir, 'signing.key')
  if (!fs.existsSync(file)) {
    const draft = `${file}.${randomUUID()}`
    fs.writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true })
    try {
      // Unlike a rename, a link fails when another process got there first.
      fs.linkSync(draft, file)
    } catch (error) {
      if (error.code !== 'EEXIST') throw error
    } finally {
      fs.rmSync(draft)
    }
  }
  return createSecretKey(fs.readFileSync(file))
}
