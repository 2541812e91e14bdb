// Looks a column's heading up in the vocabulary.
import { upperFirst } from 'es-toolkit'
import { keyword } from './cells.js'
import { currencyInHeading } from './prices.js'
import * as words from './vocabulary.js'

const setOf = (text) => new Set(text.split(/\s+/))
const [FILLER, BOOKING] = [words.FILLER_WORDS, words.BOOKING_WORDS].map(setOf)
const [ATTENDEE, BUYER] = [words.ATTENDEE_WORDS, words.BUYER_WORDS].map(setOf)
// Lower ranks are preferred: the attendee's own column, a plain one, the buyer's, and last a vague one.
const PLAIN = 1000
const OF_BUYER = 2000
const VAGUE = 3000

const wordsOf = (heading) =>
  keyword(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/#|n[º°]/gi, ' number '))
    .replace(/\be mail/g, 'email')
    .replace(/\b(?:no|nr|num|n|numero)\b/g, 'number')
    .split(' ')
    .filter((word) => word && !FILLER.has(word))

function createIndex(table) {
  // The first key finds `firstname`, and the second `Name (First)`.
  const keysOf = (parts) => [...new Set([parts.join(''), parts.toSorted().join(' ')])]
  const index = new Map()
  let place = 0
  for (const [name, phrases] of Object.entries(table)) {
    const [field, ...scopes] = name.split(' ')
    for (const phrase of phrases.split(/,\s+/)) {
      const vague = phrase.startsWith('?')
      const meaning = { field, scopes, vague, rank: place++ + (vague ? VAGUE : 0) }
      for (const key of keysOf(wordsOf(phrase))) index.set(key, [...(index.get(key) ?? []), meaning])
    }
  }
  return (parts) => keysOf(parts).reduce((found, key) => found ?? index.get(key), undefined) ?? []
}

const [aboutPerson, aboutTicket] = [words.PERSON_HEADINGS, words.TICKET_HEADINGS].map(createIndex)

function personMeanings(parts) {
  const rest = parts.filter((word) => !ATTENDEE.has(word) && !BUYER.has(word) && word !== 'ticket')
  const isBuyers = parts.some((word) => BUYER.has(word)) && !parts.some((word) => ATTENDEE.has(word))
  const isRole = rest.length === 0 && parts.length > 0
  return (isRole ? [{ field: 'fullName', rank: VAGUE, vague: true }] : aboutPerson(rest)).map((meaning) => ({
    ...meaning,
    field: isBuyers && /Name|email/.test(meaning.field) ? `buyer${upperFirst(meaning.field)}` : meaning.field,
    rank: meaning.rank + (isBuyers ? OF_BUYER : rest.length < parts.length ? 0 : PLAIN),
  }))
}

/** Each `{ field, rank, vague, scopes }` that a heading may stand for. */
export function meaningsOf(heading) {
  if (heading.length > 200 || heading.includes('@')) return []
  const currency = currencyInHeading(heading)
  const unpriced = currency ? heading.slice(0, heading.lastIndexOf(currency)).replace(/\bin\W*$/i, '') : heading
  // A form asks `Which country do you live in?`.
  const [, asked = unpriced] =
    /^(?:what|which) (company|organi[sz]ation|country|ticket) (?:do|are|would) /i.exec(heading) ?? []
  const lookUp = (parts) => [
    aboutTicket(parts),
    personMeanings(parts),
    aboutTicket(parts.filter((word) => !BOOKING.has(word))).filter(({ field }) => /status|refunded/.test(field)),
  ]
  const readings = /\((?:shipping|emergency)/i.test(heading)
    ? []
    : [heading, heading.replace(/\(.*\)|\[.*\]/, ''), asked]
  return readings.flatMap((text) => lookUp(wordsOf(text))).find((meanings) => meanings.length > 0) ?? []
}
