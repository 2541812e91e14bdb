// An event's tabs, chosen by the user's role.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon from '../components/Icon.jsx'
import { COLOR } from '../constants/tokens.js'
import { useEvent } from '../context/EventContext.jsx'
import { useLiveEvent } from '../hooks/events/useLiveEvent.js'
import AnnouncementsScreen from '../screens/community/AnnouncementsScreen.jsx'
import GalleryScreen from '../screens/community/GalleryScreen.jsx'
import TeamScreen from '../screens/community/TeamScreen.jsx'
import CheckInScreen from '../screens/door/CheckInScreen.jsx'
import QueuePill from '../screens/door/QueuePill.jsx'
import DashboardScreen from '../screens/events/DashboardScreen.jsx'
import { backArrow, HEADER } from './header.jsx'

const Tabs = createBottomTabNavigator()
const BAR_HEIGHT = 60

// `width` shares the bar out by the length of the titles, so that all five fit a 320 px screen.
const TABS = [
  {
    name: 'Dashboard',
    title: 'Dashboard',
    icon: 'bar-chart-2',
    width: 11,
    needs: 'viewEvent',
    component: DashboardScreen,
  },
  { name: 'CheckIn', title: 'Check-in', icon: 'user-check', width: 9.5, needs: 'workDoor', component: CheckInScreen },
  {
    name: 'Announcements',
    title: 'Announcements',
    icon: 'bell',
    width: 15,
    needs: 'announce',
    component: AnnouncementsScreen,
  },
  { name: 'Gallery', title: 'Gallery', icon: 'image', width: 8.5, needs: 'useGallery', component: GalleryScreen },
  { name: 'Team', title: 'Team', icon: 'users', width: 7.5, needs: 'viewTeam', component: TeamScreen },
]

// On its own, so that a change of figures does not draw the tabs again.
function LiveUpdates() {
  useLiveEvent()
  return null
}

export default function EventTabs({ navigation }) {
  const { event, may } = useEvent()
  const { bottom } = useSafeAreaInsets()
  const screenOptions = {
    ...HEADER,
    headerLeft: () => backArrow('All events', () => navigation.popToTop()),
    headerRight: () => <QueuePill eventId={event.id} />,
    tabBarInactiveTintColor: COLOR.secondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: { height: BAR_HEIGHT + bottom },
    tabBarHideOnKeyboard: true,
  }
  return (
    <>
      <LiveUpdates />
      <Tabs.Navigator screenOptions={screenOptions}>
        {TABS.filter((tab) => may(tab.needs)).map(({ name, title, icon, width, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarItemStyle: { flex: width },
              tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
            }}
          />
        ))}
      </Tabs.Navigator>
    </>
  )
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 16 },
})
