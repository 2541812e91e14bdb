// Keeps a list current as the user comes back to it.
import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

/** Fetches the query again whenever the screen gains focus, and gives the query. */
export function useRefreshOnFocus(query) {
  const { refetch } = query
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
  return query
}
