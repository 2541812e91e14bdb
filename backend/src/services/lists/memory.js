// What the user chose for earlier lists of an event. Choices go by heading, so columns may move, come and go.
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
    counts.set(key, (counts.get(key) ?? 0) + 1)
    return `${key} ${counts.get(key)}`
  })
}

/** Gives `recall(headings)`: the choices for the closest earlier list whose used columns are all there, if any. */
export async function loadChoices(db, eventId) {
  const lists = await load(db, eventId)
  return (headings) => {
    const present = new Set(headingKeys(headings))
    const fitting = lists.filter(({ used }) => used.every((key) => present.has(key)))
    return maxBy(fitting, ({ keys }) => keys.filter((key) => present.has(key)).length)
  }
}

/** Keeps an import's choices, inside `changeEvent`. */
export async function rememberChoices({ trx, event }, { columns, statuses, options, remembered }) {
  const chosen = (items, value) => Object.fromEntries(items.filter((it) => it.chosen).map((it) => [it.key, it[value]]))
  const keys = columns.map(({ key }) => key).sort()
  const list = {
    ...remembered,
    ...pickBy(pick(options, ANSWERS), Boolean),
    keys,
    used: columns.filter(({ field }) => field && field !== 'note').map(({ key }) => key),
    columns: chosen(columns, 'field'),
    statuses: { ...remembered.statuses, ...chosen(statuses.words(), 'status') },
  }
  const others = (await load(trx, event.id)).filter((other) => other.keys.join() !== keys.join())
  const lists = JSON.stringify([list, ...others].slice(0, LISTS_KEPT))
  await trx('listChoices').insert({ eventId: event.id, lists }).onConflict('eventId').merge()
}
