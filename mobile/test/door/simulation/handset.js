// A simulated phone. Its app is the real door services, whose every write and request waits until it is let through.
import { createApi } from '../../../src/services/api.js'
import { openDoors } from '../../../src/services/door/doors.js'
import { createMemoryStorage } from '../phone.js'

// The simulation decides when a retry happens.
const NEVER = [2 ** 30]
const forever = () => new Promise(() => {})

// Writes land one at a time and in order, but a `multiRemove` takes its keys one by one and in any order.
function gatedStorage(disk, app, random) {
  const write = (land) => new Promise((resolve, reject) => app.writes.push({ land, resolve, reject }))
  const read = (call) => (keys) => (app.killed ? forever() : call(keys))
  // The history is saved by a real timer, so keeping it would make a seed's run depend on the machine's speed.
  const isHistory = (key) => key.endsWith('/history')
  return {
    getAllKeys: read(disk.getAllKeys),
    getItem: read(disk.getItem),
    multiGet: read(disk.multiGet),
    setItem: async (key, value) => isHistory(key) || write(() => disk.setItem(key, value)),
    removeItem: (key) => write(() => disk.removeItem(key)),
    multiRemove: (keys) => Promise.all(random.shuffled(keys).map((key) => write(() => disk.removeItem(key)))),
  }
}

/** A phone that two colleagues of one role share, with the first of their `clients` signed in. Its `app.door` is null until the app has opened. */
export function createHandset({ name, clients, role, clockError }, { server, event, network, random, sabotage, fail }) {
  const phone = {
    name,
    client: clients[0],
    users: clients.map(({ user }) => user),
    role,
    clockError,
    disk: createMemoryStorage(),
    turnedDown: new Set(),
    app: null,
  }

  function noteProblems({ entries }) {
    for (const { problem, operation } of entries) if (problem) phone.turnedDown.add(operation.id)
  }

  async function open(app) {
    const { token, user } = phone.client
    const adapter = (config) => (app.killed ? forever() : network.request(phone, app, config))
    const api = createApi({ serverUrl: server.url, token, defaults: { adapter, proxy: false } })
    const storage = gatedStorage(phone.disk, app, random)
    app.doors = await openDoors({
      storage: sabotage.storage?.(storage) ?? storage,
      api: sabotage.api?.(api) ?? api,
      getUser: () => user,
      deviceId: name,
      phoneNow: () => server.clock.now() + phone.clockError,
      newId: random.uuid,
      randomBytes: random.bytes,
      retryMs: NEVER,
    })
    app.door = app.doors.forEvent(event.id)
    app.door.state.subscribe(noteProblems)
    app.door.pull()
  }

  phone.start = () => {
    phone.app = { user: phone.client.user, writes: [], killed: false, door: null, unfinished: new Set() }
    open(phone.app).catch(fail)
  }

  phone.letWriteThrough = () => {
    const { land, resolve, reject } = phone.app.writes.shift()
    return land().then(resolve, (error) => {
      phone.staff.storageFailed()
      reject(error)
    })
  }

  /** Ends the app where it stands. The write under way may land without the app ever hearing of it. */
  phone.kill = async () => {
    const { app } = phone
    app.killed = true
    if (random.chance(0.3)) await app.writes[0]?.land().catch(() => {})
    for (const interrupted of app.unfinished) interrupted()
    // This only clears its timers, since none of its calls is answered any more.
    app.doors?.close()
  }

  return phone
}
