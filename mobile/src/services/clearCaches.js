// Removes what the phone holds of a user's events, at sign-out. Unsent door operations stay.
import { Image } from 'expo-image'
import { CACHE, removeKeys } from '../database/cacheKeys.js'
import { photoFiles } from '../database/photoFiles'
import { storage } from '../database/storage'
import { removeSharedFiles } from './sharing'

/** Clears the cached events and rosters, the gallery's images, and the copies of picked photos and exported lists. */
export async function clearCaches() {
  await Promise.all([
    removeKeys(storage, (key) => key.startsWith(CACHE)),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    photoFiles.removeWorkCopies(),
    removeSharedFiles(),
  ])
}
