// One seeded event: several phones run the real door services against the real server while all goes wrong.
// One thing moves at a time and the clock is simulated, so a seed always takes the same steps.
import assert from 'node:assert/strict'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { HOUR } from '@organizer/shared/times.js'
import { addMember, createEvent, GENERAL, sell } from '../../../../backend/test/support/fixtures.js'
import { startTestServer } from '../../../../backend/test/support/server.js'
import { checkEndState } from './endState.js'
import { createHandset } from './handset.js'
import { createMishaps } from './mishaps.js'
import { createNetwork } from './network.js'
import { createOracle } from './oracle.js'
import { createRandom } from './random.js'
import { createStaff } from './staff.js'
import { createStreams } from './stream.js'

const STEPS = 1500
const STEPS_TO_REST = 10_000

async function setUp(world) {
  const { server, random } = world
  server.clock.set(Date.now())
  world.owner = await server.signIn()
  // Few tickets are busy, so that doors meet on them. A longer list is stored in chunks.
  const [busy, quiet] = [random.pick([2, 5, 12]), random.pick([0, 0, 95])]
  const ticketTypes = [
    { ...GENERAL, capacity: busy + quiet + 4 },
    { ...GENERAL, name: 'Standing', capacity: 2 },
  ]
  world.event = await createEvent(world.owner, { ticketTypes })
  world.oracle = createOracle(world.event)
  world.network = createNetwork(world)
  const people = Array.from({ length: busy + quiet }, (_, index) => ({ email: `guest${index * 4}@example.com` }))
  const tickets = await sell(world.owner, world.event, people)
  tickets.forEach(world.oracle.sold)
  world.sold = tickets.slice(0, busy)
  world.busyCodes = world.sold.map((ticket) => ticket.code)
  for (let left = 2 + random.below(3); left > 0; left--) {
    const role = random.pick(['admin', 'admin', 'admin', 'checkin_staff'])
    const member = () => addMember(server, world.owner, world.event, role, 'Staff')
    const clients = [await member(), await member()]
    const phone = createHandset(
      { name: `door-${left}`, clients, role, clockError: random.pick([-HOUR, 0, HOUR]) },
      world,
    )
    phone.staff = createStaff(phone, world)
    phone.start()
    world.phones.push(phone)
  }
}

async function run(world, failures) {
  const { server, random, phones, network } = world
  const mishaps = await createMishaps(world)
  const moveStream = createStreams(world)
  const writing = () => phones.filter((phone) => phone.app.writes.length > 0)
  const moves = {
    write: () => random.pick(writing()).letWriteThrough(),
    killInWrite: () => mishaps.kill(random.pick(writing())),
    network: network.move,
    late: network.deliverLate,
    stream: () => moveStream(random.pick(phones)),
    staff: () => random.pick(phones).staff.doSomething(),
    mishap: () => mishaps.happen(random.pick(phones)),
  }

  // The phones' code waits only on promises, so after a turn of the event loop it has gone as far as it can.
  async function step(weights, calm) {
    await nextTurn()
    if (failures.length > 0) throw failures[0]
    const writes = writing().length
    const due = { write: writes, killInWrite: writes, network: network.moving.length, late: network.late.length }
    const possible = Object.entries(weights).filter(([name]) => due[name] !== 0)
    if (possible.length === 0) return false
    server.clock.advance(1 + random.below(40))
    await moves[random.weighted(Object.fromEntries(possible))](calm)
    return true
  }

  async function rest() {
    for (let left = STEPS_TO_REST; await step({ write: 1, network: 1, late: 1 }, true); left--) {
      assert.ok(left > 0, 'The phones never came to rest')
    }
  }

  await rest()
  // Seeds differ in how slow the disk and the network are beside the staff.
  const pace = {
    write: random.pick([8, 20, 40]),
    network: random.pick([3, 8, 16]),
    late: 0.15,
    staff: 5,
    stream: random.pick([0, 2, 8]),
  }
  const weights = { ...pace, killInWrite: pace.write / random.pick([12, 50]), mishap: random.pick([0.4, 1, 2]) }
  for (let count = 0; count < STEPS; count++) await step(weights, false)

  await nextTurn()
  for (const phone of phones) await mishaps.mend(phone)
  await rest()
  // A pull can free operations that waited for a ticket. In the app, the stream then tells the others.
  for (const job of ['send', 'pull', 'pull', 'pull']) {
    for (const phone of phones) phone.app.door[job]()
    await rest()
  }
  const waiting = await checkEndState(world)
  // What was only in memory does not count.
  for (const phone of phones) await mishaps.kill(phone)
  await rest()
  assert.equal(await checkEndState(world), waiting, 'A restart changed what needs attention')
  for (let count = 0; count < waiting; count++) world.note('left needing attention')
}

/**
 * Runs one seed and gives its `trace`, a `[what, phone]` for each thing that happened. It rejects when a promise is
 * broken, with the trace so far on the error. `sabotage.storage` and `sabotage.api` may wrap what the doors are handed.
 */
export async function simulate(seed, sabotage = {}) {
  const trace = []
  const failures = []
  const world = {
    server: await startTestServer(),
    random: createRandom(seed),
    phones: [],
    sabotage,
    note: (what, phone) => void trace.push([what, phone?.name]),
    fail: (error) => void failures.push(error),
  }
  try {
    await setUp(world)
    await run(world, failures)
    return trace
  } catch (error) {
    throw Object.assign(error, { trace })
  } finally {
    for (const phone of world.phones) await phone.kill()
    await world.server.stop()
  }
}
