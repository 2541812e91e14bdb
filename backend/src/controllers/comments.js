// A photo's comments: posting, hiding and deleting.
import { v7 as newId } from 'uuid'
import { commentSchema, hidingSchema } from '../../../shared/src/schemas/gallery.js'
import { counted } from '../../../shared/src/text.js'
import {
  assertAuthor,
  assertModerates,
  changeGallery,
  loadPhoto,
  presentComments,
  viewerOf,
  visibleTo,
} from '../services/community/gallery.js'
import { conflict, notFound, validate } from '../utils/apiError.js'

// A thread is sent whole.
const COMMENTS_PER_PHOTO = 1000

async function loadComment(trx, req) {
  const photo = await loadPhoto(trx, req)
  const comment = await visibleTo(viewerOf(req), trx('comments').where({ id: req.params.commentId })).first()
  if (comment?.photoId !== photo.id) throw notFound('Comment')
  return comment
}

async function presentComment(req, row) {
  const [comment] = await presentComments(req.app.locals.db, viewerOf(req), [row])
  return comment
}

/** Adds a comment to the photo's thread. */
export async function create(req, res) {
  const { text } = validate(commentSchema, req.body)
  const { id: authorId, kind: authorKind } = viewerOf(req)
  const comment = await changeGallery(req, async ({ trx, now }) => {
    const { id: photoId } = await loadPhoto(trx, req)
    const { comments } = await trx('comments').where({ photoId }).count({ comments: '*' }).first()
    if (comments >= COMMENTS_PER_PHOTO)
      throw conflict('too_many_comments', `A photo holds at most ${counted(COMMENTS_PER_PHOTO, 'comment')}`)
    const row = { id: newId(), photoId, authorId, authorKind, text, hidden: false, createdAt: now }
    await trx('comments').insert(row)
    return row
  })
  res.status(201).json(await presentComment(req, comment))
}

/** Hides a comment from all but Owners and Admins, or shows it again. */
export async function hide(req, res) {
  const comment = await changeGallery(req, async ({ trx }) => {
    const stored = await loadComment(trx, req)
    assertModerates(viewerOf(req))
    const fields = validate(hidingSchema, req.body)
    await trx('comments').where({ id: stored.id }).update(fields)
    return { ...stored, ...fields }
  })
  res.json(await presentComment(req, comment))
}

/** Deletes the caller's own comment. */
export async function remove(req, res) {
  await changeGallery(req, async ({ trx }) => {
    const stored = await loadComment(trx, req)
    assertAuthor(viewerOf(req), stored.authorId)
    await trx('comments').where({ id: stored.id }).delete()
  })
  res.sendStatus(204)
}
