// What staff do on a phone, and the record of what the phone promised them.
import assert from 'node:assert/strict'

const EMAILS = 8

/** The staff of one phone. `promised` holds each operation that the phone confirmed and nobody dismissed, by id. */
export function createStaff(phone, { server, event, oracle, random, note, fail, busyCodes }) {
  const promised = new Map()
  const lastGreen = new Map()
  const keyOf = (ticket) => ticket.tempCode ?? ticket.code
  // An operation may be lost if it gave way to the queue in full storage, and a restore took it back.
  const isExcused = (id) => promised.get(id)?.gaveWay && promised.get(id).takenBack
  const door = () => phone.app.door
  const anyTicket = () => door().find(random.pick(busyCodes))
  const anyProblem = () =>
    random.pick(
      door()
        .state.get()
        .entries.filter((entry) => entry.problem),
    )

  // With storage full an action rejects, and then it has promised nothing.
  function act(started, confirmed) {
    const notSaved = (error) => (/disk is full/.test(error.message) ? note('action not saved', phone) : fail(error))
    return started.then(confirmed, notSaved).catch(fail)
  }

  function promise(type, id, ticket) {
    note(type, phone)
    promised.set(id, { type, key: keyOf(ticket), clockJumped: phone.clockJumped, at: server.clock.now() })
  }

  function green(id, ticket) {
    const earlier = lastGreen.get(keyOf(ticket))
    const mayRepeat = !earlier || oracle.wasEverUndone(earlier) || phone.turnedDown.has(earlier) || isExcused(earlier)
    assert.ok(mayRepeat, `${phone.name} gave green twice for one ticket: ${earlier}, then ${id}`)
    lastGreen.set(keyOf(ticket), id)
    promise('green', id, ticket)
  }

  // After an undo the ticket may be green again. An app that is killed meanwhile may have stored the undo.
  function undoing(key, started, confirmed) {
    const { unfinished } = phone.app
    const forget = () => lastGreen.delete(key)
    unfinished.add(forget)
    act(started, (value) => {
      forget()
      confirmed(value)
    }).then(() => unfinished.delete(forget))
  }

  const person = () => ({
    firstName: `Walker${random.below(1000)}`,
    lastName: 'Late',
    email: `guest${random.below(EMAILS)}@example.com`,
    countryCode: 'NZ',
    allowDuplicateEmail: random.chance(0.3),
  })

  // Edits that waited with a walk-in become part of it. So does one that is still being stored, killed or not.
  function foldingEdits({ tempCode }, started) {
    const { unfinished } = phone.app
    function forget() {
      for (const [id, { type, key }] of promised) if (type === 'edit' && key === tempCode) promised.delete(id)
      unfinished.delete(forget)
    }
    unfinished.add(forget)
    return started.finally(forget)
  }

  function walkIn(refused = {}) {
    const correctedId = refused.id
    const started = door().walkIn(person(), random.pick(event.ticketTypes), correctedId)
    act(foldingEdits(refused, started), ({ refusal, ticket, operationId }) => {
      if (refusal) return note(`walk-in stopped: ${refusal}`, phone)
      if (operationId === correctedId) return note('corrected', phone)
      // Its badge can be scanned at any door.
      busyCodes.push(ticket.tempCode)
      green(operationId, ticket)
    })
  }

  const onTicket = (work) => () => {
    const ticket = anyTicket()
    if (ticket) work(ticket)
  }

  function checkIn(text, method, options) {
    const { app } = phone
    act(door().checkIn(text, method, options), ({ kind, ticket, operationId }) => {
      // Taps that come before the verdict share it.
      if (app.killed || promised.has(operationId)) return
      return kind === 'checked_in' ? green(operationId, ticket) : note(`verdict ${kind}`, phone)
    })
  }

  const actions = {
    scan() {
      const code = random.chance(0.05) ? 'junk' : random.pick(busyCodes)
      const text = random.pick([code, code, code, ` ${code.toLowerCase()}\n`, `https://shop.example/t/${code}`])
      // Staff may have gone on to the next person by the time that the server answers about a code.
      const awaited = random.chance(0.8)
      checkIn(text, random.pick(['scan', 'manual']), { isAwaited: () => awaited })
    },

    party() {
      note('party', phone)
      for (const code of random.shuffled(busyCodes).slice(0, 3)) checkIn(code, 'manual')
    },

    undo: onTicket((ticket) => {
      if (!ticket.checkedInAt) return
      undoing(keyOf(ticket), door().undo(ticket), ({ id }) => promise('undo', id, ticket))
    }),

    edit: onTicket((ticket) => {
      const { email, allowDuplicateEmail } = person()
      const typed = `Typed${random.below(1000)}`
      const fields = random.pick([{ company: typed }, { lastName: typed }, { email, allowDuplicateEmail }])
      act(door().edit(ticket, fields), ({ id, refusal }) =>
        refusal ? note(`edit stopped: ${refusal}`, phone) : promise('edit', id, ticket),
      )
    }),

    print: onTicket((ticket) =>
      act(door().recordPrint(ticket, random.pick(['ok', 'ok', 'failed'])), ({ id }) => promise('print', id, ticket)),
    ),

    walkIn: () => walkIn(),

    attend() {
      const { operation, problem } = anyProblem() ?? {}
      if (!operation) return
      const choice = random.pick(['resend', 'dismiss', 'correct', 'same person'])
      if (choice === 'same person' && operation.type === 'walk_in' && problem.reason === 'email_exists')
        return act(foldingEdits(operation, door().admitAsHolder(operation.id)), () => note('same person', phone))
      if (choice === 'correct' && operation.type === 'walk_in') return walkIn(operation)
      if (choice !== 'dismiss') {
        const undone = operation.type === 'undo' && keyOf(oracle.named(operation.code) ?? operation)
        return undoing(undone, foldingEdits(operation, door().resend(operation.id)), () => note('resent', phone))
      }
      // A walk-in takes the operations on its ticket with it, also when the app is killed halfway.
      const dismissed = () => {
        lastGreen.delete(operation.tempCode)
        for (const [id, { key }] of promised) if (id === operation.id || key === operation.tempCode) promised.delete(id)
      }
      dismissed()
      act(door().dismiss(operation.id), () => {
        dismissed()
        note('dismissed', phone)
      })
    },

    send: () => door().send(),
    pull: () => door().pull(),
  }

  const WEIGHTS = { scan: 9, party: 0.5, undo: 5, edit: 1.5, print: 1, walkIn: 2, attend: 3, send: 3, pull: 3 }
  return {
    promised,
    isExcused,
    doSomething: () => void (door() && actions[random.weighted(WEIGHTS)]()),
    storageFailed: () => promised.forEach((made) => (made.gaveWay = true)),
    serverRestored: () => promised.forEach((made, id) => (made.takenBack ||= !oracle.hasApplied(id))),
  }
}
