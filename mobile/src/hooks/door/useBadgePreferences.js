// This phone's badge size and default printer, for screens.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useNotice } from '../../context/NoticeContext.jsx'
import { loadBadgePreferences, saveBadgePreferences } from '../../database/badgePreferences.js'

const queryKey = ['badgePreferences']

/** Gives `[{ size, printer }, change]`. The first is undefined for a moment, while it is read. */
export function useBadgePreferences() {
  const queryClient = useQueryClient()
  const notify = useNotice()
  const { data } = useQuery({ queryKey, queryFn: loadBadgePreferences, staleTime: 'static' })
  function change(fields) {
    const preferences = queryClient.setQueryData(queryKey, (last) => ({ ...last, ...fields }))
    saveBadgePreferences(preferences).catch(() =>
      notify('This choice could not be stored, and holds until the app closes.'),
    )
  }
  return [data, change]
}
