// What staff do at the door. Each action is written to the queue, then shown, then sent.
import { newTempCode } from '@organizer/shared/codes.js'
import { fullName } from '@organizer/shared/text.js'
import { toIso } from '@organizer/shared/times.js'
import { createTurns } from '../../utils/turns.js'

const SHOWN_CODE_LENGTH = 40

/** The door's actions. One that cannot be stored rejects, and nothing of it is shown or sent. */
export function createActions({ api, clock, newId, randomBytes, ready, list, queue, history, onChange, send }) {
  const turns = createTurns()
  const inTurn = (work) => turns(() => ready.then(work))
  const find = (text) => list.roster().find(text)
  const underWay = new Map()

  const stamp = (type) => ({ id: newId(), type, at: toIso(clock.now()) })
  const isOffline = () => !api.connection.get().online

  function changed() {
    onChange()
    send()
  }

  async function enqueue(type, person, fields) {
    const operation = { ...stamp(type), ...fields }
    await queue.add(operation, { name: fullName(person), offline: isOffline() })
    changed()
    return operation
  }

  // While a walk-in is queued, all that follows names it by its temporary code, which holds even without the list.
  function enqueueOn(ticket, type, fields) {
    const { code, tempCode } = ticket
    const isQueued = tempCode && queue.all().some(({ operation }) => operation.tempCode === tempCode)
    return enqueue(type, ticket, { ...fields, code: isQueued ? tempCode : code })
  }

  function refuseEntry(kind, text, ticket, details) {
    const code = ticket?.code ?? text.slice(0, SHOWN_CODE_LENGTH)
    history.add([
      { ...stamp('check_in'), outcome: kind, name: ticket ? fullName(ticket) : null, code, offline: isOffline() },
    ])
    onChange()
    return { kind, ticket, ...details }
  }

  async function judge(text, method, serverAnswered) {
    const ticket = find(text)
    if (!ticket) {
      const { complete, syncedAt } = list.progress()
      if (serverAnswered) return refuseEntry('not_found', text)
      return refuseEntry(complete ? 'not_found' : 'incomplete', text, undefined, { listAt: syncedAt })
    }
    if (ticket.status === 'cancelled') return refuseEntry('cancelled', text, ticket)
    if (ticket.checkedInAt) return refuseEntry('duplicate', text, ticket)
    try {
      const { id } = await enqueueOn(ticket, 'check_in', { method })
      return { kind: 'checked_in', ticket: find(ticket.code) ?? ticket, operationId: id }
    } catch {
      return refuseEntry('not_saved', text, ticket)
    }
  }

  async function verdictFor(text, method) {
    await ready
    // Outside the turns, so that the next ticket does not wait for this one's answer.
    const serverAnswered = !find(text) && (await list.lookUp(text))
    return inTurn(() => judge(text, method, serverAnswered))
  }

  function objectionTo(person, ticketType) {
    const holder = !person.allowDuplicateEmail && list.roster().holderOf(person.email)
    if (holder) return { refusal: 'email_exists', ticket: holder }
    const sold = list.roster().soldByType()[ticketType.id] ?? 0
    return sold >= ticketType.capacity ? { refusal: 'ticket_type_full' } : null
  }

  // The temporary code of a walk-in that is on its way or has arrived.
  function codeOfSent(id) {
    const entry = queue.find(id)
    return entry ? !entry.problem && entry.operation.tempCode : history.all().find((row) => row.id === id)?.code
  }

  async function settleProblem(id, work) {
    const entry = queue.find(id)
    if (entry?.problem) await work(entry).finally(changed)
  }

  return {
    /**
     * Gives the verdict `{ kind, ticket }` on a scanned or typed text: `checked_in`, `duplicate`, `cancelled`,
     * `not_found` (with `listAt` if only the phone's list says so), `incomplete` or `not_saved`.
     */
    checkIn(scanned, method = 'scan') {
      const text = scanned.trim()
      // Taps that come before the verdict are one check-in.
      if (!underWay.has(text))
        underWay.set(
          text,
          verdictFor(text, method).finally(() => underWay.delete(text)),
        )
      return underWay.get(text)
    },

    /**
     * Registers and checks in a valid walk-in, giving `{ ticket, operationId }` or a `{ refusal }`.
     * `correctedId` names the turned-down walk-in that this one corrects, whose time and code it keeps.
     */
    walkIn: (person, ticketType, correctedId) =>
      inTurn(async () => {
        // A correction that is saved twice must not become a second walk-in.
        const corrected = codeOfSent(correctedId)
        if (corrected) return { ticket: find(corrected), operationId: correctedId }
        const objection = objectionTo(person, ticketType)
        if (objection) return objection
        const fields = { ...person, ticketTypeId: ticketType.id }
        const refused = queue.find(correctedId)
        let operation = refused && { ...refused.operation, ...fields }
        if (operation) await queue.retry(refused, { operation, name: fullName(person) }).finally(changed)
        else operation = await enqueue('walk_in', person, { ...fields, tempCode: newTempCode(randomBytes) })
        return { ticket: find(operation.tempCode), operationId: operation.id }
      }),

    /** Undoes the check-ins of `ticket` as it was shown. */
    undo: (ticket) => inTurn(() => enqueueOn(ticket, 'undo', { seenRevision: ticket.revision })),

    /** Changes the given contact fields. */
    edit: (ticket, fields) => inTurn(() => enqueueOn(ticket, 'edit', fields)),

    recordPrint: (ticket, printResult) => inTurn(() => enqueueOn(ticket, 'print', { printResult })),

    /** Sends an operation under "Needs attention" again, with any corrected fields. */
    resend: (id, fields) =>
      inTurn(() => settleProblem(id, (entry) => queue.retry(entry, { operation: { ...entry.operation, ...fields } }))),

    dismiss: (id) => inTurn(() => settleProblem(id, queue.dismiss)),
  }
}
