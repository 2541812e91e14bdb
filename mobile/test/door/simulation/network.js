// The simulated network. Requests and replies hang until they are moved, in any order, and any may go wrong.
import axios from 'axios'
import { NETWORKS } from '../phone.js'

const overHttp = axios.getAdapter('http')
const FATES = { delivered: 14, dropped: 2, loginPage: 1, emptyReply: 0.3, gatewayError: 0.5, timedOut: 2 }
const STRANGERS = {
  dropped: NETWORKS.down,
  loginPage: NETWORKS.loginPage,
  emptyReply: NETWORKS.emptyReply,
  gatewayError: () => ({ status: 502, headers: { 'content-type': 'text/html' }, data: '<h1>Bad Gateway</h1>' }),
}

/** The network between the phones and `server`. All that reaches the server is also told to the `oracle`. */
export function createNetwork({ server, oracle, random, note }) {
  const moving = []
  const late = []
  const take = (from) => from.splice(random.below(from.length), 1)[0]

  async function deliver({ phone, app, config }) {
    const reply = await overHttp({ ...config, timeout: 0 })
    if (reply.status >= 500) throw new Error(`The server failed: ${reply.data}`)
    if (config.method === 'post' && reply.status === 200) {
      const { operations } = JSON.parse(config.data)
      const caller = { userId: app.user.id, role: phone.role, now: server.clock.now() }
      oracle.received(operations, caller, JSON.parse(reply.data).results)
    }
    return reply
  }

  async function moveRequest(call, fate) {
    note(`request ${fate}`, call.phone)
    if (fate === 'delivered') return moving.push({ ...call, reply: await deliver(call) })
    if (fate === 'timedOut' && call.config.method === 'post') late.push(call)
    if (!call.app.killed) call.answer((STRANGERS[fate] ?? NETWORKS.down)())
  }

  function moveReply(call, arrives) {
    if (call.app.killed) return
    const overtaken = call.number < call.app.lastAnswered
    note(arrives ? `reply ${overtaken ? 'out of order' : 'delivered'}` : 'reply lost', call.phone)
    if (arrives) call.app.lastAnswered = call.number
    call.answer(arrives ? call.reply : NETWORKS.down())
  }

  let count = 0
  return {
    moving,
    late,
    request: (phone, app, config) =>
      new Promise((answer) => moving.push({ phone, app, config, answer, number: count++ })),

    /** Moves one request or reply on. With `calm`, it arrives. */
    move(calm) {
      const call = take(moving)
      const cutOff = !calm && call.phone.offline
      if (call.reply) return moveReply(call, calm || (!cutOff && random.chance(0.8)))
      return moveRequest(call, calm ? 'delivered' : cutOff ? 'dropped' : random.weighted(FATES))
    },

    /** Delivers a request that its phone gave up on. */
    deliverLate() {
      const call = take(late)
      note('request late', call.phone)
      return deliver(call)
    },
  }
}
