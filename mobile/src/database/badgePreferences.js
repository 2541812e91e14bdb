// This phone's badge size and default printer.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { DEFAULT_BADGE_SIZE } from '../constants/badgeSizes.js'

const KEY = 'device/badge'

/** `{ size, printer }`. */
export async function loadBadgePreferences() {
  return { size: DEFAULT_BADGE_SIZE, printer: null, ...JSON.parse(await AsyncStorage.getItem(KEY)) }
}

/** Stores `{ size, printer }`. */
export function saveBadgePreferences(preferences) {
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences))
}
