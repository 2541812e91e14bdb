// The user's photos on their way to a gallery. Each is stored first, and stays until the server has it.
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useSession } from '../../context/SessionContext.jsx'
import { unsentPhotosOf } from '../../database/unsentPhotos.js'
import { usePhotoUpload } from '../../queries/gallery.js'
import { newId } from '../../services/device.js'

const queryKey = ['uploads']

/**
 * Gives the `uploads` of all events, each maybe `sending` or with a `failure`; `post({ eventId, uri, caption })`,
 * which resolves once the photo is stored; `send(upload)`, which never rejects; and `discard(upload)`.
 */
export function useUploads() {
  const { user } = useSession()
  const uploadPhoto = usePhotoUpload()
  const queryClient = useQueryClient()
  const store = unsentPhotosOf(user.id)
  const stored = { queryKey, queryFn: store.load, staleTime: 'static' }
  const { data = [] } = useQuery(stored)

  const change = (update) => queryClient.setQueryData(queryKey, (uploads) => uploads && update(uploads))
  const mark = ({ uploadId }, fields) =>
    change((uploads) => uploads.map((other) => (other.uploadId === uploadId ? { ...other, ...fields } : other)))

  async function discard(upload) {
    await store.remove(upload)
    change((uploads) => uploads.filter((other) => other.uploadId !== upload.uploadId))
  }

  async function send(upload) {
    mark(upload, { sending: true, failure: null })
    try {
      await uploadPhoto(upload.eventId, await store.formFor(upload))
      await discard(upload)
    } catch (error) {
      mark(upload, { sending: false, failure: error.message })
    }
  }

  async function post({ eventId, uri, caption }) {
    await queryClient.ensureQueryData(stored)
    const upload = await store.add({ uploadId: newId(), eventId, caption, at: Date.now() }, uri).catch((cause) => {
      throw new Error('The photo could not be stored on this phone. Free some space and try again.', { cause })
    })
    change((uploads) => [upload, ...uploads])
    send(upload)
  }

  return { uploads: data, post, send, discard }
}
