// The open event's photos, with their likes and comments.
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { MINUTE } from '@organizer/shared/times.js'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'

const UPLOAD_TIMEOUT_MS = 2 * MINUTE

// The role is part of each key, since it decides whether hidden items are sent.
const gridKey = (event) => ['gallery', event.id, event.role, 'grid']
const photoKey = (event, photoId) => ['gallery', event.id, event.role, photoId]

const allPhotos = ({ pages }) => pages.flatMap((page) => page.photos)
const without = (comments, { id }) => comments.filter((comment) => comment.id !== id)

// What is gone was deleted by an earlier try, or on the user's other phone.
function unlessGone(error) {
  if (error.status !== 404) throw error
}

/** The paged query of the photos, newest first. */
export function useGallery() {
  const { api } = useSession()
  const { event, path } = useEvent()
  return useInfiniteQuery({
    queryKey: gridKey(event),
    queryFn: ({ pageParam: cursor, signal }) => api.get(`${path}/photos`, { params: { cursor }, signal }),
    initialPageParam: '',
    getNextPageParam: ({ more, cursor }) => (more ? cursor : undefined),
    select: allPhotos,
    // A refresh fetches every loaded page, so the next visit starts from one.
    gcTime: 0,
  })
}

/** The query of one photo with its `comments`. */
export function usePhoto(photoId) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryFn = ({ signal }) => api.get(`${path}/photos/${photoId}`, { signal })
  return useQuery({ queryKey: photoKey(event, photoId), queryFn, gcTime: 0 })
}

/** Gives `upload(eventId, form)`, which resolves once the grid has the photo. */
export function usePhotoUpload() {
  const { api } = useSession()
  const queryClient = useQueryClient()
  return async (eventId, form) => {
    await api.post(`/events/${eventId}/photos`, form, { timeout: UPLOAD_TIMEOUT_MS })
    await queryClient.invalidateQueries({ queryKey: ['gallery', eventId] })
  }
}

/** What can be done to one photo and its comments. Each shows on its screen at once. */
export function usePhotoChanges(photoId) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const photoPath = `${path}/photos/${photoId}`
  const commentPath = ({ id }) => `${photoPath}/comments/${id}`
  const refreshGrid = () => void queryClient.invalidateQueries({ queryKey: gridKey(event) })

  function show(change) {
    const queryKey = photoKey(event, photoId)
    queryClient.setQueryData(queryKey, (photo) => photo && { ...photo, ...change(photo) })
    // A copy that was asked for before the change would undo it, so it is asked for again.
    queryClient.invalidateQueries({ queryKey })
    refreshGrid()
  }

  return {
    async setLiked(liked) {
      const { likeCount } = await (liked ? api.put : api.delete)(`${photoPath}/like`)
      show(() => ({ likeCount, liked }))
    },
    async setHidden(hidden) {
      await api.patch(photoPath, { hidden })
      show(() => ({ hidden }))
    },
    remove: () => api.delete(photoPath).catch(unlessGone).then(refreshGrid),

    async addComment(fields, createKey) {
      const added = await api.post(`${photoPath}/comments`, fields, { createKey })
      show(({ comments }) => ({ comments: [...without(comments, added), added] }))
      return added
    },
    async setCommentHidden(comment, hidden) {
      const saved = await api.patch(commentPath(comment), { hidden })
      show(({ comments }) => ({ comments: comments.map((other) => (other.id === saved.id ? saved : other)) }))
    },
    async removeComment(comment) {
      await api.delete(commentPath(comment)).catch(unlessGone)
      show(({ comments }) => ({ comments: without(comments, comment) }))
    },
  }
}
