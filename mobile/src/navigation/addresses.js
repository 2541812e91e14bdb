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
    // Not the bare `/app`, which lies outside the scope of the app on a home screen.
    Events: 'events',
    Event: { path: 'events/:eventId', initialRouteName: 'Dashboard', screens: TAB_PATHS },
    ...Object.fromEntries([...USER_SCREENS, ...EVENT_SCREENS].map(({ name, path }) => [name, path])),
  },
}

function stateAt(path, signedIn) {
  const state = getStateFromPath(path, config)
  const top = state?.routes.at(-1)
  // An invite's link, which somebody who is signed in may open too.
  if (top?.name === 'SignIn') return { routes: [{ name: signedIn ? 'Events' : 'SignIn', params: top.params }] }

  // An event's screen opens above its tab, as if the user had walked there.
  const tab = EVENT_SCREENS.find(({ name }) => name === top?.name)?.tab
  if (!tab) return state
  const event = { name: 'Event', params: { eventId: top.params.eventId }, state: { routes: [{ name: tab }] } }
  return { index: 2, routes: [{ name: 'Events' }, event, top] }
}

/** The navigation container's `linking`. */
export const addresses = ({ signedIn }) => ({
  prefixes: ['eventorganizercheck://'],
  config,
  getStateFromPath: (path) => stateAt(path, signedIn),
  // With no action, a link replaces the open screens instead of piling its own on top.
  getActionFromState: () => undefined,
})
