// The gallery's photos: paging, posting, files, likes, hiding and deleting.
import { v7 as newId } from 'uuid'
import { z } from 'zod'
import { readCursor } from '../../../shared/src/cursors.js'
import { hidingSchema, photoSchema } from '../../../shared/src/schemas/gallery.js'
import { assertQuota } from '../services/account/quotas.js'
import { decodePhoto } from '../services/community/decodePhoto.js'
import {
  assertAuthor,
  assertModerates,
  changeGallery,
  loadPhoto,
  presentComments,
  presentPhotos,
  visibleTo,
} from '../services/community/gallery.js'
import { notFound, validate } from '../utils/apiError.js'
import { cursorField } from '../utils/cursor.js'

const PAGE_PHOTOS = 60
const UPLOAD_ID_LENGTH = 36

const pageQuery = z.object({ cursor: cursorField })

async function presentPhoto(req, row) {
  const [photo] = await presentPhotos(req.app.locals.db, req.viewer, [row])
  return photo
}

/** A page of photos, newest first. */
export async function list(req, res) {
  const { db } = req.app.locals
  const { cursor } = validate(pageQuery, req.query)
  const { viewer } = req
  const query = visibleTo(viewer, db('photos').where({ eventId: req.event.id }))
  if (cursor) {
    const [createdAt, id] = readCursor(cursor)
    query
      .where('createdAt', '<=', createdAt)
      .where((older) => older.where('createdAt', '<', createdAt).orWhere('id', '<', id))
  }
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_PHOTOS + 1)
  const page = rows.slice(0, PAGE_PHOTOS)
  const last = page.at(-1)
  res.json({
    photos: await presentPhotos(db, viewer, page),
    cursor: last ? `${last.createdAt}_${last.id}` : cursor || null,
    more: rows.length > PAGE_PHOTOS,
  })
}

async function storePhoto({ app, event, viewer, file: { path } }, upload, caption) {
  const parts = app.locals
  await assertQuota(parts, event, 'photos')
  const { width, height, ...images } = await decodePhoto(path)
  const id = newId()
  const fresh = { ...upload, id, uploaderKind: viewer.kind, fileKey: `${id}.jpg`, width, height, caption }
  let photo
  try {
    // The files go first, so that no listed photo lacks them.
    await parts.files.write(fresh, images)
    photo = await changeGallery(parts, viewer, async ({ trx, now }) => {
      const earlier = await trx('photos').where(upload).first()
      if (earlier) return earlier
      // Asked again, since other photos may have come while this one waited to be decoded.
      await assertQuota({ ...parts, db: trx }, event, 'photos')
      const row = { ...fresh, likeCount: 0, hidden: false, createdAt: now }
      await trx('photos').insert(row)
      return row
    })
  } finally {
    if (photo?.id !== id) await parts.files.remove(fresh)
  }
  return { photo, isNew: photo.id === id }
}

/** Posts a photo. An `uploadId` or a create key that the caller has used before gives that photo again. */
export async function create(req, res) {
  const { caption = null, uploadId } = validate(photoSchema, req.body)
  const upload = {
    uploaderId: req.viewer.id,
    eventId: req.event.id,
    uploadId: uploadId ?? req.createKey?.slice(0, UPLOAD_ID_LENGTH) ?? newId(),
  }
  const earlier = await req.app.locals.db('photos').where(upload).first()
  const { photo, isNew } = earlier ? { photo: earlier } : await storePhoto(req, upload, caption)
  res.status(isNew ? 201 : 200).json({ ...(await presentPhoto(req, photo)), ...(!isNew && { repeated: true }) })
}

/** One photo with its comments, oldest first. */
export async function show(req, res) {
  const { db } = req.app.locals
  const { viewer } = req
  const photo = await loadPhoto(db, req.viewer, req.params.photoId)
  const comments = await visibleTo(viewer, db('comments').where({ photoId: photo.id })).orderBy(['createdAt', 'id'])
  res.json({ ...(await presentPhoto(req, photo)), comments: await presentComments(db, viewer, comments) })
}

const sendImage = (size) => async (req, res) => {
  const { db, files } = req.app.locals
  const photo = await loadPhoto(db, req.viewer, req.params.photoId)
  const bytes = await files.read(photo, size)
  if (!bytes) throw notFound('Photo')
  res.type('jpeg').send(bytes)
}

export const file = sendImage('full')
export const thumbnail = sendImage('thumbnail')

const setLiked = (liked) => async (req, res) => {
  const likeCount = await changeGallery(req.app.locals, req.viewer, async ({ trx }) => {
    const photo = await loadPhoto(trx, req.viewer, req.params.photoId)
    const pair = { photoId: photo.id, likerId: req.viewer.id }
    if (liked === Boolean(await trx('likes').where(pair).first())) return photo.likeCount
    await (liked ? trx('likes').insert(pair) : trx('likes').where(pair).delete())
    const count = photo.likeCount + (liked ? 1 : -1)
    await trx('photos').where({ id: photo.id }).update({ likeCount: count })
    return count
  })
  res.json({ likeCount })
}

export const like = setLiked(true)
export const unlike = setLiked(false)

/** Hides a photo from all but Owners and Admins, or shows it again. */
export async function hide(req, res) {
  const photo = await changeGallery(req.app.locals, req.viewer, async ({ trx }) => {
    const stored = await loadPhoto(trx, req.viewer, req.params.photoId)
    assertModerates(req.viewer)
    const fields = validate(hidingSchema, req.body)
    await trx('photos').where({ id: stored.id }).update(fields)
    return { ...stored, ...fields }
  })
  res.json(await presentPhoto(req, photo))
}

/** Deletes the caller's own photo, hidden or not, with its likes, comments and files. */
export async function remove(req, res) {
  const photo = await changeGallery(req.app.locals, req.viewer, async ({ trx }) => {
    const own = await trx('photos').where({ id: req.params.photoId, uploaderId: req.viewer.id }).first()
    const stored = await loadPhoto(trx, req.viewer, req.params.photoId, { evenHidden: Boolean(own) })
    assertAuthor(req.viewer, stored.uploaderId)
    await trx('photos').where({ id: stored.id }).delete()
    return stored
  })
  await req.app.locals.files.remove(photo)
  res.sendStatus(204)
}
