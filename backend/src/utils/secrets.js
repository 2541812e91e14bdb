// Random tokens and the hashes that are stored in their place.
import crypto from 'node:crypto'

const POOL_BYTES = 8192
let pool = Buffer.alloc(0)

/** A few secure random bytes. They are drawn in bulk, since one call per ticket is a tenth of a large import's time. */
export function randomBytes(count) {
  if (pool.length < count) pool = crypto.randomBytes(POOL_BYTES)
  const bytes = pool.subarray(0, count)
  pool = pool.subarray(count)
  return bytes
}

/** 144 random bits as 24 URL-safe characters. */
export const newToken = () => randomBytes(18).toString('base64url')

/** The SHA-256 of a text, as URL-safe characters. */
export const digest = (text) => crypto.hash('sha256', text, 'base64url')
