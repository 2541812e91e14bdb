// Tells a newly shown code from one that is still held before the camera, which reports it again for every frame.
const OUT_OF_VIEW_MS = 2000

/** Gives `isNew(text, now)`. Each sighting extends the time for which its code counts as held. */
export function createSightings() {
  const lastSeen = new Map()
  return (text, now) => {
    for (const [seen, at] of lastSeen) if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(seen)
    const isNew = !lastSeen.has(text)
    lastSeen.set(text, now)
    return isNew
  }
}
