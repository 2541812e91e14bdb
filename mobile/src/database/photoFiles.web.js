// In a browser, the files of photos that wait to be uploaded are kept in IndexedDB.
import { del, delMany, get, keys, set } from 'idb-keyval'

const keyOf = (userId, id) => `unsent-photos/${userId}/${id}`

export const photoFiles = {
  keep: async (userId, id, uri) => set(keyOf(userId, id), await (await fetch(uri)).blob()),
  async uri(userId, id) {
    const blob = await get(keyOf(userId, id))
    return blob && URL.createObjectURL(blob)
  },
  formPart: (userId, id) => get(keyOf(userId, id)),
  remove: (userId, id) => del(keyOf(userId, id)),
  removeAll: async (userId) => delMany((await keys()).filter((key) => key.startsWith(keyOf(userId, '')))),
  // Picking and resizing store nothing here.
  removeWorkCopies: async () => {},
}
