// Who is signed in, and the services that run for them.
import { QueryClientProvider } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react'
import { createSessionKeeper } from '../services/sessionKeeper.js'

const SessionContext = createContext(null)

/** Gives `{ serverUrl, endedBy, user, api, doors }` and the keeper's actions. Signed out, there is no user. */
export const useSession = () => useContext(SessionContext)

export default function SessionProvider({ children }) {
  const keeper = useMemo(createSessionKeeper, [])
  const { ready, serverUrl, endedBy, user, workspace } = useSyncExternalStore(keeper.state.subscribe, keeper.state.get)
  useEffect(() => {
    keeper.open()
    return () => void keeper.close()
  }, [keeper])

  const session = useMemo(() => {
    const { signIn, signOut, forgetAccount, setUser } = keeper
    const { api, doors } = workspace ?? {}
    return { serverUrl, endedBy, user, api, doors, signIn, signOut, forgetAccount, setUser }
  }, [keeper, serverUrl, endedBy, user, workspace])

  if (!ready) return null
  return (
    <SessionContext value={session}>
      {workspace ? <QueryClientProvider client={workspace.queryClient}>{children}</QueryClientProvider> : children}
    </SessionContext>
  )
}
