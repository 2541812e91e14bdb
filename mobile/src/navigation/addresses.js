// Gives each screen an address, so that a reload returns to it and a link can open it.
import { getStateFromPath } from '@react-navigation/native'
import { EVENT_SCREENS, USER_SCREENS } from './screens.js'

const TAB_PATHS = {
  Dashboard: '',
  CheckIn: 'check-in',
  Announcements: 'announcements',
  Gallery: 'gallery',
  Team: 'team',
}

const config = {
  path: 'app',
  initialRouteName: 'Events',
  screens: {
    SignIn: 'sign-in',
    Events: '',
    Event: { path: 'events/:eventId', initialRouteName: 'Dashboard', screens: TAB_PATHS },
    ...Object.fromEntries([...USER_SCREENS, ...EVENT_SCREENS].map(({ name, path }) => [name, path])),
  },
}

// An event's screen opens above its tab, as if the user had walked there.
function stateAt(path, options) {
  const state = getStateFromPath(path, options)
  const top = state?.routes.at(-1)
  const tab = EVENT_SCREENS.find(({ name }) => name === top?.name)?.tab
  if (!tab) return state
  const event = { name: 'Event', params: { eventId: top.params.eventId }, state: { routes: [{ name: tab }] } }
  return { index: 2, routes: [{ name: 'Events' }, event, top] }
}

/** The navigation container's `linking`. */
export const ADDRESSES = { prefixes: ['eventorganizercheck://'], config, getStateFromPath: stateAt }
