// What the door's services need from this phone: storage, a clock, randomness and a name.
import { getRandomBytes } from 'expo-crypto'
import { modelName, osName } from 'expo-device'
import { v4 } from 'uuid'
import { storage } from '../database/storage'

const KEY = 'device/id'

/** A random UUID. A browser offers its own only over https. */
export const newId = () => v4({ random: getRandomBytes(16) })

/** The parts that `openDoors` is handed. The id is the model's name and a random part, since phones have none. */
export async function loadDevice() {
  let deviceId = await storage.getItem(KEY)
  if (!deviceId) {
    deviceId = `${modelName ?? osName} ${newId().slice(-12)}`
    await storage.setItem(KEY, deviceId)
  }
  return { storage, phoneNow: Date.now, newId, randomBytes: getRandomBytes, deviceId }
}
