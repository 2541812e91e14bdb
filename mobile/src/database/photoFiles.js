// The files of photos that wait to be uploaded. They are kept under documents, since the system purges its cache.
import { Directory, File, Paths } from 'expo-file-system'

// Where the camera, the picker and the resizer leave their copies.
const WORK_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator']

// Worked out each time, since iOS moves the app's folders at an update.
const folderOf = (userId) => new Directory(Paths.document, 'unsent-photos', userId)
const fileOf = (userId, id) => new File(folderOf(userId), `${id}.jpg`)

function removeIfThere(entry) {
  if (entry.exists) entry.delete()
}

export const photoFiles = {
  async keep(userId, id, uri) {
    folderOf(userId).create({ intermediates: true, idempotent: true })
    await new File(uri).copy(fileOf(userId, id))
  },
  uri: async (userId, id) => fileOf(userId, id).uri,
  /** The file as a part of a multipart form. */
  formPart: async (userId, id) => ({ uri: fileOf(userId, id).uri, name: 'photo.jpg', type: 'image/jpeg' }),
  remove: async (userId, id) => removeIfThere(fileOf(userId, id)),
  removeAll: async (userId) => removeIfThere(folderOf(userId)),
  removeWorkCopies: async () => WORK_FOLDERS.forEach((name) => removeIfThere(new Directory(Paths.cache, name))),
}
