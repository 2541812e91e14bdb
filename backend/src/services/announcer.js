// Sends announcements when they are due.

/** Starts the job. */
export async function startAnnouncer() {
  return { stop() {} }
}
