// What each role may do. The server enforces this table, and the app reads it to choose what to show.
export const ROLE_LABELS = { owner: 'Owner', admin: 'Admin', checkin_staff: 'Check-in staff' }
export const ROLES = Object.keys(ROLE_LABELS)

const OWNER = ['owner']
const MANAGERS = ['owner', 'admin']

const ALLOWED = {
  viewEvent: ROLES,
  workDoor: ROLES,
  useGallery: ROLES,
  undoCheckIn: MANAGERS,
  viewSales: MANAGERS,
  manageTickets: MANAGERS,
  manageLinks: MANAGERS,
  transferLists: MANAGERS,
  announce: MANAGERS,
  viewTeam: MANAGERS,
  moderateGallery: MANAGERS,
  editEvent: OWNER,
  connectShop: OWNER,
  manageTeam: OWNER,
}

/** Whether a role may do an action of the table. */
export function can(role, action) {
  return ALLOWED[action].includes(role)
}
