// Finds the ticket type that each entry names, and drafts those that the event lacks.
import { maxBy } from 'es-toolkit'
import { LIMITS } from '../../../../shared/src/limits.js'
import { fold } from '../../../../shared/src/text.js'
import { invalid } from '../../utils/apiError.js'
import { eachInTurns } from '../../utils/pacing.js'
import { assertOpen, loadTicketTypes } from '../events/events.js'
import { tidy } from '../sales/saleChanges.js'
import { ticketPages } from '../door/tickets.js'
import { saveTicketTypes } from '../events/ticketTypes.js'
import { orBlank } from './cells.js'
import { currencyOf } from './prices.js'
import { quoted } from './questions.js'

const nameKey = (name) => fold(tidy(name))

const tooManyTypes = () =>
  invalid(`This list would give the event more than ${LIMITS.ticketTypesPerEvent} ticket types. Check its type column.`)

// The types that earlier lists meant by each name, which the Owner may have renamed since.
async function formerNames(db, eventId, types) {
  const byId = new Map(types.map((type) => [type.id, type]))
  const former = new Map()
  for await (const page of ticketPages(db, eventId, ['code', 'shopCopy'])) {
    for (const { shopCopy } of page) {
      const { typeName, ticketTypeId } = JSON.parse(shopCopy) ?? {}
      if (typeName && byId.has(ticketTypeId)) former.set(typeName, byId.get(ticketTypeId))
    }
  }
  return Array.from(former, ([name, type]) => [nameKey(name), type])
}

/** Sets each entry's `type`. One that the event lacks has no `id` yet, and only a valid ticket calls for it. */
export async function findTypes(db, eventId, entries, mayAddTypes) {
  const types = await loadTicketTypes(db, eventId)
  const exact = new Map(types.map((type) => [tidy(type.name), type]))
  const loose = new Map(types.map((type) => [nameKey(type.name), type]))
  const find = ({ typeName }) => (typeName ? (exact.get(typeName) ?? loose.get(fold(typeName))) : types[0])
  for (const entry of entries)
    if (entry.typeName && !exact.has(entry.typeName)) entry.typeName = orBlank(entry.typeName) || null
  if (!entries.every(find)) {
    for (const [key, type] of await formerNames(db, eventId, types)) if (!loose.has(key)) loose.set(key, type)
  }
  let count = types.length
  await eachInTurns(entries, (entry) => {
    if (entry.problem || entry.status === 'cancelled' || find(entry)) return
    if (!mayAddTypes) {
      entry.problem = `The event has no ticket type ${quoted(entry.typeName)}. Only its Owner can add one.`
      return
    }
    if (++count > LIMITS.ticketTypesPerEvent) throw tooManyTypes()
    loose.set(fold(entry.typeName), { name: entry.typeName })
  })
  await eachInTurns(entries, (entry) => {
    const type = (entry.type = find(entry))
    if (!type || type.currency || !/[1-9]/.test(entry.amount?.number ?? '')) return
    type.currency = currencyOf(entry.currencyText || entry.amount.sign, types[0].currency)
  })
  for (const type of loose.values()) type.currency ??= types[0].currency
}

/** Completes the new types of these entries with their usual price and their capacity, and gives them. */
export async function draftNewTypes(entries, capacities = {}) {
  const counts = new Map()
  await eachInTurns(entries, ({ type, status, quantity, prices = [] }) => {
    if (!type || type.id || status === 'cancelled') return
    if (!counts.has(type)) counts.set(type, { tickets: 0, byPrice: new Map() })
    const count = counts.get(type)
    count.tickets += quantity
    for (const price of prices) count.byPrice.set(price, (count.byPrice.get(price) ?? 0) + 1)
  })
  return Array.from(counts, ([type, { tickets, byPrice }]) =>
    Object.assign(type, {
      priceMinor: maxBy([...byPrice], ([, times]) => times)?.[0] ?? 0,
      capacity: Object.hasOwn(capacities, type.name) ? capacities[type.name] : tickets,
      tickets,
    }),
  )
}

/** Saves drafted types inside `changeEvent` and gives each its `id`. Another import may just have made some. */
export async function addTypes(change, drafts) {
  assertOpen(change.event, change.now)
  const stored = await loadTicketTypes(change.trx, change.event.id)
  const twinOf = (draft, types) => types.find((type) => nameKey(type.name) === nameKey(draft.name))
  const added = drafts
    .filter((draft) => !twinOf(draft, stored))
    .map(({ name, priceMinor, currency, capacity }) => ({ name, priceMinor, currency, capacity }))
  if (stored.length + added.length > LIMITS.ticketTypesPerEvent) throw tooManyTypes()
  const saved = await saveTicketTypes(change, stored, [...stored, ...added])
  for (const draft of drafts) {
    const { id, currency } = twinOf(draft, saved)
    if (currency !== draft.currency) throw invalid('The event’s ticket types have just changed. Import the list again.')
    draft.id = id
  }
  change.touch({})
}
