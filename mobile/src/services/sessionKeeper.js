// Starts and ends sessions on this phone.
import { createStore } from '../utils/store.js'
import { clearCaches } from './clearCaches.js'
import { forgetSession, loadSession, saveSession, storeProfile } from './storedSession.js'
import { openWorkspace } from './workspace.js'

const SIGN_OUT_TIMEOUT_MS = 3000

/** The keeper. Its `state` has a `user` and a `workspace` while someone is signed in. */
export function createSessionKeeper() {
  const state = createStore({ ready: false, serverUrl: '', lapsed: false, user: null, workspace: null })

  async function start({ serverUrl, token, user }) {
    const getUser = () => state.get().user ?? user
    // A late 401 for an earlier session must not end this one.
    const onSessionEnd = () => opening.then((opened) => state.get().workspace === opened && end({ lapsed: true }))
    const opening = openWorkspace({ serverUrl, token, getUser, onSessionEnd })
    state.set({ ready: true, serverUrl, lapsed: false, user, workspace: await opening })
  }

  // After a lapse the cached list stays, so that the door is ready as soon as the same user is back.
  async function end({ lapsed }) {
    const { workspace } = state.get()
    state.set({ lapsed, user: null, workspace: null })
    await Promise.all([forgetSession(), workspace?.close()])
    if (!lapsed) await clearCaches()
  }

  return {
    state,
    close: () => state.get().workspace?.close(),

    async restore() {
      const stored = await loadSession()
      if (stored.user) await start(stored)
      else state.set({ ready: true, serverUrl: stored.serverUrl })
    },

    /** Takes `{ serverUrl, token, user }` from a verified code. */
    async signIn(session) {
      await saveSession(session)
      await start(session)
    },

    /** Signs out on this phone, and on the server if it can be reached. */
    async signOut() {
      const { api } = state.get().workspace
      await end({ lapsed: false })
      await api.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => {})
    },

    setUser(user) {
      state.set({ user })
      return storeProfile(user)
    },
  }
}
