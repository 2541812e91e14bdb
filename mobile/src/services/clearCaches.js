// Removes what the phone holds of a user's events, at sign-out. Unsent door operations stay.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { CACHE, removeKeys } from '../database/cacheKeys.js'

/** Clears the cached events and lists. */
export async function clearCaches() {
  await removeKeys(AsyncStorage, (key) => key.startsWith(CACHE))
}
