// The open event's photos, and what can be done with one.
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../useAction.js'
import { useRefreshOnFocus } from '../useRefreshOnFocus.js'

/** The start of the key of an event's grid. */
export const galleryKey = (eventId) => ['gallery', eventId]

// The role is part of each key, since it decides whether hidden items are sent.
const photoKey = (event, photoId) => ['photo', photoId, event.role]

const allPhotos = ({ pages }) => pages.flatMap((page) => page.photos)

/** The paged query of the photos, newest first. */
export function useGallery() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const query = useInfiniteQuery({
    queryKey: [...galleryKey(event.id), event.role],
    queryFn: ({ pageParam: cursor, signal }) => api.get(`${path}/photos`, { params: { cursor }, signal }),
    initialPageParam: '',
    getNextPageParam: ({ more, cursor }) => (more ? cursor : undefined),
    select: allPhotos,
    // A refresh fetches every loaded page, so the next visit starts from one.
    gcTime: 0,
  })
  return useRefreshOnFocus(query)
}

/** The query of one photo with its `comments`. */
export function usePhoto(photoId) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryFn = ({ signal }) => api.get(`${path}/photos/${photoId}`, { signal })
  return useQuery({ queryKey: photoKey(event, photoId), queryFn, gcTime: 0 })
}

// `show(change)` merges what `change(photo)` gives into the photo on screen.
function usePhotoCalls(photoId) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  async function show(change) {
    const queryKey = photoKey(event, photoId)
    // A copy that was asked for before the change would undo it.
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(queryKey, (photo) => photo && { ...photo, ...change(photo) })
  }
  return { api, photoPath: `${path}/photos/${photoId}`, show }
}

/** Gives the actions `like`, `hide` and `remove`, of which the first two toggle. */
export function usePhotoActions(photo, onRemoved) {
  const { api, photoPath, show } = usePhotoCalls(photo.id)
  const confirm = useConfirm()

  const like = useAction(async () => {
    const { likeCount } = await (photo.liked ? api.delete : api.put)(`${photoPath}/like`)
    await show(() => ({ likeCount, liked: !photo.liked }))
  })

  const hide = useAction(async () => {
    const { hidden } = await api.patch(photoPath, { hidden: !photo.hidden })
    await show(() => ({ hidden }))
  })

  const remove = useAction(async () => {
    const text = 'Its likes and comments go with it. This cannot be undone.'
    if (!(await confirm({ title: 'Delete this photo?', text, yes: 'Delete', danger: true }))) return
    await api.delete(photoPath)
    onRemoved()
  })

  return { like, hide, remove }
}

const without = (comments, { id }) => comments.filter((comment) => comment.id !== id)

/** Gives `addComment({ text })`. */
export function useAddComment(photoId) {
  const { api, photoPath, show } = usePhotoCalls(photoId)
  return async (fields) => {
    const added = await api.post(`${photoPath}/comments`, fields)
    await show(({ comments }) => ({ comments: [...without(comments, added), added] }))
  }
}

/** Gives the actions `hide`, which toggles, and `remove`. */
export function useCommentActions(comment) {
  const { api, photoPath, show } = usePhotoCalls(comment.photoId)
  const confirm = useConfirm()
  const commentPath = `${photoPath}/comments/${comment.id}`

  const hide = useAction(async () => {
    const saved = await api.patch(commentPath, { hidden: !comment.hidden })
    await show(({ comments }) => ({ comments: comments.map((other) => (other.id === saved.id ? saved : other)) }))
  })

  const remove = useAction(async () => {
    if (!(await confirm({ title: 'Delete your comment?', text: comment.text, yes: 'Delete', danger: true }))) return
    await api.delete(commentPath)
    await show(({ comments }) => ({ comments: without(comments, comment) }))
  })

  return { hide, remove }
}
