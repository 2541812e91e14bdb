// The one description of a ticket's fields. The server's replies and the phone's roster are both made from it.

/**
 * A field starts as null, an empty list or its `initial` value. It is the ticket's column of that name, unless it comes
 * `from` another. `as` says how the column reads: as a `time`, as a `member`'s name, or as a `list` of words.
 */
export const TICKET_FIELDS = {
  id: {},
  revision: { initial: 0 },
  code: {},
  altCode: {},
  tempCode: {},
  // The temporary codes of walk-ins who turned out to be this person.
  extraCodes: { from: 'extraCodeList', as: 'list' },
  status: { initial: 'valid' },
  ticketTypeId: {},
  firstName: {},
  lastName: {},
  email: {},
  company: {},
  countryCode: {},
  source: {},
  orderId: {},
  buyerName: {},
  buyerEmail: {},
  note: {},
  checkedInAt: { as: 'time' },
  checkedInBy: {},
  checkedInByName: { from: 'checkedInBy', as: 'member' },
  checkInMethod: {},
  // The ids of its latest check-ins that stand, and of those that were undone. Two that stand: it was used twice.
  checkInIds: { from: 'checkInIdList', as: 'list' },
  undoneIds: { from: 'undoneIdList', as: 'list' },
  printedAt: { as: 'time' },
  linkReplacedAt: { as: 'time' },
}

const NAMES = Object.keys(TICKET_FIELDS)
const initialOf = ({ initial = null, as }) => (as === 'list' ? Object.freeze([]) : initial)
const BLANK = Object.fromEntries(NAMES.map((name) => [name, initialOf(TICKET_FIELDS[name])]))

/** Changes whenever the fields do. Packed tickets can be read only under the layout that wrote them. */
export const TICKET_LAYOUT = NAMES.join()

/** A whole ticket with those of `values` that are ticket fields. */
export function ticketFrom(values) {
  const ticket = { ...BLANK }
  for (const name of NAMES) ticket[name] = values[name] ?? BLANK[name]
  return ticket
}

/** A ticket as a list of its values, which takes half the storage. */
export function packTicket(ticket) {
  return NAMES.map((name) => ticket[name])
}

/** The ticket that `packTicket` was given. */
export function unpackTicket(values) {
  const ticket = { ...BLANK }
  for (let index = 0; index < NAMES.length; index++) ticket[NAMES[index]] = values[index]
  return ticket
}
