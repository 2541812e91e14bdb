// Searches the roster's rows. Plain loops with few calls, since they run over every ticket and Hermes has no JIT.
import { sortBy, sumBy, union } from 'es-toolkit'
import { hasWords } from '@organizer/shared/text.js'
import { bySortKey, insertRow, joinPage, pageOf, paginate, placesWith, removeRow, rowsOf } from './searchPages.js'
import { readingsOf, searchTextsOf, sortKeyOf, squeeze } from './searchTexts.js'
import { createSpellings } from './spellings.js'

// A shorter text would match random codes when it is meant as a name.
const CODE_PREFIX_LENGTH = 4
const NEAR_WORDS = 4
// Up to this many changed rows are put in their places one by one, and more by sorting all.
const FEW_ROWS = 50

const startOf = (word) => ` ${squeeze(word) || word}`

// Those whose own name has each word at a word's start come first.
function withWords(pages, words) {
  const [longest, ...rest] = sortBy(words, [(word) => -word.length])
  const [longestStart, ...restStarts] = [longest, ...rest].map(startOf)
  const hasRest = (row) => rest.every((word, i) => row.text.includes(word) || row.name.includes(restStarts[i]))
  const alone = rest.length === 0
  const named = []
  const others = []
  for (const page of pages) {
    const inName = placesWith(page, 'name', longestStart)
    const inText = placesWith(page, 'text', longest)
    // Both are in order, so they are walked side by side.
    for (let n = 0, t = 0; n < inName.length || t < inText.length;) {
      const isInName = n < inName.length && !(inText[t] < inName[n])
      const place = isInName ? inName[n++] : inText[t]
      if (inText[t] === place) t++
      const row = page.rows[place]
      if (isInName && (alone || hasWords(row.name, restStarts))) named.push(row)
      else if (alone || hasRest(row)) others.push(row)
    }
  }
  return named.concat(others)
}

const asCode = (query) => squeeze(query).toLowerCase()

/** Those of the rows that have the query as a whole code, in any spacing and letter case. */
export function withWholeCode(rows, query) {
  const code = asCode(query)
  return code ? rows.filter((row) => row.codes.includes(`\n${code}\n`)) : []
}

const withCodeStart = (pages, code) =>
  pages.flatMap((page) => placesWith(page, 'codes', `\n${code}`).map((place) => page.rows[place]))

function matching(pages, query) {
  const [words, spelledOut] = readingsOf(query)
  if (words.length === 0) return rowsOf(pages)
  const byWords = spelledOut ? union(withWords(pages, words), withWords(pages, spelledOut)) : withWords(pages, words)
  const code = asCode(query)
  if (code.length < CODE_PREFIX_LENGTH) return byWords
  const byCode = withCodeStart(pages, code)
  const whole = withWholeCode(byCode, query)
  return whole.length > 0 ? union(whole, byWords) : byWords.length > 0 ? byWords : byCode
}

function nearlyMatching(spellings, query) {
  const [words] = readingsOf(query)
  if (words.length > NEAR_WORDS) return []
  const sought = words.map((word) => ({ word, near: spellings.near(word) }))
  const slipsIn = (row) =>
    sumBy(sought, ({ word, near }) => (row.text.includes(word) ? 0 : (near.get(row) ?? Infinity)))
  return [...new Set(sought.flatMap(({ near }) => [...near.keys()]))]
    .map((row) => ({ row, slips: slipsIn(row) }))
    .filter(({ slips }) => slips < Infinity)
    .sort((a, b) => a.slips - b.slips || bySortKey(a.row, b.row))
    .map(({ row }) => row)
}

/** An index of rows, each with its ticket as `shown`. It is sorted only when asked, and reads its texts only for a query. */
export function createSearch() {
  const spellings = createSpellings()
  let pages = []
  const stale = new Set()
  let last = null

  function refresh() {
    const few = stale.size <= FEW_ROWS
    const added = []
    for (const row of stale) {
      const isNew = row.sortKey === null
      if (row.words) spellings.remove(row.words, row)
      if (few && !isNew) removeRow(pages, row)
      row.words = null
      row.sortKey = sortKeyOf(row.shown)
      if (few) insertRow(pages, row)
      else if (isNew) added.push(row)
    }
    if (!few) pages = paginate(rowsOf(pages).concat(added))
    stale.clear()
    last = null
  }

  function read(page) {
    for (const row of page.rows) if (!row.words) spellings.add(Object.assign(row, searchTextsOf(row.shown)).words, row)
    joinPage(page)
  }

  // A query is asked again at every scan of any door, and a scan changes no text.
  function answersTo(query) {
    if (stale.size > 0) refresh()
    if (query) for (const page of pages) if (!page.joined) read(page)
    if (last?.query !== query) last = { query }
    return last
  }

  return {
    /** Notes a row that is new, or that reads differently now. */
    touch: (row) => stale.add(row),

    /** Does a small part of the work that the next query would have to do, and gives whether there was any. */
    prepare() {
      if (stale.size > 0) refresh()
      const page = pages.find(({ joined }) => !joined)
      if (page) read(page)
      return Boolean(page)
    },

    /** The rows that match, the best first, after those of the `unlisted` rows that do. */
    find(query, unlisted) {
      const found = (answersTo(query).matching ??= matching(pages, query))
      if (unlisted.length === 0) return found
      const page = pageOf(unlisted.map((row) => ({ ...row, ...searchTextsOf(row.shown) })))
      return matching([joinPage(page)], query).concat(found)
    },

    /** The rows whose names are spelled nearly like the query, the nearest first. */
    near: (query) => (answersTo(query).near ??= nearlyMatching(spellings, query)),
  }
}
