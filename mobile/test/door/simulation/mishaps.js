// What happens around the doors: faults of the phones, and the organizer's changes.
import { HOUR } from '@organizer/shared/times.js'
import { takeBackup } from '../../../../backend/test/support/backup.js'
import { sell } from '../../../../backend/test/support/fixtures.js'
import { CACHE, removeKeys } from '../../../src/database/cacheKeys.js'

const WEIGHTS = {
  kill: 3,
  signal: 6,
  storage: 3,
  session: 2,
  clock: 0.3,
  role: 2,
  status: 3,
  sale: 1,
  backup: 0.5,
  restore: 0.8,
}
// A lasting trouble ends more readily than it starts, so that most of the time the doors get work done.
const STARTS = 0.35

/** Gives `happen(phone)`, for one mishap, and `mend(phone)`, which ends those that last. */
export async function createMishaps({ server, owner, event, oracle, random, note, phones, sold, busyCodes }) {
  async function backUp() {
    const [restoreServer, restoreOracle, soldCount] = [await takeBackup(server), oracle.backUp(), sold.length]
    const then = phones.map(({ role, client, signedOut }) => ({ role, client, signedOut }))
    return async () => {
      await restoreServer()
      restoreOracle()
      sold.length = soldCount
      for (const [index, phone] of phones.entries()) {
        phone.role = then[index].role
        phone.signedOut = then[index].signedOut || phone.client !== then[index].client
        phone.staff.serverRestored()
      }
    }
  }
  let restore = await backUp()

  async function restart(phone) {
    await phone.kill()
    phone.start()
  }

  async function signInAgain(phone) {
    const user = random.pick(phone.users)
    await phone.kill()
    if (user.id !== phone.client.user.id) {
      await removeKeys(phone.disk, (key) => key.startsWith(CACHE))
      note('colleague signed in', phone)
    }
    phone.client = await server.signIn(user.email)
    phone.signedOut = false
    phone.start()
  }

  function setRole(phone, role) {
    phone.role = role
    const fields = role ? { role, state: 'active' } : { state: 'removed' }
    return server.app.locals
      .db('memberships')
      .whereIn(
        'userId',
        phone.users.map((user) => user.id),
      )
      .update(fields)
  }

  const mishaps = {
    kill(phone) {
      note(phone.app.writes.length > 0 ? 'killed while writing' : 'killed', phone)
      return restart(phone)
    },

    signal(phone) {
      phone.offline = !phone.offline && random.chance(STARTS)
      if (phone.offline) note('went offline', phone)
    },

    storage(phone) {
      const { disk } = phone
      if (disk.capacity < Infinity) return (disk.capacity = Infinity)
      if (!random.chance(STARTS)) return
      disk.capacity = random.pick([0, 700, disk.used(), disk.used() + 500])
      note('storage full', phone)
    },

    async session(phone) {
      if (phone.signedOut) return signInAgain(phone)
      if (!random.chance(STARTS)) return
      await phone.client.ok.post('/auth/sign-out')
      phone.signedOut = true
      note('session ended', phone)
    },

    clock(phone) {
      phone.clockError += random.pick([-HOUR, HOUR])
      phone.clockJumped = true
      note('clock changed', phone)
    },

    role(phone) {
      if (phone.role === 'admin' && !random.chance(STARTS)) return
      const role = phone.role === 'admin' ? random.pick(['checkin_staff', null]) : 'admin'
      note(role ? 'role changed' : 'member removed', phone)
      return setRole(phone, role)
    },

    async status() {
      const { id } = random.pick(sold)
      const [call, status] = random.pick([
        ['cancel', 'cancelled'],
        ['restore', 'valid'],
      ])
      oracle.statusSet(await owner.ok.post(`${event.path}/tickets/${id}/${call}`), status)
      note(`ticket ${call}`)
    },

    async backup() {
      restore = await backUp()
    },

    restore() {
      note('server restored')
      return restore()
    },

    async sale() {
      const [ticket] = await sell(owner, event, 1)
      oracle.sold(ticket)
      sold.push(ticket)
      busyCodes.push(ticket.code)
      note('late sale')
    },
  }

  return {
    happen: (phone) => mishaps[random.weighted(WEIGHTS)](phone),
    kill: mishaps.kill,

    async mend(phone) {
      phone.disk.capacity = Infinity
      if (!phone.role) await setRole(phone, 'admin')
      if (phone.signedOut) await signInAgain(phone)
    },
  }
}
