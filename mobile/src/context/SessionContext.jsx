// Who is signed in, and the services that run for them.
import { QueryClientProvider } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react'
import { createSessionKeeper } from '../services/sessionKeeper.js'

const SessionContext = createContext(null)

/** Gives `{ serverUrl, lapsed, user, api, doors, signIn, signOut, setUser }`. Signed out, there is no user. */
export const useSession = () => useContext(SessionContext)

export default function SessionProvider({ children }) {
  const keeper = useMemo(createSessionKeeper, [])
  const { ready, serverUrl, lapsed, user, workspace } = useSyncExternalStore(keeper.state.subscribe, keeper.state.get)
  useEffect(() => {
    keeper.restore()
    return () => void keeper.close()
  }, [keeper])

  const session = useMemo(() => {
    const { signIn, signOut, setUser } = keeper
    return { serverUrl, lapsed, user, api: workspace?.api, doors: workspace?.doors, signIn, signOut, setUser }
  }, [keeper, serverUrl, lapsed, user, workspace])

  if (!ready) return null
  return (
    <SessionContext value={session}>
      {workspace ? <QueryClientProvider client={workspace.queryClient}>{children}</QueryClientProvider> : children}
    </SessionContext>
  )
}
