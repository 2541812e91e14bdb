// Reads a server's address as people type or paste it.
import { z } from 'zod'

const MESSAGE = 'Enter the server’s address, such as events.example.org'
const LOCAL = /^(localhost|\d+(\.\d+){3}|[^/:]+\.local)([:/]|$)/i

/** Gives the address with its scheme and without the web app's path. A LAN address defaults to http. */
export const serverAddress = z
  .string()
  .trim()
  .min(1, MESSAGE)
  .transform((text) => (text.includes('://') ? text : `${LOCAL.test(text) ? 'http' : 'https'}://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: MESSAGE }))
  .transform((url) => url.replace(/\/+$/, '').replace(/([^/])\/app$/, '$1'))
