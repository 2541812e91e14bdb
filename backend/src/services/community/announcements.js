// Reads an event's announcements.

/** The rows of all of the event's announcements, newest first. */
export function announcementsOf(db, eventId) {
  return db('announcements').where({ eventId }).orderBy('sendAt', 'desc').orderBy('id', 'desc')
}

/** Whether attendees may read it: from its time on, whatever became of the push. */
export const isPublished = (announcement, now) => announcement.sendAt <= now
