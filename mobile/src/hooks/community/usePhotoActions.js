// The buttons of a photo and of its comments, and the form of a new comment.
import { commentSchema } from '@organizer/shared/schemas/gallery.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { usePhotoChanges } from '../../queries/gallery.js'
import { useAction } from '../useAction.js'
import { useCreateKey } from '../useCreateKey.js'
import { useSchemaForm } from '../useSchemaForm.js'

const FIRST_TRY_POSTED = 'Your first try went through, and is in the thread. These words are not posted yet.'

/** Gives the actions `like`, `hide` and `remove`, of which the first two toggle. */
export function usePhotoActions(photo, onRemoved) {
  const changes = usePhotoChanges(photo.id)
  const confirm = useConfirm()
  return {
    like: useAction(() => changes.setLiked(!photo.liked)),
    hide: useAction(() => changes.setHidden(!photo.hidden)),
    remove: useAction(async () => {
      const text = 'Its likes and comments go with it. This cannot be undone.'
      if (!(await confirm({ title: 'Delete this photo?', text, yes: 'Delete', danger: true }))) return
      await changes.remove()
      onRemoved()
    }),
  }
}

/** Gives the actions `hide`, which toggles, and `remove`. */
export function useCommentActions(comment) {
  const changes = usePhotoChanges(comment.photoId)
  const confirm = useConfirm()
  return {
    hide: useAction(() => changes.setCommentHidden(comment, !comment.hidden)),
    remove: useAction(async () => {
      if (await confirm({ title: 'Delete your comment?', text: comment.text, yes: 'Delete', danger: true }))
        await changes.removeComment(comment)
    }),
  }
}

/** The form of a new comment. */
export function useCommentForm(photoId, onPosted) {
  const { addComment } = usePhotoChanges(photoId)
  const once = useCreateKey()
  const notify = useNotice()
  const form = useSchemaForm({
    schema: commentSchema,
    defaultValues: { text: '' },
    async onValid(fields) {
      const { text, repeated } = await once((createKey) => addComment(fields, createKey))
      onPosted()
      if (text !== fields.text) throw new Error(FIRST_TRY_POSTED)
      form.reset()
      notify(repeated ? 'Your first try went through, so the comment is posted once.' : 'Comment posted.')
    },
  })
  return form
}
