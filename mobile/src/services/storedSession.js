// Keeps the session across restarts: the token in the secure store, the user and the server's address beside it.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { CACHE, cacheOf, removeKeys } from '../database/cacheKeys.js'
import { vault } from './vault'

const TOKEN = 'session.token'
const USER = 'session/user'
const SERVER = 'session/server'

const builtInServer = () =>
  process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? globalThis.location.origin : '')

/** `{ serverUrl, user, token }`, with no user when signed out. A token that outlived a reinstall is not read. */
export async function loadSession() {
  const serverUrl = (await AsyncStorage.getItem(SERVER)) ?? builtInServer()
  const user = JSON.parse(await AsyncStorage.getItem(USER))
  const token = user && (await vault.getItem(TOKEN).catch(() => null))
  return token ? { serverUrl, user, token } : { serverUrl }
}

/** Stores the signed-in user's record. */
export function storeProfile(user) {
  return AsyncStorage.setItem(USER, JSON.stringify(user))
}

/** Stores a new session, and removes what an earlier user's lapsed session left cached. */
export async function saveSession({ serverUrl, user, token }) {
  await removeKeys(AsyncStorage, (key) => key.startsWith(CACHE) && !key.startsWith(cacheOf(user.id)))
  await vault.setItem(TOKEN, token)
  await AsyncStorage.setItem(SERVER, serverUrl)
  await storeProfile(user)
}

/** Forgets the session. The server's address and the queues stay. */
export async function forgetSession() {
  await AsyncStorage.removeItem(USER)
  await vault.removeItem(TOKEN)
}
