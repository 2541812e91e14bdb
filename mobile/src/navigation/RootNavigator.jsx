// The app's one stack: sign-in, or the user's events and everything inside them.
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import IconButton from '../components/IconButton.jsx'
import { navigationTheme } from '../constants/themes.js'
import { useSession } from '../context/SessionContext.jsx'
import { useProfileUpdates } from '../queries/profile.js'
import SignInScreen from '../screens/auth/SignInScreen.jsx'
import QueuePill from '../screens/door/QueuePill.jsx'
import EventListScreen from '../screens/events/EventListScreen.jsx'
import { addresses } from './addresses.js'
import EventGate from './EventGate.jsx'
import { stackHeader } from './header.jsx'
import InnerScreen from './InnerScreen.jsx'
import { EVENT_SCREENS, USER_SCREENS } from './screens.js'
import WebPageWork from './WebPageWork.jsx'

const Stack = createNativeStackNavigator()
const TOP = { routes: [{ name: 'Events' }] }

const eventListOptions = ({ navigation }) => ({
  title: 'Events',
  headerRight: () => <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />,
})

function userScreen({ name, title }) {
  return <Stack.Screen key={name} name={name} component={InnerScreen} options={{ title }} />
}

function eventScreen({ name, needs, title }) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={InnerScreen}
      options={({ route }) => ({
        title,
        headerShown: Boolean(title),
        headerRight: () => <QueuePill eventId={route.params.eventId} />,
      })}
      layout={({ route, children }) => (
        <EventGate eventId={route.params.eventId} needs={needs}>
          {children}
        </EventGate>
      )}
    />
  )
}

function ProfileUpdates() {
  useProfileUpdates()
  return null
}

/** `fromTop` starts at the Event List, whatever the address. */
export default function RootNavigator({ fromTop, onReady }) {
  const { user } = useSession()
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={addresses({ signedIn: Boolean(user) })}
      initialState={fromTop ? TOP : undefined}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      <WebPageWork />
      {user && <ProfileUpdates />}
      <Stack.Navigator screenOptions={stackHeader}>
        {user ? (
          <>
            <Stack.Screen name="Events" component={EventListScreen} options={eventListOptions} />
            {USER_SCREENS.map(userScreen)}
            {eventScreen({ name: 'Event' })}
            {EVENT_SCREENS.map(eventScreen)}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
