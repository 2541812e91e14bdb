// Works out what a list's sales would do to an event's tickets: who is new, who changes and how, and who is missing.
import { isEmptyObject, pick, sortBy } from 'es-toolkit'
import { fullName } from '../../../../shared/src/text.js'
import { toIso } from '../../../../shared/src/times.js'
import { eachInTurns, groupInTurns } from '../../utils/pacing.js'
import { findLookalikes } from './matcher.js'
import { BARCODE_TAKEN, openSending } from './registration.js'
import { isCancelled, rowIdOf } from './sale.js'
import { saleChanges } from './saleChanges.js'

const MOST_LISTED = 1000
const HELD_BACK = 'An export changes no status, and undoes no change by the app or the shop. Change those in the app.'

const typeIn = (types, { ticketTypeId }) => types.find(({ id }) => id === ticketTypeId)

/** Takes a barcode that is another ticket's off the sale. */
export function dropBarcode(sale, { note }) {
  note(sale.line, `${BARCODE_TAKEN}, and is left out here`)
  sale.altCode = undefined
}

// A row whose quantity fell to 0 refunds the other tickets that it once made.
async function furtherRefunds(sales, tickets) {
  const emptied = sales.filter((sale) => sale.refundsAll && sale.ticket)
  if (emptied.length === 0) return []
  const rowOf = (ticket) => `${ticket.personKey} ${rowIdOf(ticket)} ${ticket.orderId}`
  const left = await groupInTurns(tickets, (ticket) => !ticket.sale && ticket.imported && rowOf(ticket))
  const refund = (sale) => (ticket) => (ticket.sale = { ...sale, altCode: null, externalId: null, ticket })
  return emptied.flatMap((sale) => left.get(rowOf(sale.ticket))?.splice(0).map(refund(sale)) ?? [])
}

// Sets the sale's `outcome`, and its `change` where a ticket has one. A sale that is skipped gets neither.
function judge(sale, { types, options, note, skip }) {
  const { line, ticket } = sale
  if (!ticket) {
    if (sale.firstName) sale.outcome = 'added'
    else skip(line, 'This line has no name, e-mail or barcode, and no ticket of this event has its id or order')
    return
  }
  if (options.guests) {
    sale.outcome = 'unchanged'
    return note(line, `${fullName(ticket)}${ticket.email ? ` (${ticket.email})` : ''} has a ticket already`)
  }
  sale.restores = options.restore === true || Boolean(options.restore?.includes(line))
  const change = saleChanges(ticket, sale, typeIn(types, ticket))
  // Two shops may number their tickets alike.
  if (change.passesOn && ticket.checkedInAt !== null && !(sale.altCode && sale.altCode === ticket.altCode)) {
    return skip(line, `This ticket belongs to ${fullName(ticket)}, who is checked in`)
  }
  if (change.passesOn) note(line, `This line replaces ${fullName(ticket)}, whose link and its QR code stop working`)
  if (change.heldBack) note(line, HELD_BACK)
  if (change.comesBack && !sale.restores) note(line, `${fullName(ticket)} was refunded earlier, and stays cancelled`)
  sale.outcome = isEmptyObject(change.shown) ? 'unchanged' : 'updated'
  if (sale.outcome === 'updated' || change.comesBack || !isEmptyObject(change.kept)) sale.change = change
}

function findMissing({ tickets, options, doubtful }) {
  const marksOf = (ticket) => [ticket.email, ticket.code, ticket.altCode, ticket.externalId, fullName(ticket)]
  const isDoubtful = (ticket) => marksOf(ticket).some((text) => doubtful.has(text?.toLowerCase()))
  const isUnlisted = (ticket) => ticket.imported && ticket.status === 'valid' && !ticket.sale
  return options.guests ? [] : tickets.filter((ticket) => isUnlisted(ticket) && !isDoubtful(ticket))
}

// How many valid tickets each type gains. A type that only gains a cancelled one is there too.
function countGains(sales, cancelled) {
  const gains = new Map()
  const count = ({ ticketTypeId, status }, sign) =>
    gains.set(ticketTypeId, (gains.get(ticketTypeId) ?? 0) + (status === 'cancelled' ? 0 : sign))
  for (const { outcome, ticket, type, status, change } of sales) {
    if (outcome === 'added') count({ ticketTypeId: type.id, status }, 1)
    if (outcome !== 'updated') continue
    count(ticket, -1)
    count({ ...pick(ticket, ['ticketTypeId', 'status']), ...change.shown }, 1)
  }
  for (const ticket of cancelled) count(ticket, -1)
  return gains
}

function describeChange({ line, ticket, change }, types) {
  function valueIn(holder, field) {
    if (field === 'ticketTypeId') return typeIn(types, holder).name
    if (field === 'pricePaidMinor') return { minor: holder[field], currency: typeIn(types, holder).currency }
    return field === 'soldAt' ? toIso(holder[field]) : holder[field]
  }
  const after = { ...ticket, ...change.shown }
  const describe = (field) => ({ field, from: valueIn(ticket, field), to: valueIn(after, field) })
  const fields = Object.keys(change.shown).map(describe)
  return { line, id: ticket.id, name: fullName(ticket), passesOn: Boolean(change.passesOn), fields }
}

function describePeople(sales, lookalikes, types) {
  const [added, updated] = ['added', 'updated'].map((wanted) => sales.filter(({ outcome }) => outcome === wanted))
  // What decides who gets in comes first, since a long list is cut short.
  const weight = ({ change: { shown, passesOn } }) => (shown.status || passesOn ? 0 : shown.altCode ? 1 : 2)
  const describeNew = (sale) => {
    const { line, email = null, type, status = 'valid' } = sale
    return { line, name: fullName(sale), email, ticketType: type.name, status }
  }
  return {
    newPeople: added.slice(0, MOST_LISTED).map(describeNew),
    changes: sortBy(updated, [weight])
      .slice(0, MOST_LISTED)
      .map((sale) => describeChange(sale, types)),
    barcodesChanged: updated.filter(({ ticket, change }) => ticket.altCode && change.shown.altCode).length,
    comingBack: sales
      .filter(({ change }) => change?.comesBack)
      .map(({ line, ticket, restores }) => ({ line, id: ticket.id, name: fullName(ticket), restored: restores })),
    lookalikes: Array.from(lookalikes, ([sale, ticket]) => ({ line: sale.line, name: fullName(sale), id: ticket.id })),
  }
}

/**
 * Gives `{ sending, sales, missing, gains, people, mayDouble }` and saves nothing. `list` holds the `event` with its
 * `types` and `tickets`, the import's `options`, and `note` and `skip` for what there is to say about a line.
 * `mayDouble` says that most of the list would be added beside missing people who look the same.
 */
export async function rehearse(settings, listed, list) {
  const { event, tickets, types, options } = list
  // A guest whose old ticket is cancelled gets a new one.
  if (options.guests) for (const ticket of tickets) ticket.sale = isCancelled(ticket)
  const sending = await openSending(settings, event, listed, tickets, options)
  // A refund line comes with its ticket.
  for (const sale of listed) if (sale.ticket) sale.ticket.sale ??= sale
  const judged = listed.concat(await furtherRefunds(listed, tickets))
  await eachInTurns(judged, (sale) => {
    if (sending.hasTakenBarcode(sale)) dropBarcode(sale, list)
    judge(sale, list)
  })
  const sales = judged.filter((sale) => sale.outcome)
  const missing = findMissing(list)
  const gains = countGains(sales, options.cancelMissing ? missing : [])
  const lookalikes = await findLookalikes(sales, tickets)
  const twins = new Set(lookalikes.values()).size
  const mayDouble = twins > 1 && missing.length > 0 && twins * 2 > Math.max(sales.length, missing.length)
  return { sending, sales, missing, gains, mayDouble, people: describePeople(sales, lookalikes, types) }
}
