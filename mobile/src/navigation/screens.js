// The stack's screens, with their addresses. Params that a path does not name go into its query.
import SettingsScreen from '../screens/account/SettingsScreen.jsx'
import AddPhotoScreen from '../screens/community/AddPhotoScreen.jsx'
import ComposeScreen from '../screens/community/ComposeScreen.jsx'
import InviteScreen from '../screens/community/InviteScreen.jsx'
import PhotoScreen from '../screens/community/PhotoScreen.jsx'
import AttendeeScreen from '../screens/door/AttendeeScreen.jsx'
import BadgeScreen from '../screens/door/BadgeScreen.jsx'
import DoorHistoryScreen from '../screens/door/DoorHistoryScreen.jsx'
import EditContactScreen from '../screens/door/EditContactScreen.jsx'
import TicketScannerScreen from '../screens/door/TicketScannerScreen.jsx'
import WalkInDoneScreen from '../screens/door/WalkInDoneScreen.jsx'
import WalkInScreen from '../screens/door/WalkInScreen.jsx'
import EditEventScreen from '../screens/events/EditEventScreen.jsx'
import NewEventScreen from '../screens/events/NewEventScreen.jsx'
import LinkMailsScreen from '../screens/links/LinkMailsScreen.jsx'
import ImportScreen from '../screens/lists/ImportScreen.jsx'
import ShopScreen from '../screens/sales/ShopScreen.jsx'

export const USER_SCREENS = [
  { name: 'NewEvent', path: 'new-event', title: 'New event', component: NewEventScreen },
  { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
  // Not one of the event's screens, since a queue outlives its user's membership.
  { name: 'DoorHistory', path: 'this-phone/:eventId', title: 'This phone', component: DoorHistoryScreen },
]

// By the tab that Back leads to after a reload. Each takes an `eventId` param, and its path follows `events/:eventId/`.
// `needs` is the permission without which the screen is refused.
const BY_TAB = {
  Dashboard: [
    { name: 'EditEvent', path: 'edit', title: 'Edit event', needs: 'editEvent', component: EditEventScreen },
    { name: 'Import', path: 'import', title: 'Import a list', needs: 'transferLists', component: ImportScreen },
    { name: 'Shop', path: 'shop', title: 'Connect a shop', needs: 'connectShop', component: ShopScreen },
    { name: 'LinkMails', path: 'mails', title: 'E-mail links', needs: 'manageLinks', component: LinkMailsScreen },
  ],
  CheckIn: [
    { name: 'Scanner', path: 'scan', title: 'Scan tickets', component: TicketScannerScreen },
    { name: 'WalkIn', path: 'walk-in', title: 'Walk-in', component: WalkInScreen },
    { name: 'WalkInDone', path: 'walk-in/:code', title: 'Walk-in', component: WalkInDoneScreen },
    { name: 'Attendee', path: 'attendees/:code', title: 'Attendee', component: AttendeeScreen },
    { name: 'EditContact', path: 'attendees/:code/edit', title: 'Edit contact', component: EditContactScreen },
    { name: 'Badge', path: 'attendees/:code/badge', title: 'Badge', component: BadgeScreen },
  ],
  Announcements: [
    { name: 'Compose', path: 'compose', title: 'Announcement', needs: 'announce', component: ComposeScreen },
  ],
  Gallery: [
    { name: 'AddPhoto', path: 'add-photo', title: 'Add photo', component: AddPhotoScreen },
    { name: 'Photo', path: 'photos/:photoId', title: 'Photo', component: PhotoScreen },
  ],
  Team: [{ name: 'Invite', path: 'invite', title: 'Invite', needs: 'manageTeam', component: InviteScreen }],
}

export const EVENT_SCREENS = Object.entries(BY_TAB).flatMap(([tab, screens]) =>
  screens.map((screen) => ({ ...screen, tab, path: `events/:eventId/${screen.path}` })),
)
