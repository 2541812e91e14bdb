// The stack's screens, with their addresses. Params that a path does not name go into its query.
// `innerScreens.js` has their components.

export const USER_SCREENS = [
  { name: 'NewEvent', path: 'new-event', title: 'New event' },
  { name: 'Settings', path: 'settings', title: 'Settings' },
  // Not one of the event's screens, since a queue outlives its user's membership.
  { name: 'DoorHistory', path: 'this-phone/:eventId', title: 'This phone' },
]

// By the tab that Back leads to after a reload. Each takes an `eventId` param, and its path follows `events/:eventId/`.
// `needs` is the permission without which the screen is refused.
const BY_TAB = {
  Dashboard: [
    { name: 'EditEvent', path: 'edit', title: 'Edit event', needs: 'editEvent' },
    { name: 'Import', path: 'import', title: 'Import a list', needs: 'transferLists' },
    { name: 'AddGuests', path: 'guests', title: 'Add guests', needs: 'transferLists' },
    { name: 'Shop', path: 'shop', title: 'Connect a shop', needs: 'connectShop' },
    { name: 'Mailings', path: 'mails', title: 'Mails', needs: 'manageLinks' },
    { name: 'NewMailing', path: 'mails/new', title: 'New mail', needs: 'manageLinks' },
  ],
  CheckIn: [
    { name: 'Scanner', path: 'scan', title: 'Scanner' },
    { name: 'WalkIn', path: 'walk-in', title: 'Walk-in' },
    { name: 'WalkInDone', path: 'walk-in/:code', title: 'Walk-in' },
    { name: 'Attendee', path: 'attendees/:code', title: 'Attendee' },
    { name: 'EditContact', path: 'attendees/:code/edit', title: 'Edit contact' },
    { name: 'Badge', path: 'attendees/:code/badge', title: 'Badge' },
  ],
  Announcements: [{ name: 'Compose', path: 'compose', title: 'Announcement', needs: 'announce' }],
  Gallery: [
    { name: 'AddPhoto', path: 'add-photo', title: 'Add photo' },
    { name: 'Photo', path: 'photos/:photoId', title: 'Photo' },
  ],
  Team: [{ name: 'Invite', path: 'invite', title: 'Invite', needs: 'manageTeam' }],
}

export const EVENT_SCREENS = Object.entries(BY_TAB).flatMap(([tab, screens]) =>
  screens.map((screen) => ({ ...screen, tab, path: `events/:eventId/${screen.path}` })),
)
