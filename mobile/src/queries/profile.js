// The signed-in user's account on the server.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { MINUTE } from '@organizer/shared/times.js'
import { useSession } from '../context/SessionContext.jsx'

const PROFILE = ['profile']
const NOT_DELETED = 'The connection dropped, and your account is still there. Try again.'
const NOT_KNOWN = 'No network, so it is not known whether your account was deleted. Try again when you are online.'

/** Keeps the session's `user` as the server has it, so that a name changed on another phone shows here. */
export function useProfileUpdates() {
  const { api, setUser } = useSession()
  const queryFn = ({ signal }) => api.get('/me', { signal })
  const { data } = useQuery({ queryKey: PROFILE, queryFn, refetchInterval: MINUTE })
  useEffect(() => {
    if (data) setUser(data)
  }, [data, setUser])
}

/** Gives `rename({ displayName })`, which gives the saved user, and `remove()`, which deletes the account. */
export function useProfile() {
  const { api, setUser, forgetAccount } = useSession()
  const queryClient = useQueryClient()
  return {
    async rename(fields) {
      const user = await api.patch('/me', fields)
      // An answer that is still on its way has the old name.
      await queryClient.cancelQueries({ queryKey: PROFILE })
      await setUser(queryClient.setQueryData(PROFILE, user))
      return user
    },

    async remove() {
      await api.delete('/me', { timeout: MINUTE }).catch(async (error) => {
        if (error.status !== 0) throw error
        // Only the reply may have been lost. Then this call's refusal ends the session.
        const asked = await api.get('/me').catch((failure) => failure)
        if (!asked.reply?.accountDeleted) throw new Error(asked.id ? NOT_DELETED : NOT_KNOWN)
      })
      await forgetAccount()
    },
  }
}
