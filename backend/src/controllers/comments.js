// A photo's comments: posting, hiding and deleting.
import { commentSchema, hidingSchema } from '../../../shared/src/schemas/gallery.js'
import { counted } from '../../../shared/src/text.js'
import {
  assertAuthor,
  assertModerates,
  changeGallery,
  loadPhoto,
  presentComments,
} from '../services/community/gallery.js'
import { madeOnce } from '../services/createKeys.js'
import { conflict, notFound, validate } from '../utils/apiError.js'

// A thread is sent whole.
const COMMENTS_PER_PHOTO = 1000

// With `deleting`, the viewer's own comment is found even when it or its photo is hidden.
async function loadComment(trx, { viewer, params }, { deleting = false } = {}) {
  const comment = await trx('comments').where({ id: params.commentId, photoId: params.photoId }).first()
  const evenHidden = deleting && comment?.authorId === viewer.id
  await loadPhoto(trx, viewer, params.photoId, { evenHidden })
  if (!comment || (comment.hidden && !viewer.moderates && !evenHidden)) throw notFound('Comment')
  return comment
}

async function presentComment(req, row) {
  const [comment] = await presentComments(req.app.locals.db, req.viewer, [row])
  return comment
}

/** Adds a comment to the photo's thread. A repeated call gives the first one's. */
export async function create(req, res) {
  const { viewer } = req
  const { repeated, ...comment } = await changeGallery(req.app.locals, viewer, async (change) => {
    const { trx, now } = change
    const { id: photoId } = await loadPhoto(trx, viewer, req.params.photoId)
    const { id, earlier } = await madeOnce(change, 'comments', req.createKey)
    if (earlier) return { ...earlier, repeated: true }
    const { text } = validate(commentSchema, req.body)
    const { comments } = await trx('comments').where({ photoId }).count({ comments: '*' }).first()
    if (comments >= COMMENTS_PER_PHOTO)
      throw conflict('too_many_comments', `A photo holds at most ${counted(COMMENTS_PER_PHOTO, 'comment')}`)
    const row = { id, photoId, authorId: viewer.id, authorKind: viewer.kind, text, hidden: false, createdAt: now }
    await trx('comments').insert(row)
    return row
  })
  res.status(repeated ? 200 : 201).json({ ...(await presentComment(req, comment)), repeated })
}

/** Hides a comment from all but Owners and Admins, or shows it again. */
export async function hide(req, res) {
  const saved = await changeGallery(req.app.locals, req.viewer, async ({ trx }) => {
    const comment = await loadComment(trx, req)
    assertModerates(req.viewer)
    const fields = validate(hidingSchema, req.body)
    await trx('comments').where({ id: comment.id }).update(fields)
    return { ...comment, ...fields }
  })
  res.json(await presentComment(req, saved))
}

/** Deletes the caller's own comment, hidden or not. */
export async function remove(req, res) {
  await changeGallery(req.app.locals, req.viewer, async ({ trx }) => {
    const comment = await loadComment(trx, req, { deleting: true })
    assertAuthor(req.viewer, comment.authorId)
    await trx('comments').where({ id: comment.id }).delete()
  })
  res.sendStatus(204)
}
