// The texts by which a ticket is found, and the words of a query, both without case, accents or spacing.
import { fold, fullName, searchWords, spellOut } from '@organizer/shared/text.js'

const SPACING = /[\s-]+/g
const SEARCHED = ['firstName', 'lastName', 'email', 'company', 'orderId', 'buyerName', 'buyerEmail', 'code', 'altCode']

/** A code or a name with no spaces or hyphens. */
export const squeeze = (text) => text.replace(SPACING, '')

/** Whether a change to a ticket changes its search texts. */
export function readsDifferently(a, b) {
  return a !== b && (SEARCHED.some((field) => a[field] !== b[field]) || a.extraCodes.length !== b.extraCodes.length)
}

// "Anna van Berg" gives " annavanberg vanberg berg", so a query matches from any word on, however it is spaced.
function runsOf(words) {
  let run = ''
  let runs = ''
  for (let i = words.length - 1; i >= 0; i--) runs += ` ${(run = words[i] + run)}`
  return runs
}

/** What the roster is sorted by. */
export const sortKeyOf = (ticket) => fold(fullName(ticket))

/**
 * What a ticket is found by: `words` of the name; `name`, in which a query must start at a space; `text`, which holds
 * it anywhere; and `codes`, each between line breaks.
 */
export function searchTextsOf(ticket) {
  const { lastName, email, company, orderId, buyerName, buyerEmail, code, tempCode, altCode, extraCodes } = ticket
  const written = fullName(ticket)
  const folded = fold(written)
  const words = folded.split(SPACING)
  let name = runsOf(words)
  // Names in Chinese, Japanese and Korean are typed with the family name first and no space.
  if (lastName && words.length === 2) name += ` ${words[1]}${words[0]}`
  const spelled = spellOut(written)
  if (spelled !== written) name += runsOf(fold(spelled).split(SPACING))

  const named = `${company ?? ''} ${buyerName ?? ''}`
  const namedSpelled = spellOut(named)
  const others = fold(namedSpelled === named ? named : `${named} ${namedSpelled}`)
  const text = ` ${folded} ${fold(`${email ?? ''} ${orderId ?? ''} ${buyerEmail ?? ''}`)} ${others}`
  const codes = `\n${code}\n${tempCode ?? ''}\n${extraCodes.join('\n')}\n${altCode ? squeeze(altCode) : ''}\n`
  return { words, name, text, codes: codes.toLowerCase() }
}

/** The ways to read a query, each as its words: as typed, and with its umlauts spelled out. */
export function readingsOf(query) {
  // An order number is often written #1234.
  const typed = query.replace(/(^|\s)#/g, '$1').normalize()
  return [...new Set([typed, spellOut(typed)])].map(searchWords)
}
