// Keeps the session across restarts: the token in the secure store, the user and the server's address beside it.
import { Platform } from 'react-native'
import { CACHE, cacheOf, removeKeys } from '../database/cacheKeys.js'
import { storage } from '../database/storage'
import { serverAddress } from '../utils/auth/serverAddress.js'
import { vault } from './vault'

const TOKEN = 'session.token'
const USER = 'session/user'
const SERVER = 'session/server'

const builtInServer = () =>
  process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? globalThis.location.origin : '')

/** `{ serverUrl, user, token }`, with no user when signed out. A token that outlived a reinstall is not read. */
export async function loadSession() {
  // What cannot be read means signing in again, which loses nothing and sends no token to the wrong server.
  const unreadable = () => ''
  const serverUrl = (await storage.getItem(SERVER).catch(unreadable)) ?? builtInServer()
  if (!serverAddress.safeParse(serverUrl).success) return { serverUrl: builtInServer() }
  const user = await storage.getItem(USER).then(JSON.parse).catch(unreadable)
  const token = user?.id && (await vault.getItem(TOKEN).catch(unreadable))
  return token ? { serverUrl, user, token } : { serverUrl }
}

/** Stores the signed-in user's record. */
export function storeProfile(user) {
  return storage.setItem(USER, JSON.stringify(user))
}

/** Stores a new session, and removes what an earlier user's lapsed session left cached. */
export async function saveSession({ serverUrl, user, token }) {
  await removeKeys(storage, (key) => key.startsWith(CACHE) && !key.startsWith(cacheOf(user.id)))
  await vault.setItem(TOKEN, token)
  await storage.setItem(SERVER, serverUrl)
  await storeProfile(user)
}

/** Forgets the session. The server's address and the queues stay. */
export async function forgetSession() {
  await storage.removeItem(USER)
  await vault.removeItem(TOKEN)
}
