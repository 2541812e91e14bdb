// Mail states as version 0.1 stored them, one per address, become mailings that mail nobody twice.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { up as createReleasedTables } from '../src/db/migrations/004_link_mails.js'
import { up as migrate } from '../src/db/migrations/013_mailings.js'
import { GENERAL } from './support/fixtures.js'
import { assertHas, at, people, recipients, startMailing } from './support/mailing.js'

async function restoreReleasedTables(db) {
  for (const table of ['mailedLinks', 'mails', 'mailings']) await db.schema.dropTable(table)
  for (const column of ['currency', 'edits']) await db.raw('ALTER TABLE events DROP COLUMN ??', [column])
  await createReleasedTables(db)
}

test('what was waiting goes out with its note, what was sent stays sent, and what failed can be retried', async (t) => {
  const eventFields = {
    ticketTypes: [
      { ...GENERAL, currency: 'NZD' },
      { ...GENERAL, name: 'Euro' },
    ],
  }
  const list = people('old', 'sent', 'waiting', 'delayed', 'failed', 'new')
  const { server, owner, event, tickets, mails, finished, ...mailing } = await startMailing(t, list, {
    eventFields,
    onDisk: true,
  })
  const { db, mailWorker } = server.app.locals
  await mailWorker.stop()
  await restoreReleasedTables(db)
  const asked = (id, note) => ({ id, eventId: event.id, note, signature: note, askedAt: Date.now() - 1000 + id })
  await db('linkMailings').insert([asked(1, 'Overwritten'), asked(2, 'Room 1'), asked(3, 'Room 2')])
  const row = (name, mailingId, state, dueAt) => ({
    eventId: event.id,
    email: at(name)[0],
    mailingId,
    state,
    dueAt,
    tries: 0,
  })
  await db('linkMails').insert([
    row('old', 2, 'sent', null),
    row('failed', 2, 'failed', null),
    row('sent', 3, 'sent', null),
    row('waiting', 3, 'waiting', 0),
    row('delayed', 3, 'delayed', Date.now()),
  ])
  const mailed = ({ id, link, email }) => ({ ticketId: id, linkToken: link.split('/').pop(), email })
  await db('mailedLinks').insert([tickets[0], tickets[1], tickets[4]].map(mailed))
  await migrate(db)
  await server.restart()

  assertHas(await finished(), { sent: 4, failed: 1, unsent: 2, failedAddresses: at('failed') })
  assert.deepEqual(recipients(mails().filter(({ text }) => text.includes('Room 2'))), at('delayed', 'waiting'))
  const { mailings } = await mailing.list()
  assert.deepEqual(
    mailings.map(({ note, sent, failed }) => [note, sent, failed]),
    [
      ['Room 2', 3, 0],
      ['Room 1', 1, 1],
    ],
  )

  await owner.ok.post(`${event.path}/mailings/${mailings[1].id}/retry`)
  await finished()
  assert.deepEqual(await mailing.mailed('unsent'), [])
  assert.deepEqual(recipients(mails()), at('delayed', 'failed', 'new', 'waiting'))
  assert.equal((await owner.ok.get(event.path)).currency, 'NZD')
})
