// The server's time, as this phone's clock plus the offset that was measured at last contact.
const KEY = 'device/clockOffset'

/** A clock over `phoneNow`. Call `load()` before the first `now()`. */
export function createServerClock({ storage, phoneNow }) {
  let offset = 0

  return {
    now: () => phoneNow() + offset,

    async load() {
      offset = Number(await storage.getItem(KEY).catch(() => 0)) || 0
    },

    /** Makes a call whose reply has `serverTime`, and learns from it. */
    async measure(call) {
      const sentAt = phoneNow()
      const reply = await call()
      const serverTime = Date.parse(reply.serverTime)
      const least = serverTime - phoneNow()
      const most = serverTime - sentAt
      // A slow reply only bounds the offset, so one that fits the bounds is kept.
      if (offset < least || offset > most) {
        offset = Math.round((least + most) / 2)
        // With full storage the offset still holds until a restart.
        await storage.setItem(KEY, String(offset)).catch(() => {})
      }
      return reply
    },
  }
}
