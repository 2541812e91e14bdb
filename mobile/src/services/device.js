// What the door's services need from this phone: storage, a clock, randomness and a name.
import { getRandomBytes } from 'expo-crypto'
import { modelName, osName } from 'expo-device'
import { v7 } from 'uuid'
import { storage } from '../database/storage'

const KEY = 'device/id'
const WHOLE_ID = / [0-9a-f]{12}$/

/** A UUID that starts with the time and ends in random digits. The server stores ids that come in order faster. */
export const newId = () => v7({ random: getRandomBytes(16) })

/** The parts that `openDoors` is handed. The id is the model's name and a random part, since phones have none. */
export async function loadDevice() {
  let deviceId = await storage.getItem(KEY).catch(() => null)
  if (!WHOLE_ID.test(deviceId)) {
    deviceId = `${modelName ?? osName} ${newId().slice(-12)}`
    // With full storage the id holds until a restart.
    await storage.setItem(KEY, deviceId).catch(() => {})
  }
  return { storage, phoneNow: Date.now, newId, randomBytes: getRandomBytes, deviceId }
}
