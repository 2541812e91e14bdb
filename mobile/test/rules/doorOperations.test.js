// The phone's layers against the one table of door operations.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { OPERATIONS, RESULTS } from '@organizer/shared/doorOperations.js'
import { ticketFrom } from '@organizer/shared/ticketFields.js'
import { historyRow } from '../../src/services/door/history.js'
import { CHANGES } from '../../src/services/door/pendingView.js'
import { createRoster } from '../../src/services/door/roster.js'
import { describeHistoryRow, describeSync, DONE, operationName, VERDICTS } from '../../src/utils/door/doorWords.js'

const AT = '2027-06-12T07:00:00.000Z'
const ticket = ticketFrom({ id: 'ticket', revision: 1, code: 'ABCD2345EFGH', firstName: 'Ana' })
const rowOf = (type, outcome, fields) => historyRow({ operation: { id: 'one', type, at: AT, ...fields } }, outcome)

test('the pending view and the history’s words each cover every type of operation, and no other', () => {
  for (const layer of [CHANGES, DONE]) assert.deepEqual(Object.keys(layer).sort(), Object.keys(OPERATIONS).sort())
})

test('every result of an operation has words in the history', () => {
  for (const [type, { results, label }] of Object.entries(OPERATIONS)) {
    assert.equal(operationName(type), label)
    for (const result of results) assert.notEqual(describeHistoryRow(rowOf(type, result)).title, operationName('other'))
  }
  const turnedDown = Object.keys(RESULTS).filter((result) => !RESULTS[result].applied && result !== 'refused')
  for (const result of turnedDown) assert.equal(VERDICTS[result].tone, 'red')
})

test('an operation of an unknown type changes no ticket and still has words', () => {
  const roster = createRoster()
  roster.merge([ticket])
  const operation = { id: 'one', type: 'check_out', at: AT, code: ticket.code }
  roster.overlay([operation, { id: 'two', type: 'check_out', at: AT }], null, [{ operation, problem: {} }])
  assert.deepEqual(roster.search(''), [ticket])
  assert.equal(describeHistoryRow(rowOf('check_out', 'left'), ticket).title, 'Unknown action')
})

test('a failed print asks for a retry only until a later one starts', () => {
  const row = rowOf('print', 'recorded', { printResult: 'failed' })
  const titles = [null, '2027-06-12T06:00:00.000Z', '2027-06-12T07:00:05.000Z'].map(
    (printedAt) => describeHistoryRow(row, { ...ticket, printedAt }).title,
  )
  assert.deepEqual(titles, ['Print failed: tap to retry', 'Print failed: tap to retry', 'Print failed, then retried'])
})

test('a sync is called up to date only when it reached the server and left nothing', () => {
  const words = (reached, unsent, attention) => describeSync({ reached, unsent, attention })
  assert.equal(words(true, 0, 0), 'This phone is up to date.')
  assert.equal(words(true, 2, 1), '2 actions are still unsent. 1 action needs attention.')
  assert.match(words(false, 1, 0), /^The server did not answer\. 1 action is still unsent\./)
  assert.doesNotMatch(words(false, 0, 0), /up to date/)
})
