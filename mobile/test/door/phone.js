// A phone for Node: the app's real door services on storage in memory and a network that a test can spoil.
import { randomBytes, randomUUID } from 'node:crypto'
import axios from 'axios'
import { createApi } from '../../src/services/api.js'
import { openDoors } from '../../src/services/door/doors.js'
import { followEvent } from '../../src/services/liveStream.js'

/** AsyncStorage's calls on a map. A write that would grow it past `capacity` characters fails. */
export function createMemoryStorage() {
  const values = new Map()
  let used = 0
  const sizeOf = (key) => (values.has(key) ? key.length + values.get(key).length : 0)
  const storage = {
    values,
    capacity: Infinity,
    used: () => used,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      const growth = key.length + value.length - sizeOf(key)
      if (growth > 0 && used + growth > storage.capacity) throw new Error('database or disk is full')
      used += growth
      values.set(key, value)
    },
    async removeItem(key) {
      used -= sizeOf(key)
      values.delete(key)
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key)
    },
  }
  return storage
}

const overHttp = axios.getAdapter('http')

/** What a network does with a request. `deliver()` takes it to the server and gives the reply. */
export const NETWORKS = {
  working: (deliver) => deliver(),
  down: () => Promise.reject(new Error('Network Error')),
  losingReplies: (deliver) => deliver().then(NETWORKS.down),
  hanging: (_deliver, { timeout }) =>
    new Promise((resolve) => setTimeout(resolve, Math.min(timeout, 800))).then(NETWORKS.down),
  emptyReply: async () => ({ status: 204, headers: {}, data: '' }),
  loginPage: async () => ({ status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Accept our terms</h1>' }),
}

/** Starts the app for a signed-in test `client`. Set `phone.network` and `phone.clockError` at any time. */
export async function startPhone(serverUrl, client, eventId, { storage = createMemoryStorage(), ...state } = {}) {
  const phone = { storage, network: NETWORKS.working, clockError: 0, deviceId: randomUUID(), ...state }
  const adapter = (config) => phone.network(() => overHttp(config), config)

  phone.start = async (signedIn = client) => {
    phone.api = createApi({ serverUrl, token: signedIn.token, defaults: { adapter, proxy: false } })
    phone.doors = await openDoors({
      storage,
      api: phone.api,
      getUser: () => signedIn.user,
      deviceId: phone.deviceId,
      phoneNow: () => Date.now() + phone.clockError,
      newId: randomUUID,
      randomBytes,
      retryMs: [50],
    })
    phone.door = phone.doors.forEvent(eventId)
    await phone.door.ready
  }

  /** Opens the event, as its screens do. The phone then has `figures`, and the `stale` topics that it would fetch. */
  phone.follow = (fetch = globalThis.fetch) => {
    phone.stale = []
    phone.live = followEvent({
      fetch,
      api: phone.api,
      door: phone.door,
      eventId,
      onFigures(figures) {
        phone.figures = figures
        phone.onMessage?.()
      },
      onStale: (topic) => phone.stale.push(topic),
    })
  }

  phone.stop = () => {
    phone.live?.stop()
    return phone.doors.close()
  }
  phone.restart = (signedIn) => phone.stop().then(() => phone.start(signedIn))
  phone.sync = async () => (await phone.door.syncNow()).reached

  await phone.start()
  return phone
}
