// The app's one stack: sign-in, or the user's events and everything inside them.
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import IconButton from '../components/IconButton.jsx'
import { navigationTheme } from '../constants/themes.js'
import { useSession } from '../context/SessionContext.jsx'
import SettingsScreen from '../screens/account/SettingsScreen.jsx'
import SignInScreen from '../screens/auth/SignInScreen.jsx'
import AddPhotoScreen from '../screens/community/AddPhotoScreen.jsx'
import ComposeScreen from '../screens/community/ComposeScreen.jsx'
import InviteScreen from '../screens/community/InviteScreen.jsx'
import PhotoScreen from '../screens/community/PhotoScreen.jsx'
import AttendeeScreen from '../screens/door/AttendeeScreen.jsx'
import BadgeScreen from '../screens/door/BadgeScreen.jsx'
import DoorHistoryScreen from '../screens/door/DoorHistoryScreen.jsx'
import EditContactScreen from '../screens/door/EditContactScreen.jsx'
import QueuePill from '../screens/door/QueuePill.jsx'
import TicketScannerScreen from '../screens/door/TicketScannerScreen.jsx'
import WalkInDoneScreen from '../screens/door/WalkInDoneScreen.jsx'
import WalkInScreen from '../screens/door/WalkInScreen.jsx'
import EditEventScreen from '../screens/events/EditEventScreen.jsx'
import EventListScreen from '../screens/events/EventListScreen.jsx'
import ImportScreen from '../screens/lists/ImportScreen.jsx'
import LinkMailsScreen from '../screens/links/LinkMailsScreen.jsx'
import NewEventScreen from '../screens/events/NewEventScreen.jsx'
import ShopScreen from '../screens/sales/ShopScreen.jsx'
import EventGate from './EventGate.jsx'
import EventTabs from './EventTabs.jsx'
import { HEADER } from './header.js'

const Stack = createNativeStackNavigator()

// Each takes an `eventId` param. `needs` is the permission without which the screen is refused.
const EVENT_SCREENS = [
  { name: 'Event', component: EventTabs, headerShown: false },
  { name: 'EditEvent', component: EditEventScreen, title: 'Edit event', needs: 'editEvent' },
  { name: 'Import', component: ImportScreen, title: 'Import a list', needs: 'transferLists' },
  { name: 'Shop', component: ShopScreen, title: 'Connect a shop', needs: 'connectShop' },
  { name: 'LinkMails', component: LinkMailsScreen, title: 'E-mail links', needs: 'manageLinks' },
  { name: 'Scanner', component: TicketScannerScreen, title: 'Scan tickets' },
  { name: 'WalkIn', component: WalkInScreen, title: 'Walk-in' },
  { name: 'WalkInDone', component: WalkInDoneScreen, title: 'Walk-in' },
  { name: 'Attendee', component: AttendeeScreen, title: 'Attendee' },
  { name: 'EditContact', component: EditContactScreen, title: 'Edit contact' },
  { name: 'Badge', component: BadgeScreen, title: 'Badge' },
  { name: 'Compose', component: ComposeScreen, title: 'Announcement', needs: 'announce' },
  { name: 'Invite', component: InviteScreen, title: 'Invite', needs: 'manageTeam' },
  { name: 'AddPhoto', component: AddPhotoScreen, title: 'Add photo' },
  { name: 'Photo', component: PhotoScreen, title: 'Photo' },
]

const eventListOptions = ({ navigation }) => ({
  title: 'Events',
  headerRight: () => <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />,
})

function eventScreen({ name, component, needs, ...options }) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={({ route }) => ({ ...options, headerRight: () => <QueuePill eventId={route.params.eventId} /> })}
      layout={({ route, children }) => (
        <EventGate eventId={route.params.eventId} needs={needs}>
          {children}
        </EventGate>
      )}
    />
  )
}

export default function RootNavigator({ onReady }) {
  const { user } = useSession()
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={HEADER}>
        {user ? (
          <>
            <Stack.Screen name="Events" component={EventListScreen} options={eventListOptions} />
            <Stack.Screen name="NewEvent" component={NewEventScreen} options={{ title: 'New event' }} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            {/* Outside the gate, since a queue outlives its user's membership. */}
            <Stack.Screen name="DoorHistory" component={DoorHistoryScreen} options={{ title: 'This phone' }} />
            {EVENT_SCREENS.map(eventScreen)}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
