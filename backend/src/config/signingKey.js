// The secret that signs sessions and hashes sign-in codes, made once and kept in the data folder.
import { createSecretKey, randomBytes, randomUUID } from 'node:crypto'
import fs from 'node:fs'

const KEY_BYTES = 32

/** The key in `file`. Processes that start together end up with the same one. */
export function loadSigningKey(file) {
  if (!fs.existsSync(file)) {
    const draft = `${file}.${randomUUID()}`
    fs.writeFileSync(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true })
    try {
      // Unlike a rename, a link fails when another process got there first.
      fs.linkSync(draft, file)
    } catch (error) {
      if (error.code !== 'EEXIST') throw error
    } finally {
      fs.rmSync(draft)
    }
  }
  const key = fs.readFileSync(file)
  if (key.length < KEY_BYTES) throw new Error(`${file} is cut short. Restore it, or delete it to sign everyone out.`)
  return createSecretKey(key)
}
