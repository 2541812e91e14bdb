// A world for the desk's browser tests, in which each test has its own Owner, event and phone.
import { after } from 'node:test'
import { createEvent, sell } from '../../backend/test/support/fixtures.js'
import { startWorld } from './world.js'

export const SEARCH = 'Name, e-mail or code'
export const SMALL = { viewport: { width: 320, height: 568 } }

/** Keeps a phone that has not opened its event yet from hearing of changes by itself. */
export const cutStream = (app) => app.context.route('**/stream{,?*}', (route) => route.abort())

/** Gives the world, with `setUp(t, people, eventFields, phoneOptions)`. */
export async function startDesk(options) {
  const world = await startWorld(options)
  after(world.stop)
  async function setUp(t, people, fields, phoneOptions) {
    const owner = await world.server.signIn(undefined, 'Olga')
    const event = await createEvent(owner, fields)
    const tickets = await sell(owner, event, people)
    const detail = (ticket) => owner.ok.get(`${event.path}/tickets/${ticket.id}`)
    return { owner, event, tickets, detail, app: await world.phone(t, owner, phoneOptions) }
  }
  return { ...world, setUp }
}
