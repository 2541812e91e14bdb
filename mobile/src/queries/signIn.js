// The two calls of signing in, which go to a server that the user names.
import { createApi } from '../services/api.js'

// A slow mail server keeps the call waiting.
const MAIL_TIMEOUT_MS = 45_000

/** Asks for a code, and gives `{ delivery, codeLength, waitSeconds }`. */
export const requestCode = ({ serverUrl, email }) =>
  createApi({ serverUrl }).post('/auth/code', { email }, { timeout: MAIL_TIMEOUT_MS })

/** Trades a code for `{ token, user }`. With the same `createKey` it may be repeated after a lost reply. */
export const verifyCode = ({ serverUrl, email }, code, createKey) =>
  createApi({ serverUrl }).post('/auth/verify', { email, code }, { createKey })
