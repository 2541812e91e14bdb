// Stores and removes a photo's two files.

/** The name of the thumbnail that goes with a photo's file. */
export const thumbnailKey = (fileKey) => `small-${fileKey}`

/** Stores a photo's decoded files. */
export async function writePhotoFiles({ files }, { eventId, fileKey }, { full, thumbnail }) {
  await files.write(eventId, fileKey, full)
  await files.write(eventId, thumbnailKey(fileKey), thumbnail)
}

/** Removes a photo's files. */
export async function removePhotoFiles({ files }, { eventId, fileKey }) {
  await files.remove(eventId, fileKey)
  await files.remove(eventId, thumbnailKey(fileKey))
}
