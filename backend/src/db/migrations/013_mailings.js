// Each mailing gets its own mails, in place of one state per address. An event stores its currency, and counts its edits.
import { v7 as newId } from 'uuid'
import { belongsTo, createTable, idColumn } from '../schema.js'

const MAIL_COLUMNS = ['eventId', 'email', 'state', 'dueAt', 'tries', 'claim', 'claimedUntil']

async function createTables(db) {
  await createTable(db, 'mailings', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'eventId', 'events')
    table.string('kind', 16).notNullable()
    table.string('audience', 16).notNullable()
    // Set when it is one ticket's link.
    idColumn(table, 'ticketId').index()
    table.text('note')
    table.text('premises').notNullable()
    // The event's `edits` when it was asked for.
    table.integer('edits').notNullable().defaultTo(0)
    table.bigInteger('askedAt').notNullable()
    table.bigInteger('sendAt').notNullable()
    // scheduled, sending, paused, done or stopped. Only the first three have a `turnAt`.
    table.string('state', 16).notNullable()
    table.bigInteger('turnAt').index()
    table.string('cause', 16)
    table.bigInteger('pausedAt')
    table.bigInteger('revision').notNullable()
    table.index(['eventId', 'sendAt'])
  })
  await createTable(db, 'mails', (table) => {
    table.bigIncrements('id')
    belongsTo(table, 'mailingId', 'mailings')
    idColumn(table, 'eventId').notNullable()
    table.string('email', 254).notNullable()
    // waiting, delayed, sent, failed or stopped. Only the first two have a `dueAt`.
    table.string('state', 16).notNullable()
    table.bigInteger('dueAt')
    table.string('cause', 16)
    table.integer('tries').notNullable()
    table.string('claim', 32)
    table.bigInteger('claimedUntil').notNullable().defaultTo(0)
    table.unique(['mailingId', 'email'])
    table.index(['mailingId', 'dueAt'])
    table.index(['mailingId', 'state'])
    table.index(['eventId', 'email', 'state'])
  })
}

// Whom an earlier mailing reached was overwritten by later ones, so trying it again may only mail the unsent.
async function carryOver(db, { id: oldId, eventId, note, askedAt, format, venue }) {
  const oldMails = () => db('linkMails').where({ eventId, mailingId: oldId })
  if (!(await oldMails().first('id'))) return
  const waits = Boolean(await oldMails().whereNotNull('dueAt').first('id'))
  const id = newId({ msecs: askedAt })
  await db('mailings').insert({
    id,
    eventId,
    kind: 'links',
    audience: 'unsent',
    note,
    premises: JSON.stringify(note ? { format, venue: format === 'in_person' ? venue : null } : {}),
    askedAt,
    sendAt: askedAt,
    state: waits ? 'sending' : 'done',
    turnAt: waits ? 0 : null,
    revision: askedAt,
  })
  const rows = oldMails().select(db.raw('?', [id]), ...MAIL_COLUMNS)
  await db.from(db.raw('?? (??)', ['mails', ['mailingId', ...MAIL_COLUMNS]])).insert(rows)
}

export async function up(db) {
  await createTables(db)
  const mailings = await db('linkMailings')
    .join('events', 'events.id', 'linkMailings.eventId')
    .select('linkMailings.*', 'format', 'venue')
  for (const mailing of mailings) await carryOver(db, mailing)
  for (const table of ['linkMails', 'linkMailings']) await db.schema.dropTable(table)

  await db.schema.alterTable('events', (table) => {
    table.string('currency', 3)
    table.integer('edits').notNullable().defaultTo(0)
  })
  const firstType = db('ticketTypes').where('eventId', db.ref('events.id')).orderBy('position').limit(1)
  await db('events').update({ currency: firstType.select('ticketTypes.currency') })
}

export function down() {
  throw new Error('Mailings cannot be turned back into one state per address. Restore a backup instead.')
}
