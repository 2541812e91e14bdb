// What a column's heading may mean.
import { isCurrency } from '../../../../shared/src/money.js'
import { keyword } from './cells.js'
import * as words from './vocabulary.js'

const SYNONYMS = { no: 'number', nr: 'number', num: 'number', n: 'number', numero: 'number' }
const BUYER_FIELDS = {
  firstName: 'buyerFirstName',
  lastName: 'buyerLastName',
  fullName: 'buyerFullName',
  email: 'buyerEmail',
}
const LONGEST_HEADING = 200
// Lower ranks are preferred. A heading's place in its list is added to these.
const RANK = { attendee: 0, plain: 100, buyer: 200, vague: 300, question: 400 }

const [FILLER, ATTENDEE, BUYER] = [words.FILLER_WORDS, words.ATTENDEE_WORDS, words.BUYER_WORDS].map((w) => new Set(w))

const BOOKING = new Set(words.BOOKING_WORDS)

function spelledOut(heading) {
  const spaced = heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/#|n[º°]/gi, ' number ')
  return keyword(spaced).replace(/\be mail/g, 'email')
}

const wordsOf = (heading) =>
  spelledOut(heading)
    .split(' ')
    .filter((word) => word && !FILLER.has(word))
    .map((word) => (Object.hasOwn(SYNONYMS, word) ? SYNONYMS[word] : word))

// The first key finds `firstname`, and the second `Name (First)`.
const keysOf = (parts) => [parts.join(''), parts.toSorted().join(' ')]

function createIndex(groups) {
  const index = new Map()
  for (const [meaning, phrases] of groups) {
    phrases.forEach((phrase, place) => {
      for (const key of new Set(keysOf(wordsOf(phrase)))) {
        index.set(key, [...(index.get(key) ?? []), { ...meaning, rank: meaning.rank + place }])
      }
    })
  }
  return (parts) =>
    keysOf(parts)
      .map((key) => index.get(key))
      .find(Boolean) ?? []
}

const groupsOf = (table, meaning) => Object.entries(table).map(([field, phrases]) => [{ field, ...meaning }, phrases])

const aboutPerson = createIndex(groupsOf(words.PERSON_HEADINGS, { rank: 0 }))
const aboutTicket = createIndex([
  ...groupsOf(words.TICKET_HEADINGS, { rank: RANK.plain }),
  ...words.PRICE_HEADINGS.map(([scopes, phrases], place) => [{ field: 'price', scopes, rank: place * 30 }, phrases]),
  ...groupsOf(words.VAGUE_HEADINGS, { rank: RANK.vague, vague: true }),
])

function personMeanings(parts) {
  const rest = parts.filter((word) => !ATTENDEE.has(word) && !BUYER.has(word) && word !== 'ticket')
  const [isAttendee, isBuyer] = [ATTENDEE, BUYER].map((set) => parts.some((word) => set.has(word)))
  if (rest.length === 0) {
    const field = isAttendee ? 'fullName' : 'buyerFullName'
    return isAttendee || isBuyer ? [{ field, rank: RANK.vague, vague: true }] : []
  }
  return aboutPerson(rest).map(({ field, rank }) => {
    if (isBuyer && !isAttendee) return { field: BUYER_FIELDS[field] ?? field, rank: rank + RANK.buyer }
    return { field, rank: rank + (rest.length < parts.length ? RANK.attendee : RANK.plain) }
  })
}

function exactMeanings(heading) {
  const parts = wordsOf(heading)
  const meanings = aboutTicket(parts)
  return meanings.length > 0 ? meanings : [...personMeanings(parts), ...standingMeanings(parts)]
}

function standingMeanings(parts) {
  const [field] =
    Object.entries(words.STANDING_WORDS).find(
      ([, own]) => parts.some((word) => own.test(word)) && parts.every((word) => own.test(word) || BOOKING.has(word)),
    ) ?? []
  return field ? [{ field, rank: RANK.vague, vague: true }] : []
}

function questionMeanings(heading) {
  const text = spelledOut(heading)
  if (words.COMING_QUESTION.test(text)) return [{ field: 'confirmed', rank: RANK.question, vague: true }]
  if (words.OTHER_TOPIC.test(text)) return []
  return Object.entries(words.QUESTION_WORDS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([field]) => ({ field, rank: RANK.question, vague: true }))
}

/** The currency that a heading such as `Price (EUR)` or `Price in €` names, as written, or an empty text. */
export function currencyInHeading(heading) {
  const [, sign = ''] = /(\p{Sc}|(?<![a-z])[a-z]{3})[)\]]?$/iu.exec(heading) ?? []
  return sign.length === 1 || isCurrency(sign.toUpperCase()) ? sign : ''
}

/** Each `{ field, rank, vague?, scopes? }` that a heading may stand for. */
export function meaningsOf(heading) {
  if (heading.length > LONGEST_HEADING || heading.includes('@') || words.OTHER_PERSON.test(heading)) return []
  const currency = currencyInHeading(heading)
  const readings = new Set([heading, heading.replace(/\(.*\)|\[.*\]/, '')])
  if (currency) readings.add(heading.slice(0, heading.lastIndexOf(currency)).replace(/\bin\W*$/i, ''))
  for (const reading of readings) {
    const meanings = exactMeanings(reading)
    if (meanings.length > 0) return meanings
  }
  return questionMeanings(heading)
}
