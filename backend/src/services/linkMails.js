// Mails attendees their links.

/** Starts the job. */
export function startLinkMails() {
  return { stop() {} }
}
