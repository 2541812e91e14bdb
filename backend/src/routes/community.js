// Routes for the team, announcements, the attendee-side client and the gallery.
import * as announcements from '../controllers/announcements.js'
import * as attendees from '../controllers/attendee.js'
import * as comments from '../controllers/comments.js'
import * as photos from '../controllers/photos.js'
import * as team from '../controllers/team.js'
import { member, signedIn } from '../middleware/access.js'
import { asViewer, attendee, attendeeOr } from '../middleware/attendee.js'
import { json } from '../middleware/bodies.js'
import { createKey } from '../middleware/createKey.js'
import { needsRoom } from '../middleware/needsRoom.js'
import { createPhotoUpload } from '../middleware/photoUpload.js'

/** Adds the routes to `app`. */
export function addCommunityRoutes(app) {
  app.get('/events/:eventId/members', member('viewTeam'), team.list)
  app.post('/events/:eventId/members', member('manageTeam'), json, team.invite)
  app.patch('/events/:eventId/members/:memberId', member('manageTeam'), json, team.changeRole)
  app.delete('/events/:eventId/members/:memberId', member('manageTeam'), team.remove)
  app.delete('/events/:eventId/invites/:memberId', member('manageTeam'), team.withdraw)
  app.post('/invites/:memberId/accept', signedIn, team.accept)

  app.get('/events/:eventId/announcements', member('announce'), announcements.list)
  app.post('/events/:eventId/announcements', member('announce'), createKey, json, announcements.create)
  app.patch('/events/:eventId/announcements/:announcementId', member('announce'), json, announcements.update)
  app.delete('/events/:eventId/announcements/:announcementId', member('announce'), announcements.remove)
  app.post('/events/:eventId/announcements/:announcementId/resend', member('announce'), announcements.resend)

  app.get('/attendee', attendee, attendees.show)
  app.put('/attendee/push-token', attendee, json, attendees.setPushToken)
  app.get('/attendee/announcements', attendee, attendees.listAnnouncements)

  const inGallery = [attendeeOr(member('useGallery')), asViewer]
  const photoUpload = createPhotoUpload(app.locals.settings)
  app.get('/events/:eventId/photos', inGallery, photos.list)
  app.post('/events/:eventId/photos', inGallery, needsRoom, createKey, photoUpload, photos.create)
  app.get('/events/:eventId/photos/:photoId', inGallery, photos.show)
  app.patch('/events/:eventId/photos/:photoId', inGallery, json, photos.hide)
  app.delete('/events/:eventId/photos/:photoId', inGallery, photos.remove)
  app.get('/events/:eventId/photos/:photoId/file', inGallery, photos.file)
  app.get('/events/:eventId/photos/:photoId/thumbnail', inGallery, photos.thumbnail)
  app.put('/events/:eventId/photos/:photoId/like', inGallery, photos.like)
  app.delete('/events/:eventId/photos/:photoId/like', inGallery, photos.unlike)
  app.post('/events/:eventId/photos/:photoId/comments', inGallery, createKey, json, comments.create)
  app.patch('/events/:eventId/photos/:photoId/comments/:commentId', inGallery, json, comments.hide)
  app.delete('/events/:eventId/photos/:photoId/comments/:commentId', inGallery, comments.remove)
}
