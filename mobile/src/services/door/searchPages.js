// The roster's rows in the order of their `sortKey`, in pages. A page joins its rows' texts, since without a JIT one
// native search through a long text is many times faster than a call for each row.
import { chunk } from 'es-toolkit'

const PAGE_ROWS = 500

export const bySortKey = (a, b) => (a.sortKey < b.sortKey ? -1 : a.sortKey > b.sortKey ? 1 : 0)

/** A page of these rows. */
export const pageOf = (rows) => ({ rows, joined: null })

function join(rows, field) {
  const texts = []
  const ends = new Uint32Array(rows.length)
  for (let i = 0, end = 0; i < rows.length; i++) ends[i] = end += (texts[i] = rows[i][field]).length
  return { text: texts.join(''), ends }
}

/** Makes a page searchable, until its rows change. */
export function joinPage(page) {
  const { rows } = page
  page.joined = { name: join(rows, 'name'), text: join(rows, 'text'), codes: join(rows, 'codes') }
  return page
}

/** The places in a joined page of the rows whose `field` holds `sought`. It must not be able to span two rows' fields. */
export function placesWith(page, field, sought) {
  const { text, ends } = page.joined[field]
  const places = []
  for (let place = 0, at = text.indexOf(sought); at >= 0; at = text.indexOf(sought, ends[place])) {
    while (ends[place] <= at) place++
    places.push(place)
  }
  return places
}

/** All the rows of these pages. */
export const rowsOf = (pages) => [].concat(...pages.map((page) => page.rows))

/** Sorts the rows, and gives their pages. */
export const paginate = (rows) => chunk(rows.sort(bySortKey), PAGE_ROWS).map(pageOf)

/** Puts a row in its place. */
export function insertRow(pages, row) {
  if (pages.length === 0) pages.push(pageOf([]))
  const page = pages.findLast(({ rows }) => rows[0]?.sortKey <= row.sortKey) ?? pages[0]
  page.rows.splice(page.rows.findLastIndex(({ sortKey }) => sortKey <= row.sortKey) + 1, 0, row)
  page.joined = null
}

/** Takes a row out. */
export function removeRow(pages, row) {
  const page = pages.find(({ rows }) => rows.includes(row))
  page.rows.splice(page.rows.indexOf(row), 1)
  page.joined = null
}
