// What staff do at the door. Each action is written to the queue, then shown, then sent.
import { pick } from 'es-toolkit'
import { newTempCode } from '@organizer/shared/codes.js'
import { CONTACT_FIELDS } from '@organizer/shared/schemas/fields.js'
import { fullName } from '@organizer/shared/text.js'
import { toIso } from '@organizer/shared/times.js'
import { createTurns } from '../../utils/turns.js'

const SHOWN_CODE_LENGTH = 40

/** The door's actions. One that cannot be stored rejects, and nothing of it is shown or sent. */
export function createActions({ api, clock, newId, randomBytes, ready, rosterSync, queue, history, onChange, send }) {
  const turns = createTurns()
  const inTurn = (work) => turns(() => ready.then(work))
  const find = (text) => rosterSync.roster().find(text)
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

  // A walk-in is named by its temporary code, which holds without the roster and while a restored server lacks it.
  const enqueueOn = (ticket, type, fields) => enqueue(type, ticket, { ...fields, code: ticket.tempCode ?? ticket.code })

  function refuseEntry(verdict, text) {
    const { kind, ticket } = verdict
    const code = ticket?.code ?? text.slice(0, SHOWN_CODE_LENGTH)
    history.add([
      { ...stamp('check_in'), outcome: kind, name: ticket ? fullName(ticket) : null, code, offline: isOffline() },
    ])
    onChange()
    return verdict
  }

  function unknownCode(serverAnswered) {
    const { complete, syncedAt } = rosterSync.progress()
    return serverAnswered ? { kind: 'not_found' } : { kind: complete ? 'not_found' : 'incomplete', rosterAt: syncedAt }
  }

  async function judge(text, method, serverAnswered) {
    const ticket = find(text)
    if (!ticket) return refuseEntry(unknownCode(serverAnswered), text)
    if (ticket.problem) return refuseEntry({ kind: 'needs_attention', ticket })
    if (ticket.status === 'cancelled') return refuseEntry({ kind: 'cancelled', ticket })
    if (ticket.checkedInAt) return refuseEntry({ kind: 'duplicate', ticket })
    try {
      const { id } = await enqueueOn(ticket, 'check_in', { method })
      return { kind: 'checked_in', ticket: find(ticket.code) ?? ticket, operationId: id }
    } catch {
      return refuseEntry({ kind: 'not_saved', ticket })
    }
  }

  // Taps that come before the verdict are one check-in.
  function judgeOnce(text, ...details) {
    if (!underWay.has(text)) {
      const verdict = inTurn(() => judge(text, ...details)).finally(() => underWay.delete(text))
      underWay.set(text, verdict)
    }
    return underWay.get(text)
  }

  function objectionToEmail({ email, allowDuplicateEmail }) {
    const holder = !allowDuplicateEmail && rosterSync.roster().holderOf(email)
    return holder ? { refusal: 'email_exists', ticket: holder } : null
  }

  function objectionToType({ id, capacity }) {
    return rosterSync.roster().counts(id).valid >= capacity ? { refusal: 'ticket_type_full' } : null
  }

  // The temporary code of a walk-in that is on its way or has arrived.
  function codeOfSent(id) {
    const entry = queue.find(id)
    return entry ? !entry.problem && entry.operation.tempCode : history.all().find((row) => row.id === id)?.code
  }

  const editsWaitingWith = ({ operation: { tempCode } }) =>
    queue.all().filter(({ operation }) => tempCode && operation.type === 'edit' && operation.code === tempCode)

  // A walk-in goes again as it was last typed: with the edits that wait with it, and then the corrected `fields`.
  async function retry(entry, fields) {
    const edits = editsWaitingWith(entry)
    const typed = edits.map(({ operation }) => pick(operation, [...CONTACT_FIELDS, 'allowDuplicateEmail']))
    const operation = Object.assign({ ...entry.operation }, ...typed, fields)
    const corrected = { operation, name: operation.type === 'walk_in' ? fullName(operation) : entry.name }
    // Stored before the edits go, so that a restart in between loses no typing.
    if (edits.length > 0) await queue.amend(entry, corrected).then(() => queue.remove(edits))
    await queue.retry(queue.find(operation.id), corrected)
    return operation
  }

  const settleProblem = (id, work) =>
    inTurn(async () => {
      const entry = queue.find(id)
      if (entry?.problem) await work(entry).finally(changed)
    })

  return {
    /**
     * Gives the verdict `{ kind, ticket }` on a scanned or typed text: `checked_in`, `duplicate`, `cancelled`,
     * `needs_attention`, `not_found` (with `rosterAt` if only the roster says so), `incomplete` or `not_saved`.
     * A code that the roster lacks is asked of the server. `meanwhile` gets the verdict that stands until it answers,
     * and by then nobody is checked in unless `isAwaited()`.
     */
    async checkIn(scanned, method = 'scan', { meanwhile, isAwaited = () => true } = {}) {
      const text = scanned.trim()
      await ready
      if (find(text)) return judgeOnce(text, method)
      meanwhile?.(unknownCode(false))
      const answered = await rosterSync.lookUp(text)
      return isAwaited() ? judgeOnce(text, method, answered) : refuseEntry(unknownCode(answered), text)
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
        const objection = objectionToEmail(person) ?? objectionToType(ticketType)
        if (objection) return objection
        const fields = { ...person, ticketTypeId: ticketType.id }
        const refused = queue.find(correctedId)
        const operation = await (refused
          ? retry(refused, fields).finally(changed)
          : enqueue('walk_in', person, { ...fields, tempCode: newTempCode(randomBytes) }))
        return { ticket: find(operation.tempCode), operationId: operation.id }
      }),

    /** Undoes the check-ins of `ticket` as it was shown. */
    undo(ticket) {
      // A roster that version 0.1 stored names no check-ins.
      const named = ticket.checkInIds.length > 0 && { checkInIds: ticket.checkInIds }
      return inTurn(() => enqueueOn(ticket, 'undo', { seenRevision: ticket.revision, ...named }))
    },

    /** Changes the given contact fields, or gives a `{ refusal }` of the address as `walkIn` does. */
    edit: (ticket, fields) =>
      inTurn(() => (fields.email !== ticket.email && objectionToEmail(fields)) || enqueueOn(ticket, 'edit', fields)),

    recordPrint: (ticket, printResult) => inTurn(() => enqueueOn(ticket, 'print', { printResult })),

    /** Sends an operation under "Needs attention" again, with any corrected fields. */
    resend: (id, fields) => settleProblem(id, (entry) => retry(entry, fields)),

    /** Turns a walk-in whose address holds a ticket into that ticket's check-in. Their time and badge hold. */
    admitAsHolder: (id) =>
      settleProblem(id, (entry) =>
        retry(entry, { type: 'check_in', method: 'manual', code: entry.problem.ticketCode }),
      ),

    dismiss: (id) => settleProblem(id, queue.dismiss),
  }
}
