// What the user chose for earlier lists of an event. Choices go by heading, so columns may move and be added.
import { maxBy, pick, pickBy } from 'es-toolkit'
import { keyword } from './cells.js'

const LISTS_KEPT = 20
const ANSWERS = ['dateOrder', 'decimalMark', 'priceIs', 'quantityIs', 'blankPrices']

const load = async (db, eventId) => JSON.parse((await db('listChoices').where({ eventId }).first())?.lists ?? '[]')

/** A name for each heading that tells two alike apart. */
export function headingKeys(headings) {
  const counts = new Map()
  return headings.map((heading) => {
    const key = keyword(heading).slice(0, 100)
    return `${key} ${counts.set(key, (counts.get(key) ?? 0) + 1).get(key)}`
  })
}

/** The choices for the widest earlier list whose headings are all among these `keys`. */
export async function recallChoices(db, eventId, keys) {
  const present = new Set(keys)
  const fitting = (await load(db, eventId)).filter((list) => list.keys.every((key) => present.has(key)))
  return maxBy(fitting, (list) => list.keys.length) ?? {}
}

/** The headings that give a list's tickets their ids and barcodes, as one text. */
export const codeHeadings = (columns) =>
  ['ticketId', 'barcode'].map((field) => columns.find((column) => column.field === field)?.key).join()

/** Keeps an import's choices, inside `changeEvent`. */
export async function rememberChoices({ trx, event }, { columns, statuses, options, remembered }) {
  const chosen = (items, value) => Object.fromEntries(items.filter((it) => it.chosen).map((it) => [it.key, it[value]]))
  const keys = columns.map(({ key }) => key).sort()
  const list = {
    ...remembered,
    ...pickBy(pick(options, ANSWERS), Boolean),
    keys,
    codes: codeHeadings(columns),
    columns: chosen(columns, 'field'),
    statuses: { ...remembered.statuses, ...chosen(statuses.words(), 'status') },
  }
  const others = (await load(trx, event.id)).filter((other) => other.keys.join() !== keys.join())
  const lists = JSON.stringify([list, ...others].slice(0, LISTS_KEPT))
  await trx('listChoices').insert({ eventId: event.id, lists }).onConflict('eventId').merge()
}
