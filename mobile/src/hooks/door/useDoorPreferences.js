// This phone's choices for badges and sound, for screens.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useNotice } from '../../context/NoticeContext.jsx'
import { loadDoorPreferences, saveDoorPreferences } from '../../database/doorPreferences.js'

const queryKey = ['doorPreferences']

/** Gives `[preferences, change]`. The first is undefined for a moment, while it is read. */
export function useDoorPreferences() {
  const queryClient = useQueryClient()
  const notify = useNotice()
  const { data } = useQuery({ queryKey, queryFn: loadDoorPreferences, staleTime: 'static' })
  function change(fields) {
    const preferences = queryClient.setQueryData(queryKey, (last) => ({ ...last, ...fields }))
    saveDoorPreferences(preferences).catch(() =>
      notify('This choice could not be stored, and holds until the app closes.'),
    )
  }
  return [data, change]
}
