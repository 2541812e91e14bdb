// Every route of the server, and who may call it. The tests that read this fail when a route has no row.
import { NOTICE, photoForm } from './community.js'
import { eventBody, operation } from './fixtures.js'

const OWNER = ['owner']
const MANAGERS = [...OWNER, 'admin']
const MEMBERS = [...MANAGERS, 'staff']
const GALLERY = [...MEMBERS, 'attendee']
const ATTENDEES = ['attendee', 'otherAttendee']
export const USERS = [...MEMBERS, 'invited', 'removed', 'stranger', 'otherOwner']
export const CALLERS = [...USERS, ...ATTENDEES, 'salesKey', 'nobody']

const sale = ({ event }) => ({ externalId: 'shop-1', firstName: 'Sam', ticketTypeId: event.ticketTypes[0].id })
const aScan = ({ ticket }) => ({ deviceId: 'door', operations: [operation('check_in', { code: ticket.code })] })
const LIST = 'First name,Last name,Email\nIda,Import,ida@example.com\n'

/**
 * `who` gets the status `gives` (200 unless stated, or by caller), and all others are refused. `body` is a valid
 * one, or makes one from the world. `ended` is the status once the event has ended, where it differs from the rule
 * that reads and the gallery work and all else is 409. `consumes` marks a call after which the world is spoilt.
 */
// prettier-ignore
export const ROUTES = {
  'GET /': { who: CALLERS, gives: 302 },
  'GET /health': { who: CALLERS },
  'POST /auth/code': { who: CALLERS, body: () => ({ email: `${crypto.randomUUID()}@example.com` }), ended: 200 },
  'POST /auth/verify': { who: CALLERS, body: { email: 'who@example.com', code: '000000' }, gives: 401, ended: 401 },
  'POST /auth/sign-out': { who: USERS, gives: 204, ended: 204, consumes: true },
  'GET /me': { who: USERS },
  'PATCH /me': { who: USERS, body: { displayName: 'Renamed' }, ended: 200 },
  'DELETE /me': { who: USERS, gives: (caller) => (/owner/i.test(caller) ? 409 : 204), ended: 409, consumes: true },

  'GET /events': { who: USERS },
  'POST /events': { who: USERS, body: () => eventBody(), gives: 201, ended: 201 },
  'GET /events/:eventId': { who: MEMBERS },
  'PATCH /events/:eventId': { who: OWNER, body: { name: 'Renamed' } },
  'DELETE /events/:eventId': { who: OWNER, gives: 409, ended: 409 },
  'GET /events/:eventId/format-fields': { who: OWNER },
  'GET /events/:eventId/scheduled': { who: OWNER },
  'POST /events/:eventId/end': { who: OWNER, consumes: true },
  'POST /events/:eventId/reopen': { who: OWNER, ended: 200, consumes: true },
  'GET /events/:eventId/figures': { who: MEMBERS },
  'GET /events/:eventId/stream': { who: MEMBERS },

  'POST /events/:eventId/checkins': { who: MEMBERS, body: aScan, ended: 200 },
  'GET /events/:eventId/roster': { who: MEMBERS },
  'GET /events/:eventId/tickets/:ticketId': { who: MEMBERS },
  'POST /events/:eventId/tickets/:ticketId/cancel': { who: MANAGERS },
  'POST /events/:eventId/tickets/:ticketId/restore': { who: MANAGERS },
  'POST /events/:eventId/tickets/:ticketId/link': { who: MANAGERS },
  'POST /events/:eventId/registrations': { who: [...OWNER, 'salesKey'], body: (world) => ({ registrations: [sale(world)] }) },
  'GET /events/:eventId/sales-key': { who: OWNER },
  'POST /events/:eventId/sales-key': { who: OWNER, gives: 201, consumes: true },
  'DELETE /events/:eventId/sales-key': { who: OWNER, gives: 204, ended: 204, consumes: true },
  'POST /events/:eventId/imports': { who: MANAGERS, body: LIST },
  'GET /events/:eventId/export': { who: MANAGERS },
  'GET /events/:eventId/link-mails': { who: MANAGERS },
  'POST /events/:eventId/link-mails': { who: MANAGERS, body: { to: 'all' }, gives: 409 },
  'GET /events/:eventId/mailings': { who: MANAGERS },
  'POST /events/:eventId/mailings/:mailingId/stop': { who: MANAGERS },
  'POST /events/:eventId/mailings/:mailingId/retry': { who: MANAGERS, gives: 409 },
  'POST /events/:eventId/tickets/:ticketId/link-mail': { who: MEMBERS, gives: 409 },

  'GET /t/:token': { who: CALLERS },
  'POST /t/:token/join': { who: CALLERS, gives: 303 },
  'GET /t/:token/join': { who: CALLERS, gives: 303 },
  'GET /t/:token/calendar.ics': { who: CALLERS },
  'GET /t/fonts.css': { who: CALLERS },
  'GET /attendee': { who: ATTENDEES },
  'PUT /attendee/push-token': { who: ATTENDEES, body: { pushToken: 'phone' }, gives: 204 },
  'GET /attendee/announcements': { who: ATTENDEES },

  'GET /events/:eventId/members': { who: MANAGERS },
  'POST /events/:eventId/members': { who: OWNER, body: { email: 'new@example.com', role: 'admin' }, gives: 201 },
  'PATCH /events/:eventId/members/:memberId': { who: OWNER, body: { role: 'owner' } },
  'DELETE /events/:eventId/members/:memberId': { who: OWNER, gives: 204, consumes: true },
  'DELETE /events/:eventId/invites/:memberId': { who: OWNER, gives: 204, consumes: true },
  'POST /invites/:memberId/accept': { who: ['invited'], consumes: true },

  'GET /events/:eventId/announcements': { who: MANAGERS },
  'POST /events/:eventId/announcements': { who: MANAGERS, body: NOTICE, gives: 201 },
  'PATCH /events/:eventId/announcements/:announcementId': { who: MANAGERS, body: { title: 'Changed' } },
  'DELETE /events/:eventId/announcements/:announcementId': { who: MANAGERS, gives: 204, consumes: true },
  'POST /events/:eventId/announcements/:announcementId/resend': { who: MANAGERS },

  'GET /events/:eventId/photos': { who: GALLERY },
  'POST /events/:eventId/photos': { who: GALLERY, body: () => photoForm(), gives: 201 },
  'GET /events/:eventId/photos/:photoId': { who: GALLERY },
  'PATCH /events/:eventId/photos/:photoId': { who: MANAGERS, body: { hidden: false } },
  'DELETE /events/:eventId/photos/:photoId': { who: ['attendee'], gives: 204, consumes: true },
  'GET /events/:eventId/photos/:photoId/file': { who: GALLERY },
  'GET /events/:eventId/photos/:photoId/thumbnail': { who: GALLERY },
  'PUT /events/:eventId/photos/:photoId/like': { who: GALLERY },
  'DELETE /events/:eventId/photos/:photoId/like': { who: GALLERY },
  'POST /events/:eventId/photos/:photoId/comments': { who: GALLERY, body: { text: 'Nice' }, gives: 201 },
  'PATCH /events/:eventId/photos/:photoId/comments/:commentId': { who: MANAGERS, body: { hidden: false } },
  'DELETE /events/:eventId/photos/:photoId/comments/:commentId': { who: ['staff'], gives: 204, consumes: true },
}
