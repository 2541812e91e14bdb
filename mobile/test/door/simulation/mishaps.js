// What happens around the doors: faults of the phones, and the organizer's changes.
import { HOUR } from '@organizer/shared/times.js'
import { sell } from '../../../../backend/test/support/fixtures.js'

const WEIGHTS = { kill: 3, signal: 6, storage: 3, session: 2, clock: 0.3, role: 2, status: 3, sale: 1 }
// A lasting trouble ends more readily than it starts, so that most of the time the doors get work done.
const STARTS = 0.35

/** Gives `happen(phone)`, for one mishap, and `mend(phone)`, which ends those that last. */
export function createMishaps({ server, owner, event, oracle, random, note, sold, busyCodes }) {
  async function restart(phone) {
    await phone.kill()
    phone.start()
  }

  async function signInAgain(phone) {
    phone.client = await server.signIn(phone.client.user.email)
    phone.signedOut = false
    await restart(phone)
  }

  function setRole(phone, role) {
    phone.role = role
    const fields = role ? { role, state: 'active' } : { state: 'removed' }
    return server.app.locals.db('memberships').where({ userId: phone.client.user.id }).update(fields)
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
