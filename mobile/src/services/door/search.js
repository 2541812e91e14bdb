// Searches the list by name, e-mail or code, whatever the accents and word order.
import { fold, fullName, hasWords, searchWords } from '@organizer/shared/text.js'

// A shorter text would match random codes when it is meant as a name.
const CODE_PREFIX_LENGTH = 4

const FILTERS = {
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

// Plain loops with few calls, since these run over every ticket at each keystroke and Hermes has no JIT.
function byWords(rows, words, passes) {
  const [first = ''] = words
  const wordStarts = words.map((word) => ` ${word}`)
  const best = []
  const others = []
  for (let i = 0; i < rows.length; i++) {
    if (!rows[i].text.includes(first)) continue
    const { shown, text } = rows[i]
    if (!passes(shown)) continue
    if (hasWords(text, wordStarts)) best.push(shown)
    else if (hasWords(text, words)) others.push(shown)
  }
  return best.concat(others)
}

/**
 * The tickets of `rows` (`{ shown, text }`) that match, those in which each word starts a word first. When none
 * does, it is those of `withCodePrefix(text)`.
 */
export function searchRows(rows, query, filter, withCodePrefix) {
  const words = searchWords(query)
  const found = byWords(rows, words, FILTERS[filter])
  const typed = query.trim()
  if (found.length > 0 || words.length > 1 || typed.length < CODE_PREFIX_LENGTH) return found
  return withCodePrefix(typed).filter(FILTERS[filter])
}
