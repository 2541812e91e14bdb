// Finds each entry's ticket type and price, drafts the types that the event lacks, and says what room each will have.
import { maxBy, memoize, pick } from 'es-toolkit'
import { LIMITS } from '../../../../shared/src/limits.js'
import { fold } from '../../../../shared/src/text.js'
import { invalid, invalidField } from '../../utils/apiError.js'
import { eachInTurns } from '../../utils/pacing.js'
import { loadTicketTypes } from '../events/events.js'
import { typeTally } from '../events/tally.js'
import { saveTicketTypes } from '../events/ticketTypes.js'
import { typesChanged } from '../sales/inParts.js'
import { tidy } from '../sales/saleChanges.js'
import { orBlank } from './cells.js'
import { currencyOf } from './prices.js'
import { quoted } from './questions.js'

const SETTINGS = ['name', 'priceMinor', 'currency', 'capacity']
const nameKey = (name) => fold(tidy(name))
// A tenth more than are sold, and at least ten, rounded up to tens.
const withRoom = (valid) => Math.ceil((valid + Math.max(10, valid / 10)) / 10) * 10
const own = (object = {}, key) => (Object.hasOwn(object, key) ? object[key] : undefined)

function assertFewEnough(types) {
  if (types.length <= LIMITS.ticketTypesPerEvent) return
  throw invalid(
    `This list would give the event more than ${LIMITS.ticketTypesPerEvent} ticket types. Check its type column.`,
  )
}

/** Sets each entry's `type` and `minor`. A type that the event lacks joins `types`, marked `isNew`. */
export async function findTypes(entries, minorOf, { event, types, tickets, options, note }) {
  const byName = new Map()
  const byId = new Map(types.map((type) => [type.id, type]))
  const keyOf = memoize(nameKey)
  // The Owner may have renamed a type since an earlier list named it.
  for (const { sent } of tickets) if (sent?.typeName) byName.set(keyOf(sent.typeName), byId.get(sent.ticketTypeId))
  for (const type of types) byName.set(keyOf(type.name), type)
  const usual = byId.get(options.ticketTypeId ?? types[0].id)
  if (!usual) throw invalidField('ticketTypeId', 'This ticket type is not in the event')

  function typeNamed(name, currency) {
    const known = byName.get(keyOf(name))
    if (known || !options.mayEditTypes) return known
    const type = { id: `new ${name}`, name, currency, isNew: true }
    types.push(type)
    assertFewEnough(types)
    byName.set(keyOf(name), type)
    return type
  }

  await eachInTurns(entries, (entry) => {
    const { line, amount } = entry
    const name = entry.typeName && (byName.has(keyOf(entry.typeName)) ? entry.typeName : orBlank(entry.typeName))
    const sign = amount && /[1-9]/.test(amount.number) ? entry.currency || amount.sign : ''
    const base = name ? typeNamed(name, currencyOf(sign, event.currency) ?? event.currency) : usual
    const { name: baseName, currency: baseCurrency } = base ?? usual
    const currency = currencyOf(sign, baseCurrency)
    // Revenue is kept by type, so sales in another currency need a type of their own.
    const twin = currency && currency !== baseCurrency && `${baseName.slice(0, 190)} (${currency})`
    const type = twin && base ? typeNamed(twin, currency) : base
    if (!type) {
      note(line, `Only the Owner can add the ticket type ${quoted(base ? twin : name)}, so a new ticket is ${baseName}`)
    }
    entry.type = type ?? base ?? usual
    entry.typeName = (type && name) || undefined
    entry.minor = minorOf(amount, entry, entry.type.currency === currency && (!amount?.negative || entry.isRefund))
  })
}

/** Gives the new types their usual price, and all types the price that the Owner chose. */
export async function priceTypes(sales, { types, options }) {
  const counts = new Map(types.map((type) => [type, new Map()]))
  await eachInTurns(sales, ({ type, pricePaidMinor: price, status }) => {
    // A refund's price counts only where no valid ticket has one.
    const times = counts.get(type)
    const weight = status === 'cancelled' ? 1e-6 : 1
    if (price !== undefined) times.set(price, (times.get(price) ?? 0) + weight)
  })
  for (const type of types) {
    type.usualPriceMinor = maxBy([...counts.get(type)], ([, times]) => times)?.[0] ?? null
    const { prices, capacities } = options.mayEditTypes ? options : {}
    type.chosen = { priceMinor: own(prices, type.name), capacity: own(capacities, type.name) }
    type.priceMinor = type.chosen.priceMinor ?? type.priceMinor ?? type.usualPriceMinor ?? 0
  }
}

/** Each type as the import leaves it, with what the Owner is offered for it. `gains` maps a type's id to valid tickets. */
export function describeTypes({ event, types }, gains) {
  return types
    .filter((type) => !type.isNew || gains.has(type.id))
    .map((type) => {
      const before = typeTally(event.tally, type.id)
      const valid = before.valid + (gains.get(type.id) ?? 0)
      type.capacity = type.chosen.capacity ?? type.capacity ?? withRoom(valid)
      const { isNew = false, capacity, priceMinor, usualPriceMinor } = type
      const fills = valid >= capacity && valid > before.valid
      const suggested = {
        capacity: fills ? withRoom(valid) : capacity,
        priceMinor: priceMinor === 0 && before.tickets === 0 ? (usualPriceMinor ?? 0) : priceMinor,
      }
      return { ...pick(type, SETTINGS), isNew, valid, placesLeft: Math.max(0, capacity - valid), fills, suggested }
    })
}

/** Saves the new `types` and the Owner's choices inside `changeEvent`, and gives each new one its real `id`. */
export async function saveTypes(change, found) {
  // A new type has a capacity once a ticket is known to need it.
  const types = found.filter(({ capacity }) => capacity !== undefined)
  const stored = await loadTicketTypes(change.trx, change.event.id)
  // Another import may just have made the same type.
  const twinOf = (type, all) =>
    all.find(({ id, name }) => (type.isNew ? nameKey(name) === nameKey(type.name) : id === type.id))
  const added = types.filter((type) => type.isNew && !twinOf(type, stored)).map((type) => pick(type, SETTINGS))
  const changed = stored.map((row) => {
    const { priceMinor = row.priceMinor, capacity = row.capacity } = types.find(({ id }) => id === row.id)?.chosen ?? {}
    return priceMinor === row.priceMinor && capacity === row.capacity ? row : { ...row, priceMinor, capacity }
  })
  assertFewEnough([...stored, ...added])
  const differs = added.length > 0 || changed.some((row, nth) => row !== stored[nth])
  const saved = differs ? await saveTicketTypes(change, stored, [...changed, ...added]) : stored
  for (const type of types) {
    const twin = twinOf(type, saved)
    if (twin?.currency !== type.currency) throw typesChanged()
    type.id = twin.id
  }
}
