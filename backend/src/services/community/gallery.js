// Who sees and changes what in a gallery, and how its photos and comments read to them.
// A viewer is `{ id, kind, eventId, moderates }`: a member, or an attendee by their ticket.
import { pick } from 'es-toolkit'
import { fullName } from '../../../../shared/src/text.js'
import { toIso } from '../../../../shared/src/times.js'
import { selectIn } from '../../db/bulk.js'
import { forbidden, notFound } from '../../utils/apiError.js'
import { nameLookup } from '../account/memberNames.js'
import { changeEvent } from '../events/events.js'
import { changeAsMember } from './members.js'

// Some people have an e-mail address for a name, and the gallery is read by every attendee.
const MAIL_DOMAIN = /(?<=\S)@\S+\.\S+/g

/** Narrows a query of photos or comments to those that the viewer may see. */
export function visibleTo(viewer, query) {
  return viewer.moderates ? query : query.where({ hidden: false })
}

/**
 * The photo with this id. Throws 404 when it is another event's, or hidden from the viewer. With `evenHidden` it is
 * found all the same, so that people can delete what they posted.
 */
export async function loadPhoto(db, viewer, id, { evenHidden = false } = {}) {
  const query = db('photos').where({ id, eventId: viewer.eventId })
  const photo = await (evenHidden ? query : visibleTo(viewer, query)).first()
  if (!photo) throw notFound('Photo')
  return photo
}

/** Runs `work(change)` under the event's lock, which keeps counts right. An ended event's gallery stays open. */
export function changeGallery(parts, { id, kind, eventId }, work) {
  function marked(change) {
    change.mark('gallery')
    return work(change)
  }
  if (kind === 'attendee') return changeEvent(parts, eventId, marked)
  return changeAsMember(parts, { eventId, userId: id }, 'useGallery', marked)
}

/** Throws 403 unless the viewer may hide things. */
export function assertModerates(viewer) {
  if (!viewer.moderates) throw forbidden('Only an Owner or Admin can hide things')
}

/** Throws 403 unless the viewer is this author. */
export function assertAuthor(viewer, authorId) {
  if (viewer.id !== authorId) throw forbidden('You can delete only what you posted')
}

async function personNames(db, ids) {
  const tickets = await selectIn(() => db('tickets').select('id', 'firstName', 'lastName'), 'id', ids)
  const attendees = new Map(tickets.map((ticket) => [ticket.id, fullName(ticket)]))
  const memberName = await nameLookup(db, ids)
  return (id) => (attendees.get(id) ?? memberName(id)).replace(MAIL_DOMAIN, '')
}

/** Photo rows as the API gives them to this viewer, in a fixed number of queries. */
export async function presentPhotos(db, viewer, rows) {
  const ids = rows.map((row) => row.id)
  const uploaderIds = rows.map((row) => row.uploaderId)
  const nameOf = await personNames(db, uploaderIds)
  const liked = new Set(await db('likes').where({ likerId: viewer.id }).whereIn('photoId', ids).pluck('photoId'))
  const threads = await visibleTo(viewer, db('comments').whereIn('photoId', ids))
    .select('photoId')
    .count({ comments: '*' })
    .groupBy('photoId')
  const commentCounts = new Map(threads.map((thread) => [thread.photoId, thread.comments]))
  return rows.map((row) => ({
    ...pick(row, ['id', 'eventId', 'uploaderId', 'uploaderKind', 'fileKey', 'width', 'height', 'caption', 'likeCount']),
    uploaderName: nameOf(row.uploaderId),
    url: `/events/${row.eventId}/photos/${row.id}/file`,
    thumbnailUrl: `/events/${row.eventId}/photos/${row.id}/thumbnail`,
    commentCount: commentCounts.get(row.id) ?? 0,
    hidden: Boolean(row.hidden),
    createdAt: toIso(row.createdAt),
    mine: row.uploaderId === viewer.id,
    liked: liked.has(row.id),
  }))
}

/** Comment rows as the API gives them to this viewer. */
export async function presentComments(db, viewer, rows) {
  const authorIds = rows.map((row) => row.authorId)
  const nameOf = await personNames(db, authorIds)
  return rows.map((row) => ({
    ...pick(row, ['id', 'photoId', 'authorId', 'authorKind', 'text']),
    authorName: nameOf(row.authorId),
    hidden: Boolean(row.hidden),
    createdAt: toIso(row.createdAt),
    mine: row.authorId === viewer.id,
  }))
}
