// Starts and ends sessions on this phone.
import { unsentPhotosOf } from '../database/unsentPhotos.js'
import { createStore } from '../utils/store.js'
import { clearCaches } from './clearCaches.js'
import { startSignOuts } from './signOuts.js'
import { forgetSession, loadSession, saveSession, storeProfile } from './storedSession.js'
import { openWorkspace } from './workspace.js'

/**
 * The keeper. Its `state` has a `user` and a `workspace` while someone is signed in, and afterwards says what the
 * session was `endedBy`: `sign_out`, `lapse` or `deletion`.
 */
export function createSessionKeeper() {
  const state = createStore({ ready: false, serverUrl: '', endedBy: null, user: null, workspace: null })
  let signOuts
  let current

  async function start({ serverUrl, token, user }) {
    const getUser = () => state.get().user ?? user
    // A late 401 for an earlier session must not end this one.
    const onSessionEnd = ({ accountDeleted }) =>
      opening.then((opened) => state.get().workspace === opened && end(accountDeleted ? 'deletion' : 'lapse'))
    const opening = openWorkspace({ serverUrl, token, getUser, onSessionEnd })
    current = { serverUrl, token }
    state.set({ ready: true, serverUrl, endedBy: null, user, workspace: await opening })
  }

  async function end(endedBy) {
    const { user, workspace } = state.get()
    if (!user) return
    state.set({ endedBy, user: null, workspace: null })
    // The token is noted before it is forgotten. Where that cannot be stored, the phone signs out all the same.
    const noted = endedBy === 'sign_out' && signOuts.add(current)
    await Promise.allSettled([noted, workspace.close()])
    await forgetSession()
    // After a lapse all else stays, so that the door is ready as soon as the same user is back.
    if (endedBy !== 'lapse') await Promise.all([clearCaches(), unsentPhotosOf(user.id).clear()])
  }

  return {
    state,

    async open() {
      signOuts = startSignOuts()
      const stored = await loadSession()
      if (stored.user) await start(stored)
      else state.set({ ready: true, serverUrl: stored.serverUrl })
    },

    close() {
      signOuts.stop()
      return state.get().workspace?.close()
    },

    /** Takes `{ serverUrl, token, user }` from a verified code. */
    async signIn(session) {
      await saveSession(session)
      await start(session)
    },

    /** Signs out on this phone now, and on the server as soon as it can be reached. */
    signOut: () => end('sign_out'),

    /** Ends the session of an account that the server has deleted. */
    forgetAccount: () => end('deletion'),

    async setUser(user) {
      if (user.id !== state.get().user?.id) return
      state.set({ user })
      // The server has the name, so a phone that cannot store it gets it again at the next start.
      await storeProfile(user).catch(() => {})
    },
  }
}
