// Random tokens and the hashes that are stored in their place.
import { createHash, randomBytes } from 'node:crypto'

/** 144 random bits as 24 URL-safe characters. */
export const newToken = () => randomBytes(18).toString('base64url')

/** The SHA-256 of a text, as URL-safe characters. */
export const digest = (text) => createHash('sha256').update(text).digest('base64url')
