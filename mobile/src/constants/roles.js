// The roles as the team's screens offer and explain them.
import { ROLE_LABELS, ROLES } from '@organizer/shared/permissions.js'

export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }))

export const ROLE_MEANINGS = {
  owner: 'An Owner can do everything, including editing the event and managing its team.',
  admin: 'An Admin sees sales, sends announcements, manages the gallery and checks people in.',
  checkin_staff: 'Check-in staff scan tickets, register walk-ins and print badges. They see no sales.',
}
