// Ends signed-out sessions on their server, at once or whenever it can next be reached.
import { attempt } from 'es-toolkit'
import { createJob, createTurns } from '../utils/turns.js'
import { createApi } from './api.js'
import { onNetworkHint } from './network.js'
import { vault } from './vault'

const KEY = 'session.ending'
const RETRY_MS = [1000, 2000, 5000, 15_000]

async function load() {
  const text = await vault.getItem(KEY)
  const [, sessions] = attempt(() => JSON.parse(text).filter((session) => session.token))
  return sessions ?? []
}

/** Starts on the sessions that are still to be ended. `add({ serverUrl, token })` resolves once that one is stored. */
export function startSignOuts() {
  const inTurn = createTurns()
  const change = (update) =>
    inTurn(async () => {
      const sessions = update(await load())
      await (sessions.length > 0 ? vault.setItem(KEY, JSON.stringify(sessions)) : vault.removeItem(KEY))
    })

  async function end(session) {
    await createApi(session)
      .post('/auth/sign-out')
      .catch((error) => {
        if (error.status !== 401) throw error
      })
    await change((sessions) => sessions.filter(({ token }) => token !== session.token))
  }

  const job = createJob(async () => Promise.all((await inTurn(load)).map(end)), RETRY_MS)
  const stopHints = onNetworkHint(job.run)
  job.run()

  return {
    add: (session) => change((sessions) => [...sessions, session]).then(() => void job.run()),
    stop() {
      stopHints()
      job.stop()
    },
  }
}
