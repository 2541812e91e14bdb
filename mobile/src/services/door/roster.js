// The phone's copy of an event's list, in memory: the server's tickets with this phone's queue applied on top.
import { createCodeIndex } from '@organizer/shared/codes.js'
import { provisionalTicket, withOperation } from './pendingView.js'
import { readsDifferently, searchRows, searchTextOf } from './search.js'

const byText = (a, b) => (a.text < b.text ? -1 : a.text > b.text ? 1 : 0)

/** An empty list. A row holds the server's `ticket`, the ticket as `shown`, and its search `text`. */
export function createRoster() {
  const byId = new Map()
  const byCode = createCodeIndex()
  const rows = []
  const counts = { valid: 0, present: 0, cancelled: 0 }
  let walkIns = new Map()
  let overlaid = new Set()
  let sorted = true

  function count(ticket, sign) {
    counts[ticket.status] += sign
    if (ticket.status === 'valid' && ticket.checkedInAt) counts.present += sign
  }

  function show(row, ticket) {
    if (row.shown) count(row.shown, -1)
    if (!row.shown || readsDifferently(row.shown, ticket)) {
      row.text = null
      sorted &&= ticket.provisional === true
    }
    row.shown = ticket
    count(ticket, 1)
    return row
  }

  const findRow = (text) => byCode.find(text) ?? walkIns.get(text.trim().toUpperCase())

  // Texts and order are made for the first search that needs them, so scanning never pays for them.
  function searchableRows() {
    if (!sorted) {
      for (const row of rows) row.text ??= searchTextOf(row.shown)
      rows.sort(byText)
      sorted = true
    }
    if (walkIns.size === 0) return rows
    for (const row of walkIns.values()) row.text ??= searchTextOf(row.shown)
    return [...walkIns.values()].concat(rows)
  }

  function withCodePrefix(text) {
    const queued = [...walkIns.values()].filter(({ shown }) => shown.code.startsWith(text.toUpperCase()))
    return queued.concat(byCode.startingWith(text)).map((row) => row.shown)
  }

  const everyRow = () => rows.concat([...walkIns.values()])

  return {
    size: () => rows.length,
    all: () => rows.map((row) => row.ticket),
    counts: () => ({ ...counts }),

    /** The ticket that a scanned or typed text names. */
    find: (text) => findRow(text)?.shown,

    isListed: (code) => byCode.find(code) !== undefined,

    search: (query, filter = 'all') => searchRows(searchableRows(), query, filter, withCodePrefix),

    /** The valid ticket that has this e-mail, if any. */
    holderOf: (email) => everyRow().find(({ shown }) => shown.email === email && shown.status === 'valid')?.shown,

    /** How many valid tickets each type has, by its id. */
    soldByType() {
      const sold = {}
      for (const { shown } of everyRow())
        if (shown.status === 'valid') sold[shown.ticketTypeId] = (sold[shown.ticketTypeId] ?? 0) + 1
      return sold
    },

    /** Keeps each ticket that is newer than the copy here, and gives those. Call `overlay` afterwards. */
    merge(tickets) {
      const newer = []
      for (const ticket of tickets) {
        let row = byId.get(ticket.id)
        if (row && row.ticket.revision >= ticket.revision) continue
        if (row) byCode.remove(row.ticket, row)
        else {
          row = { ticket, shown: null, text: null }
          byId.set(ticket.id, row)
          rows.push(row)
        }
        row.ticket = ticket
        // A shop's barcode can move, and a late copy of its old ticket must not take it back.
        const moved = ticket.altCode && byCode.find(ticket.altCode)?.ticket.revision > ticket.revision
        byCode.add(moved ? { ...ticket, altCode: null } : ticket, row)
        show(row, ticket)
        newer.push(ticket)
      }
      return newer
    },

    /** Shows the list as these queued operations of `user` leave it, in place of the last ones. */
    overlay(operations, user) {
      for (const row of overlaid) show(row, row.ticket)
      for (const row of walkIns.values()) count(row.shown, -1)
      overlaid = new Set()
      walkIns = new Map()
      for (const operation of operations) {
        const row = findRow(operation.code ?? operation.tempCode)
        if (row) {
          show(row, withOperation(row.shown, operation, user, row.ticket))
          if (row.ticket) overlaid.add(row)
        } else if (operation.type === 'walk_in') {
          walkIns.set(
            operation.tempCode,
            show({ ticket: null, shown: null, text: null }, provisionalTicket(operation, user)),
          )
        }
      }
    },
  }
}
