// Finds the ticket that a sale was sent as before: by the shop's id, else its barcode, else its name and e-mail.
import { minBy } from 'es-toolkit'
import { asOwnCode, createCodeIndex } from '../../../../shared/src/codes.js'
import { fullName } from '../../../../shared/src/text.js'
import { personKeyOf } from '../door/ticketWriter.js'

// A person's tickets wait in one line per kind, so a sale never walks past tickets that it cannot be.
function kindOf(ticket) {
  if (ticket.shopCopy === null) return 'walkIn'
  if (ticket.externalId) return ticket.altCode ? 'both' : 'id'
  return ticket.altCode ? 'barcode' : 'bare'
}

// Another id or another barcode means another ticket, even under the same name.
function kindsFor(sale) {
  return [
    'bare',
    !sale.externalId && 'id',
    !sale.altCode && 'barcode',
    !sale.externalId && !sale.altCode && 'both',
    sale.status !== 'cancelled' && 'walkIn',
  ].filter(Boolean)
}

/** A matcher for one sending. Tell it all the sales with `expect`, and teach it tickets with `learn`, oldest first. */
export function createSaleMatcher() {
  const listedIds = new Set()
  const listedCodes = new Set()
  const known = new Map()
  const byExternalId = new Map()
  const byCode = createCodeIndex()
  const lines = new Map()
  const claimed = new Set()
  const listedWithoutEmail = new Set()

  const isSpokenFor = ({ id, externalId, altCode, code }) =>
    claimed.has(id) || listedIds.has(externalId) || listedCodes.has(altCode) || listedCodes.has(code)

  const isFree = (ticket, kind) =>
    !isSpokenFor(ticket) && kindOf(ticket) === kind && (kind !== 'walkIn' || ticket.status !== 'cancelled')

  function firstFree(personKey, kind) {
    const line = lines.get(personKey + kind)
    if (!line) return []
    while (line.next < line.ids.length && !isFree(known.get(line.ids[line.next]), kind)) line.next++
    return known.get(line.ids[line.next]) ?? []
  }

  function joinLine(key, id) {
    if (lines.has(key)) lines.get(key).ids.push(id)
    else lines.set(key, { ids: [id], next: 0 })
  }

  const oldestFree = (personKey, kinds) =>
    minBy(
      kinds.flatMap((kind) => firstFree(personKey, kind)),
      (ticket) => ticket.position,
    )

  // Tickets that were first listed without an e-mail also wait under the one that a later list gave them, or none.
  function byNameAlone(sale) {
    const nameKey = personKeyOf({ firstName: sale.firstName, lastName: sale.lastName })
    const kinds = kindsFor(sale).filter((kind) => kind !== 'walkIn' && lines.has(nameKey + kind))
    for (const kind of kinds) {
      const line = lines.get(nameKey + kind)
      for (line.sorted ??= 0; line.sorted < line.ids.length; line.sorted++) {
        const ticket = known.get(line.ids[line.sorted])
        if (isFree(ticket, kind)) joinLine(`${nameKey} ${JSON.parse(ticket.shopCopy).email ?? ''} ${kind}`, ticket.id)
      }
    }
    const own = oldestFree(`${nameKey} ${sale.email} `, kinds)
    return own ?? (listedWithoutEmail.has(fullName(sale)) ? undefined : oldestFree(`${nameKey}  `, kinds))
  }

  function byPerson(sale) {
    if (lines.size === 0 || !sale.firstName) return undefined
    const ticket = oldestFree(personKeyOf(sale), kindsFor(sale))
    return ticket ?? (sale.imported && sale.email ? byNameAlone(sale) : undefined)
  }

  return {
    claimed,

    expect(sale) {
      const { externalId, altCode } = sale
      if (!sale.email) listedWithoutEmail.add(fullName(sale))
      if (externalId) listedIds.add(externalId)
      if (altCode) listedCodes.add(altCode).add(asOwnCode(altCode) ?? altCode)
    },

    learn(ticket) {
      if (known.has(ticket.id)) byCode.remove(known.get(ticket.id), ticket.id)
      known.set(ticket.id, ticket)
      byCode.add(ticket, ticket.id)
      if (ticket.externalId) byExternalId.set(ticket.externalId, ticket.id)
      if (!isSpokenFor(ticket)) joinLine(ticket.personKey + kindOf(ticket), ticket.id)
    },

    /** Frees a ticket's codes before they change. `learn` it again afterwards. */
    forgetCodes: (ticket) => byCode.remove(ticket, ticket.id),

    /** Gives `{ ticket }`, with no ticket for a new sale, or `{ barcodeTaken: true }`. */
    match(sale) {
      const sameId = known.get(byExternalId.get(sale.externalId))
      const sameCode = sale.altCode ? known.get(byCode.find(sale.altCode)) : undefined
      // A shop's call may update a ticket twice, but a list has one line for each.
      if (sameId && sale.imported && claimed.has(sameId.id)) return { barcodeTaken: true }
      if (sameId) return sameCode && sameCode !== sameId ? { barcodeTaken: true } : { ticket: sameId }
      if (!sameCode) return { ticket: byPerson(sale) }
      const otherId = sale.externalId && sameCode.externalId
      const otherPerson = () => sale.firstName && sameCode.personKey !== personKeyOf(sale)
      const someoneElses = otherId && (listedIds.has(sameCode.externalId) || otherPerson())
      return claimed.has(sameCode.id) || someoneElses ? { barcodeTaken: true } : { ticket: sameCode }
    },
  }
}
