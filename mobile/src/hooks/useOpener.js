// Goes to another screen of the open event.
import { useNavigation } from '@react-navigation/native'
import { useEvent } from '../context/EventContext.jsx'

/** Gives `open(screen)`, which makes a button's `onPress`. `params` go to each screen. */
export function useOpener(params) {
  const navigation = useNavigation()
  const { event } = useEvent()
  return (screen) => () => navigation.navigate(screen, { eventId: event.id, ...params })
}
