// What the server should hold, worked out from the requests that reached it. It shares no code with the server, and
// keeps every scan so that presence is derived anew each time, where the server updates it step by step.
import assert from 'node:assert/strict'

const CONTACT = ['firstName', 'lastName', 'email', 'company', 'countryCode']

/** The model of one event. Tell it of each change in the order in which the server got them. */
export function createOracle(event) {
  let tickets = []
  let applied = new Map()
  // A restore takes neither back: phones may have heard of the undo, and the code may be on a badge.
  const everUndone = new Set()
  const givenCodes = new Map()

  const valid = () => tickets.filter((ticket) => ticket.status === 'valid')
  const named = (code) => tickets.find((ticket) => [ticket.code, ticket.tempCode, ...ticket.extraCodes].includes(code))
  const counting = (ticket) => ticket.scans.filter((one) => !one.voided).sort((a, b) => a.at - b.at)[0]

  function add(fields) {
    const ticket = {
      status: 'valid',
      ticketTypeId: fields.ticketTypeId,
      extraCodes: [],
      scans: [],
      undos: [],
      prints: [],
    }
    for (const name of [...CONTACT, 'code', 'tempCode']) ticket[name] = fields[name] ?? null
    tickets.push(ticket)
    return ticket
  }

  function scan(ticket, { id, at }, method, { userId, now }) {
    const voided = ticket.undos.some((undo) => undo.checkInIds.includes(id))
    ticket.scans.push({ id, at: Math.min(Date.parse(at), now), method, userId, voided })
    return voided || counting(ticket).id === id ? 'checked_in' : 'duplicate'
  }

  const isTaken = (sent) => !sent.allowDuplicateEmail && valid().some(({ email }) => email === sent.email)

  function walkIn(sent, caller) {
    const made = named(sent.tempCode)
    if (made) return made.tempCode === sent.tempCode ? 'checked_in' : 'invalid'
    if (isTaken(sent)) return 'email_exists'
    const { capacity } = event.ticketTypes.find(({ id }) => id === sent.ticketTypeId)
    if (valid().filter(({ ticketTypeId }) => ticketTypeId === sent.ticketTypeId).length >= capacity) {
      return 'ticket_type_full'
    }
    return scan(add({ ...sent, code: givenCodes.get(sent.tempCode) }), sent, 'walk_in', caller)
  }

  function outcomeOf(sent, caller) {
    if (sent.type === 'walk_in') return walkIn(sent, caller)
    if (sent.type === 'undo' && caller.role === 'checkin_staff') return 'forbidden'
    const ticket = named(sent.code)
    if (!ticket) return 'not_found'
    if (sent.type === 'check_in') {
      if (ticket.status !== 'valid') return 'cancelled'
      if (sent.tempCode && !named(sent.tempCode)) ticket.extraCodes.push(sent.tempCode)
      return sent.tempCode && named(sent.tempCode) !== ticket ? 'invalid' : scan(ticket, sent, sent.method, caller)
    }
    if (sent.type === 'undo') {
      for (const one of ticket.scans) one.voided ||= sent.checkInIds.includes(one.id)
      for (const id of sent.checkInIds) everUndone.add(id)
      ticket.undos.push(sent)
      return 'undone'
    }
    if (sent.email && sent.email !== ticket.email && isTaken(sent)) return 'email_exists'
    if (sent.type === 'print') ticket.prints.push({ ...sent, at: Math.min(Date.parse(sent.at), caller.now) })
    for (const name of CONTACT) if (name in sent) ticket[name] = sent[name]
    return 'recorded'
  }

  return {
    tickets: () => tickets,
    named,
    sold: add,
    wasEverUndone: (id) => everUndone.has(id),
    hasApplied: (id) => applied.has(id),
    isVoided: (id) => tickets.some(({ scans }) => scans.some((one) => one.id === id && one.voided)),

    /** Gives the function that takes the model back to now. */
    backUp() {
      const copy = structuredClone({ tickets, applied })
      return () => ({ tickets, applied } = structuredClone(copy))
    },

    statusSet(ticket, status) {
      named(ticket.code).status = status
    },

    /** Takes a batch from `caller` (`{ userId, role, now }`), and checks the server's `results`. */
    received(operations, caller, results) {
      const expected = operations.map((sent) => {
        const outcome = applied.get(sent.id) ?? outcomeOf(sent, caller)
        if (['checked_in', 'duplicate', 'undone', 'recorded'].includes(outcome)) applied.set(sent.id, outcome)
        return [sent.id, outcome]
      })
      const given = results.map(({ id, result, reason }) => [id, reason ?? result])
      assert.deepEqual(given, expected, 'The server answered against the rules')
      // Only the server can know the code that it gave a walk-in.
      for (const { ticket } of results.filter((result) => result.ticket?.tempCode))
        givenCodes.set(ticket.tempCode, (named(ticket.tempCode).code ??= ticket.code))
    },

    /** The fields that the server should give for a ticket of the model. */
    expectedOf(ticket) {
      const { scans, undos, prints, ...fields } = ticket
      const first = counting(ticket)
      const printed = prints.filter(({ printResult }) => printResult === 'ok').map(({ at }) => at)
      return {
        ...fields,
        printedAt: printed.length > 0 ? new Date(Math.max(...printed)).toISOString() : null,
        checkedInAt: first ? new Date(first.at).toISOString() : null,
        checkedInBy: first?.userId ?? null,
        checkInMethod: first?.method ?? null,
      }
    },
  }
}
