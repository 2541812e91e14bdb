// Reads the open event's door.
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { useEvent } from '../../context/EventContext.jsx'

const never = () => () => {}

/** The door's state. A screen that lies under another is not drawn again, so it costs the scanner nothing. */
export function useDoorState() {
  const { door } = useEvent()
  return useSyncExternalStore(useIsFocused() ? door.state.subscribe : never, door.state.get)
}

/** The ticket that a screen's `code` param names, as it stands now. If it gets a new code, the param follows. */
export function useTicket(code) {
  useDoorState()
  const navigation = useNavigation()
  const roster = useEvent().door.roster()
  const [seen, setSeen] = useState({})
  const named = roster.find(code)
  if (named && (seen.code !== code || seen.id !== named.id)) setSeen({ code, id: named.id })
  const renamed = !named && seen.code === code ? roster.shown(seen.id) : undefined
  useEffect(() => {
    if (renamed) navigation.setParams({ code: renamed.code })
  }, [navigation, renamed])
  return named ?? renamed
}
