// Stores a user's photos from Post until the server has them: a record each, beside its file.
import { z } from 'zod'
import { removeKeys } from './cacheKeys.js'
import { photoFiles } from './photoFiles'
import { storage } from './storage'
import { keysUnder, readStored } from './stored.js'

const recordSchema = z.object({
  uploadId: z.string(),
  eventId: z.string(),
  caption: z.string().nullish(),
  at: z.number(),
})

/** One user's store. A record is `{ uploadId, eventId, caption, at }`, and is given back with its file's `uri`. */
export function unsentPhotosOf(userId) {
  const prefix = `photos/1/${userId}/`
  const withUri = async (record) => ({ ...record, uri: await photoFiles.uri(userId, record.uploadId) })

  return {
    /** Those of all events, newest first. */
    async load() {
      const keys = await keysUnder(storage, prefix)
      const stored = await Promise.all(keys.map((key) => readStored(storage, key, recordSchema)))
      const records = stored.filter(Boolean).sort((a, b) => b.at - a.at)
      return Promise.all(records.map(withUri))
    },

    // The file comes first and goes last, so that no record lacks one.
    async add(record, uri) {
      await photoFiles.keep(userId, record.uploadId, uri)
      await storage.setItem(prefix + record.uploadId, JSON.stringify(record))
      return withUri(record)
    },

    async remove({ uploadId }) {
      await storage.removeItem(prefix + uploadId)
      await photoFiles.remove(userId, uploadId)
    },

    async clear() {
      await removeKeys(storage, (key) => key.startsWith(prefix))
      await photoFiles.removeAll(userId)
    },

    /** The multipart form that posts it. Its `uploadId` makes a second try harmless. */
    async formFor({ uploadId, caption }) {
      const form = new FormData()
      form.append('uploadId', uploadId)
      if (caption) form.append('caption', caption)
      form.append('photo', await photoFiles.formPart(userId, uploadId))
      return form
    },
  }
}
