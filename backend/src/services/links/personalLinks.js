// The address of a ticket's page, and whether other devices can open it.

/** A ticket's personal link. */
export function ticketLink({ publicUrl }, ticket) {
  return `${publicUrl}/t/${ticket.linkToken}`
}

/** Whether links work on other devices, which they do not while they name this machine's loopback address. */
export function linksReachOthers({ publicUrl }) {
  return !/^(localhost\.?|.+\.localhost\.?|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(new URL(publicUrl).hostname)
}
