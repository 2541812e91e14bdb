// Reads the open event's door.
import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { useEvent } from '../../context/EventContext.jsx'

const never = () => () => {}

/** The door's state. A screen that lies under another is not drawn again, so it costs the scanner nothing. */
export function useDoorState() {
  const { door } = useEvent()
  return useSyncExternalStore(useIsFocused() ? door.state.subscribe : never, door.state.get)
}

/** The ticket that this code names, as it stands now. A walk-in's temporary code goes on naming it. */
export function useTicket(code) {
  useDoorState()
  return useEvent().door.find(code)
}
