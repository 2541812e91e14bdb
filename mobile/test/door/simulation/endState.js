// What must hold once the network has healed and every phone has synced.
import assert from 'node:assert/strict'
import { pick, pickBy, sortBy } from 'es-toolkit'
import { MINUTE } from '@organizer/shared/times.js'
import { fullRoster } from '../../../../backend/test/support/fixtures.js'

const idsOf = (entries) => entries.map((entry) => entry.id).sort()
const byCode = (tickets) => sortBy(tickets, ['code'])

function needingAttention(phone) {
  const { entries } = phone.app.door.state.get()
  const refusedCodes = entries.flatMap(({ problem, operation }) => (problem && operation.tempCode) || [])
  for (const { problem, operation } of entries) {
    assert.ok(problem || refusedCodes.includes(operation.code), `${phone.name} never sent an operation`)
  }
  return new Set(entries.map(({ operation }) => operation.id))
}

function checkPromises(phone, oracle, logged) {
  const waiting = needingAttention(phone)
  for (const [id, { type, at, clockJumped }] of phone.staff.promised) {
    // Edits are not in a ticket's history. Their effect is compared with the oracle's.
    const onServer = type === 'edit' ? oracle.hasApplied(id) : logged.has(id)
    assert.ok(
      onServer || waiting.has(id) || phone.staff.isExcused(id),
      `${phone.name} lost an operation (${type}): ${id}`,
    )
    if (!logged.has(id) || clockJumped) continue
    assert.ok(Math.abs(Date.parse(logged.get(id).at) - at) < MINUTE, `${phone.name} stamped a wrong time`)
  }
  return waiting.size
}

async function checkLog({ owner, event, oracle }, roster) {
  const logged = new Map()
  for (const ticket of oracle.tickets()) {
    const stored = roster.find(({ code }) => code === ticket.code)
    const expected = oracle.expectedOf(ticket)
    assert.deepEqual(pick(stored ?? {}, Object.keys(expected)), expected, 'A ticket differs from the oracle’s')
    if (ticket.scans.length + ticket.undos.length + ticket.prints.length === 0) continue
    const { history, prints } = await owner.ok.get(`${event.path}/tickets/${stored.id}`)
    const entries = [...history, ...prints]
    const made = [...ticket.scans, ...ticket.undos, ...ticket.prints]
    assert.deepEqual(idsOf(entries), idsOf(made), 'A ticket’s history differs from the oracle’s')
    const counting = history.filter((e) => e.action === 'check_in' && !e.duplicate && !oracle.isVoided(e.id))
    assert.equal(counting.length, expected.checkedInAt ? 1 : 0, 'A ticket does not count exactly once')
    for (const entry of entries) logged.set(entry.id, entry)
  }
  return logged
}

function countsOf(tickets) {
  const valid = tickets.filter((ticket) => ticket.status === 'valid')
  const present = valid.filter((ticket) => ticket.checkedInAt)
  return { valid: valid.length, present: present.length, cancelled: tickets.length - valid.length }
}

// A phone goes on showing a check-in that a restore took back for good, and no other that the server lacks.
function asRemembered(ticket, shown, logged) {
  if (!shown?.remembered || ticket.checkedInAt || shown.checkInIds.some((id) => logged.has(id))) return ticket
  return { ...ticket, ...pickBy(shown, (_, name) => /^(check|remembered)/.test(name)) }
}

/** Throws at the first promise that is broken. Gives how many operations are left under "Needs attention". */
export async function checkEndState(world) {
  const { owner, event, oracle, phones } = world
  const roster = await fullRoster(owner, event)
  assert.equal(roster.length, oracle.tickets().length, 'The server has tickets that nobody made')
  const logged = await checkLog(world, roster)

  const valid = roster.filter((ticket) => ticket.status === 'valid')
  const counts = countsOf(roster)
  const { attendance } = await owner.ok.get(`${event.path}/figures`)
  assert.deepEqual([attendance.valid, attendance.checkedIn], [counts.valid, counts.present], 'The figures are off')
  // Sales may pass a capacity, but this type has only walk-ins.
  const { id, capacity } = event.ticketTypes[1]
  assert.ok(valid.filter((ticket) => ticket.ticketTypeId === id).length <= capacity, 'A walk-in passed capacity')

  let waiting = 0
  for (const phone of phones) {
    waiting += checkPromises(phone, oracle, logged)
    const { door } = phone.app
    const expected = roster.map((ticket) => asRemembered(ticket, door.find(ticket.code), logged))
    assert.deepEqual(byCode(door.search('')), byCode(expected), `${phone.name} disagrees with the server`)
    assert.deepEqual(door.state.get().counts, countsOf(expected), `${phone.name} counts differently`)
  }
  return waiting
}
