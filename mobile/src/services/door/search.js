// Searches the list by name, e-mail or code, whatever the accents and word order.
import { fold, fullName, hasWords, searchWords } from '@organizer/shared/text.js'

// A shorter text would match random codes when it is meant as a name.
const CODE_PREFIX_LENGTH = 4

export const FILTERS = {
  all: () => true,
  absent: (ticket) => ticket.status === 'valid' && !ticket.checkedInAt,
  present: (ticket) => ticket.status === 'valid' && ticket.checkedInAt !== null,
  cancelled: (ticket) => ticket.status === 'cancelled',
}

/** What a ticket is found and sorted by. Every word follows a space. */
export function searchTextOf(ticket) {
  return ` ${fold(fullName(ticket))} ${ticket.email ? fold(ticket.email) : ''}`
}

/** Whether a change to a ticket changes its search text. */
export function readsDifferently(a, b) {
  return a.firstName !== b.firstName || a.lastName !== b.lastName || a.email !== b.email
}

/** The tickets of `rows` (`{ shown, text }`) that match. Those in which each word starts a word come first. */
export function searchRows(rows, query, filter) {
  const passes = FILTERS[filter]
  const words = searchWords(query)
  const wordStarts = words.map((word) => ` ${word}`)
  const typed = query.trim()
  const capitals = typed.toUpperCase()
  const mayBeCode = words.length === 1 && typed.length >= CODE_PREFIX_LENGTH
  const best = []
  const others = []
  for (let i = 0; i < rows.length; i++) {
    const { shown, text } = rows[i]
    if (hasWords(text, words)) {
      if (passes(shown)) (hasWords(text, wordStarts) ? best : others).push(shown)
    } else if (
      mayBeCode &&
      (shown.code.startsWith(capitals) || shown.tempCode?.startsWith(capitals) || shown.altCode?.startsWith(typed))
    ) {
      if (passes(shown)) others.push(shown)
    }
  }
  return best.concat(others)
}
